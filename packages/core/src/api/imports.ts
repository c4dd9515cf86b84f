import { type ApiClient, getWriteHeaders, type WriteOptions } from './client';
import type { Schemas } from './records';

export type Import = Schemas['Import'];
export type ImportPreview = Schemas['ImportPreview'];
export type ImportSettings = Schemas['ImportSettingsInput'];
export type ColumnMapping = Schemas['ImportColumnMapping'];
export type ImportColumn = Schemas['ImportColumn'];
export type ImportQuestion = Schemas['ImportQuestion'];
export type ImportRowProblem = Schemas['ImportRowProblem'];

export const IMPORT_POLL_INTERVAL_MS = 1_000;
export const MAX_IMPORT_FILE_MEGABYTES = 60;
export const MAX_IMPORT_FILE_BYTES = MAX_IMPORT_FILE_MEGABYTES * 1024 * 1024;

/** The server reads the whole file for a preview and for a commit. */
const FILE_READ_TIMEOUT_MS = 60_000;
const UPLOAD_TIMEOUT_MS = 600_000;

export interface RegisterUpload {
  inventoryId: string;
  file: Blob;
  signal?: AbortSignal;
  /** Called with the fraction of the file that has been sent. */
  onProgress?(fraction: number): void;
}

export async function uploadRegister(
  client: ApiClient,
  { inventoryId, file, signal, onProgress }: RegisterUpload,
): Promise<ImportPreview> {
  const form = new FormData();
  form.append('inventoryId', inventoryId);
  form.append('file', file);
  const response = await client.postForm<ImportPreview>('/imports', form, {
    signal,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
  });
  return response.data;
}

/** `settings` holds everything that the user has chosen so far. The rest is detected again. */
export async function previewImport(
  client: ApiClient,
  importId: string,
  settings: ImportSettings,
): Promise<ImportPreview> {
  const config = { timeout: FILE_READ_TIMEOUT_MS };
  return (await client.post(`/imports/${importId}/preview`, settings, config)).data;
}

export async function commitImport(
  client: ApiClient,
  importId: string,
  settings: ImportSettings & { mapping: ColumnMapping[] },
  options?: WriteOptions,
): Promise<Import> {
  const config = { headers: getWriteHeaders(options), timeout: FILE_READ_TIMEOUT_MS };
  return (await client.post(`/imports/${importId}/commit`, settings, config)).data;
}

export async function resumeImport(client: ApiClient, importId: string): Promise<Import> {
  return (await client.post(`/imports/${importId}/resume`)).data;
}

export async function getImport(client: ApiClient, importId: string): Promise<Import> {
  return (await client.get(`/imports/${importId}`)).data;
}

export async function listImports(client: ApiClient, inventoryId: string): Promise<Import[]> {
  return (await client.get('/imports', { params: { inventoryId } })).data;
}

export async function listImportProblems(
  client: ApiClient,
  importId: string,
  params: { severity: Schemas['ImportProblemSeverity']; cursor?: number },
): Promise<Schemas['ImportProblemPage']> {
  return (await client.get(`/imports/${importId}/problems`, { params })).data;
}

/** Returns the path of the XLSX download below the server's base URL. It requires a session. */
export function getRejectedRowsPath(importId: string): string {
  return `/imports/${importId}/rejected-rows`;
}

export function isImportInProgress({ status }: Import): boolean {
  return status === 'queued' || status === 'running';
}
