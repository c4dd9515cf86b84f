import { formatError } from '@platemark/core/errors/describeError';

import { useDependencies } from '@/hooks/useDependencies';
import { useSnackbar } from '@/ui/useSnackbar';

/** Returns a function that reports the failure of a row's action, which has no room for an alert. */
export function useFailureSnackbar(): (error: unknown) => void {
  const { haptics } = useDependencies();
  const showSnackbar = useSnackbar();
  return (error) => {
    haptics.playFeedback('failure');
    showSnackbar({ message: formatError(error) });
  };
}
