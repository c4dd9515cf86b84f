.alert {
  display: flex;
  gap: 10px;
  padding: var(--space-md);
  border-radius: var(--radius-alert);
}

.content {
  display: grid;
  justify-items: start;
  gap: var(--space-sm);
  overflow-wrap: anywhere;
}
