.queue {
  display: grid;
  flex: none;
  grid-auto-columns: minmax(10rem, 14rem);
  grid-auto-flow: column;
  gap: var(--space-sm);
  overflow-x: auto;

  /* The subtitle gives the position in the queue, and Later moves on. */
  @media (width < 600px) {
    display: none;
  }
}

.frame {
  display: grid;
  flex: 1 1 0;
  grid-template: minmax(0, 1fr) / minmax(0, 1fr) clamp(22rem, 40%, 30rem);
  gap: var(--space-lg);
  min-height: 24rem;

  @media (width < 800px) {
    flex: none;
    grid-template: 18rem auto / minmax(0, 1fr);
  }
}

.form {
  display: flex;
  flex-direction: column;
  min-height: 0;
  overflow: clip;
  border: var(--border);
  border-radius: var(--radius-card);
  background: var(--color-surface);
}

.fields {
  position: relative;
  display: flex;
  flex: auto;
  flex-direction: column;
  gap: var(--space-md);
  padding: var(--space-lg);
  overflow-y: auto;
  /* Keeps the crop above a focused input in view. */
  scroll-padding-block: min(13rem, 60%) 3rem;
}

.footer {
  display: grid;
  gap: var(--space-sm);
  padding: var(--space-md) var(--space-lg);
  border-top: var(--border);
  background: var(--color-surface);

  /* The page scrolls instead of the form. The offset cancels the page's padding. */
  @media (width < 600px) {
    position: sticky;
    bottom: calc(-1 * var(--space-lg));
  }
}

.actions {
  composes: row from '../../ui/layout.module.css';
  justify-content: flex-end;
}

.sectionTitle {
  font: var(--font-section);
}

/* Keeps a control that takes the focus clear of the footer. */
main:has(.footer) {
  scroll-padding-bottom: 7rem;
}
