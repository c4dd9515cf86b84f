import type { Audit, Folder, Inventory, Location } from '@platemark/core/api/records';
import { normalizeText } from '@platemark/core/search/normalizeText';
import { sortByKey } from '@platemark/core/search/sortByKey';

import { getParentId } from '@/store/commands/treeNodes';
import type { LocalAsset } from '@/store/localRecords';

export type TrashItem = { searchText: string } & (
  | { collection: 'assets'; record: LocalAsset }
  | { collection: 'inventories'; record: Inventory }
  | { collection: 'folders'; record: Folder; assetCount: number }
  | { collection: 'locations'; record: Location }
  | { collection: 'audits'; record: Audit }
);

export interface DeletedRecords {
  inventories: readonly Inventory[];
  folders: readonly Folder[];
  locations: readonly Location[];
  assets: readonly LocalAsset[];
  audits: readonly Audit[];
}

function countByDeletedAt(assets: readonly LocalAsset[]): Map<string | null, number> {
  const counts = new Map<string | null, number>();
  assets.forEach(({ deletedAt }) => counts.set(deletedAt, (counts.get(deletedAt) ?? 0) + 1));
  return counts;
}

/**
 * Lists what can be restored, most recently deleted first. A folder stands for the folders and
 * locations that were deleted with it; its assets are also listed, to be restored singly.
 */
export function listTrashItems({
  inventories,
  folders,
  locations,
  assets,
  audits,
}: DeletedRecords): TrashItem[] {
  const deletionTimes = new Map<string | null, string | null>(
    folders.map(({ id, deletedAt }) => [id, deletedAt]),
  );
  const wasDeletedItself = (node: Folder | Location): boolean =>
    deletionTimes.get(getParentId(node)) !== node.deletedAt;
  const assetCounts = countByDeletedAt(assets);

  const containerItems = [
    ...inventories.map((record) => ({ collection: 'inventories', record }) as const),
    ...folders.filter(wasDeletedItself).map((record) => {
      const assetCount = assetCounts.get(record.deletedAt) ?? 0;
      return { collection: 'folders', record, assetCount } as const;
    }),
    ...locations
      .filter(wasDeletedItself)
      .map((record) => ({ collection: 'locations', record }) as const),
    ...audits.map((record) => ({ collection: 'audits', record }) as const),
  ];
  const items: TrashItem[] = [
    ...containerItems.map((item) => ({ ...item, searchText: normalizeText(item.record.name) })),
    ...assets.map(
      (record) => ({ collection: 'assets', record, searchText: record.searchText }) as const,
    ),
  ];
  return sortByKey(items, ({ record }) => record.deletedAt ?? '', 'descending');
}
