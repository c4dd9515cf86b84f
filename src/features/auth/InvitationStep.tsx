import type { Invitation } from '@platemark/core/api/auth';
import type { ReactNode } from 'react';

import { InvitationCard } from '@/components/InvitationCard';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { authStrings } from '@/i18n/auth';
import { ActionBar } from '@/ui/ActionBar';
import { BackHeader, ScreenTitle } from '@/ui/Header';
import { InlineAlert } from '@/ui/InlineAlert';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { Text } from '@/ui/Text';

const strings = authStrings.invitation;

interface InvitationStepProps {
  invitations: Invitation[];
  onAccept(workspaceId: string): Promise<void>;
  onDecline(): void;
  onRestart(): void;
}

export function InvitationStep({
  invitations,
  onAccept,
  onDecline,
  onRestart,
}: InvitationStepProps): ReactNode {
  const acceptance = useAsyncAction(onAccept);
  return (
    <ScrollScreen
      header={<BackHeader onClose={onRestart} />}
      footer={
        <ActionBar
          primary={{ label: strings.createInstead, variant: 'outlined', onPress: onDecline }}
        >
          <InlineAlert
            tone="danger"
            message={acceptance.errorMessage}
            action={{ label: authStrings.workspace.restart, onPress: onRestart }}
          />
        </ActionBar>
      }
    >
      <ScreenTitle title={strings.title} />
      <Text color="textSecondary">{strings.introduction}</Text>
      {invitations.map((invitation) => (
        <InvitationCard
          key={invitation.workspaceId}
          invitation={invitation}
          isAccepting={acceptance.isPending}
          onAccept={() => acceptance.run(invitation.workspaceId)}
        />
      ))}
    </ScrollScreen>
  );
}
