import type { Import } from '@platemark/core/api/imports';

import { buildUrl } from '../../ui/useUrlParameters';

export function buildUploadUrl(inventoryId: string): string {
  return buildUrl('/import', { inventoryId });
}

/** `inventoryId` keeps the inventory expanded in the sidebar. */
export function buildImportUrl({ id, inventoryId }: Pick<Import, 'id' | 'inventoryId'>): string {
  return buildUrl(`/import/${id}`, { inventoryId });
}
