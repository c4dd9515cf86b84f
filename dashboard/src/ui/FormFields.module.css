.field {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 6px;
  min-width: 0;
}

.labelRow {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: var(--space-sm);
  font: var(--font-label);
}

.box {
  position: relative;
  display: flex;
  align-items: center;
  border: var(--border-control);
  border-radius: var(--radius-control);
  background: var(--color-surface);
  color: var(--color-text-primary);

  &:has(.control:focus-visible) {
    outline: 2px solid var(--color-primary);
    outline-offset: -1px;
  }

  &:has(.control[aria-invalid='true']) {
    border-color: var(--color-danger);
    outline-color: var(--color-danger);
  }
}

.control {
  width: 100%;
  min-width: 0;
  min-height: var(--control-height);
  padding: 10px var(--space-md);
  border: 0;
  border-radius: inherit;
  outline: none;
  background: var(--color-surface);
  font-size: 1rem;
  text-overflow: ellipsis;
  appearance: none;

  &::placeholder {
    color: var(--color-text-secondary);
    font-weight: 400;
  }
}

textarea.control {
  resize: vertical;
}

:is(select, button).control {
  padding-right: 36px;
  cursor: pointer;
}

.chevron {
  position: absolute;
  right: var(--space-md);
  pointer-events: none;
}

.error {
  color: var(--color-danger);
  font: var(--font-caption);
}
