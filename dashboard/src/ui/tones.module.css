.neutral {
  background: var(--color-surface-selected);
  color: var(--color-text-secondary);
}

.info {
  background: var(--color-info-background);
  color: var(--color-info);
}

.success {
  background: var(--color-success-background);
  color: var(--color-success);
}

.warning {
  background: var(--color-warning-background);
  color: var(--color-warning);
}

.danger {
  background: var(--color-danger-background);
  color: var(--color-danger);
}
