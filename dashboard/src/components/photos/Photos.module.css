.image {
  display: block;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.fallback {
  display: grid;
  place-items: center;
  width: 100%;
  height: 100%;
  border: var(--border);
  border-radius: inherit;
  background: var(--color-surface-muted);
  color: var(--color-text-secondary);
}

.thumbnail {
  display: block;
  flex: none;
  width: 38px;
  height: 38px;
  overflow: hidden;
  border-radius: var(--radius-thumbnail);
  background: var(--color-surface-muted);
}

.button {
  display: block;
  width: 100%;
  height: 100%;
  overflow: hidden;
  border-radius: var(--radius-alert);
  background: var(--color-surface-muted);
  cursor: zoom-in;
}

.enlarged {
  height: 76dvh;
  overflow: hidden;
  border-radius: var(--radius-control);
  background: var(--color-media-background);

  > .image {
    object-fit: contain;
  }
}
