import { describeError } from '@platemark/core/errors/describeError';
import type { ReactNode } from 'react';

import type { LoadState } from '@/hooks/useLoadState';
import { ErrorView } from '@/ui/ErrorView';
import { LoadingPlaceholder } from '@/ui/LoadingPlaceholder';

interface LoadBoundaryProps {
  loadState: LoadState;
  children: ReactNode;
}

/** Shows `children` once loading has succeeded, so that a failure never looks like an empty list. */
export function LoadBoundary({ loadState, children }: LoadBoundaryProps): ReactNode {
  if (loadState.error) {
    return <ErrorView {...describeError(loadState.error)} onRetry={loadState.retry} />;
  }
  return loadState.isLoading ? <LoadingPlaceholder /> : children;
}
