.legend {
  margin-bottom: 6px;
  font: var(--font-label);
}

.options {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(10rem, 1fr));
  gap: var(--space-sm);

  @media (width < 600px) {
    grid-template-columns: minmax(0, 1fr);
  }
}

.choice {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  padding: 10px var(--space-md);
  border: var(--border);
  border-radius: var(--radius-control);
  background: var(--color-surface);
  color: var(--color-text-primary);
  cursor: pointer;

  &:hover {
    border-color: var(--color-control-border);
  }

  &:has([type='radio']:checked) {
    border-color: var(--color-primary);
    background: var(--color-surface-selected);
  }
}

.texts {
  display: grid;
  overflow-wrap: anywhere;
}

.segments {
  display: flex;
  flex: none;
  flex-wrap: wrap;
  align-self: flex-start;
  padding: 3px;
  border-radius: var(--radius-alert);
  background: var(--color-surface-selected);

  > button {
    min-height: 2.25rem;
    padding-inline: var(--space-lg);
    border: 1px solid transparent;
    border-radius: var(--radius-control);
    color: var(--color-text-secondary);
    font: var(--font-label);
  }

  > button:hover {
    color: var(--color-text-primary);
  }

  > [aria-pressed='true'] {
    border: var(--border-control);
    background: var(--color-surface);
    color: var(--color-text-primary);
  }

  @media (width < 600px) {
    width: 100%;

    > button {
      flex: auto;
      padding-inline: 6px;
      text-align: center;
    }
  }
}
