.secondary {
  color: var(--color-text-secondary);
}

.label {
  font: var(--font-label);
}

.caption {
  color: var(--color-text-secondary);
  font: var(--font-caption);
}

.link {
  display: inline-flex;
  align-items: center;
  gap: var(--space-xs);
  font: var(--font-label);
  text-decoration: underline;
  text-underline-offset: 3px;
}

.truncated {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.visuallyHidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}
