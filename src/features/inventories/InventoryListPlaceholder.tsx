import { describeError } from '@platemark/core/errors/describeError';
import Boxes from 'lucide-react-native/icons/boxes';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { useIsFirstPullComplete, useSyncStatus } from '@/hooks/useSyncStatus';
import { useOpenWorkspace } from '@/hooks/useWorkspaceStore';
import { inventoriesStrings as strings } from '@/i18n/inventories';
import { EmptyView } from '@/ui/EmptyView';
import { ErrorView } from '@/ui/ErrorView';
import { LoadingPlaceholder } from '@/ui/LoadingPlaceholder';

/** Shown instead of rows. The workspace is known to be empty only after the first pull. */
export function InventoryListPlaceholder({ onCreate }: { onCreate?(): void }): ReactNode {
  const isFirstPullComplete = useIsFirstPullComplete();
  if (!isFirstPullComplete) return <FirstPullState />;
  if (!onCreate) return <EmptyView icon={Boxes} {...strings.emptyForViewer} />;
  return (
    <EmptyView
      icon={Boxes}
      {...strings.empty}
      action={{ label: strings.newInventory, icon: Plus, onPress: onCreate }}
    />
  );
}

function FirstPullState(): ReactNode {
  const { isOnline, isPulling, pullError } = useSyncStatus();
  const { engine } = useOpenWorkspace();
  const retryPull = (): void => void engine.syncNow();

  if (!isOnline) return <ErrorView icon={CloudOff} {...strings.offline} onRetry={retryPull} />;
  if (isPulling || !pullError) return <LoadingPlaceholder />;
  return (
    <ErrorView
      title={strings.loadFailed}
      message={describeError(pullError).message}
      onRetry={retryPull}
    />
  );
}
