.snackbar {
  position: fixed;
  z-index: 15;
  bottom: var(--space-xl);
  left: 50%;
  display: flex;
  align-items: center;
  gap: var(--space-xl);
  width: max-content;
  max-width: min(36rem, 90vw);
  padding: 14px var(--space-lg);
  border-radius: var(--radius-alert);
  background: var(--color-primary);
  color: var(--color-on-primary);
  box-shadow: var(--shadow-floating);
  overflow-wrap: anywhere;
  translate: -50%;

  > button {
    flex: none;
    margin: -8px;
    padding: var(--space-sm);
    outline-color: var(--color-on-primary);
    font-weight: 700;
    text-decoration: underline;
    text-underline-offset: 3px;
  }
}
