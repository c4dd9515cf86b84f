.card {
  display: flex;
  flex-direction: column;
  grid-column: 1 / -1;
  gap: var(--space-sm);
  padding: var(--space-md);
  border: var(--border);
  border-radius: var(--radius-card);
}

.unconfirmedCard {
  composes: card;
  border-color: var(--color-warning-border);
  background: var(--color-warning-background);
}

.title {
  display: flex;
  align-items: center;
  gap: 6px;
  font: var(--font-label);
}

.warningTitle {
  composes: title;
  color: var(--color-warning);
}

.checkedTitle {
  composes: title;
  color: var(--color-success);
}

.crop {
  position: relative;
  height: 60px;
  overflow: hidden;
  border-radius: var(--radius-control);
}

.inputRow {
  display: flex;
  align-items: flex-start;
  gap: var(--space-sm);

  > button {
    min-height: calc(var(--control-height) + 2px);
  }
}

.input {
  flex: 1;
  min-width: 0;

  :is(input, .marks) {
    font-kerning: none;
    font-variant-ligatures: none;
    text-overflow: clip;
  }
}

.identifierInput {
  composes: input;

  :is(input, .marks) {
    font-weight: 700;
    letter-spacing: 1px;
  }
}

.marks {
  position: absolute;
  right: calc(var(--control-height) + var(--space-md));
  left: var(--space-md);
  overflow: hidden;
  font-size: 1rem;
  white-space: pre;
  visibility: hidden;
  pointer-events: none;

  input + & > mark {
    background: var(--color-warning-highlight);
    text-decoration: underline;
    visibility: visible;
  }
}
