.panel {
  position: relative;
  display: flex;
  flex: none;
  flex-direction: column;
  gap: var(--space-lg);
  width: 400px;
  max-width: 100%;
  padding: var(--space-xl);
  overflow-y: auto;
  border-left: var(--border);
  background: var(--color-surface);
  overflow-wrap: anywhere;

  @media (width < 1000px) {
    position: absolute;
    z-index: 5;
    inset: 0 0 0 auto;
    box-shadow: var(--shadow-floating);
  }
}

.close {
  position: absolute;
  z-index: 1;
  top: var(--space-sm);
  right: var(--space-sm);
  --control-height: 2rem;

  &:has(+ .photos) {
    top: 30px;
    right: 30px;
  }

  > button {
    border: var(--border);
    border-radius: var(--radius-pill);
    background: var(--color-surface);
  }
}

/* Of three photos, the first takes two thirds. Two are equally wide. */
.photos {
  display: grid;
  flex: none;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  grid-template: repeat(2, minmax(0, 1fr)) / 2fr;
  gap: var(--space-sm);
  height: 188px;

  > :first-child {
    grid-row: 1 / -1;
  }

  &:has(> :nth-child(2):last-child) {
    grid-template: minmax(0, 1fr) / 1fr 1fr;
    height: 140px;
  }
}

.name {
  padding-right: var(--space-lg);
  font: var(--font-screen-title);
}

.actions {
  display: grid;
  grid-template-columns: 1fr 1fr 1fr auto;
  gap: var(--space-sm);
}

.fields {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 10px var(--space-lg);

  dt {
    color: var(--color-text-secondary);
    font: var(--font-caption);
  }

  dd {
    font: var(--font-button);
  }

  .description {
    grid-column: 1 / -1;
    white-space: pre-line;
  }

  .description dd {
    font: var(--font-secondary);
  }
}

.lastSeen {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  padding: var(--space-sm) var(--space-md);
  border: var(--border);
  border-radius: var(--radius-alert);

  &:hover {
    border-color: var(--color-control-border);
  }
}

.section {
  display: grid;
  gap: var(--space-md);
  padding-top: var(--space-lg);
  border-top: var(--border);
}
