.stack {
  display: flex;
  flex-direction: column;
  gap: var(--space-lg);
}

.tightStack {
  display: flex;
  flex-direction: column;
  gap: var(--space-sm);
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-sm);
}

.spreadRow {
  composes: row;
  justify-content: space-between;
}

.toolbar {
  composes: row;

  /* One line that scrolls from edge to edge. The padding leaves room for focus outlines. */
  @media (width < 600px) {
    flex: none;
    flex-wrap: nowrap;
    margin: -4px calc(-1 * var(--space-lg));
    padding: 4px var(--space-lg);
    overflow-x: auto;
    scrollbar-width: none;
  }
}

.equalColumns {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  gap: var(--space-sm);
}

.fill {
  flex: 1;
  min-width: 0;
}

.fieldGrid {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: var(--space-md);

  @media (width < 600px) {
    grid-template-columns: minmax(0, 1fr);
  }
}

.fullWidth {
  grid-column: 1 / -1;
}
