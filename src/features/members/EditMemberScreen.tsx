import type { Member } from '@platemark/core/api/records';
import { putRecord } from '@platemark/core/api/recordWrites';
import { ROLES } from '@platemark/core/members/roles';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';

import { useRecord } from '@/hooks/useRecords';
import { useOpenWorkspace } from '@/hooks/useWorkspaceStore';
import { commonStrings } from '@/i18n/common';
import { membersStrings as strings } from '@/i18n/members';
import { cacheRecords } from '@/sync/cacheRecords';
import { EmptyView } from '@/ui/EmptyView';
import { ModalHeader } from '@/ui/Header';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { useSnackbar } from '@/ui/useSnackbar';

import { MemberForm } from './MemberForm';

export function EditMemberScreen({ memberId }: { memberId: string }): ReactNode {
  const { client, store } = useOpenWorkspace();
  const showSnackbar = useSnackbar();
  const member = useRecord('members', memberId);

  async function saveMember(record: Member): Promise<void> {
    await cacheRecords(store, 'members', [await putRecord(client, 'members', record)]);
    showSnackbar({ message: strings.accessSaved });
  }

  if (!member || member.status === 'revoked') {
    return (
      <ScrollScreen header={<ModalHeader title={strings.changeAccess} />}>
        <EmptyView icon={UserX} {...strings.missing} />
      </ScrollScreen>
    );
  }
  return (
    <MemberForm
      title={strings.changeAccess}
      submitLabel={commonStrings.save}
      initialValues={member}
      roles={ROLES}
      onSubmit={(values) => saveMember({ ...member, ...values })}
    />
  );
}
