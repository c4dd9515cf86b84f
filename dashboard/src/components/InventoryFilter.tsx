import { Boxes } from 'lucide-react';
import type { ReactNode } from 'react';

import { useWorkspace } from '../data/workspace';
import { inventoriesStrings } from '../i18n/inventories';
import { FilterButton } from '../ui/FilterMenu';
import { Menu, MenuItem } from '../ui/Menu';
import { useUrlParameters } from '../ui/useUrlParameters';
import { SITE_KIND_ICONS } from './icons';

/** Sets the page's `inventoryId` parameter. Nothing is rendered when there is no choice. */
export function InventoryFilter(): ReactNode {
  const { inventories, findInventory } = useWorkspace();
  const [{ inventoryId }, updateParameters] = useUrlParameters();
  if (inventories.length < 2) return null;

  const inventory = findInventory(inventoryId);
  const selectedLabels = inventory ? [inventory.name] : [];
  return (
    <Menu
      align="start"
      trigger={<FilterButton label={inventoriesStrings.filter} selectedLabels={selectedLabels} />}
    >
      <MenuItem
        icon={Boxes}
        label={inventoriesStrings.all}
        onSelect={() => updateParameters({ inventoryId: null })}
      />
      {inventories.map(({ id, name, siteKind }) => (
        <MenuItem
          key={id}
          icon={SITE_KIND_ICONS[siteKind]}
          label={name}
          onSelect={() => updateParameters({ inventoryId: id })}
        />
      ))}
    </Menu>
  );
}
