.frame {
  flex: none;
  isolation: isolate;
}

.mapping {
  composes: stacking from '../../ui/table.module.css';
  min-width: 44rem;
  table-layout: fixed;

  thead th:nth-child(1) {
    width: 23%;
  }

  thead th:nth-child(3) {
    width: 27%;
  }

  thead th:nth-child(4) {
    width: 19%;
  }

  tbody :is(th, td) {
    padding-block: var(--space-sm);
  }

  tr > :last-child {
    padding-left: 0;
  }
}

/* On a phone a column's name and samples lie above its target and options. */
@media (width < 600px) {
  .mapping {
    min-width: 0;

    tr {
      grid-template-columns: minmax(0, 1fr) 7rem;
    }

    tr > :nth-child(-n + 2) {
      grid-column: 1 / -1;
    }
  }
}

.columnOptions {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
}

/* One line high: values that do not fit wrap out of view. */
.sampleValues {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  max-height: 1.625rem;
  overflow: hidden;

  > li {
    padding: 0.25rem var(--space-sm);
    border-radius: var(--radius-tag);
    background: var(--color-background);
    font: var(--font-caption);
  }
}

.ignoredColumn {
  color: var(--color-text-secondary);

  li {
    text-decoration: line-through;
  }
}

.assets :is(th, td) {
  max-width: 20rem;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.problems {
  overflow-wrap: anywhere;

  th:nth-child(1) {
    width: 6rem;
  }

  th:nth-child(2) {
    width: 22%;
    min-width: 7rem;
  }

  @media (width < 600px) {
    th:nth-child(1) {
      width: 4.5rem;
    }
  }
}
