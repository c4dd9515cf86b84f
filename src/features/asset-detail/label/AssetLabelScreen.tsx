import { router } from 'expo-router';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Printer from 'lucide-react-native/icons/printer';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BlankLabelScanner } from '@/components/labels/BlankLabelScanner';
import { LabelCard } from '@/components/labels/LabelCard';
import { useDependencies } from '@/hooks/useDependencies';
import { usePermissions } from '@/hooks/useWorkspace';
import { useWorkspaceStore } from '@/hooks/useWorkspaceStore';
import { labelStrings as strings } from '@/i18n/labels';
import { bindLabel } from '@/store/commands/labels';
import type { LocalAsset } from '@/store/localRecords';
import { ActionBar } from '@/ui/ActionBar';
import { BackHeader } from '@/ui/Header';
import { InlineAlert } from '@/ui/InlineAlert';
import { ListItem } from '@/ui/ListItem';
import { RowGroup } from '@/ui/RowGroup';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';
import { useSnackbar } from '@/ui/useSnackbar';

import { AssetGate } from '../AssetGate';
import { useAssetLabel } from './useAssetLabel';

const QR_SIZE = 248;

export function AssetLabelScreen({ assetId }: { assetId: string }): ReactNode {
  return <AssetGate assetId={assetId}>{(asset) => <AssetLabelView asset={asset} />}</AssetGate>;
}

function AssetLabelView({ asset }: { asset: LocalAsset }): ReactNode {
  const { canEdit } = usePermissions();
  const { linking } = useDependencies();
  const { content, sharing } = useAssetLabel(asset);
  const shareAction = {
    icon: Share,
    label: strings.shareQr,
    isLoading: sharing.isPending,
    onPress: sharing.run,
  };

  return (
    <ScrollScreen
      header={<BackHeader title={strings.label} />}
      footer={
        <ActionBar primary={shareAction}>
          <InlineAlert tone="danger" message={sharing.errorMessage} />
        </ActionBar>
      }
    >
      <LabelCard content={content} qrSize={QR_SIZE} />
      <Text variant="secondary" color="textSecondary" style={styles.purpose}>
        {strings.purpose}
      </Text>
      <RowGroup>
        {canEdit && (
          <ListItem
            icon={Printer}
            title={strings.print}
            hasChevron
            onPress={() =>
              router.navigate(`/labels?inventoryId=${asset.inventoryId}&assetIds=${asset.id}`)
            }
          />
        )}
        {canEdit && <ReplaceLabelRow asset={asset} />}
        <ListItem
          icon={ExternalLink}
          title={strings.openPublicPage}
          onPress={() => linking.openUrl(content.url)}
        />
      </RowGroup>
    </ScrollScreen>
  );
}

function ReplaceLabelRow({ asset }: { asset: LocalAsset }): ReactNode {
  const store = useWorkspaceStore();
  const showSnackbar = useSnackbar();
  const [isScanning, setIsScanning] = useState(false);

  async function replaceLabel(token: string): Promise<void> {
    await bindLabel(store, token, asset);
    showSnackbar({ message: strings.replacement.done });
  }

  return (
    <>
      <ListItem
        icon={ScanQrCode}
        title={strings.replacement.action}
        subtitle={strings.replacement.hint}
        hasChevron
        onPress={() => setIsScanning(true)}
      />
      {isScanning && (
        <BlankLabelScanner onSelect={replaceLabel} onClose={() => setIsScanning(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  purpose: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs, textAlign: 'center' },
});
