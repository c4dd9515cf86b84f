:where(.card) {
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
  min-width: 0;
  padding: var(--space-lg);
  border: var(--border);
  border-radius: var(--radius-card);
  background: var(--color-surface);
}

.title {
  font: var(--font-section);
}
