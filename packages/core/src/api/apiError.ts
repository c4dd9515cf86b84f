import type { Problem, ProblemCode } from './records';

/** The only error that a request rejects with. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    message: string,
    /** Null when the server sent no response: no network, a timeout or a captive portal. */
    readonly status: number | null,
    readonly problem: Problem | null = null,
  ) {
    super(message);
  }
}

export function isOfflineError(error: unknown): boolean {
  return error instanceof ApiError && error.status === null;
}

export function hasStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}

export function getProblem(error: unknown): Problem | null {
  return error instanceof ApiError ? error.problem : null;
}

export function hasProblemCode(error: unknown, code: ProblemCode): boolean {
  return getProblem(error)?.code === code;
}

/** Returns the server's record from a 409. The caller names the type that its request wrote. */
export function getCurrentRecord<CurrentRecord>(error: unknown): CurrentRecord | null {
  return (getProblem(error)?.currentRecord as CurrentRecord | undefined) ?? null;
}
