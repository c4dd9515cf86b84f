import type { ApiClient } from './client';
import type { Schemas, Workspace } from './records';

export type OwnedWorkspace = Schemas['OwnedWorkspace'];

export async function updateWorkspace(
  client: ApiClient,
  changes: Schemas['WorkspaceInput'],
): Promise<Workspace> {
  return (await client.put<Workspace>('/workspace', changes)).data;
}

/** Leaves a workspace, or declines the invitation to it. */
export async function deleteMembership(client: ApiClient, workspaceId: string): Promise<void> {
  await client.delete(`/account/memberships/${workspaceId}`);
}

/** Resolves to the workspaces that would be deleted with the account. */
export async function listOwnedWorkspaces(client: ApiClient): Promise<OwnedWorkspace[]> {
  return (await client.get<OwnedWorkspace[]>('/account/owned-workspaces')).data;
}

/** Rejects with `last_owner` unless `deleteWorkspaceIds` has every owned workspace. */
export async function deleteAccount(
  client: ApiClient,
  deleteWorkspaceIds: string[],
): Promise<void> {
  await client.delete('/account', { data: { deleteWorkspaceIds } });
}
