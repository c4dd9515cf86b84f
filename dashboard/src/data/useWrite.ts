import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { refreshLiveQueries } from './queryClient';

/** Runs a request that changes the workspace. `onSuccess` follows once the page shows the change. */
export function useWrite<Result, Input = void>(
  write: (input: Input) => Promise<Result>,
  onSuccess?: (result: Result, input: Input) => void,
): UseMutationResult<Result, Error, Input> {
  return useMutation({
    mutationFn: (input: Input) => write(input),
    onError: () => void refreshLiveQueries(),
    async onSuccess(result, input) {
      await refreshLiveQueries();
      onSuccess?.(result, input);
    },
  });
}
