import type { components } from './schema';

export type Schemas = components['schemas'];

export type Workspace = Schemas['Workspace'];
export type Member = Schemas['Member'];
export type Inventory = Schemas['Inventory'];
export type Folder = Schemas['Folder'];
export type Location = Schemas['Location'];
export type AssetType = Schemas['AssetType'];
export type Asset = Schemas['Asset'];
export type Analysis = Schemas['Analysis'];
export type Incident = Schemas['Incident'];
export type Label = Schemas['Label'];
export type Audit = Schemas['Audit'];
export type AuditChunk = Schemas['AuditChunk'];
export type AuditObservation = Schemas['AuditObservation'];
export type Problem = Schemas['Problem'];

export type Plan = Workspace['plan'];
export type Role = Member['role'];
export type SiteKind = Inventory['siteKind'];
export type AssetTypeIcon = AssetType['icon'];
export type FieldDefinition = AssetType['fieldDefs'][number];
export type FieldKind = FieldDefinition['kind'];
export type Condition = Asset['condition'];
export type Photo = Asset['photos'][number];
export type PhotoSlot = Photo['slot'];
export type AnalysisStatus = Analysis['status'];
export type Proposal = Analysis['proposals'][number];
export type TextLine = Analysis['textLines'][number];
export type IncidentPriority = Incident['priority'];
export type IncidentStatus = Incident['status'];
export type ProblemCode = Problem['code'];

/** The synced record types, by their property name in the response of `GET /sync`. */
export interface RecordsByCollection {
  members: Member;
  assetTypes: AssetType;
  inventories: Inventory;
  folders: Folder;
  locations: Location;
  assets: Asset;
  analyses: Analysis;
  incidents: Incident;
  labels: Label;
  audits: Audit;
  auditChunks: AuditChunk;
  auditObservations: AuditObservation;
}

export type Collection = keyof RecordsByCollection;

/** The properties that every synced record has. */
export type SyncedRecord = Pick<Asset, 'id' | 'version' | 'updatedAt' | 'deletedAt'>;
