import type { Asset } from '@platemark/core/api/records';
import { describeField, type FieldDescription } from '@platemark/core/conflicts/describeField';
import {
  compareVersions,
  mergeVersions,
  type FieldChoices,
  type FieldDifference,
  type RecordVersions,
  type Side,
} from '@platemark/core/conflicts/merge';
import { formatDateTime } from '@platemark/core/format/dates';
import { useState, type ReactNode } from 'react';

import { useWorkspace } from '../../data/workspace';
import { conflictStrings as strings } from '../../i18n/conflict';
import { OptionGroup } from '../../ui/Choices';
import { FormDialog } from '../../ui/FormDialog';
import { StoredPhoto } from '../photos/StoredPhoto';

interface ConflictDialogProps {
  versions: RecordVersions<Asset>;
  onResolve(mergedAsset: Asset): void;
  onClose(): void;
}

function renderValue({ text, photo }: FieldDescription): ReactNode {
  return photo?.storageKey ? (
    <StoredPhoto storageKey={photo.storageKey} size="thumbnail" alt={text} />
  ) : (
    text
  );
}

/** A field that only one side changed is preselected. The user decides the others. */
export function ConflictDialog({ versions, onResolve, onClose }: ConflictDialogProps): ReactNode {
  const { getFormatContext } = useWorkspace();
  const [choices, setChoices] = useState<FieldChoices>({});
  const differences = compareVersions('assets', versions);
  const twoSided = differences.filter(({ changedOn }) => changedOn === 'both');
  const oneSided = differences.filter(({ changedOn }) => changedOn !== 'both');
  const undecidedCount = twoSided.filter(({ key }) => !choices[key]).length;
  const isDeleted = versions.server.deletedAt !== null;

  function renderDifference({ key, changedOn }: FieldDifference): ReactNode {
    const describeSide = (side: Side): FieldDescription =>
      describeField(key, versions[side], getFormatContext(versions[side].typeId));
    return (
      <OptionGroup<Side>
        key={key}
        label={describeSide('local').label}
        options={[
          {
            value: 'local',
            label: renderValue(describeSide('local')),
            description: strings.localSide,
          },
          {
            value: 'server',
            label: renderValue(describeSide('server')),
            description: strings.serverSide(formatDateTime(versions.server.updatedAt)),
          },
        ]}
        value={choices[key] ?? (changedOn === 'both' ? undefined : changedOn)}
        onChange={(side) => setChoices({ ...choices, [key]: side })}
      />
    );
  }

  return (
    <FormDialog
      title={strings.title}
      description={isDeleted ? strings.deleted : strings.edited}
      size="medium"
      submitLabel={isDeleted ? strings.restore : strings.save}
      disabledReason={undecidedCount > 0 ? strings.undecided(undecidedCount) : undefined}
      onSubmit={() => onResolve(mergeVersions('assets', versions, choices))}
      onClose={onClose}
    >
      {twoSided.length > 0 && <h3>{strings.changedInBoth}</h3>}
      {twoSided.map(renderDifference)}
      {oneSided.length > 0 && <h3>{strings.changedOnOneSide}</h3>}
      {oneSided.map(renderDifference)}
    </FormDialog>
  );
}
