/** The device's storage failed. After a failed write, the stored data is unchanged. */
export class StorageError extends Error {
  override readonly name = 'StorageError';

  constructor(
    readonly access: 'read' | 'write',
    cause: unknown,
  ) {
    super(`Storage ${access} failed: ${String(cause)}`, { cause });
  }
}
