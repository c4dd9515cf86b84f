.menu {
  z-index: 10;
  min-width: 13rem;
  max-width: 22rem;
  max-height: var(--radix-dropdown-menu-content-available-height);
  padding: 6px;
  overflow-y: auto;
  /* The shadow does not show in the dark theme. */
  border: 1px solid light-dark(var(--color-divider), var(--color-control-border));
  border-radius: var(--radius-card);
  outline: none;
  background: var(--color-surface);
  box-shadow: var(--shadow-floating);
  overflow-wrap: anywhere;
}

.item {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: var(--space-sm) 10px;
  border-radius: var(--radius-control);
  outline: none;
  cursor: pointer;

  &[data-highlighted] {
    background: var(--color-surface-selected);
  }
}

.destructiveItem {
  composes: item;
  color: var(--color-danger);
}

.checkbox {
  display: grid;
  flex: none;
  place-items: center;
  width: 18px;
  height: 18px;
  border: var(--border-control);
  border-radius: var(--radius-tag);

  [data-state='checked'] > & {
    border-color: var(--color-primary);
    background: var(--color-primary);
    color: var(--color-on-primary);
  }

  > svg {
    stroke-width: 3;
  }
}

.heading {
  padding: 6px 10px;
  color: var(--color-text-secondary);
  font: var(--font-caption);
}

.separator {
  margin: 6px -6px;
  border-top: var(--border);
}
