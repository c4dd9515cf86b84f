import { zodResolver } from '@hookform/resolvers/zod';
import { auditFormSchema, truncateShortText } from '@platemark/core/audits/auditSchema';
import { getNodePath, type NodePath } from '@platemark/core/audits/nodePaths';
import { getSubtreeAssets } from '@platemark/core/tree/subtree';
import type { TreePosition } from '@platemark/core/tree/types';
import { router } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useMemo, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { InventoryGate } from '@/components/InventoryGate';
import { LoadBoundary } from '@/components/LoadBoundary';
import { LocationField } from '@/components/location-picker/LocationField';
import { useAssets } from '@/hooks/useAssets';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useInventoryTree } from '@/hooks/useInventoryTree';
import { useStoreQuery, useWorkspaceStore } from '@/hooks/useWorkspaceStore';
import { auditStrings } from '@/i18n/audits';
import { commonStrings } from '@/i18n/common';
import { startAudit } from '@/store/commands/audits';
import { listOpenAudits } from '@/store/queries/audits';
import { isInventoryDownloaded } from '@/store/queries/inventories';
import { getPositionName } from '@/store/queries/tree';
import { ActionBar } from '@/ui/ActionBar';
import { ControlledTextField } from '@/ui/ControlledTextField';
import { ModalHeader } from '@/ui/Header';
import { IconTile } from '@/ui/IconTile';
import { InlineAlert } from '@/ui/InlineAlert';
import { ListItem } from '@/ui/ListItem';
import { RowGroup } from '@/ui/RowGroup';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { useDiscardGuard } from '@/ui/useDiscardGuard';

const strings = auditStrings.start;

interface NewAuditScreenProps {
  inventoryId: string;
  initialScope: TreePosition;
}

export function NewAuditScreen(props: NewAuditScreenProps): ReactNode {
  return (
    <InventoryGate inventoryId={props.inventoryId} header={<ModalHeader title={strings.title} />}>
      {() => <NewAuditForm {...props} />}
    </InventoryGate>
  );
}

function NewAuditForm({ inventoryId, initialScope }: NewAuditScreenProps): ReactNode {
  const store = useWorkspaceStore();
  const tree = useInventoryTree(inventoryId);
  const { assets, ...loadState } = useAssets(inventoryId);
  const isDownloaded = useStoreQuery(() => isInventoryDownloaded(store, inventoryId));
  const [scope, setScope] = useState(initialScope);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { name: '' },
    resolver: zodResolver(auditFormSchema),
  });
  const { discardSheet, allowExit } = useDiscardGuard(formState.isDirty);

  const scopePath = getNodePath(tree, scope);
  const scopeId = scopePath.at(-1) ?? null;
  const assetCount = useMemo(
    () => getSubtreeAssets(tree, assets, scopeId).length,
    [tree, assets, scopeId],
  );
  const isLoaded = !loadState.isLoading && !loadState.error;
  const emptyScopeReason = isLoaded && assetCount === 0 ? strings.noAssets : undefined;
  const defaultName = truncateShortText(
    strings.defaultName(getPositionName(store, inventoryId, scope)),
  );

  const submission = useAsyncAction(async ({ name }: { name: string }) => {
    const audit = await startAudit(store, { inventoryId, scope, name: name || defaultName });
    allowExit();
    router.replace(`/audit/${audit.id}`);
  });

  return (
    <ScrollScreen
      header={<ModalHeader title={strings.title} />}
      footer={
        <ActionBar
          primary={{
            label: strings.action,
            isDisabled: !isLoaded,
            isLoading: submission.isPending,
            onPress: handleSubmit((values) => submission.run(values)),
          }}
          disabledReason={isDownloaded ? emptyScopeReason : strings.downloading}
        >
          <InlineAlert tone="danger" message={submission.errorMessage} />
        </ActionBar>
      }
    >
      <OpenAuditAlert inventoryId={inventoryId} scopePath={scopePath} />
      <LocationField
        label={strings.scope}
        inventoryId={inventoryId}
        value={scope}
        onChange={setScope}
      />
      <ControlledTextField
        control={control}
        name="name"
        label={strings.name}
        labelNote={commonStrings.optional}
        placeholder={defaultName}
        returnKeyType="done"
      />
      <LoadBoundary loadState={loadState}>
        <RowGroup>
          <ListItem
            leading={<IconTile icon={ClipboardList} />}
            title={strings.expected(assetCount)}
            subtitle={strings.listIsFixed}
            maxLineCount={0}
          />
        </RowGroup>
      </LoadBoundary>
      {discardSheet}
    </ScrollScreen>
  );
}

function OpenAuditAlert(props: { inventoryId: string; scopePath: NodePath }): ReactNode {
  const [audit] = useStoreQuery((store) =>
    listOpenAudits(store, props.inventoryId, props.scopePath),
  );
  return (
    audit && (
      <InlineAlert
        message={strings.alreadyOpen(audit.name)}
        action={{ label: strings.join, onPress: () => router.replace(`/audit/${audit.id}`) }}
      />
    )
  );
}
