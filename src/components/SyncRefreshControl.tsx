import type { ReactNode } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useOpenWorkspace } from '@/hooks/useWorkspaceStore';
import { useColors } from '@/ui/theme';

/** A list's `refreshControl` that syncs. On Android the list passes itself in through the props. */
export function SyncRefreshControl(props: Partial<RefreshControlProps>): ReactNode {
  const colors = useColors();
  const { engine } = useOpenWorkspace();
  const sync = useAsyncAction(() => engine.syncNow());
  return (
    <RefreshControl
      {...props}
      refreshing={sync.isPending}
      onRefresh={sync.run}
      tintColor={colors.textSecondary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
