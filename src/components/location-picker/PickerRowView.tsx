import type { TreeNode } from '@platemark/core/tree/nodes';
import { formatPath } from '@platemark/core/tree/paths';
import { ROOT_POSITION, type TreePosition } from '@platemark/core/tree/types';
import Boxes from 'lucide-react-native/icons/boxes';
import Check from 'lucide-react-native/icons/check';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { useFullPathNames } from '@/hooks/useInventoryTree';
import { useRecord } from '@/hooks/useRecords';
import { treeStrings } from '@/i18n/tree';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { ListItem, type ListItemProps } from '@/ui/ListItem';

import { HighlightedText } from '../HighlightedText';
import { NODE_ICONS } from '../tree/nodeIcons';
import type { PickerRow } from './pickerRows';

/** A deeper row would leave no room for its name, so it shows its path as well. */
const MAX_INDENT_LEVEL = 4;

export interface PickerOptions {
  inventoryId: string;
  /** The position to mark as selected. */
  value: TreePosition | null;
  onSelect(position: TreePosition): void;
  /** Without it, the picker offers no new location. */
  onCreateLocation?(folderId: string | null, name: string): void;
}

interface PickerRowViewProps {
  row: Exclude<PickerRow, { type: 'heading' }>;
  searchTerms: readonly string[];
  options: PickerOptions;
}

export function PickerRowView({ row, searchTerms, options }: PickerRowViewProps): ReactNode {
  const inventoryName = useRecord('inventories', options.inventoryId)?.name ?? '';
  if (row.type === 'create') {
    return <CreateLocationRow name={row.name} options={options} />;
  }
  if (row.type === 'root') {
    return (
      <PositionRow
        node={{ name: inventoryName, position: ROOT_POSITION }}
        options={options}
        icon={Boxes}
        title={inventoryName}
        subtitle={treeStrings.picker.root}
      />
    );
  }

  const { name, kind, ancestorNames } = row.node;
  const depth = ancestorNames.length + 1;
  const hasPath = row.type === 'path' || depth > MAX_INDENT_LEVEL;
  return (
    <PositionRow
      node={row.node}
      options={options}
      icon={NODE_ICONS[kind]}
      aria-label={[name, ...[...ancestorNames].reverse()].join(', ')}
      title={<HighlightedText text={name} terms={searchTerms} />}
      subtitle={hasPath && formatPath(ancestorNames)}
      indentLevel={row.type === 'tree' ? Math.min(depth, MAX_INDENT_LEVEL) : 0}
    />
  );
}

interface PositionRowProps extends ListItemProps {
  node: Pick<TreeNode, 'name' | 'position'>;
  options: PickerOptions;
}

function PositionRow({ node, options, ...itemProps }: PositionRowProps): ReactNode {
  const { value, onSelect, onCreateLocation } = options;
  const { folderId, locationId } = node.position;
  const isSelected = value?.folderId === folderId && value.locationId === locationId;
  return (
    <ListItem
      role="radio"
      aria-checked={isSelected}
      isSelected={isSelected}
      trailing={isSelected && <Icon icon={Check} />}
      iconAction={
        onCreateLocation &&
        locationId === null && (
          <IconButton
            icon={MapPinPlus}
            label={treeStrings.picker.addInside(node.name)}
            color="textSecondary"
            onPress={() => onCreateLocation(folderId, '')}
          />
        )
      }
      onPress={() => onSelect(node.position)}
      {...itemProps}
    />
  );
}

function CreateLocationRow({ name, options }: { name: string; options: PickerOptions }): ReactNode {
  const folderId = options.value?.folderId ?? null;
  const parentNames = useFullPathNames(options.inventoryId, { folderId, locationId: null });
  return (
    <ListItem
      icon={Plus}
      title={treeStrings.picker.addNamed(name)}
      subtitle={treeStrings.inParent(formatPath(parentNames))}
      onPress={() => options.onCreateLocation?.(folderId, name)}
    />
  );
}
