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
