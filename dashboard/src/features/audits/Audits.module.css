.frame {
  composes: frame from '../../ui/table.module.css';
  flex: none;
}

.link {
  font: var(--font-label);

  &:hover {
    text-decoration: underline;
    text-underline-offset: 3px;
  }
}

.code {
  font: var(--font-label);
  overflow-wrap: anywhere;
}

.progress {
  display: grid;
  gap: 6px;
  min-width: 9rem;
}

.outcomes {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  gap: var(--space-lg);

  @media (width < 800px) {
    grid-template-columns: repeat(2, 1fr);
  }
}

.outcome {
  display: grid;
  justify-items: start;
  gap: var(--space-xs);
  padding: 14px var(--space-lg) 10px;
  border: var(--border);
  border-radius: var(--radius-card);
  background: var(--color-surface);

  &:hover {
    border-color: var(--color-control-border);
  }

  &[aria-pressed='true'] {
    border-color: var(--color-primary);
    box-shadow: inset 0 0 0 1px var(--color-primary);
  }

  > strong {
    font: var(--font-tab-title);
  }
}
