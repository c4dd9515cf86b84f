.backdrop {
  position: fixed;
  z-index: 20;
  inset: 0;
  display: flex;
  align-items: center;
  justify-content: center;
  padding: var(--space-lg);
  background: var(--color-backdrop);
  animation: appear var(--duration-short);
}

/* A dialog of the same width on top would look like part of the one below. */
.backdrop:has(~ .backdrop > .medium) {
  opacity: 0;
}

.small {
  position: relative;
  display: flex;
  width: 30rem;
  max-width: 100%;
  max-height: 100%;
  border: var(--border);
  border-radius: var(--radius-card);
  outline: none;
  background: var(--color-surface);
  box-shadow: var(--shadow-floating);
}

.medium {
  composes: small;
  width: 42rem;
}

.large {
  composes: small;
  width: 72rem;
}

.form {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
}

.header {
  display: grid;
  gap: var(--space-xs);
  padding: 20px 56px var(--space-md) var(--space-xl);
  overflow-wrap: anywhere;
}

.body {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: var(--space-lg);
  padding: var(--space-xs) var(--space-xl) var(--space-xl);
  overflow-y: auto;

  &:empty {
    padding-bottom: var(--space-xs);
  }
}

.footer {
  display: grid;
  gap: var(--space-md);
  padding: var(--space-lg) var(--space-xl);
  border-top: var(--border);
}

.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: flex-end;
  gap: var(--space-sm);
}

.close {
  position: absolute;
  top: var(--space-md);
  right: var(--space-md);
}

/* On a phone a dialog is a bottom sheet. */
@media (width < 600px) {
  .backdrop {
    align-items: flex-end;
    padding: var(--space-xl) 0 0;
  }

  .small,
  .medium,
  .large {
    width: 100%;
    border-width: 1px 0 0;
    border-radius: var(--radius-card) var(--radius-card) 0 0;
  }

  .header {
    padding-left: var(--space-lg);
  }

  .body,
  .footer {
    padding-inline: var(--space-lg);
  }

  .actions > :is(a, button) {
    flex-grow: 1;
    --control-height: 3rem;
  }

  .close {
    right: 6px;
  }
}

@keyframes appear {
  from {
    opacity: 0;
  }
}
