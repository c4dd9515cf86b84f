import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { layoutStyles } from './layout';
import {
  HasOpenSheetContext,
  SheetRegistryContext,
  type SheetContent,
  type SheetRegistry,
} from './sheetContexts';
import { SheetPanel } from './SheetPanel';

interface SheetEntry {
  id: string;
  content: SheetContent;
  /** False while the sheet slides out, still showing its last content. */
  isOpen: boolean;
}

function upsertEntry(entries: SheetEntry[], entry: SheetEntry): SheetEntry[] {
  return entries.some(({ id }) => id === entry.id)
    ? entries.map((existing) => (existing.id === entry.id ? entry : existing))
    : [...entries, entry];
}

/** Draws every BottomSheet above `children`, and hides what they cover from screen readers. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [entries, setEntries] = useState<SheetEntry[]>([]);
  const topEntry = entries.findLast((entry) => entry.isOpen);

  const registry = useMemo<SheetRegistry>(
    () => ({
      showSheet: (id, content) =>
        setEntries((current) => upsertEntry(current, { id, content, isOpen: true })),
      hideSheet: (id) =>
        setEntries((current) =>
          current.map((entry) => (entry.id === id ? { ...entry, isOpen: false } : entry)),
        ),
    }),
    [],
  );
  const removeEntry = useCallback(
    (id: string) => setEntries((current) => current.filter((entry) => entry.id !== id)),
    [],
  );

  return (
    <SheetRegistryContext value={registry}>
      <View aria-hidden={topEntry !== undefined} collapsable={false} style={layoutStyles.fill}>
        <HasOpenSheetContext value={topEntry !== undefined}>{children}</HasOpenSheetContext>
      </View>
      {entries.map((entry) => (
        <SheetPanel
          key={entry.id}
          {...entry}
          isTopmost={entry === topEntry}
          onExited={removeEntry}
        />
      ))}
    </SheetRegistryContext>
  );
}
