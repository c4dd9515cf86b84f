import { getFolderPath, getNodeId, resolvePosition } from '@platemark/core/tree/paths';
import { Ellipsis } from 'lucide-react';
import { useMemo, useState, type ReactNode } from 'react';
import { useMatch } from 'react-router';

import { NODE_ICONS, SITE_KIND_ICONS } from '../../components/icons';
import { useStatistics } from '../../data/statistics';
import { useWorkspace } from '../../data/workspace';
import { commonStrings } from '../../i18n/common';
import { buildUrl, useUrlParameters } from '../../ui/useUrlParameters';
import styles from './Sidebar.module.css';
import { SidebarLink } from './SidebarLink';

const INITIAL_ITEM_COUNT = 30;

/** The inventories, expanded along the path to the folder or location whose list is open. */
export function InventoryLinks(): ReactNode {
  const { inventories, getTree } = useWorkspace();
  const { data: statistics } = useStatistics();
  const [pageParameters] = useUrlParameters();
  const scope = useMatch('/assets') ? pageParameters : {};
  const position = { folderId: scope.folderId ?? null, locationId: scope.locationId ?? null };
  const expandedInventoryId = pageParameters.inventoryId ?? inventories[0]?.id;

  const assetCounts = useMemo(() => {
    const { byInventory = [], byFolder = [], byLocation = [] } = statistics ?? {};
    return new Map(
      [...byInventory, ...byFolder, ...byLocation].map(({ id, count }) => [id, count]),
    );
  }, [statistics]);

  function renderChildren(inventoryId: string, parentId: string | null): ReactNode {
    const tree = getTree(inventoryId);
    const expandedFolders = getFolderPath(tree, resolvePosition(tree, position).folderId);
    const nodes = [
      ...(tree.childFolders.get(parentId) ?? []),
      ...(tree.childLocations.get(parentId) ?? []),
    ];
    const items = nodes.map(({ id, name }) => {
      const kind = tree.foldersById.has(id) ? 'folder' : 'location';
      return (
        <li key={id}>
          <SidebarLink
            to={buildUrl('/assets', { inventoryId, [`${kind}Id`]: id })}
            icon={NODE_ICONS[kind]}
            label={name}
            count={assetCounts.get(id)}
            isCurrent={id === getNodeId(tree, position)}
          />
          {expandedFolders.some((folder) => folder.id === id) && renderChildren(inventoryId, id)}
        </li>
      );
    });
    return <TruncatedList items={items} />;
  }

  const items = inventories.map(({ id, name, siteKind }) => (
    <li key={id}>
      <SidebarLink
        to={buildUrl('/assets', { inventoryId: id })}
        icon={SITE_KIND_ICONS[siteKind]}
        label={name}
        count={assetCounts.get(id)}
        isCurrent={id === scope.inventoryId && !scope.folderId && !scope.locationId}
      />
      {id === expandedInventoryId && renderChildren(id, null)}
    </li>
  ));
  return <TruncatedList items={items} />;
}

function TruncatedList({ items }: { items: ReactNode[] }): ReactNode {
  const [maxItemCount, setMaxItemCount] = useState(INITIAL_ITEM_COUNT);
  return (
    <ul className={styles.list}>
      {items.slice(0, maxItemCount)}
      {items.length > maxItemCount && (
        <li>
          <button type="button" className={styles.action} onClick={() => setMaxItemCount(Infinity)}>
            <Ellipsis size={18} />
            {commonStrings.showAll(items.length)}
          </button>
        </li>
      )}
    </ul>
  );
}
