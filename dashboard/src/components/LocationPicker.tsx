import { searchItems } from '@platemark/core/search/searchItems';
import { listTreeNodes } from '@platemark/core/tree/nodes';
import { formatPath, getNodeId } from '@platemark/core/tree/paths';
import { ROOT_POSITION, type TreePosition } from '@platemark/core/tree/types';
import { Boxes, Check, type LucideIcon } from 'lucide-react';
import { useMemo, useState, type ReactNode } from 'react';

import { useWorkspace } from '../data/workspace';
import { commonStrings } from '../i18n/common';
import { treeStrings } from '../i18n/tree';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import layout from '../ui/layout.module.css';
import { SearchField } from '../ui/SearchField';
import text from '../ui/text.module.css';
import { NODE_ICONS } from './icons';
import styles from './LocationPicker.module.css';

const strings = treeStrings.picker;
const ROW_BATCH_SIZE = 200;
const INDENT_WIDTH = 18;

interface LocationListProps {
  inventoryId: string;
  value: TreePosition | undefined;
  onSelect(position: TreePosition): void;
}

/** The folders and locations of an inventory, with a search field. */
export function LocationList({ inventoryId, value, onSelect }: LocationListProps): ReactNode {
  const tree = useWorkspace().getTree(inventoryId);
  const nodes = useMemo(() => listTreeNodes(tree), [tree]);
  const [query, setQuery] = useState('');
  const [maxRowCount, setMaxRowCount] = useState(ROW_BATCH_SIZE);
  const matches = searchItems(nodes, query);
  const selectedId = value && getNodeId(tree, value);

  return (
    <>
      <SearchField
        label={treeStrings.search}
        value={query}
        onChange={(event) => setQuery(event.target.value)}
      />
      <div className={styles.list}>
        {!query && (
          <Row
            icon={Boxes}
            name={strings.root}
            isSelected={selectedId === null}
            onClick={() => onSelect(ROOT_POSITION)}
          />
        )}
        {matches.slice(0, maxRowCount).map(({ id, kind, name, ancestorNames, position }) => (
          <Row
            key={id}
            icon={NODE_ICONS[kind]}
            name={query ? formatPath([...ancestorNames, name]) : name}
            depth={query ? 0 : ancestorNames.length + 1}
            isSelected={id === selectedId}
            onClick={() => onSelect(position)}
          />
        ))}
        {query && matches.length === 0 && <p className={text.secondary}>{treeStrings.noMatch}</p>}
        {matches.length > maxRowCount && (
          <Button variant="text" onClick={() => setMaxRowCount(maxRowCount + ROW_BATCH_SIZE)}>
            {commonStrings.showMore}
          </Button>
        )}
      </div>
    </>
  );
}

interface RowProps {
  icon: LucideIcon;
  name: string;
  depth?: number;
  isSelected: boolean;
  onClick(): void;
}

function Row({ icon: Icon, name, depth = 0, isSelected, onClick }: RowProps): ReactNode {
  return (
    <button type="button" aria-pressed={isSelected} className={styles.row} onClick={onClick}>
      <Icon size={18} style={{ marginLeft: `min(${depth * INDENT_WIDTH}px, 50%)` }} />
      <span className={layout.fill}>{name}</span>
      {isSelected && <Check size={18} />}
    </button>
  );
}

export function LocationPicker({
  onSelect,
  onClose,
  ...props
}: LocationListProps & { onClose(): void }): ReactNode {
  return (
    <Dialog title={strings.title} onClose={onClose}>
      <LocationList
        {...props}
        onSelect={(position) => {
          onClose();
          onSelect(position);
        }}
      />
    </Dialog>
  );
}
