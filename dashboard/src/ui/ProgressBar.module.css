.track {
  flex: none;
  height: 8px;
  overflow: hidden;
  border-radius: var(--radius-pill);
  background: var(--color-surface-selected);
}

.indicator {
  height: 100%;
  background: var(--color-primary);
  transition: width var(--duration-long);
}
