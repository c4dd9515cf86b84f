import type { Asset, Audit } from '@platemark/core/api/records';
import { buildChunks } from '@platemark/core/audits/expectedList';
import { getNodePath } from '@platemark/core/audits/nodePaths';
import { buildTree } from '@platemark/core/tree/buildTree';

import type { WorkspaceClient } from '../server/WorkspaceClient';
import { generatePastTimestamp } from './timestamps';

/** An audit of a whole inventory. Every asset that it does not name was seen where it belongs. */
export interface DemoAudit {
  name: string;
  daysAgo: number;
  isFinished: boolean;
  unseenAssetNames: string[];
  /** The location in which an asset was seen instead, by asset name. */
  misplacements?: Record<string, string>;
}

export async function createDemoAudit(
  client: WorkspaceClient,
  inventoryId: string,
  assets: Asset[],
  { name, daysAgo, isFinished, unseenAssetNames, misplacements = {} }: DemoAudit,
): Promise<void> {
  const { folders, locations } = await client.pullPage();
  const tree = buildTree(folders, locations);
  const audit = await client.createRecord<Audit>('/audits', {
    inventoryId,
    name,
    expectedCount: assets.length,
    startedAt: generatePastTimestamp(daysAgo + 1),
  });
  const references = { inventoryId, auditId: audit.id };
  for (const chunk of buildChunks(tree, assets)) {
    await client.createRecord('/audit-chunks', { ...references, ...chunk });
  }
  for (const asset of assets.filter((each) => !unseenAssetNames.includes(each.name))) {
    const otherLocation = locations.find((each) => each.name === misplacements[asset.name]);
    await client.createRecord('/audit-observations', {
      ...references,
      kind: 'scan',
      assetId: asset.id,
      nodePath: getNodePath(tree, { ...asset, locationId: otherLocation?.id ?? asset.locationId }),
      observedAt: generatePastTimestamp(daysAgo + 0.5),
    });
  }
  if (isFinished) {
    await client.http.put(`/audits/${audit.id}`, {
      ...audit,
      finishedAt: generatePastTimestamp(daysAgo),
    });
  }
}
