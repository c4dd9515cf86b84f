import { router } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';

import { navigationStrings } from '@/i18n/navigation';
import { EmptyView } from '@/ui/EmptyView';
import { BackHeader } from '@/ui/Header';
import { ScrollScreen } from '@/ui/ScrollScreen';

export function NotFoundScreen(): ReactNode {
  const { title, message, action } = navigationStrings.notFound;
  return (
    <ScrollScreen header={<BackHeader />}>
      <EmptyView
        icon={Unlink}
        title={title}
        message={message}
        action={{ label: action, onPress: () => router.dismissTo('/') }}
      />
    </ScrollScreen>
  );
}
