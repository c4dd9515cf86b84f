.preview {
  justify-self: end;
  overflow: hidden;
  border-radius: var(--radius-tag);
  outline: var(--border-control);

  @media (width < 600px) {
    justify-self: center;
  }

  > iframe {
    border: 0;
    transform-origin: 0 0;
  }
}
