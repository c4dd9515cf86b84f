import { formatError } from '@platemark/core/errors/describeError';
import { joinDetails } from '@platemark/core/format/details';
import { ROLE_LABELS } from '@platemark/core/members/roles';
import {
  ArrowLeftRight,
  ChevronDown,
  CircleUserRound,
  Eye,
  LogOut,
  Mail,
  Sparkles,
} from 'lucide-react';
import { useState, type ReactNode } from 'react';

import { WorkspaceList } from '../../components/WorkspaceList';
import { signOut, useSessionQuery } from '../../data/session';
import { useWorkspace } from '../../data/workspace';
import { authStrings } from '../../i18n/auth';
import { navigationStrings } from '../../i18n/navigation';
import { StatusBadge } from '../../ui/Badges';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Menu, MenuHeading, MenuItem, MenuSeparator } from '../../ui/Menu';
import { useSnackbar } from '../../ui/Snackbar';
import { QueryBoundary } from '../../ui/StateViews';
import styles from './AccountMenu.module.css';

export function AccountMenu(): ReactNode {
  const { workspace, currentMember, canEdit } = useWorkspace();
  const invitationCount = useSessionQuery().data?.invitations.length ?? 0;
  const showSnackbar = useSnackbar();
  const [isSwitching, setIsSwitching] = useState(false);
  const accessBadge = canEdit ? (
    <StatusBadge icon={Sparkles} label={navigationStrings.creditCount(workspace.credits)} />
  ) : (
    <StatusBadge icon={Eye} label={navigationStrings.viewOnly} />
  );

  return (
    <>
      <div className={styles.status}>
        {invitationCount > 0 && (
          <Button icon={Mail} onClick={() => setIsSwitching(true)}>
            {authStrings.workspaces.invitationCount(invitationCount)}
          </Button>
        )}
        {accessBadge}
      </div>
      <Menu
        trigger={
          <Button variant="text" isCollapsible>
            <CircleUserRound size={22} className={styles.accountIcon} />
            <span className={styles.workspaceName}>{workspace.name}</span>
            <ChevronDown size={16} className={styles.chevron} />
          </Button>
        }
      >
        <div className={styles.summary}>
          <strong>{workspace.name}</strong>
          {accessBadge}
        </div>
        <MenuHeading label={joinDetails(currentMember.email, ROLE_LABELS[currentMember.role])} />
        <MenuSeparator />
        <MenuItem
          icon={ArrowLeftRight}
          label={authStrings.workspaces.title}
          onSelect={() => setIsSwitching(true)}
        />
        <MenuItem
          icon={LogOut}
          label={authStrings.signOut}
          onSelect={() => signOut().catch((error) => showSnackbar({ message: formatError(error) }))}
        />
      </Menu>
      {isSwitching && <WorkspaceDialog onClose={() => setIsSwitching(false)} />}
    </>
  );
}

function WorkspaceDialog({ onClose }: { onClose(): void }): ReactNode {
  const { title, description } = authStrings.workspaces;
  return (
    <Dialog title={title} description={description} onClose={onClose}>
      <QueryBoundary query={useSessionQuery()}>
        {(session) => session && <WorkspaceList session={session} />}
      </QueryBoundary>
    </Dialog>
  );
}
