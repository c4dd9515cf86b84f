import { resendInvitation } from '@platemark/core/api/members';
import type { Member } from '@platemark/core/api/records';
import { deleteRecord } from '@platemark/core/api/recordWrites';
import { formatError } from '@platemark/core/errors/describeError';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type ReactNode } from 'react';

import { useOpenWorkspace } from '@/hooks/useWorkspaceStore';
import { membersStrings as strings } from '@/i18n/members';
import { cacheRecords } from '@/sync/cacheRecords';
import type { SheetProps } from '@/ui/BottomSheet';
import { ConfirmationSheet } from '@/ui/ConfirmationSheet';
import { MenuSheet } from '@/ui/MenuSheet';
import { useSnackbar } from '@/ui/useSnackbar';

interface MemberMenuProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  member: Member;
}

export function MemberMenu({ member, ...sheetProps }: MemberMenuProps): ReactNode {
  const { client, store } = useOpenWorkspace();
  const showSnackbar = useSnackbar();
  const [isConfirming, setIsConfirming] = useState(false);
  const isInvited = member.status === 'invited';
  const revocation = isInvited ? strings.revokeInvitation : strings.revokeMember;

  async function sendInvitation(): Promise<void> {
    try {
      await resendInvitation(client, member.id);
      showSnackbar({ message: strings.invitationSent(member.email) });
    } catch (error) {
      showSnackbar({ message: formatError(error) });
    }
  }

  async function revokeMember(): Promise<void> {
    await cacheRecords(store, 'members', [await deleteRecord(client, 'members', member)]);
    showSnackbar({ message: revocation.done });
  }

  return (
    <>
      <MenuSheet
        {...sheetProps}
        title={member.email}
        items={[
          {
            icon: Pencil,
            label: strings.changeAccess,
            onPress: () => router.navigate(`/settings/members/${member.id}`),
          },
          isInvited && { icon: Send, label: strings.resend, onPress: sendInvitation },
          {
            icon: UserX,
            label: revocation.action,
            isDanger: true,
            onPress: () => setIsConfirming(true),
          },
        ]}
      />
      <ConfirmationSheet
        isOpen={isConfirming}
        isDanger
        title={revocation.title}
        subtitle={member.email}
        message={revocation.message}
        confirmLabel={revocation.action}
        cancelLabel={revocation.cancel}
        onConfirm={revokeMember}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
