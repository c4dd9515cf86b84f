import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Link from 'lucide-react-native/icons/link';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAssetSubject } from '@/components/asset-actions/useAssetSubject';
import { AssetChoiceSheet } from '@/components/scanning/AssetChoiceSheet';
import { useRecords } from '@/hooks/useRecords';
import { usePermissions } from '@/hooks/useWorkspace';
import { useWorkspaceStore } from '@/hooks/useWorkspaceStore';
import { scanStrings } from '@/i18n/scan';
import { bindLabel } from '@/store/commands/labels';
import type { LocalAsset } from '@/store/localRecords';
import { ConfirmationSheet } from '@/ui/ConfirmationSheet';
import { ListItem } from '@/ui/ListItem';
import { RowGroup } from '@/ui/RowGroup';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';
import { useSnackbar } from '@/ui/useSnackbar';

const strings = scanStrings.blankLabel;

/** The assets must be loaded. */
export function BlankLabelActions({ token }: { token: string }): ReactNode {
  const { canEdit } = usePermissions();
  return (
    <>
      <View style={styles.texts}>
        <Text role="heading" variant="heading" style={styles.centered}>
          {strings.title}
        </Text>
        <Text color="textSecondary" style={styles.centered}>
          {canEdit ? strings.message : strings.viewerMessage}
        </Text>
      </View>
      {canEdit && (
        <RowGroup>
          <ListItem
            icon={Camera}
            title={strings.newAsset}
            hasChevron
            onPress={() => router.replace(`/capture?labelToken=${token}`)}
          />
          <ExistingAssetRow token={token} />
        </RowGroup>
      )}
    </>
  );
}

function ExistingAssetRow({ token }: { token: string }): ReactNode {
  const store = useWorkspaceStore();
  const showSnackbar = useSnackbar();
  const assets = useRecords('assets');
  const [isChoosing, setIsChoosing] = useState(false);
  const [chosenAsset, setChosenAsset] = useState<LocalAsset | null>(null);
  const subject = useAssetSubject(chosenAsset ? [chosenAsset] : []);

  async function linkLabel(asset: LocalAsset): Promise<void> {
    await bindLabel(store, token, asset);
    showSnackbar({ message: strings.linked });
  }

  return (
    <>
      <ListItem
        icon={Link}
        title={strings.existingAsset}
        hasChevron
        isDisabled={assets.length === 0}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <AssetChoiceSheet
          title={strings.existingAsset}
          assets={assets}
          onSelect={setChosenAsset}
          onClose={() => setIsChoosing(false)}
        />
      )}
      {chosenAsset && (
        <ConfirmationSheet
          isOpen
          title={strings.confirmTitle(subject)}
          message={strings.confirmMessage}
          confirmLabel={strings.confirm}
          onConfirm={() => linkLabel(chosenAsset)}
          onClose={() => setChosenAsset(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  texts: { gap: spacing.xs, padding: spacing.md },
  centered: { textAlign: 'center' },
});
