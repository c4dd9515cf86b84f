import type {
  Asset,
  AssetType,
  Folder,
  Inventory,
  Location,
  Member,
  SyncedRecord,
  Workspace,
} from '@platemark/core/api/records';
import type { SyncPage } from '@platemark/core/api/sync';
import { getAssetDisplayName } from '@platemark/core/assets/displayName';
import type { HistoryContext } from '@platemark/core/history/describeChanges';
import { sortByName } from '@platemark/core/search/sortByKey';
import { buildTree } from '@platemark/core/tree/buildTree';
import { getPathNames } from '@platemark/core/tree/paths';
import type { InventoryTree, TreePosition } from '@platemark/core/tree/types';
import type { UseQueryResult } from '@tanstack/react-query';
import { createContext, use } from 'react';

import { LOCALE } from './locale';
import { useSnapshot } from './snapshot';

export type Tree = InventoryTree<Folder, Location>;

/** What every page needs to name records and to decide which controls to show. */
export interface WorkspaceData {
  workspace: Workspace;
  currentMember: Member;
  publicBaseUrl: string;
  canEdit: boolean;
  /** Not deleted, by name. */
  inventories: Inventory[];
  /** Not deleted, by name. */
  assetTypes: AssetType[];
  /** Finds an inventory that is not deleted. */
  findInventory(inventoryId: string | undefined): Inventory | undefined;
  /** A deleted type stays valid for its assets. */
  findAssetType(typeId: string): AssetType | undefined;
  getAssetName(asset: Pick<Asset, 'name' | 'tag' | 'typeId'>): string;
  getTree(inventoryId: string): Tree;
  /** Returns the inventory's name, then the names of the folders and the location. */
  getFullPathNames(position: TreePosition & { inventoryId: string }): string[];
  /** Returns what is needed to put the values of an asset of `typeId` into words. */
  getFormatContext(typeId: string): HistoryContext;
}

function listActiveByName<Item extends SyncedRecord & { name: string }>(records: Item[]): Item[] {
  return sortByName(records.filter(({ deletedAt }) => deletedAt === null));
}

function indexById<Item extends SyncedRecord>(records: Item[]): Map<string | undefined, Item> {
  return new Map(records.map((record) => [record.id, record]));
}

function buildWorkspaceData(snapshot: SyncPage): WorkspaceData {
  const { workspace, currentMember, publicBaseUrl, folders, locations } = snapshot;
  const inventories = listActiveByName(snapshot.inventories);
  const inventoriesById = indexById(inventories);
  const assetTypesById = indexById(snapshot.assetTypes);
  const namedRecordsById = indexById([...folders, ...locations, ...snapshot.assetTypes]);
  const trees = new Map<string, Tree>();

  function getTree(inventoryId: string): Tree {
    const isInInventory = (node: Folder | Location): boolean => node.inventoryId === inventoryId;
    const tree =
      trees.get(inventoryId) ??
      buildTree(folders.filter(isInInventory), locations.filter(isInInventory));
    trees.set(inventoryId, tree);
    return tree;
  }

  return {
    workspace,
    currentMember,
    publicBaseUrl,
    canEdit: currentMember.role !== 'viewer',
    inventories,
    assetTypes: listActiveByName(snapshot.assetTypes),
    findInventory: (inventoryId) => inventoriesById.get(inventoryId),
    findAssetType: (typeId) => assetTypesById.get(typeId),
    getAssetName: (asset) => getAssetDisplayName(asset, assetTypesById.get(asset.typeId)),
    getTree,
    getFullPathNames: (position) => [
      inventoriesById.get(position.inventoryId)?.name ?? '',
      ...getPathNames(getTree(position.inventoryId), position),
    ],
    getFormatContext: (typeId) => ({
      locale: LOCALE,
      currency: workspace.currency,
      assetType: assetTypesById.get(typeId),
      getRecordName: (id) => namedRecordsById.get(id)?.name,
    }),
  };
}

export function useWorkspaceQuery(): UseQueryResult<WorkspaceData> {
  return useSnapshot(['inventories', 'folders', 'locations', 'assetTypes'], buildWorkspaceData);
}

export const WorkspaceContext = createContext<WorkspaceData | undefined>(undefined);

export function useWorkspace(): WorkspaceData {
  const workspaceData = use(WorkspaceContext);
  if (!workspaceData) throw new Error('useWorkspace requires a WorkspaceContext ancestor');
  return workspaceData;
}
