import type { AuditSummary } from '@platemark/core/api/audits';
import { formatPath } from '@platemark/core/tree/paths';

import { useWorkspace } from '../../data/workspace';

/** `Plant A › Production hall` */
export function useScopePath({ audit, pathNames }: AuditSummary): string {
  const inventory = useWorkspace().findInventory(audit.inventoryId);
  return formatPath(inventory ? [inventory.name, ...pathNames] : pathNames);
}
