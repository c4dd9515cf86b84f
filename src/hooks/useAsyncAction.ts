import { formatError } from '@platemark/core/errors/describeError';
import { useRef, useState } from 'react';

import { useDependencies } from './useDependencies';

export interface AsyncAction<Parameters extends unknown[]> {
  /** Never rejects. Ignored while an earlier call is pending, so a double tap acts once. */
  run(...parameters: Parameters): Promise<void>;
  isPending: boolean;
  /** The user's text for the last failure, cleared by the next call. */
  errorMessage: string | undefined;
}

/** Tracks the pending and failed states of a save or request that a control starts. */
export function useAsyncAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => unknown,
): AsyncAction<Parameters> {
  const { haptics } = useDependencies();
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function run(...parameters: Parameters): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    setErrorMessage(undefined);
    try {
      await action(...parameters);
    } catch (error) {
      haptics.playFeedback('failure');
      setErrorMessage(formatError(error));
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { run, isPending, errorMessage };
}
