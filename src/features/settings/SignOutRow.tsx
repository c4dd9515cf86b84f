import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';

import { useSession } from '@/hooks/useSession';
import { useSyncSummary } from '@/hooks/useSyncStatus';
import { settingsStrings } from '@/i18n/settings';
import { ConfirmationSheet } from '@/ui/ConfirmationSheet';
import { ListItem } from '@/ui/ListItem';

const strings = settingsStrings.signOut;

export function SignOutRow(): ReactNode {
  const { session, signOut } = useSession();
  const { unsentCount } = useSyncSummary();
  const [isConfirming, setIsConfirming] = useState(false);
  const texts =
    unsentCount > 0
      ? {
          title: strings.unsentTitle(unsentCount),
          message: strings.unsentMessage(session?.email ?? ''),
          confirmLabel: strings.confirmUnsent,
        }
      : { title: strings.title, message: strings.message, confirmLabel: strings.action };

  return (
    <>
      <ListItem
        isDanger
        icon={LogOut}
        title={strings.action}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmationSheet
        {...texts}
        isOpen={isConfirming}
        isDanger={unsentCount > 0}
        cancelLabel={strings.cancel}
        onConfirm={signOut}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
