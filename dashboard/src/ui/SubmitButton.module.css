.reason {
  flex: 1 1 auto;
  order: -1;
  color: var(--color-warning);
  font: var(--font-caption);
  font-weight: 600;
}

.button {
  min-width: 7rem;
}
