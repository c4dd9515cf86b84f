import type { Asset, Condition } from '@platemark/core/api/records';
import { deleteRecord, restoreRecord } from '@platemark/core/api/recordWrites';
import { CONDITION_LABELS, CONDITION_OPTIONS } from '@platemark/core/assets/conditions';
import { formatPath } from '@platemark/core/tree/paths';
import type { TreePosition } from '@platemark/core/tree/types';
import { useState, type ReactNode } from 'react';

import { apiClient } from '../../data/apiClient';
import { changeAsset } from '../../data/bulkWrites';
import { useWorkspace } from '../../data/workspace';
import { assetStrings as strings } from '../../i18n/assets';
import { OptionGroup } from '../../ui/Choices';
import { InlineAlert } from '../../ui/InlineAlert';
import text from '../../ui/text.module.css';
import { LabelsDialog } from '../labels/LabelsDialog';
import { LocationList } from '../LocationPicker';
import { BulkWriteDialog, type AssetActionProps } from './BulkWriteDialog';

/** Returns the name of a single asset, or the number of several. */
function useSubject(assets: readonly Asset[]): string {
  const { getAssetName } = useWorkspace();
  const [first] = assets;
  return first && assets.length === 1
    ? strings.quotedName(getAssetName(first))
    : strings.count(assets.length);
}

function MoveDialog(props: AssetActionProps): ReactNode {
  const { getFullPathNames } = useWorkspace();
  const [position, setPosition] = useState<TreePosition>();
  const inventoryId = props.assets[0]?.inventoryId ?? '';
  return (
    <BulkWriteDialog
      {...props}
      title={strings.moveTitle(useSubject(props.assets))}
      submitLabel={strings.move}
      missingChoiceText={strings.chooseDestination}
      operation={
        position && {
          write: (asset) => changeAsset(asset, position),
          revert: (asset, { folderId, locationId }) => changeAsset(asset, { folderId, locationId }),
          successMessage: strings.moved(formatPath(getFullPathNames({ ...position, inventoryId }))),
        }
      }
    >
      {props.assets.every((asset) => asset.inventoryId === inventoryId) ? (
        <LocationList inventoryId={inventoryId} value={position} onSelect={setPosition} />
      ) : (
        <InlineAlert message={strings.mixedInventories} />
      )}
    </BulkWriteDialog>
  );
}

function ConditionDialog(props: AssetActionProps): ReactNode {
  const [condition, setCondition] = useState<Condition>();
  return (
    <BulkWriteDialog
      {...props}
      title={strings.conditionTitle(useSubject(props.assets))}
      submitLabel={strings.setCondition}
      missingChoiceText={strings.chooseCondition}
      operation={
        condition && {
          write: (asset) => changeAsset(asset, { condition }),
          revert: (asset, original) => changeAsset(asset, { condition: original.condition }),
          successMessage: strings.conditionSet(CONDITION_LABELS[condition]),
        }
      }
    >
      <OptionGroup
        label={strings.condition}
        isLabelHidden
        options={CONDITION_OPTIONS}
        value={condition}
        onChange={setCondition}
      />
    </BulkWriteDialog>
  );
}

function DeleteDialog(props: AssetActionProps): ReactNode {
  const subject = useSubject(props.assets);
  return (
    <BulkWriteDialog
      {...props}
      title={strings.deleteTitle(subject)}
      description={strings.deleteMessage(props.assets.length)}
      submitLabel={strings.confirmDelete(props.assets.length)}
      isDestructive
      operation={{
        write: (asset) => deleteRecord(apiClient, 'assets', asset),
        revert: (asset) => restoreRecord(apiClient, 'assets', asset),
        successMessage: strings.deleted(subject),
      }}
    >
      <p className={text.caption}>{strings.recentlyDeletedHint}</p>
    </BulkWriteDialog>
  );
}

const DIALOGS = {
  move: MoveDialog,
  condition: ConditionDialog,
  delete: DeleteDialog,
  labels: LabelsDialog,
};

/** What can be done to one asset or to a selection. */
export type AssetAction = keyof typeof DIALOGS;

export function AssetActionDialog({
  action,
  ...props
}: AssetActionProps & { action: AssetAction }): ReactNode {
  const ActionDialog = DIALOGS[action];
  return <ActionDialog {...props} />;
}
