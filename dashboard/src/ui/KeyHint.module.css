.key {
  padding: 2px 7px;
  border-radius: 6px;
  background: var(--color-surface-selected);
  color: var(--color-text-secondary);
  font: var(--font-caption);
  font-weight: 600;

  @media (width < 600px) {
    display: none;
  }
}
