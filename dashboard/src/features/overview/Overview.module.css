.totals {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  gap: var(--space-lg);
}

.total {
  display: grid;
  grid-row: span 3;
  grid-template-rows: subgrid;
  row-gap: 0;
  padding: 14px var(--space-lg);
  border: var(--border);
  border-radius: var(--radius-card);
  background: var(--color-surface);

  &:hover {
    border-color: var(--color-control-border);
  }

  > strong {
    font: var(--font-tab-title);
  }
}

.breakdowns {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: var(--space-lg);
}

.weeklyCard {
  grid-column: span 2;
}

.weeks {
  display: flex;
  min-height: 180px;
  margin-inline: -6px;
  overflow-x: auto;
}

.week {
  display: flex;
  flex: 1;
  flex-direction: column;
  justify-content: flex-end;
  gap: var(--space-xs);
  padding-inline: 6px;
  border-radius: var(--radius-control);
  outline-offset: -2px;
  color: var(--color-text-secondary);
  font: var(--font-caption);
  text-align: center;

  &:hover {
    background: var(--color-surface-muted);
  }
}

.weekBar {
  width: 100%;
  min-height: 2px;
  border-radius: var(--radius-tag) var(--radius-tag) 0 0;
  background: var(--color-primary);
}

.emptyWeekBar {
  composes: weekBar;
  background: var(--color-divider);
}

@media (width < 800px) {
  .totals {
    grid-template-columns: repeat(2, 1fr);
  }

  .breakdowns {
    grid-template-columns: 1fr;
  }

  .weeklyCard {
    grid-column: auto;
  }
}

/* Twelve bars fit a phone when only every other one is labelled. */
@media (width < 600px) {
  .weeks {
    overflow-x: visible;
  }

  .week {
    align-items: center;
    min-width: 0;
    padding-inline: 2px;
  }

  .week:nth-child(odd) > :last-child {
    visibility: hidden;
  }
}
