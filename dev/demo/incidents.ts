import type { Asset, Schemas } from '@platemark/core/api/records';

import type { WorkspaceClient } from '../server/WorkspaceClient';
import { generatePastTimestamp } from './timestamps';

interface DemoIncident extends Pick<
  Schemas['IncidentInput'],
  'priority' | 'description' | 'status' | 'note'
> {
  daysAgo: number;
}

/** By asset name. */
const DEMO_INCIDENTS: Record<string, DemoIncident> = {
  'Hopper gearmotor': {
    daysAgo: 0,
    priority: 'critical',
    description: 'The gearbox leaks oil onto the walkway and knocks under load.',
  },
  'Pallet rack A2': {
    daysAgo: 2,
    priority: 'medium',
    description: 'A forklift has bent the left upright.',
  },
  'Standby feed pump': {
    daysAgo: 6,
    priority: 'high',
    status: 'in_progress',
    description: 'The shaft has seized, so the boiler has no standby pump.',
    note: 'Bearings and a seal kit are on order.',
  },
  'Air compressor 2': {
    daysAgo: 19,
    priority: 'low',
    status: 'resolved',
    description: 'The drive belt squeals on start.',
    note: 'Belt replaced and tensioned.',
  },
};

export async function createDemoIncidents(client: WorkspaceClient, assets: Asset[]): Promise<void> {
  for (const { id: assetId, name } of assets) {
    const incident = DEMO_INCIDENTS[name];
    if (!incident) continue;
    const { daysAgo, ...fields } = incident;
    await client.createIncident({ ...fields, assetId, createdAt: generatePastTimestamp(daysAgo) });
  }
}
