.stage {
  position: relative;
  overflow: clip;
  border-radius: var(--radius-card);
  background: var(--color-media-background);
}

.noPhoto {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: var(--space-sm);
  border-radius: var(--radius-card);
  background: var(--color-surface-selected);
  color: var(--color-text-secondary);
}

.canvas {
  position: absolute;
  inset: 0;
  overflow: clip;
  background: var(--color-media-background);
}

.box {
  border: 3px solid var(--color-accent);
  border-radius: var(--radius-thumbnail);
  box-shadow: 0 0 0 1px var(--color-overlay);
}

.doubtfulBox {
  composes: box;
  border-color: var(--color-warning-highlight);
}

.line {
  composes: box;
  border-width: 2px;

  &:is(:hover, :focus-visible) {
    outline: 2px solid var(--color-accent);
    outline-offset: 0;
    background: color-mix(in srgb, var(--color-accent) 25%, transparent);
    box-shadow: 0 0 0 4px var(--color-overlay);
  }
}

.toolbar,
.prompt {
  position: absolute;
  inset-inline: var(--space-md);
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  pointer-events: none;

  button {
    pointer-events: auto;
  }
}

.toolbar {
  bottom: var(--space-md);
  flex-wrap: wrap;
}

/* A segmented control is as wide as the screen on a phone, which would hide more of the photo. */
.toolbar > [role='group'] {
  width: auto;
}

.zoomButton {
  margin-left: auto;
}

.prompt {
  top: var(--space-md);
  justify-content: space-between;
  padding: 6px 6px 6px var(--space-lg);
  border-radius: var(--radius-alert);
  background: var(--color-overlay);
  color: var(--color-on-overlay);
  font: var(--font-label);
}

/* In the low stage of a narrow window, the prompt would cover the first lines. */
@media (width < 800px) {
  .canvas:has(~ .prompt) {
    top: 4.5rem;
  }
}
