import { router } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import GitCompare from 'lucide-react-native/icons/git-compare';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';

import { useOpenAnalysis } from '@/hooks/useAnalyses';
import { useSyncState } from '@/hooks/useSyncStatus';
import { usePermissions } from '@/hooks/useWorkspace';
import { assetDetailStrings as strings } from '@/i18n/assetDetail';
import type { LocalAsset } from '@/store/localRecords';
import { InlineAlert } from '@/ui/InlineAlert';

export function NoticesSection({ asset }: { asset: LocalAsset }): ReactNode {
  const { canEdit } = usePermissions();
  return (
    canEdit && (
      <>
        <SyncNotice assetId={asset.id} />
        <AnalysisNotice asset={asset} />
      </>
    )
  );
}

export function SyncNotice({ assetId }: { assetId: string }): ReactNode {
  const syncState = useSyncState(assetId);
  if (syncState === 'conflict') {
    const { action: label, ...texts } = strings.conflict;
    const action = { label, onPress: () => router.navigate(`/asset/${assetId}/conflict`) };
    return <InlineAlert tone="warning" icon={GitCompare} {...texts} action={action} />;
  }
  if (syncState === 'failed') {
    const { action: label, ...texts } = strings.notUploaded;
    const action = { label, onPress: () => router.navigate('/sync') };
    return <InlineAlert tone="danger" icon={CloudAlert} {...texts} action={action} />;
  }
  return null;
}

function AnalysisNotice({ asset }: { asset: LocalAsset }): ReactNode {
  const { analysis } = useOpenAnalysis(asset);
  if (!analysis) {
    return null;
  }
  const { action: label, ...texts } = strings.analysis[analysis.status];
  const action = { label, onPress: () => router.navigate(`/asset/${asset.id}/review`) };
  return <InlineAlert icon={Sparkles} {...texts} action={action} />;
}
