import type { Invitation, SessionDetails } from '@platemark/core/api/auth';
import { ROLE_LABELS } from '@platemark/core/members/roles';
import { useMutation } from '@tanstack/react-query';
import { Check } from 'lucide-react';
import type { ReactNode } from 'react';

import { switchWorkspace } from '../data/session';
import { authStrings } from '../i18n/auth';
import { StatusBadge } from '../ui/Badges';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ErrorAlert } from '../ui/InlineAlert';
import layout from '../ui/layout.module.css';
import text from '../ui/text.module.css';

interface InvitationCardProps {
  invitation: Invitation;
  isLoading: boolean;
  onAccept(): void;
}

export function InvitationCard({
  invitation,
  isLoading,
  onAccept,
}: InvitationCardProps): ReactNode {
  const strings = authStrings.invitation;
  return (
    <Card title={invitation.workspaceName}>
      <p className={text.secondary}>
        {strings.description(invitation.inviterEmail, invitation.role)}
      </p>
      <Button
        variant="filled"
        aria-label={strings.acceptNamed(invitation.workspaceName)}
        isLoading={isLoading}
        onClick={onAccept}
      >
        {strings.accept}
      </Button>
    </Card>
  );
}

/** The user's pending invitations, and the workspaces that they can switch to. */
export function WorkspaceList({ session }: { session: SessionDetails }): ReactNode {
  const strings = authStrings.workspaces;
  const selection = useMutation({ mutationFn: switchWorkspace });
  const pendingWorkspaceId = selection.isError ? undefined : selection.variables;

  return (
    <div className={layout.tightStack}>
      <ErrorAlert error={selection.error} />
      {session.invitations.map((invitation) => (
        <InvitationCard
          key={invitation.workspaceId}
          invitation={invitation}
          isLoading={pendingWorkspaceId === invitation.workspaceId}
          onAccept={() => selection.mutate(invitation.workspaceId)}
        />
      ))}
      {session.memberships.map(({ workspaceId, workspaceName, role }) => (
        <Card key={workspaceId}>
          <div className={layout.row}>
            <div className={layout.fill}>
              <p className={text.label}>{workspaceName}</p>
              <p className={text.caption}>{ROLE_LABELS[role]}</p>
            </div>
            {workspaceId === session.workspaceId ? (
              <StatusBadge tone="success" icon={Check} label={strings.current} />
            ) : (
              <Button
                aria-label={strings.switchTo(workspaceName)}
                isLoading={pendingWorkspaceId === workspaceId}
                onClick={() => selection.mutate(workspaceId)}
              >
                {strings.switch}
              </Button>
            )}
          </div>
        </Card>
      ))}
    </div>
  );
}
