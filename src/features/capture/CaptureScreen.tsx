import { router } from 'expo-router';
import Boxes from 'lucide-react-native/icons/boxes';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';

import { useDraftRevision } from '@/hooks/useDraftRevision';
import { useRecords } from '@/hooks/useRecords';
import { useIsFirstPullComplete } from '@/hooks/useSyncStatus';
import { captureStrings } from '@/i18n/capture';
import { getCaptureDraft, type CaptureDraft } from '@/store/captureDraft';
import type { WorkspaceStore } from '@/store/workspaceStore';
import { EmptyView } from '@/ui/EmptyView';
import { ModalHeader } from '@/ui/Header';
import { LoadingPlaceholder } from '@/ui/LoadingPlaceholder';
import { ScrollScreen } from '@/ui/ScrollScreen';

import type { CaptureTarget } from './initialSettings';
import { ManualEntryStep } from './ManualEntryStep';
import { PhotoStep } from './PhotoStep';
import { useCaptureDraft } from './useCaptureDraft';

function getDraftContent(store: WorkspaceStore): Pick<CaptureDraft, 'photos' | 'texts'> {
  const { photos = [], texts = {} } = getCaptureDraft(store) ?? {};
  return { photos, texts };
}

export function CaptureScreen({ target }: { target: CaptureTarget }): ReactNode {
  const inventories = useRecords('inventories');
  const assetTypes = useRecords('assetTypes');
  const isFirstPullComplete = useIsFirstPullComplete();
  const draftRevision = useDraftRevision(getDraftContent);
  const header = <ModalHeader title={captureStrings.title} />;

  if (inventories.length > 0 && assetTypes.length > 0)
    return <CaptureSteps key={draftRevision} target={target} />;
  if (!isFirstPullComplete) {
    return (
      <ScrollScreen header={header}>
        <LoadingPlaceholder />
      </ScrollScreen>
    );
  }

  const { action, ...texts } =
    inventories.length === 0 ? captureStrings.noInventory : captureStrings.noAssetType;
  const route = inventories.length === 0 ? '/inventory/new' : '/settings/asset-types/new';
  return (
    <ScrollScreen header={header}>
      <EmptyView
        icon={Boxes}
        {...texts}
        action={{ label: action, icon: Plus, onPress: () => router.push(route) }}
      />
    </ScrollScreen>
  );
}

function CaptureSteps({ target }: { target: CaptureTarget }): ReactNode {
  const draft = useCaptureDraft(target);
  const [isManual, setIsManual] = useState(() => draft.getTypedInput() !== undefined);
  return isManual ? (
    <ManualEntryStep
      key={draft.asset.id}
      draft={draft}
      onAnalyzeInstead={() => setIsManual(false)}
    />
  ) : (
    <PhotoStep draft={draft} onEnterManually={() => setIsManual(true)} />
  );
}
