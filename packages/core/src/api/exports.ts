import type { ApiClient } from './client';
import type { Schemas } from './records';

export type ExportFormat = Schemas['ExportFormat'];
export type ExportInput = Schemas['ExportInput'];
export type ExportJob = Schemas['ExportJob'];

/** An export whose file can be downloaded. */
export interface ReadyExport extends ExportJob {
  status: 'ready';
  assetCount: number;
  fileName: string;
  contentType: string;
  byteCount: number;
}

const POLL_INTERVAL_MS = 500;

/** Queues a report whose dates are in this device's time zone. */
export async function createExport(client: ApiClient, input: ExportInput): Promise<ExportJob> {
  const utcOffsetMinutes = -new Date().getTimezoneOffset();
  return (await client.post<ExportJob>('/exports', { utcOffsetMinutes, ...input })).data;
}

export async function getExport(client: ApiClient, exportId: string): Promise<ExportJob> {
  return (await client.get<ExportJob>(`/exports/${exportId}`)).data;
}

interface WaitOptions {
  signal?: AbortSignal;
  pollIntervalMs?: number;
  /** Receives a fraction from 0 to 1. */
  onProgress?(fraction: number): void;
}

/** Polls until the export is ready or has failed. After an abort it resolves while still queued. */
export async function waitForExport(
  client: ApiClient,
  exportId: string,
  { signal, pollIntervalMs = POLL_INTERVAL_MS, onProgress }: WaitOptions = {},
): Promise<ExportJob> {
  let job = await getExport(client, exportId);
  while (job.status === 'queued' && !signal?.aborted) {
    onProgress?.(job.progress);
    await new Promise((resolve) => setTimeout(resolve, pollIntervalMs));
    job = await getExport(client, exportId);
  }
  return job;
}

export function isExportReady(job: ExportJob): job is ReadyExport {
  return job.status === 'ready';
}

/** Returns the file's path below the server's base URL. Reading it requires a session. */
export function getExportFilePath(exportId: string): string {
  return `/exports/${exportId}/file`;
}
