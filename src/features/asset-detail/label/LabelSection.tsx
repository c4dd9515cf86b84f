import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';

import { QrCode } from '@/components/labels/QrCode';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useUpdateAssets } from '@/hooks/useUpdateAssets';
import { usePermissions } from '@/hooks/useWorkspace';
import { labelStrings as strings } from '@/i18n/labels';
import type { LocalAsset } from '@/store/localRecords';
import { Button } from '@/ui/Button';
import { InlineAlert } from '@/ui/InlineAlert';
import { ListItem } from '@/ui/ListItem';
import { RowGroup } from '@/ui/RowGroup';
import { SwitchRow } from '@/ui/SwitchRow';

import { useAssetLabel } from './useAssetLabel';

const QR_SIZE = 68;

export function LabelSection({ asset }: { asset: LocalAsset }): ReactNode {
  const { canEdit } = usePermissions();
  const updateAssets = useUpdateAssets();
  const { content, sharing } = useAssetLabel(asset);
  const { publicRecord } = strings;
  const saving = useAsyncAction((isPublic: boolean) =>
    updateAssets([asset], { isPublic }, publicRecord.state(isPublic)),
  );

  return (
    <>
      <RowGroup>
        <ListItem
          leading={<QrCode url={content.url} size={QR_SIZE} />}
          title={strings.label}
          subtitle={canEdit ? strings.printOrReplace : publicRecord.state(asset.isPublic)}
          onPress={() => router.navigate(`/asset/${asset.id}/label`)}
          action={
            <Button
              variant="outlined"
              isCompact
              icon={Share}
              label={strings.share}
              aria-label={strings.shareQr}
              isLoading={sharing.isPending}
              onPress={sharing.run}
            />
          }
        />
        {canEdit && (
          <SwitchRow
            title={publicRecord.title}
            subtitle={publicRecord.switchHint}
            isOn={asset.isPublic}
            onChange={saving.run}
          />
        )}
      </RowGroup>
      <InlineAlert tone="danger" message={sharing.errorMessage ?? saving.errorMessage} />
    </>
  );
}
