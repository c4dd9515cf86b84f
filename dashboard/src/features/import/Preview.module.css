.settings {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(12rem, 1fr));
  gap: var(--space-lg);
}

.questions {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-lg);
}

.question {
  position: relative;
  flex: 1 1 28rem;

  &:not(:has(:checked)) {
    border-color: var(--color-warning-border);
  }

  legend {
    margin-bottom: var(--space-md);
    font: var(--font-row-title);
  }
}

.wideQuestion {
  composes: question;
  flex-basis: 100%;
}

.question > .showAll {
  position: absolute;
  top: var(--space-sm);
  right: var(--space-sm);
}

.sample {
  display: block;
  color: var(--color-text-primary);
  font: var(--font-secondary);
  font-weight: 400;

  > mark {
    background: var(--color-warning-highlight);
  }
}

/* The negative offsets cancel the page's padding, so that the bar meets the window's edge. */
.commitBar {
  --page-padding: var(--space-xl);
  position: sticky;
  bottom: calc(-1 * var(--page-padding));
  display: grid;
  gap: var(--space-md);
  margin: auto 0 calc(-1 * var(--page-padding));
  padding: var(--space-md) var(--space-lg);
  border: var(--border);
  border-bottom: 0;
  border-radius: var(--radius-card) var(--radius-card) 0 0;
  background: var(--color-surface);
  box-shadow: var(--shadow-floating);

  @media (width < 600px) {
    --page-padding: var(--space-lg);
  }
}

.commitAction {
  composes: row from '../../ui/layout.module.css';
  flex: 1 1 20rem;
  text-align: right;

  @media (width < 600px) {
    text-align: left;
  }
}

/* Keeps a control that takes the focus clear of the bar. */
main:has(> .commitBar) {
  scroll-padding-bottom: 6rem;
}
