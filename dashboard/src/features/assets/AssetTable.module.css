.frame {
  composes: frame from '../../ui/table.module.css';
  isolation: isolate;
  min-height: 96px;
  overflow-anchor: none;
  scroll-padding-block: 48px 8px;
}

.table {
  composes: table from '../../ui/table.module.css';
  table-layout: fixed;

  &[aria-busy='true'] {
    cursor: progress;
  }

  :is(th, td) {
    padding: 0 var(--space-md);
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  .selectionCell {
    width: 42px;
    padding: 0;
    user-select: none;
  }
}

.selectionCell > label {
  display: flex;
  align-items: center;
  height: 40px;
  padding-left: var(--space-lg);
  cursor: pointer;

  &[aria-busy='true'] > input {
    opacity: 0.5;
    cursor: progress;
  }
}

.sortButton {
  display: flex;
  align-items: center;
  gap: var(--space-xs);
  width: 100%;
  height: 40px;
  outline-offset: -2px;

  &:hover,
  [aria-sort] > & {
    color: var(--color-text-primary);
  }
}

.row {
  cursor: pointer;

  &:where(:hover) {
    background: var(--color-surface-muted);
  }

  &:has(a:focus-visible) {
    outline: 2px solid var(--color-primary);
    outline-offset: -2px;
  }
}

.highlightedRow {
  composes: row;
  background: var(--color-surface-selected);
}

.nameLink {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  font: var(--font-label);

  &:focus-visible {
    outline: none;
  }

  > :last-child {
    overflow: hidden;
    text-overflow: ellipsis;
  }
}
