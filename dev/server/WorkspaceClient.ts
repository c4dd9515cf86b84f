import { randomBytes, randomUUID } from 'node:crypto';

import type { Schemas } from '@platemark/core/api/records';
import { type AxiosInstance, create as createAxios } from 'axios';

import { createSession, generateEmail, type SignInOptions } from './signIn';

/** The fields of a new record: `RequiredKey` must be given, and the rest have defaults. */
type NewRecord<Input, RequiredKey extends keyof Input> = Pick<Input, RequiredKey> & Partial<Input>;

/** Arranges a workspace through the HTTP API, for the demo data, tests and benchmarks. */
export class WorkspaceClient {
  readonly http: AxiosInstance;
  private starterTypes: Schemas['AssetType'][] = [];

  private constructor(
    readonly apiUrl: string,
    readonly session: Schemas['Session'],
  ) {
    this.http = createAxios({
      baseURL: apiUrl,
      headers: { Authorization: `Bearer ${session.token}` },
    });
  }

  /** By default signs up a new owner with an empty workspace. */
  static async signIn(
    apiUrl: string,
    options: SignInOptions = {
      email: generateEmail('owner'),
      workspaceName: 'Northgate Facilities',
    },
  ): Promise<WorkspaceClient> {
    const client = new WorkspaceClient(apiUrl, await createSession(apiUrl, options));
    client.starterTypes = (await client.pullPage()).assetTypes;
    return client;
  }

  getTypeId(typeName: string): string {
    const assetType = this.starterTypes.find(({ name }) => name === typeName);
    if (!assetType) throw new Error(`typeName ${typeName} is not a starter type`);
    return assetType.id;
  }

  async pullPage(since?: string): Promise<Schemas['SyncPage']> {
    return (await this.http.get('/sync', { params: { since } })).data;
  }

  async setPlan(plan: Schemas['Plan'], credits: number): Promise<void> {
    await this.http.post('/dev/plan', { plan, credits });
  }

  async createRecord<Stored>(collectionPath: string, fields: object): Promise<Stored> {
    return (await this.http.put(`${collectionPath}/${randomUUID()}`, { version: 0, ...fields }))
      .data;
  }

  createInventory(fields: Partial<Schemas['InventoryInput']> = {}): Promise<Schemas['Inventory']> {
    return this.createRecord('/inventories', { name: 'Plant A', siteKind: 'plant', ...fields });
  }

  createFolder(
    fields: NewRecord<Schemas['FolderInput'], 'inventoryId' | 'name'>,
  ): Promise<Schemas['Folder']> {
    return this.createRecord('/folders', fields);
  }

  createLocation(
    fields: NewRecord<Schemas['LocationInput'], 'inventoryId' | 'name'>,
  ): Promise<Schemas['Location']> {
    return this.createRecord('/locations', fields);
  }

  createAsset(fields: NewRecord<Schemas['AssetInput'], 'inventoryId'>): Promise<Schemas['Asset']> {
    return this.createRecord('/assets', {
      name: 'Conveyor drive motor',
      typeId: this.getTypeId('Motor'),
      condition: 'good',
      qrToken: randomBytes(16).toString('base64url'),
      ...fields,
    });
  }

  async updateAsset(
    asset: Schemas['Asset'],
    changes: Partial<Schemas['AssetInput']>,
  ): Promise<Schemas['Asset']> {
    return (await this.http.put(`/assets/${asset.id}`, { ...asset, ...changes })).data;
  }

  createIncident(
    fields: NewRecord<Schemas['IncidentInput'], 'assetId' | 'priority' | 'description'>,
  ): Promise<Schemas['Incident']> {
    return this.createRecord('/incidents', fields);
  }

  /** Uploads one JPEG for each given slot, and replaces the asset's photos with them. */
  async setPhotos(
    asset: Schemas['Asset'],
    images: Partial<Record<Schemas['PhotoSlot'], Buffer>>,
  ): Promise<Schemas['Asset']> {
    const uploads = Object.entries(images).map(async ([slot, image]) => {
      const form = new FormData();
      form.append('assetId', asset.id);
      form.append('slot', slot);
      form.append('file', new Blob([new Uint8Array(image)], { type: 'image/jpeg' }), 'photo.jpg');
      return { slot, ...(await this.http.post('/photos', form)).data };
    });
    return this.updateAsset(asset, { photos: await Promise.all(uploads) });
  }

  async requestAnalysis(assetId: string): Promise<Schemas['Analysis']> {
    return (await this.http.post(`/assets/${assetId}/analyses`, { id: randomUUID() })).data;
  }

  /** Invites a member, accepts as that member and returns their client. Needs the pro plan. */
  async addMember(fields: NewRecord<Schemas['MemberInput'], 'role'>): Promise<WorkspaceClient> {
    const email = fields.email ?? generateEmail(fields.role);
    await this.createRecord('/members', { ...fields, email });
    return WorkspaceClient.signIn(this.apiUrl, { email, workspaceId: this.session.workspaceId });
  }
}
