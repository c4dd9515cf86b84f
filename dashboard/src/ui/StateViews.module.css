.view {
  display: grid;
  gap: var(--space-sm);
  max-width: 32rem;
  padding-block: var(--space-xl);
  overflow-wrap: anywhere;
}

.icon {
  display: grid;
  place-items: center;
  width: 56px;
  height: 56px;
  margin-bottom: var(--space-sm);
  border: var(--border);
  border-radius: var(--radius-pill);
  background: var(--color-surface);
}

.message {
  margin-bottom: var(--space-sm);
  color: var(--color-text-secondary);
  font: var(--font-body);
}

.placeholder {
  display: grid;
  gap: var(--space-md);
  animation: appear var(--duration-medium) var(--duration-medium) backwards;

  > div {
    border-radius: var(--radius-card);
    background: var(--color-surface-selected);
  }
}

@keyframes appear {
  from {
    opacity: 0;
  }
}
