import type { Role } from '@platemark/core/api/records';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { navigationStrings } from '@/i18n/navigation';
import { EmptyView } from '@/ui/EmptyView';
import { BackHeader } from '@/ui/Header';
import { LoadingPlaceholder } from '@/ui/LoadingPlaceholder';
import { goBack } from '@/ui/navigation';
import { ScrollScreen } from '@/ui/ScrollScreen';

/** `role` is null until the first pull has delivered it. */
export function NoPermissionScreen({ role }: { role: Role | null }): ReactNode {
  const texts = role === 'viewer' ? navigationStrings.editorsOnly : navigationStrings.ownersOnly;
  return (
    <ScrollScreen header={<BackHeader />}>
      {role === null ? (
        <LoadingPlaceholder />
      ) : (
        <EmptyView
          icon={Lock}
          {...texts}
          action={{ label: navigationStrings.goBack, onPress: goBack }}
        />
      )}
    </ScrollScreen>
  );
}
