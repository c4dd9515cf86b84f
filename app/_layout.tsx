import type { ReactNode } from 'react';

import { PhotoRecovery } from '@/components/photos/PhotoRecovery';
import { RootLayout } from '@/features/navigation/RootLayout';
import { PurchaseRecovery } from '@/features/plan/PurchaseRecovery';
import { SyncNotices } from '@/features/sync/SyncNotices';

/** Puts the tabs under a screen that a link opens, so that Back stays in the app. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootRoute(): ReactNode {
  return (
    <RootLayout>
      <PhotoRecovery />
      <SyncNotices />
      <PurchaseRecovery />
    </RootLayout>
  );
}
