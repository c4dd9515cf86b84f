.status {
  display: flex;
  flex: none;
  align-items: center;
  gap: var(--space-md);
  margin-right: -8px;

  @media (width < 760px) {
    display: none;
  }
}

.workspaceName {
  max-width: min(16rem, 20vw);
  overflow: hidden;
  text-overflow: ellipsis;
}

.accountIcon,
.summary {
  display: none;
}

/* The menu shows what the top bar has no room for. */
@media (width < 760px) {
  .summary {
    display: grid;
    justify-items: start;
    gap: 6px;
    padding: var(--space-sm) 10px 2px;
  }
}

@media (width < 600px) {
  .accountIcon {
    display: block;
  }

  .chevron {
    display: none;
  }
}
