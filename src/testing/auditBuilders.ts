import type { Audit, AuditChunk, AuditObservation } from '@platemark/core/api/records';
import { randomUUID } from 'node:crypto';

import { buildSyncedRecord, INVENTORY_ID, TIMESTAMP } from './builders';

export const AUDIT_ID = '00000000-0000-4000-8000-000000000005';

/** Has the id `AUDIT_ID`, so a second audit needs its own. */
export function buildAudit(overrides: Partial<Audit> = {}): Audit {
  return {
    ...buildSyncedRecord(),
    id: AUDIT_ID,
    inventoryId: INVENTORY_ID,
    name: 'Annual count',
    nodePath: [],
    expectedCount: 0,
    startedAt: TIMESTAMP,
    finishedAt: null,
    ...overrides,
  };
}

export function buildAuditChunk(assetGroups: AuditChunk['assetGroups']): AuditChunk {
  return { ...buildSyncedRecord(), inventoryId: INVENTORY_ID, auditId: AUDIT_ID, assetGroups };
}

/** A scan by another member. */
export function buildObservation(overrides: Partial<AuditObservation> = {}): AuditObservation {
  return {
    ...buildSyncedRecord(),
    inventoryId: INVENTORY_ID,
    auditId: AUDIT_ID,
    kind: 'scan',
    assetId: randomUUID(),
    code: null,
    nodePath: [],
    undoneObservationId: null,
    observedAt: TIMESTAMP,
    observedBy: randomUUID(),
    observerEmail: 'member@example.com',
    isLate: false,
    ...overrides,
  };
}
