interface Sibling {
  sortIndex: number;
}

/** Returns the `sortIndex` that lists a new record after `siblings`. */
export function getNextSortIndex(siblings: readonly Sibling[] = []): number {
  return siblings.reduce((next, sibling) => Math.max(next, sibling.sortIndex + 1), 0);
}

/** Returns a copy of `items` with the item at `fromIndex` moved to `toIndex`. */
export function moveItem<Item>(items: readonly Item[], fromIndex: number, toIndex: number): Item[] {
  const result = [...items];
  result.splice(toIndex, 0, ...result.splice(fromIndex, 1));
  return result;
}

/** Returns the new `sortIndex` of each sibling that needs one to give the order of `siblings`. */
export function getSortIndexChanges<Node extends Sibling>(
  siblings: readonly Node[],
): { node: Node; sortIndex: number }[] {
  return siblings
    .map((node, sortIndex) => ({ node, sortIndex }))
    .filter(({ node, sortIndex }) => node.sortIndex !== sortIndex);
}
