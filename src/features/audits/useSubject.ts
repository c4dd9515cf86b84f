import type { AuditOutcome } from '@platemark/core/api/audits';
import type { Audit, AuditObservation } from '@platemark/core/api/records';
import { getAssetDisplayName } from '@platemark/core/assets/displayName';
import { getNodePath, getPathPosition, isPathWithin } from '@platemark/core/audits/nodePaths';

import { useInventoryTree } from '@/hooks/useInventoryTree';
import { useRecord } from '@/hooks/useRecords';
import { useUpdateAssets } from '@/hooks/useUpdateAssets';
import { usePermissions } from '@/hooks/useWorkspace';
import { useStoreQuery } from '@/hooks/useWorkspaceStore';
import { assetStrings } from '@/i18n/assets';
import { auditStrings } from '@/i18n/audits';
import type { LocalAsset } from '@/store/localRecords';
import { getNodePathNames } from '@/store/queries/audits';
import { getPositionName } from '@/store/queries/tree';

import { useAuditEvaluation } from './useAuditData';
import { useFailureSnackbar } from './useFailureSnackbar';

/** What an audit knows of one asset or unknown code. */
export interface Subject {
  key: string;
  name: string;
  outcome: AuditOutcome;
  /** Undefined for an unknown code, and for an expected asset that has not been uploaded. */
  asset: LocalAsset | undefined;
  /** The observation that decides the outcome. */
  observation: AuditObservation | undefined;
  expectedNodeName: string | undefined;
}

export function useSubject(audit: Audit, key: string): Subject {
  const { expectedPaths, observedResults } = useAuditEvaluation(audit);
  const { outcome = 'missing', observation } = observedResults.get(key) ?? {};
  const asset = useRecord('assets', key);
  const assetType = useRecord('assetTypes', asset?.typeId);
  const fallbackName = observation?.code ?? auditStrings.assetNotUploaded;
  return {
    key,
    name: asset ? getAssetDisplayName(asset, assetType) : fallbackName,
    outcome,
    asset,
    observation,
    expectedNodeName: useStoreQuery((store) =>
      getNodePathNames(store, expectedPaths.get(key) ?? []).at(-1),
    ),
  };
}

interface Relocation {
  /** Whether a misplaced asset is now listed where it was seen. */
  isMoved: boolean;
  destinationName: string;
  /** Lists the asset where it was seen. Undefined if it needs no move or cannot be moved. */
  moveAsset: (() => void) | undefined;
}

export function useRelocation(audit: Audit, { asset, observation, outcome }: Subject): Relocation {
  const { canEdit } = usePermissions();
  const tree = useInventoryTree(audit.inventoryId);
  const updateAssets = useUpdateAssets();
  const showFailure = useFailureSnackbar();
  const destination = getPathPosition(tree, observation?.nodePath ?? []);
  const destinationPath = getNodePath(tree, destination);
  const destinationName = useStoreQuery((store) =>
    getPositionName(store, audit.inventoryId, destination),
  );

  if (asset?.deletedAt !== null || outcome === 'found' || destinationPath.length === 0) {
    return { isMoved: false, destinationName, moveAsset: undefined };
  }
  const isAtDestination = isPathWithin(getNodePath(tree, asset), destinationPath);
  const moveAsset = (): Promise<void> =>
    updateAssets([asset], destination, assetStrings.moved(destinationName)).catch(showFailure);
  return {
    isMoved: isAtDestination && outcome === 'misplaced',
    destinationName,
    moveAsset: canEdit && !isAtDestination ? moveAsset : undefined,
  };
}
