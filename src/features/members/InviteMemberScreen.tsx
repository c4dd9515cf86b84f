import { putRecord } from '@platemark/core/api/recordWrites';
import type { MemberValues } from '@platemark/core/members/memberSchema';
import type { ReactNode } from 'react';

import { useOpenWorkspace } from '@/hooks/useWorkspaceStore';
import { membersStrings as strings } from '@/i18n/members';
import { cacheRecords } from '@/sync/cacheRecords';
import { useSnackbar } from '@/ui/useSnackbar';

import { MemberForm } from './MemberForm';

export function InviteMemberScreen({ inventoryId }: { inventoryId?: string }): ReactNode {
  const { client, store } = useOpenWorkspace();
  const showSnackbar = useSnackbar();

  async function inviteMember(values: MemberValues): Promise<void> {
    const record = { ...values, id: store.generateUuid(), version: 0 };
    await cacheRecords(store, 'members', [await putRecord(client, 'members', record)]);
    showSnackbar({ message: strings.invitationSent(values.email) });
  }

  return (
    <MemberForm
      title={strings.invite}
      submitLabel={strings.form.send}
      initialValues={{
        email: '',
        role: 'viewer',
        inventoryIds: inventoryId ? [inventoryId] : null,
      }}
      roles={['viewer', 'editor']}
      onSubmit={inviteMember}
    />
  );
}
