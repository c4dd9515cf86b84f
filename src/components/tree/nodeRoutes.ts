import type { TreePosition } from '@platemark/core/tree/types';
import type { Href } from 'expo-router';

/** Returns the query parameters that name `position`. */
export function getPositionParams({ folderId, locationId }: TreePosition): Record<string, string> {
  return { ...(folderId && { folderId }), ...(locationId && { locationId }) };
}

/** Returns the route of Inventory detail at `position`. */
export function getPositionHref(inventoryId: string, position: TreePosition): Href {
  return {
    pathname: '/inventory/[id]',
    params: { id: inventoryId, ...getPositionParams(position) },
  };
}
