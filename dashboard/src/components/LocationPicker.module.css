.list {
  height: 20rem;
  overflow-y: auto;
}

.row {
  display: flex;
  align-items: center;
  gap: 10px;
  width: 100%;
  padding: 10px var(--space-md);
  border-radius: var(--radius-control);
  outline-offset: -2px;
  font: var(--font-label);

  &:hover {
    background: var(--color-surface-muted);
  }

  &[aria-pressed='true'] {
    background: var(--color-surface-selected);
  }
}
