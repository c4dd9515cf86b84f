import { createAsset, findDefaultAssetType } from '@platemark/core/assets/newAsset';
import { canAddFolder } from '@platemark/core/tree/move';
import {
  Ellipsis,
  FileDown,
  FolderPlus,
  MapPinPlus,
  Pencil,
  Plus,
  Trash2,
  Upload,
} from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useNavigate } from 'react-router';

import { AssetFormDialog } from '../../components/asset-form/AssetFormDialog';
import { InventoryDialog } from '../../components/InventoryDialog';
import { generateAssetIdentity } from '../../data/identifiers';
import { useWorkspace } from '../../data/workspace';
import { assetListStrings as strings } from '../../i18n/assetList';
import { importStrings } from '../../i18n/import';
import { Button, ButtonLink, IconButton } from '../../ui/Button';
import { Menu, MenuItem, MenuSeparator } from '../../ui/Menu';
import { buildUrl, useUrlParameters } from '../../ui/useUrlParameters';
import { DeleteScopeDialog } from './DeleteScopeDialog';
import { ExportDialog } from './ExportDialog';
import { EditNodeDialog, NewNodeDialog } from './NodeDialogs';
import type { Scope, ScopeDialogProps } from './scope';

type DialogName = 'export' | 'newAsset' | 'newFolder' | 'newLocation' | 'edit' | 'delete';

export function ScopeActions({ scope }: { scope: Scope }): ReactNode {
  const { canEdit } = useWorkspace();
  const [dialogName, setDialogName] = useState<DialogName>();
  return (
    <>
      {canEdit && <ScopeMenu scope={scope} onOpenDialog={setDialogName} />}
      {canEdit && (
        <ButtonLink
          icon={Upload}
          isCollapsible
          to={buildUrl('/import', { inventoryId: scope.position.inventoryId })}
        >
          {importStrings.action}
        </ButtonLink>
      )}
      <Button icon={FileDown} isCollapsible onClick={() => setDialogName('export')}>
        {strings.export}
      </Button>
      {canEdit && (
        <Button variant="filled" icon={Plus} onClick={() => setDialogName('newAsset')}>
          {strings.addAsset}
        </Button>
      )}
      {dialogName && (
        <ScopeDialog name={dialogName} scope={scope} onClose={() => setDialogName(undefined)} />
      )}
    </>
  );
}

function ScopeMenu({
  scope: { kind, position },
  onOpenDialog,
}: {
  scope: Scope;
  onOpenDialog(name: DialogName): void;
}): ReactNode {
  const { currentMember, getTree } = useWorkspace();
  const canDelete = kind !== 'inventory' || currentMember.role === 'owner';
  return (
    <Menu trigger={<IconButton variant="outlined" icon={Ellipsis} label={strings.scopeActions} />}>
      {kind !== 'location' && (
        <>
          {canAddFolder(getTree(position.inventoryId), position.folderId) && (
            <MenuItem
              icon={FolderPlus}
              label={strings.folder.add}
              onSelect={() => onOpenDialog('newFolder')}
            />
          )}
          <MenuItem
            icon={MapPinPlus}
            label={strings.location.add}
            onSelect={() => onOpenDialog('newLocation')}
          />
          <MenuSeparator />
        </>
      )}
      <MenuItem icon={Pencil} label={strings[kind].edit} onSelect={() => onOpenDialog('edit')} />
      {canDelete && (
        <MenuItem
          icon={Trash2}
          label={strings[kind].delete}
          isDestructive
          onSelect={() => onOpenDialog('delete')}
        />
      )}
    </Menu>
  );
}

function ScopeDialog({ name, ...props }: ScopeDialogProps & { name: DialogName }): ReactNode {
  const { scope, onClose } = props;
  switch (name) {
    case 'export':
      return <ExportDialog {...props} />;
    case 'newAsset':
      return <NewAssetDialog {...props} />;
    case 'newFolder':
      return <NewNodeDialog {...props} kind="folder" />;
    case 'newLocation':
      return <NewNodeDialog {...props} kind="location" />;
    case 'edit':
      return scope.kind === 'inventory' ? (
        <InventoryDialog inventory={scope.record} onClose={onClose} />
      ) : (
        <EditNodeDialog kind={scope.kind} node={scope.record} onClose={onClose} />
      );
    case 'delete':
      return <DeleteScopeDialog {...props} />;
  }
}

function NewAssetDialog({ scope, onClose }: ScopeDialogProps): ReactNode {
  const navigate = useNavigate();
  const [parameters] = useUrlParameters();
  const { assetTypes } = useWorkspace();
  const defaultType = findDefaultAssetType(assetTypes);
  const [identity] = useState(generateAssetIdentity);
  return (
    <AssetFormDialog
      asset={createAsset(identity, { ...scope.position, typeId: defaultType?.id ?? '' })}
      onSaved={({ id }) =>
        navigate(buildUrl('/assets', { ...parameters, assetId: id }), { replace: true })
      }
      onClose={onClose}
    />
  );
}
