.box {
  display: flex;
  flex: none;
  align-items: center;
  gap: 10px;
  padding: 0 2px 0 14px;
  border: var(--border-control);
  border-radius: var(--radius-control);
  background: var(--color-surface);
  color: var(--color-text-secondary);

  &:has(input:focus) {
    outline: 2px solid var(--color-primary);
    outline-offset: -1px;
  }

  > input {
    flex: 1;
    width: 0;
    height: 2.625rem;
    padding: 0 6px 0 0;
    border: 0;
    outline: none;
    background: none;
    color: var(--color-text-primary);
    font-size: 1rem;
    text-overflow: ellipsis;
  }

  > input::placeholder {
    color: var(--color-text-secondary);
  }

  > input::-webkit-search-cancel-button {
    display: none;
  }

  > kbd {
    margin-right: 10px;
  }
}
