.slot {
  position: relative;
  height: 7rem;
  overflow: hidden;
  border-radius: var(--radius-alert);

  &:has(input:focus-visible) {
    outline: 2px solid var(--color-primary);
    outline-offset: 2px;
  }

  > input {
    position: absolute;
    inset: 0;
    width: 100%;
    opacity: 0;
    cursor: pointer;
  }
}

.caption,
.remove {
  position: absolute;
  display: flex;
  align-items: center;
  gap: var(--space-xs);
  border-radius: var(--radius-pill);
  background: var(--color-overlay);
  color: var(--color-on-overlay);
}

.caption {
  bottom: 6px;
  left: 6px;
  padding: 2px var(--space-sm);
  font: var(--font-caption);
  font-weight: 600;
}

.remove {
  top: 6px;
  right: 6px;
  padding: 6px;
}

.emptySlot {
  composes: slot;
  border: 1px dashed var(--color-control-border);
  background: var(--color-surface);

  &:hover {
    background: var(--color-surface-muted);
  }

  > .caption {
    inset: 0;
    flex-direction: column;
    justify-content: center;
    background: none;
    color: var(--color-text-secondary);
  }
}
