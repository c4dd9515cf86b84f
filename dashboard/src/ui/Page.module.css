.frame {
  position: relative;
  display: flex;
  flex: 1;
  min-width: 0;
  min-height: 0;
}

.page {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: var(--space-lg);
  min-width: 0;
  padding: var(--space-xl);
  overflow-y: auto;
  outline: none;

  @media (width < 600px) {
    padding: var(--space-lg);
  }
}

.header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-md);
}

.heading {
  flex: 1 1 auto;
  min-width: 0;
}

.title {
  font: var(--font-tab-title);
  letter-spacing: -0.01em;

  @media (width < 600px) {
    font: var(--font-screen-title);
  }
}
