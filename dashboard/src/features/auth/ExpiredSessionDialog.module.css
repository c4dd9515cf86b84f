.overlay {
  position: fixed;
  z-index: 20;
  inset: 0;
  overflow-y: auto;
  background: var(--color-background);

  > * {
    outline: none;
  }
}
