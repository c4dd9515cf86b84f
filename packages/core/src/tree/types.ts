export interface TreeFolder {
  id: string;
  parentId: string | null;
  name: string;
  sortIndex: number;
  deletedAt: string | null;
}

export interface TreeLocation {
  id: string;
  folderId: string | null;
  name: string;
  sortIndex: number;
  deletedAt: string | null;
}

/** A node of the tree: the location if one is set, else the folder, else the inventory root. */
export interface TreePosition {
  folderId: string | null;
  locationId: string | null;
}

export const ROOT_POSITION: TreePosition = { folderId: null, locationId: null };

export interface TreeAsset extends TreePosition {
  id: string;
  deletedAt: string | null;
}

/** The records of one inventory, deleted ones included. */
export interface TreeRecords<
  Folder extends TreeFolder = TreeFolder,
  Location extends TreeLocation = TreeLocation,
  Asset extends TreeAsset = TreeAsset,
> {
  folders: readonly Folder[];
  locations: readonly Location[];
  assets: readonly Asset[];
}

/** The folders and locations that are not deleted. A `null` key is the inventory root. */
export interface InventoryTree<
  Folder extends TreeFolder = TreeFolder,
  Location extends TreeLocation = TreeLocation,
> {
  foldersById: ReadonlyMap<string, Folder>;
  locationsById: ReadonlyMap<string, Location>;
  /** The folder that each folder and location is listed in. Holds no cycle and no missing id. */
  parentIds: ReadonlyMap<string, string | null>;
  childFolders: ReadonlyMap<string | null, readonly Folder[]>;
  childLocations: ReadonlyMap<string | null, readonly Location[]>;
}
