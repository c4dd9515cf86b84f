import { PLAN_LABELS } from '@platemark/core/billing/plans';
import { joinDetails } from '@platemark/core/format/details';
import { listCurrentMembers } from '@platemark/core/members/memberAccess';
import { ROLE_LABELS } from '@platemark/core/members/roles';
import { router, type Href } from 'expo-router';
import Briefcase from 'lucide-react-native/icons/briefcase';
import QrCode from 'lucide-react-native/icons/qr-code';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Shapes from 'lucide-react-native/icons/shapes';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { InvitationsAlert } from '@/components/InvitationsAlert';
import { useDependencies } from '@/hooks/useDependencies';
import { useRecords } from '@/hooks/useRecords';
import { useSession } from '@/hooks/useSession';
import { useSyncSummary } from '@/hooks/useSyncStatus';
import { usePermissions, useWorkspace } from '@/hooks/useWorkspace';
import { accountStrings } from '@/i18n/account';
import { labelStrings } from '@/i18n/labels';
import { membersStrings } from '@/i18n/members';
import { planStrings } from '@/i18n/plan';
import { settingsStrings as strings } from '@/i18n/settings';
import { BackHeader, ScreenTitle } from '@/ui/Header';
import { IconTile } from '@/ui/IconTile';
import { ListItem, type ListItemProps } from '@/ui/ListItem';
import { RowGroup } from '@/ui/RowGroup';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { SectionHeading } from '@/ui/SectionHeading';
import { StatusBadge } from '@/ui/StatusBadge';

import { SignOutRow } from './SignOutRow';

export function SettingsScreen(): ReactNode {
  const { appVersion } = useDependencies();
  const { session } = useSession();
  const workspace = useWorkspace();
  const { role, canEdit, isOwner } = usePermissions();
  const memberCount = listCurrentMembers(useRecords('members')).length;
  const { unsentCount } = useSyncSummary();

  return (
    <ScrollScreen header={<BackHeader />}>
      <ScreenTitle title={strings.title} />
      <InvitationsAlert />

      <SectionHeading title={strings.workspace} />
      <RowGroup>
        <LinkRow
          href="/settings/workspaces"
          leading={<IconTile icon={Briefcase} />}
          title={workspace?.name ?? strings.workspace}
          titleAccessory={role && <StatusBadge label={ROLE_LABELS[role]} />}
          subtitle={strings.switchWorkspace}
        />
        {isOwner && (
          <LinkRow
            href="/settings/members"
            icon={Users}
            title={membersStrings.title}
            subtitle={strings.memberCount(memberCount)}
          />
        )}
        {workspace && role && (
          <LinkRow
            href="/settings/plan"
            icon={Sparkles}
            title={planStrings.title}
            subtitle={joinDetails(
              PLAN_LABELS[workspace.plan],
              planStrings.creditCount(workspace.credits),
            )}
          />
        )}
        {canEdit && (
          <LinkRow href="/settings/asset-types" icon={Shapes} title={strings.assetTypes} />
        )}
        {canEdit && <LinkRow href="/labels" icon={QrCode} title={labelStrings.printBlankLabels} />}
        {canEdit && (
          <LinkRow href="/settings/deleted" icon={Trash} title={strings.recentlyDeleted} />
        )}
      </RowGroup>

      <SectionHeading title={strings.device} />
      <RowGroup>
        <LinkRow
          href="/sync"
          icon={RefreshCw}
          title={strings.syncStatus}
          subtitle={strings.unsentCount(unsentCount)}
        />
        <ListItem icon={Smartphone} title={strings.version} value={appVersion} />
      </RowGroup>

      <SectionHeading title={strings.user} />
      <RowGroup>
        <LinkRow
          href="/settings/account"
          icon={UserRound}
          title={accountStrings.title}
          subtitle={session?.email}
        />
        <SignOutRow />
      </RowGroup>
    </ScrollScreen>
  );
}

function LinkRow({ href, ...itemProps }: ListItemProps & { href: Href }): ReactNode {
  return <ListItem hasChevron onPress={() => router.navigate(href)} {...itemProps} />;
}
