import { deleteMembership } from '@platemark/core/api/account';
import { getSessionDetails, type SessionDetails } from '@platemark/core/api/auth';
import { ROLE_LABELS } from '@platemark/core/members/roles';
import { router } from 'expo-router';
import Briefcase from 'lucide-react-native/icons/briefcase';
import { useState, type ReactNode } from 'react';

import { InvitationCard } from '@/components/InvitationCard';
import { LoadBoundary } from '@/components/LoadBoundary';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServerQuery } from '@/hooks/useServerQuery';
import { useSession } from '@/hooks/useSession';
import { useSyncSummary } from '@/hooks/useSyncStatus';
import { useApiClient, useStoreQuery } from '@/hooks/useWorkspaceStore';
import { accountStrings } from '@/i18n/account';
import { countDrafts } from '@/store/formDrafts';
import { Button } from '@/ui/Button';
import { BackHeader, ScreenTitle } from '@/ui/Header';
import { IconTile } from '@/ui/IconTile';
import { InlineAlert } from '@/ui/InlineAlert';
import { OptionRow } from '@/ui/OptionRow';
import { RowGroup } from '@/ui/RowGroup';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { SectionHeading } from '@/ui/SectionHeading';
import { Text } from '@/ui/Text';
import { useSnackbar } from '@/ui/useSnackbar';

const strings = accountStrings.workspaces;

type Membership = SessionDetails['memberships'][number];

export function WorkspacesScreen(): ReactNode {
  const { data: details, ...loadState } = useServerQuery(getSessionDetails);
  return (
    <ScrollScreen header={<BackHeader />}>
      <ScreenTitle title={strings.title} />
      <LoadBoundary loadState={loadState}>
        {details && <WorkspaceChoices details={details} onDeclined={loadState.retry} />}
      </LoadBoundary>
    </ScrollScreen>
  );
}

interface WorkspaceChoicesProps {
  details: SessionDetails;
  onDeclined(): void;
}

function WorkspaceChoices({ details, onDeclined }: WorkspaceChoicesProps): ReactNode {
  const { email, invitations, memberships } = details;
  const client = useApiClient();
  const { switchWorkspace } = useSession();
  const { unsentCount } = useSyncSummary();
  const draftCount = useStoreQuery(countDrafts);
  const showSnackbar = useSnackbar();
  const [chosenWorkspaceId, setChosenWorkspaceId] = useState<string>();

  const opening = useAsyncAction(async ({ workspaceId, workspaceName }: Membership) => {
    setChosenWorkspaceId(workspaceId);
    await switchWorkspace(workspaceId);
    router.dismissTo('/');
    showSnackbar({ message: strings.opened(workspaceName) });
  });
  const declining = useAsyncAction(async (workspaceId: string) => {
    await deleteMembership(client, workspaceId);
    onDeclined();
  });

  return (
    <>
      <InlineAlert tone="danger" message={opening.errorMessage ?? declining.errorMessage} />
      {unsentCount > 0 && <InlineAlert tone="warning" message={strings.unsent(unsentCount)} />}
      {draftCount > 0 && <InlineAlert message={strings.drafts(draftCount)} />}
      {invitations.length > 0 && (
        <SectionHeading title={strings.invitations} count={invitations.length} />
      )}
      {invitations.map((invitation) => (
        <InvitationCard
          key={invitation.workspaceId}
          invitation={invitation}
          isAccepting={opening.isPending && invitation.workspaceId === chosenWorkspaceId}
          onAccept={() => opening.run(invitation)}
        >
          <Button
            variant="outlined"
            label={strings.decline}
            aria-label={strings.declineNamed(invitation.workspaceName)}
            isDisabled={declining.isPending}
            onPress={() => declining.run(invitation.workspaceId)}
          />
        </InvitationCard>
      ))}
      <SectionHeading title={strings.memberships} count={memberships.length} />
      {memberships.length === 0 && <Text color="textSecondary">{strings.none}</Text>}
      <RowGroup role="radiogroup" aria-label={strings.memberships}>
        {memberships.map((membership) => (
          <OptionRow
            key={membership.workspaceId}
            leading={<IconTile icon={Briefcase} />}
            title={membership.workspaceName}
            subtitle={ROLE_LABELS[membership.role]}
            isSelected={membership.workspaceId === details.workspaceId}
            onPress={() =>
              membership.workspaceId !== details.workspaceId && opening.run(membership)
            }
          />
        ))}
      </RowGroup>
      {invitations.length === 0 && (
        <Text variant="caption" color="textSecondary">
          {strings.hint(email)}
        </Text>
      )}
    </>
  );
}
