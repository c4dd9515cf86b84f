import type { Inventory, Member } from '../api/records';
import { formatCount } from '../format/counts';
import { ROLES } from './roles';

const MAX_NAMED_INVENTORY_COUNT = 2;

export function hasInventoryAccess(
  { inventoryIds }: Pick<Member, 'inventoryIds'>,
  inventoryId: string,
): boolean {
  return inventoryIds === null || inventoryIds.includes(inventoryId);
}

/** `All inventories`, `Plant A, Head office`, `5 inventories` */
export function describeInventoryAccess(
  member: Pick<Member, 'inventoryIds'>,
  activeInventories: readonly Pick<Inventory, 'id' | 'name'>[],
): string {
  if (member.inventoryIds === null) return 'All inventories';
  const names = activeInventories
    .filter(({ id }) => hasInventoryAccess(member, id))
    .map(({ name }) => name);
  if (names.length > MAX_NAMED_INVENTORY_COUNT) {
    return formatCount(names.length, 'inventory', 'inventories');
  }
  return names.join(', ') || 'No inventories';
}

/** Returns the invited and active members: owners, editors, then viewers, each by address. */
export function listCurrentMembers(members: readonly Member[]): Member[] {
  return members
    .filter(({ status }) => status !== 'revoked')
    .sort(
      (first, second) =>
        ROLES.indexOf(second.role) - ROLES.indexOf(first.role) ||
        first.email.localeCompare(second.email),
    );
}
