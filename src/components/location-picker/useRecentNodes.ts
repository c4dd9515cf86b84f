import { useLocalValue } from '@/hooks/useLocalValue';

const MAX_RECENT_NODE_COUNT = 3;

interface RecentNodes {
  /** The folders and locations that were picked last, newest first. */
  recentNodeIds: readonly string[];
  addRecentNode(nodeId: string): void;
}

export function useRecentNodes(inventoryId: string): RecentNodes {
  const [recentNodeIds = [], setRecentNodeIds] = useLocalValue<string[]>(
    `recentNodeIds.${inventoryId}`,
  );

  function addRecentNode(nodeId: string): void {
    const nodeIds = [...new Set([nodeId, ...recentNodeIds])].slice(0, MAX_RECENT_NODE_COUNT);
    // The list is only a shortcut, so a failed write must not fail the selection.
    setRecentNodeIds(nodeIds).catch(() => undefined);
  }

  return { recentNodeIds, addRecentNode };
}
