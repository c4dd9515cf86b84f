import type { ApiClient } from './client';
import type { AuditObservation, Schemas } from './records';

export type AuditOutcome = Schemas['AuditOutcome'];
export type AuditCounts = Schemas['AuditCounts'];
export type AuditSummary = Schemas['AuditSummary'];
export type AuditResult = Schemas['AuditResult'];

export async function listAudits(
  client: ApiClient,
  params: { inventoryId?: string; offset: number },
): Promise<Schemas['AuditPage']> {
  return (await client.get('/audits', { params })).data;
}

export async function getAuditSummary(client: ApiClient, auditId: string): Promise<AuditSummary> {
  return (await client.get(`/audits/${encodeURIComponent(auditId)}`)).data;
}

export async function listAuditResults(
  client: ApiClient,
  auditId: string,
  params: { outcome?: AuditOutcome; offset: number },
): Promise<Schemas['AuditResultPage']> {
  return (await client.get(`/audits/${auditId}/results`, { params })).data;
}

/** Resolves to null if no audit has seen the asset. */
export async function getLastObservation(
  client: ApiClient,
  assetId: string,
): Promise<AuditObservation | null> {
  const path = `/assets/${assetId}/last-observation`;
  return (await client.get<Schemas['LastObservation']>(path)).data.observation;
}
