.wordmark {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  font: var(--font-heading);

  > img {
    border-radius: var(--radius-control);
    background: light-dark(var(--color-primary), var(--color-surface-selected));
  }
}
