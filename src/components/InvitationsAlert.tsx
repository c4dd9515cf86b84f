import { getSessionDetails } from '@platemark/core/api/auth';
import { router } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useServerQuery } from '@/hooks/useServerQuery';
import { accountStrings } from '@/i18n/account';
import { InlineAlert } from '@/ui/InlineAlert';

const strings = accountStrings.workspaces;

/** Renders nothing unless the user has an open invitation. */
export function InvitationsAlert({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const invitations = useServerQuery(getSessionDetails).data?.invitations ?? [];
  if (invitations.length === 0) return null;
  return (
    <InlineAlert
      icon={Mail}
      message={strings.invitedTo(invitations.map(({ workspaceName }) => workspaceName))}
      action={{
        label: strings.viewInvitation,
        onPress: () => router.navigate('/settings/workspaces'),
      }}
      style={style}
    />
  );
}
