.status {
  display: inline-flex;
  align-items: center;
  gap: var(--space-xs);
  padding: 2px var(--space-sm);
  border-radius: var(--radius-pill);
  font: var(--font-caption);
  font-weight: 600;
}

.tag {
  display: inline-block;
  max-width: 100%;
  padding: 2px 6px;
  overflow: hidden;
  border-radius: var(--radius-tag);
  background: var(--color-accent);
  color: var(--color-on-accent);
  font: var(--font-caption);
  font-weight: 700;
  letter-spacing: 0.04em;
  text-overflow: ellipsis;
  vertical-align: middle;
  white-space: nowrap;
}
