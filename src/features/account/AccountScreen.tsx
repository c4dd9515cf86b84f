import Briefcase from 'lucide-react-native/icons/briefcase';
import Coins from 'lucide-react-native/icons/coins';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Mail from 'lucide-react-native/icons/mail';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { useRecords } from '@/hooks/useRecords';
import { useSession } from '@/hooks/useSession';
import { usePermissions, useWorkspace } from '@/hooks/useWorkspace';
import { accountStrings as strings } from '@/i18n/account';
import { BackHeader, ScreenTitle } from '@/ui/Header';
import { ListItem } from '@/ui/ListItem';
import { RowGroup } from '@/ui/RowGroup';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { SectionHeading } from '@/ui/SectionHeading';
import { Text } from '@/ui/Text';

import { DeleteAccountSheet } from './DeleteAccountSheet';
import { LeaveWorkspaceSheet } from './LeaveWorkspaceSheet';
import { WorkspaceFormSheet } from './WorkspaceFormSheet';

export function AccountScreen(): ReactNode {
  const { session } = useSession();
  const workspace = useWorkspace();
  const { isOwner } = usePermissions();
  const owners = useRecords('members').filter(
    ({ role, status }) => role === 'owner' && status === 'active',
  );
  const isOnlyOwner = isOwner && owners.length <= 1;
  const [sheet, setSheet] = useState<'workspace' | 'leave' | 'delete'>();
  const closeSheet = (): void => setSheet(undefined);
  const editProps = isOwner && { hasChevron: true, onPress: (): void => setSheet('workspace') };

  return (
    <ScrollScreen header={<BackHeader />}>
      <ScreenTitle title={strings.title} />

      <SectionHeading title={strings.workspace} />
      <RowGroup>
        {workspace && (
          <ListItem
            icon={Briefcase}
            overline={strings.name}
            title={workspace.name}
            {...editProps}
          />
        )}
        {workspace && (
          <ListItem
            icon={Coins}
            overline={strings.currency}
            title={workspace.currency}
            {...editProps}
          />
        )}
        {!isOnlyOwner && (
          <ListItem
            isDanger
            icon={DoorOpen}
            title={strings.leave.action}
            onPress={() => setSheet('leave')}
          />
        )}
      </RowGroup>
      {isOnlyOwner && (
        <Text variant="caption" color="textSecondary">
          {strings.leave.lastOwner}
        </Text>
      )}

      <SectionHeading title={strings.user} />
      <RowGroup>
        <ListItem icon={Mail} overline={strings.email} title={session?.email} />
        <ListItem
          isDanger
          icon={Trash}
          title={strings.deletion.action}
          onPress={() => setSheet('delete')}
        />
      </RowGroup>

      {sheet === 'workspace' && workspace && (
        <WorkspaceFormSheet workspace={workspace} onClose={closeSheet} />
      )}
      {sheet === 'leave' && <LeaveWorkspaceSheet onClose={closeSheet} />}
      {sheet === 'delete' && <DeleteAccountSheet onClose={closeSheet} />}
    </ScrollScreen>
  );
}
