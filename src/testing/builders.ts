import type { Session } from '@platemark/core/api/auth';
import type {
  Analysis,
  AssetType,
  FieldDefinition,
  Folder,
  Inventory,
  Label,
  Location,
  Member,
  Photo,
  Proposal,
  TextLine,
  Workspace,
} from '@platemark/core/api/records';
import { deriveTag, encodeQrToken } from '@platemark/core/assets/qrToken';
import { buildSearchText } from '@platemark/core/search/searchText';
import { randomBytes, randomUUID } from 'node:crypto';

import type { LocalAsset, LocalIncident, LocalPhoto } from '@/store/localRecords';

// Builders refer to these by default, so that a test names only the ids that matter to it.
const USER_ID = '00000000-0000-4000-8000-000000000001';
export const WORKSPACE_ID = '00000000-0000-4000-8000-000000000002';
export const INVENTORY_ID = '00000000-0000-4000-8000-000000000003';
export const ASSET_TYPE_ID = '00000000-0000-4000-8000-000000000004';
export const TIMESTAMP = '2026-03-02T09:15:00.000Z';

export function buildSyncedRecord() {
  return { id: randomUUID() as string, version: 1, updatedAt: TIMESTAMP, deletedAt: null };
}

export function buildQrToken(): string {
  return encodeQrToken(randomBytes(16));
}

export function buildSession(overrides: Partial<Session> = {}): Session {
  return {
    token: 'session-token',
    userId: USER_ID,
    workspaceId: WORKSPACE_ID,
    email: 'user@example.com',
    ...overrides,
  };
}

export function buildWorkspace(overrides: Partial<Workspace> = {}): Workspace {
  return {
    ...buildSyncedRecord(),
    id: WORKSPACE_ID,
    name: 'Test workspace',
    plan: 'pro',
    inventoryLimit: 25,
    activeInventoryCount: 0,
    credits: 10,
    currency: 'EUR',
    planExpiresAt: null,
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildMember(overrides: Partial<Member> = {}): Member {
  return {
    ...buildSyncedRecord(),
    workspaceId: WORKSPACE_ID,
    userId: randomUUID(),
    email: 'member@example.com',
    role: 'editor',
    status: 'active',
    inventoryIds: null,
    ...overrides,
  };
}

/** Has the id `INVENTORY_ID`, so a second inventory needs its own. */
export function buildInventory(overrides: Partial<Inventory> = {}): Inventory {
  return {
    ...buildSyncedRecord(),
    id: INVENTORY_ID,
    workspaceId: WORKSPACE_ID,
    name: 'Plant A',
    clientLabel: null,
    siteKind: 'plant',
    createdBy: USER_ID,
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildFolder(overrides: Partial<Folder> = {}): Folder {
  return {
    ...buildSyncedRecord(),
    inventoryId: INVENTORY_ID,
    parentId: null,
    name: 'Production hall',
    sortIndex: 0,
    ...overrides,
  };
}

export function buildLocation(overrides: Partial<Location> = {}): Location {
  return {
    ...buildSyncedRecord(),
    inventoryId: INVENTORY_ID,
    folderId: null,
    name: 'Line 1',
    note: null,
    sortIndex: 0,
    ...overrides,
  };
}

export function buildFieldDefinition(overrides: Partial<FieldDefinition> = {}): FieldDefinition {
  return { key: 'voltage', label: 'Voltage', kind: 'text', required: false, ...overrides };
}

/** Has the id `ASSET_TYPE_ID`, so a second type needs its own. */
export function buildAssetType(overrides: Partial<AssetType> = {}): AssetType {
  return {
    ...buildSyncedRecord(),
    id: ASSET_TYPE_ID,
    workspaceId: WORKSPACE_ID,
    name: 'Motor',
    icon: 'motor',
    fieldDefs: [],
    ...overrides,
  };
}

/** A photo that the server has. */
export function buildPhoto(overrides: Partial<Photo> = {}): Photo {
  return { slot: 'nameplate', storageKey: randomUUID(), width: 1600, height: 1200, ...overrides };
}

/** A photo that is not uploaded. */
export function buildLocalPhoto(overrides: Partial<LocalPhoto> = {}): LocalPhoto {
  const localPath = `photos/${randomUUID()}.jpg`;
  return { slot: 'nameplate', localPath, width: 1600, height: 1200, ...overrides };
}

export function buildAsset(overrides: Partial<LocalAsset> = {}): LocalAsset {
  const qrToken = overrides.qrToken ?? buildQrToken();
  const asset = {
    ...buildSyncedRecord(),
    inventoryId: INVENTORY_ID,
    folderId: null,
    locationId: null,
    typeId: ASSET_TYPE_ID,
    name: 'Conveyor drive motor',
    description: '',
    brand: null,
    model: null,
    serialNumber: null,
    barcode: null,
    condition: 'good' as const,
    customFields: {},
    qrToken,
    tag: deriveTag(qrToken),
    isPublic: false,
    photos: [],
    capturedAt: null,
    createdAt: TIMESTAMP,
    ...overrides,
  };
  return { ...asset, searchText: buildSearchText(asset) };
}

export function buildProposal(overrides: Partial<Proposal> = {}): Proposal {
  return {
    key: 'brand',
    value: 'Hyundai',
    confidence: 0.9,
    source: null,
    lowConfidenceIndexes: [],
    ...overrides,
  };
}

export function buildTextLine(overrides: Partial<TextLine> = {}): TextLine {
  return {
    text: 'HYUNDAI',
    confidence: 0.9,
    slot: 'nameplate',
    boundingPolygon: [
      [0.1, 0.1],
      [0.5, 0.1],
      [0.5, 0.2],
      [0.1, 0.2],
    ],
    lowConfidenceIndexes: [],
    ...overrides,
  };
}

export function buildAnalysis(overrides: Partial<Analysis> = {}): Analysis {
  return {
    ...buildSyncedRecord(),
    assetId: randomUUID(),
    inventoryId: INVENTORY_ID,
    status: 'done',
    failureReason: null,
    proposals: [],
    textLines: [],
    model: 'test',
    creditsUsed: 1,
    createdAt: TIMESTAMP,
    reviewedAt: null,
    ...overrides,
  };
}

export function buildIncident(overrides: Partial<LocalIncident> = {}): LocalIncident {
  return {
    ...buildSyncedRecord(),
    assetId: randomUUID(),
    inventoryId: INVENTORY_ID,
    priority: 'medium',
    description: 'The door no longer locks.',
    photoKey: null,
    reporterContact: null,
    status: 'open',
    source: 'app',
    note: null,
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildLabel(overrides: Partial<Label> = {}): Label {
  return {
    ...buildSyncedRecord(),
    workspaceId: WORKSPACE_ID,
    token: buildQrToken(),
    assetId: null,
    inventoryId: null,
    ...overrides,
  };
}
