import type { Role } from '@platemark/core/api/records';

import type { WorkspaceStore } from '../workspaceStore';

export interface Permissions {
  /** Null until the first page of the first pull has arrived. */
  role: Role | null;
  /** Owners and editors. The cache holds only the inventories that the member can access. */
  canEdit: boolean;
  isOwner: boolean;
}

export function getPermissions(store: WorkspaceStore): Permissions {
  const role = store.getMetadata().currentMember?.role ?? null;
  return { role, canEdit: role === 'owner' || role === 'editor', isOwner: role === 'owner' };
}
