.link {
  display: flex;
  align-items: center;
  gap: 10px;
  min-width: 0;
  padding: 6px var(--space-md) 6px 6px;
  border: var(--border);
  border-radius: var(--radius-alert);
  outline-offset: -2px;
  background: var(--color-surface-muted);

  &:hover {
    border-color: var(--color-control-border);
  }

  &[aria-current='true'] {
    border-color: var(--color-primary);
    background: var(--color-surface);
  }
}

.texts {
  display: grid;

  > span {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}
