import {
  deleteAccount,
  listOwnedWorkspaces,
  type OwnedWorkspace,
} from '@platemark/core/api/account';
import { useState, type ReactNode } from 'react';

import { LoadBoundary } from '@/components/LoadBoundary';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServerQuery } from '@/hooks/useServerQuery';
import { useSession } from '@/hooks/useSession';
import { useOpenWorkspace } from '@/hooks/useWorkspaceStore';
import { accountStrings } from '@/i18n/account';
import { eraseUserData } from '@/sync/eraseLocalData';
import { BottomSheet } from '@/ui/BottomSheet';
import { Button } from '@/ui/Button';
import { CheckboxRow } from '@/ui/Checkbox';
import { FormField } from '@/ui/FormField';
import { InlineAlert } from '@/ui/InlineAlert';
import { ListItem } from '@/ui/ListItem';
import { RowGroup } from '@/ui/RowGroup';
import { Text } from '@/ui/Text';
import { useSnackbar } from '@/ui/useSnackbar';

import { UnsentLossAlert } from './UnsentLossAlert';

const strings = accountStrings.deletion;

export function DeleteAccountSheet({ onClose }: { onClose(): void }): ReactNode {
  const { data: workspaces, ...loadState } = useServerQuery(listOwnedWorkspaces);
  return (
    <BottomSheet isOpen title={strings.title} onClose={onClose}>
      <LoadBoundary loadState={loadState}>
        {workspaces && <DeletionForm workspaces={workspaces} />}
      </LoadBoundary>
      <Button label={strings.cancel} variant="outlined" onPress={onClose} />
    </BottomSheet>
  );
}

function DeletionForm({ workspaces }: { workspaces: OwnedWorkspace[] }): ReactNode {
  const { client, dependencies, engine, session } = useOpenWorkspace();
  const { signOut } = useSession();
  const showSnackbar = useSnackbar();
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const deletion = useAsyncAction(async () => {
    await deleteAccount(
      client,
      workspaces.map(({ id }) => id),
    );
    await signOut();
    await engine.stop();
    await eraseUserData(dependencies, session.userId);
    showSnackbar({ message: strings.done });
  });

  return (
    <>
      <Text color="textSecondary">{strings.message}</Text>
      {workspaces.length > 0 && (
        <FormField label={strings.workspaces} hint={strings.workspaceEffects}>
          <RowGroup>
            {workspaces.map((workspace) => (
              <ListItem
                key={workspace.id}
                isDanger
                title={workspace.name}
                subtitle={strings.contents(workspace)}
              />
            ))}
          </RowGroup>
        </FormField>
      )}
      <UnsentLossAlert />
      <RowGroup>
        <CheckboxRow
          title={strings.acknowledgement}
          isChecked={isAcknowledged}
          onChange={setIsAcknowledged}
        />
      </RowGroup>
      <InlineAlert tone="danger" message={deletion.errorMessage} />
      <Button
        label={strings.confirm}
        variant="outlinedDanger"
        isDisabled={!isAcknowledged}
        isLoading={deletion.isPending}
        onPress={deletion.run}
      />
    </>
  );
}
