.reason {
  flex: 1 1 6rem;
  order: -1;
  color: var(--color-warning);
  font: var(--font-caption);
  font-weight: 600;

  @media (width < 600px) {
    flex-basis: 100%;

    /* Out of the layout, but still a live region. */
    &:empty {
      position: absolute;
    }
  }
}

.button {
  min-width: 7rem;

  @media (width < 600px) {
    flex-grow: 1;
  }
}
