import type { Member } from '@platemark/core/api/records';
import { hasInventoryAccess, listCurrentMembers } from '@platemark/core/members/memberAccess';
import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { SyncRefreshControl } from '@/components/SyncRefreshControl';
import { useRecord, useRecords } from '@/hooks/useRecords';
import { useIsOnline } from '@/hooks/useSyncStatus';
import { useWorkspace } from '@/hooks/useWorkspace';
import { membersStrings as strings } from '@/i18n/members';
import { ActionBar } from '@/ui/ActionBar';
import { EmptyView } from '@/ui/EmptyView';
import { BackHeader, ScreenTitle } from '@/ui/Header';
import { InlineAlert } from '@/ui/InlineAlert';
import { RowGroup } from '@/ui/RowGroup';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { SectionHeading } from '@/ui/SectionHeading';
import { Text } from '@/ui/Text';

import { MemberRow } from './MemberRow';

/** With `inventoryId`, members are grouped by their access to it, and an invitation defaults to it. */
export function MembersScreen({ inventoryId }: { inventoryId?: string }): ReactNode {
  const workspace = useWorkspace();
  const inventory = useRecord('inventories', inventoryId);
  const members = listCurrentMembers(useRecords('members'));
  const canInvite = workspace?.plan !== 'free';
  const hasOtherMembers = members.length > 1;

  return (
    <ScrollScreen
      header={<BackHeader />}
      footer={canInvite && <InviteBar inventoryId={inventory?.id} />}
      refreshControl={<SyncRefreshControl />}
    >
      <ScreenTitle title={strings.title} subtitle={workspace?.name} />
      {!canInvite && <UpgradeNotice hasOtherMembers={hasOtherMembers} />}
      {inventory ? (
        <>
          <MemberGroup
            title={strings.withAccess(inventory.name)}
            members={members.filter((member) => hasInventoryAccess(member, inventory.id))}
          />
          <MemberGroup
            title={strings.withoutAccess}
            members={members.filter((member) => !hasInventoryAccess(member, inventory.id))}
          />
        </>
      ) : (
        <MemberGroup members={members} />
      )}
      {canInvite && !hasOtherMembers && <Text color="textSecondary">{strings.introduction}</Text>}
    </ScrollScreen>
  );
}

function MemberGroup({ title, members }: { title?: string; members: Member[] }): ReactNode {
  if (members.length === 0) return null;
  return (
    <>
      {!!title && <SectionHeading title={title} count={members.length} />}
      <RowGroup>
        {members.map((member) => (
          <MemberRow key={member.id} member={member} />
        ))}
      </RowGroup>
    </>
  );
}

function UpgradeNotice({ hasOtherMembers }: { hasOtherMembers: boolean }): ReactNode {
  const action = {
    label: strings.seePlans,
    onPress: (): void => router.navigate('/settings/plan'),
  };
  return hasOtherMembers ? (
    <InlineAlert tone="warning" {...strings.suspended} action={action} />
  ) : (
    <EmptyView icon={Users} {...strings.needsPlan} action={action} />
  );
}

function InviteBar({ inventoryId }: { inventoryId?: string }): ReactNode {
  const isOnline = useIsOnline();
  const params = inventoryId ? { inventoryId } : {};
  return (
    <ActionBar
      primary={{
        label: strings.invite,
        icon: UserPlus,
        onPress: () => router.navigate({ pathname: '/settings/members/new', params }),
      }}
      disabledReason={isOnline ? undefined : strings.offline}
    />
  );
}
