import {
  describeExceededLimit,
  describePhotoOption,
  EXPORT_FORMAT_TEXTS,
  type ExportOptions,
} from '@platemark/core/exports/exportOptions';
import { listTreeNodes } from '@platemark/core/tree/nodes';
import { formatPath } from '@platemark/core/tree/paths';
import { useState, type ReactNode } from 'react';

import { ReportDialog } from '../../components/ReportDialog';
import { useAssetCount } from '../../data/assets';
import { useWorkspace } from '../../data/workspace';
import { assetStrings } from '../../i18n/assets';
import { exportStrings as strings } from '../../i18n/export';
import { CheckboxField, OptionGroup } from '../../ui/Choices';
import { SelectField, type Option } from '../../ui/FormFields';
import type { ScopeDialogProps } from './scope';

const FORMAT_OPTIONS = (['pdf', 'xlsx'] as const).map((value) => ({
  value,
  ...EXPORT_FORMAT_TEXTS[value],
}));

function useFolderOptions(inventoryId: string): Option[] {
  const { findInventory, getTree } = useWorkspace();
  const folders = listTreeNodes(getTree(inventoryId)).filter(({ kind }) => kind === 'folder');
  return [
    { value: '', label: strings.wholeInventory(findInventory(inventoryId)?.name ?? '') },
    ...folders.map(({ id, name, ancestorNames }) => ({
      value: id,
      label: formatPath([...ancestorNames, name]),
    })),
  ];
}

export function ExportDialog({ scope, onClose }: ScopeDialogProps): ReactNode {
  const { inventoryId, folderId } = scope.position;
  const folderOptions = useFolderOptions(inventoryId);
  const [options, setOptions] = useState<ExportOptions>({
    format: 'pdf',
    folderId,
    includePhotos: false,
  });
  const { data: assetCount } = useAssetCount({
    inventoryId,
    folderId: options.folderId ?? undefined,
  });

  return (
    <ReportDialog
      title={strings.title}
      description={strings.description}
      input={{ ...options, inventoryId }}
      disabledReason={
        assetCount === 0 ? strings.noAssets : describeExceededLimit(options, assetCount ?? 0)
      }
      onClose={onClose}
    >
      <OptionGroup
        label={strings.format}
        options={FORMAT_OPTIONS}
        value={options.format}
        onChange={(format) => setOptions({ ...options, format })}
      />
      <SelectField
        label={strings.scope}
        labelNote={assetCount === undefined ? undefined : assetStrings.count(assetCount)}
        options={folderOptions}
        value={options.folderId ?? ''}
        onChange={(event) => setOptions({ ...options, folderId: event.target.value || null })}
      />
      <CheckboxField
        label={strings.includePhotos}
        description={describePhotoOption(options.format, assetCount ?? 0)}
        checked={options.includePhotos}
        onChange={(event) => setOptions({ ...options, includePhotos: event.target.checked })}
      />
    </ReportDialog>
  );
}
