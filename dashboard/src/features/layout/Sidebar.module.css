.sidebar {
  padding: var(--space-lg) var(--space-md);
}

.heading {
  padding: var(--space-lg) 11px var(--space-xs);
  color: var(--color-text-secondary);
  font: var(--font-caption);
}

.list .list {
  padding-left: 18px;
}

/* Deep levels are indented less, so that twenty of them leave room for a name. */
.list .list .list .list .list {
  padding-left: var(--space-xs);
}

.link {
  display: flex;
  align-items: center;
  gap: 10px;
  width: 100%;
  min-height: 2.375rem;
  padding-inline: 10px;
  border: 1px solid transparent;
  border-radius: var(--radius-control);
  outline-offset: -2px;
  font: var(--font-label);

  &:hover {
    background: light-dark(var(--color-surface-selected), var(--color-surface));
  }

  &[aria-current='page'] {
    border: var(--border);
    background: light-dark(var(--color-surface), var(--color-surface-selected));
  }
}

.action {
  composes: link;
  color: var(--color-text-secondary);
}

.count {
  margin-left: auto;
  color: var(--color-text-secondary);
  font: var(--font-caption);
}
