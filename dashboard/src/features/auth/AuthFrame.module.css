.page {
  display: flex;
  align-items: center;
  justify-content: center;
  min-height: 100dvh;
  padding: var(--space-lg);
}

.card {
  display: flex;
  flex-direction: column;
  gap: var(--space-lg);
  width: 27rem;
  min-width: 0;
  padding: var(--space-xxl);
  border: var(--border);
  border-radius: var(--radius-card);
  background: var(--color-surface);
  --control-height: 3rem;

  @media (width < 600px) {
    padding: var(--space-xl) var(--space-lg);
  }
}

.title {
  margin-block: var(--space-sm) 6px;
  font: var(--font-screen-title);
}

/* An e-mail address moves to the next line whole. */
.title + p > strong {
  display: inline-block;
  max-width: 100%;
}
