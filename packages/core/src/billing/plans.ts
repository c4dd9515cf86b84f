import type { PlanOffer } from '../api/billing';
import { formatCount } from '../format/counts';

export const PLAN_LABELS = { free: 'Free', pro: 'Pro', business: 'Business' } as const;

/** `25 inventories, team members` */
export function describePlan({ inventoryLimit, allowsMembers }: PlanOffer): string {
  const inventories = formatCount(inventoryLimit, 'inventory', 'inventories');
  return `${inventories}, ${allowsMembers ? 'team members' : 'just you'}`;
}

/** `contact` is an e-mail address or an https URL. */
export function getContactUrl(contact: string): string {
  return contact.startsWith('https://') ? contact : `mailto:${contact}`;
}
