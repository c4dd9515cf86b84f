.counts {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  gap: var(--space-lg);

  @media (width < 800px) {
    grid-template-columns: repeat(2, 1fr);
  }
}

.count {
  gap: 0;

  > h2 {
    color: var(--color-text-secondary);
    font: var(--font-secondary);
  }

  > strong {
    font: var(--font-tab-title);
  }
}
