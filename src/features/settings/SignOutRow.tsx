import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';

import { useSession } from '@/hooks/useSession';
import { useSyncSummary } from '@/hooks/useSyncStatus';
import { useStoreQuery } from '@/hooks/useWorkspaceStore';
import { settingsStrings } from '@/i18n/settings';
import { countDrafts } from '@/store/formDrafts';
import { ConfirmationSheet } from '@/ui/ConfirmationSheet';
import { ListItem } from '@/ui/ListItem';

const strings = settingsStrings.signOut;

function getSheetTexts(
  unsentCount: number,
  draftCount: number,
  email: string,
): { title: string; message: string; confirmLabel: string } {
  if (unsentCount > 0) {
    return {
      title: strings.unsentTitle(unsentCount),
      message: strings.unsentMessage(email),
      confirmLabel: strings.confirmUnsent,
    };
  }
  if (draftCount > 0) {
    return {
      title: strings.draftsTitle(draftCount),
      message: strings.draftsMessage(email),
      confirmLabel: strings.confirmUnsent,
    };
  }
  return { title: strings.title, message: strings.message, confirmLabel: strings.action };
}

export function SignOutRow(): ReactNode {
  const { session, signOut } = useSession();
  const { unsentCount } = useSyncSummary();
  const draftCount = useStoreQuery(countDrafts);
  const [isConfirming, setIsConfirming] = useState(false);
  const texts = getSheetTexts(unsentCount, draftCount, session?.email ?? '');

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
        isDanger={unsentCount > 0 || draftCount > 0}
        cancelLabel={strings.cancel}
        onConfirm={signOut}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
