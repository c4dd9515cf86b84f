.text {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  min-height: var(--control-height);
  padding: 0 14px;
  border: 1px solid transparent;
  border-radius: var(--radius-control);
  font: var(--font-label);
  white-space: nowrap;
  transition: background-color var(--duration-short);

  &:hover:not(:disabled) {
    background: var(--hover-color, var(--color-surface-selected));
  }

  &:active {
    opacity: 0.8;
  }

  &:disabled {
    opacity: 0.45;
    cursor: not-allowed;
  }
}

.outlined {
  composes: text;
  border: var(--border-control);
  background: var(--color-surface);
  color: var(--color-text-primary);
}

.filled {
  composes: text;
  --hover-color: color-mix(in srgb, var(--color-primary) 85%, var(--color-on-primary));
  background: var(--color-primary);
  color: var(--color-on-primary);
}

.danger {
  composes: text;
  --hover-color: color-mix(in srgb, var(--color-danger) 85%, var(--color-primary));
  background: var(--color-danger);
  color: var(--color-on-primary);
}

.square {
  width: var(--control-height);
  padding: 0;
}

/* On a phone only the icon is drawn, and screen readers still read the label. */
.collapsible {
  @media (width < 600px) {
    gap: 0;
    width: var(--control-height);
    padding: 0;
    font-size: 0;
  }
}

.spinner {
  animation: spin 900ms linear infinite;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}
