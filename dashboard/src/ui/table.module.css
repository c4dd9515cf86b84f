.frame {
  position: relative;
  overflow: auto;
  border: var(--border);
  border-radius: var(--radius-card);
  background: var(--color-surface);
}

.table {
  width: 100%;
  border-spacing: 0;
  text-align: left;
}

:where(.table) :where(th, td) {
  padding: var(--space-md) var(--space-lg);
  border-bottom: var(--border);
}

:where(.table thead th) {
  position: sticky;
  z-index: 1;
  top: 0;
  background: var(--color-surface);
  color: var(--color-text-secondary);
  font: var(--font-caption);
  font-weight: 600;
}

.table tbody tr:last-child > * {
  border-bottom: 0;
}

.stacking {
  /* On a phone each row is a card, and a cell with a data-label shows it above its value. */
  @media (width < 600px) {
    thead {
      display: none;
    }

    tr {
      display: grid;
      gap: var(--space-sm);
      padding: var(--space-md) var(--space-lg);
      overflow-wrap: anywhere;
    }

    tr + tr {
      border-top: var(--border);
    }

    tbody tr > :is(th, td) {
      padding: 0;
      border: 0;
    }

    td[data-label]::before {
      display: block;
      color: var(--color-text-secondary);
      font: var(--font-caption);
      content: attr(data-label);
    }
  }
}
