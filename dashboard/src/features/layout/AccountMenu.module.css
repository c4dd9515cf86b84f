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
