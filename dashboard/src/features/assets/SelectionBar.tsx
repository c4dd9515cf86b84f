import { FolderInput, Gauge, QrCode, Trash2, X } from 'lucide-react';
import { useState, type ReactNode } from 'react';

import {
  AssetActionDialog,
  type AssetAction,
} from '../../components/asset-actions/AssetActionDialog';
import { assetListStrings } from '../../i18n/assetList';
import { assetStrings } from '../../i18n/assets';
import { commonStrings } from '../../i18n/common';
import { labelStrings } from '../../i18n/labels';
import { Button, IconButton } from '../../ui/Button';
import layout from '../../ui/layout.module.css';
import type { Selection } from './useSelection';

const strings = assetListStrings.selection;

const BUTTONS = [
  { action: 'move', icon: FolderInput, label: assetStrings.move },
  { action: 'condition', icon: Gauge, label: assetStrings.setCondition },
  { action: 'labels', icon: QrCode, label: labelStrings.title },
  { action: 'delete', icon: Trash2, label: commonStrings.delete },
] as const;

export function SelectionBar({ selection }: { selection: Selection }): ReactNode {
  const [openAction, setOpenAction] = useState<AssetAction>();
  return (
    <div role="group" aria-label={strings.actions} className={layout.row}>
      <IconButton icon={X} label={strings.clear} onClick={selection.clearSelection} />
      <strong role="status">{strings.count(selection.assetsById.size)}</strong>
      <span className={layout.fill} />
      {BUTTONS.map(({ action, icon, label }) => (
        <Button key={action} icon={icon} isCollapsible onClick={() => setOpenAction(action)}>
          {label}
        </Button>
      ))}
      {openAction && (
        <AssetActionDialog
          action={openAction}
          assets={selection.listAssets()}
          onComplete={selection.clearSelection}
          onClose={() => setOpenAction(undefined)}
        />
      )}
    </div>
  );
}
