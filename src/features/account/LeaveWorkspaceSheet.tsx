import { deleteMembership } from '@platemark/core/api/account';
import { getSessionDetails } from '@platemark/core/api/auth';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useSession } from '@/hooks/useSession';
import { useWorkspace } from '@/hooks/useWorkspace';
import { useOpenWorkspace } from '@/hooks/useWorkspaceStore';
import { accountStrings } from '@/i18n/account';
import { eraseWorkspaceData } from '@/sync/eraseLocalData';
import { ConfirmationSheet } from '@/ui/ConfirmationSheet';

import { UnsentLossAlert } from './UnsentLossAlert';

const strings = accountStrings.leave;

export function LeaveWorkspaceSheet({ onClose }: { onClose(): void }): ReactNode {
  const { client, dependencies, engine, session } = useOpenWorkspace();
  const { signOut, switchWorkspace } = useSession();
  const workspace = useWorkspace();

  async function leaveWorkspace(): Promise<void> {
    const { memberships } = await getSessionDetails(client);
    const workspaceIds = memberships.map(({ workspaceId }) => workspaceId);
    // After a revocation, only the data on this device is left to remove.
    if (workspaceIds.includes(session.workspaceId)) {
      await deleteMembership(client, session.workspaceId);
    }
    const nextWorkspaceId = workspaceIds.find((id) => id !== session.workspaceId);
    if (nextWorkspaceId) {
      await switchWorkspace(nextWorkspaceId);
      router.dismissTo('/');
    } else {
      await signOut();
    }
    await engine.stop();
    await eraseWorkspaceData(dependencies, session);
  }

  return (
    <ConfirmationSheet
      isOpen
      isDanger
      title={strings.title}
      subtitle={workspace?.name}
      message={strings.message}
      confirmLabel={strings.action}
      onConfirm={leaveWorkspace}
      onClose={onClose}
    >
      <UnsentLossAlert />
    </ConfirmationSheet>
  );
}
