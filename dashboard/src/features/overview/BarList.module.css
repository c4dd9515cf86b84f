.card {
  position: relative;
  gap: var(--space-sm);
}

.toggle {
  position: absolute;
  top: var(--space-md);
  right: var(--space-sm);
  padding: 6px var(--space-sm);
  color: var(--color-text-secondary);
  font: var(--font-caption);
  text-decoration: underline;
  text-underline-offset: 3px;
}

.row {
  display: grid;
  grid-template-columns: 44% minmax(2rem, 1fr) minmax(3rem, auto);
  align-items: center;
  gap: var(--space-sm);
  margin-inline: -8px;
  padding: 6px var(--space-sm);
  border-radius: var(--radius-control);

  &:hover {
    background: var(--color-surface-muted);
  }

  > strong {
    text-align: right;
  }
}

.bar {
  height: 14px;
  border-radius: var(--radius-tag);
  background: var(--color-primary);

  &[data-tone='neutral'] {
    background: var(--color-control-border);
  }

  &[data-tone='info'] {
    background: var(--color-info);
  }

  &[data-tone='success'] {
    background: var(--color-success);
  }

  &[data-tone='warning'] {
    background: var(--color-warning-border);
  }

  &[data-tone='danger'] {
    background: var(--color-danger);
  }
}
