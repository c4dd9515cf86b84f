.zone {
  display: flex;
  flex: none;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: var(--space-xs);
  min-height: 19rem;
  padding: var(--space-xl);
  border: var(--border);
  border-radius: var(--radius-card);
  background: var(--color-surface);
  text-align: center;
  overflow-wrap: anywhere;

  > button {
    margin-top: var(--space-lg);
  }
}

.dropZone {
  composes: zone;
  border: 1px dashed var(--color-control-border);
}

.activeDropZone {
  composes: zone;
  outline: 2px solid var(--color-primary);
  outline-offset: -2px;
  background: var(--color-surface-selected);
}

.icon {
  display: grid;
  place-items: center;
  width: 56px;
  height: 56px;
  margin-bottom: var(--space-md);
  border-radius: var(--radius-pill);
  background: var(--color-background);
}

.progress {
  width: min(22rem, 100%);
  margin-top: var(--space-sm);
}

.notes {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(14rem, 1fr));
  gap: var(--space-lg) var(--space-xxl);
  padding: var(--space-xs) 0 var(--space-lg);
}

.fileLink {
  font: var(--font-label);
  overflow-wrap: anywhere;
  text-decoration: underline;
  text-decoration-color: var(--color-control-border);
  text-underline-offset: 3px;
}

.recentImports {
  min-width: 36rem;

  td::first-letter {
    text-transform: uppercase;
  }
}
