import type { Collection } from '@platemark/core/api/records';

import { enqueueOperation } from '@/store/commands/enqueue';
import { rebaseChanges } from '@/store/commands/rebase';
import { getInventoryId, type LocalRecord } from '@/store/localRecords';
import type { NewOperation, Operation } from '@/store/outbox/operation';
import type { Transaction } from '@/store/storage/transaction';
import type { WorkspaceStore } from '@/store/workspaceStore';

/** A record as this device has it. `base` is the restored database's version, if it has one. */
export type Offer = Pick<Operation, 'collection' | 'base' | 'record' | 'isDiverged'>;

/** Only the server creates these. */
const UNOFFERED_COLLECTIONS: Offer['collection'][] = ['analyses', 'members'];

/** Returns the record as this device had it before the restore. */
function getPreviousRecord<C extends Collection>(
  store: WorkspaceStore,
  collection: C,
  id: string,
): LocalRecord<C> | undefined {
  const rolledBackRecord = store.rolledBackRecords.entries.get(id) as LocalRecord<C> | undefined;
  return rolledBackRecord ?? store.cache.getRecord(collection, id);
}

function isOfferable(store: WorkspaceStore, { collection, record }: Offer): boolean {
  const inventoryId = getInventoryId(collection, record);
  const inventory = inventoryId ? getPreviousRecord(store, 'inventories', inventoryId) : undefined;
  const isQueuedForCreation = store.outbox.listRecordOperations(record.id)[0]?.base === null;
  // The server attributes an observation to whoever uploads it.
  const isOtherUsersObservation = 'observedBy' in record && record.observedBy !== store.userId;
  return (
    !UNOFFERED_COLLECTIONS.includes(collection) &&
    !isOtherUsersObservation &&
    !record.deletedAt &&
    !inventory?.deletedAt &&
    !isQueuedForCreation
  );
}

function findLabelAsset(
  store: WorkspaceStore,
  record: LocalRecord,
): LocalRecord<'assets'> | undefined {
  return 'token' in record && record.assetId
    ? getPreviousRecord(store, 'assets', record.assetId)
    : undefined;
}

/**
 * The label that is bound last becomes its asset's current one. So a lost asset is created with the
 * token of a lost label that it had before, and each current label is bound after the others.
 */
function orderBindings(store: WorkspaceStore, offers: Offer[]): Omit<NewOperation, 'action'>[] {
  const currentBindings = new Set<Offer>();
  const replacedTokensByAssetId = new Map<string, string>();
  for (const offer of offers) {
    const { base, record } = offer;
    const asset = findLabelAsset(store, record);
    if (asset && 'token' in record) {
      if (record.token === asset.qrToken) {
        currentBindings.add(offer);
      } else if (!base) {
        replacedTokensByAssetId.set(asset.id, record.token);
      }
    }
  }

  return [...offers.filter((offer) => !currentBindings.has(offer)), ...currentBindings].map(
    (offer) => {
      const asset = findLabelAsset(store, offer.record);
      if (asset) {
        const patch = { qrToken: asset.qrToken };
        return { ...offer, sideEffects: [{ collection: 'assets', recordIds: [asset.id], patch }] };
      }
      const qrToken = !offer.base && replacedTokensByAssetId.get(offer.record.id);
      return qrToken ? { ...offer, record: { ...offer.record, qrToken } } : offer;
    },
  );
}

/** Queues `offers` ahead of all operations, because those may edit the same records. */
export function offerRecords(
  store: WorkspaceStore,
  transaction: Transaction,
  offers: Offer[],
): void {
  const { outbox } = store;
  const validOffers = offers.filter((offer) => isOfferable(store, offer));
  const firstSequence = (outbox.listOperations()[0]?.sequence ?? 0) - validOffers.length;
  for (const { record } of validOffers) {
    const [nextOperation] = outbox.listRecordOperations(record.id);
    if (nextOperation) {
      rebaseChanges(store, transaction, outbox.listChanges(record.id), {
        oldVersion: nextOperation.record.version,
        newBase: record,
      });
    }
  }
  orderBindings(store, validOffers).forEach((operation, index) =>
    enqueueOperation(store, transaction, {
      ...operation,
      action: 'save',
      status: 'offered',
      sequence: firstSequence + index,
    }),
  );
}
