import { createContext, use } from 'react';

import type { AppDependencies } from '@/services/dependencies';

export const DependenciesContext = createContext<AppDependencies | null>(null);

export function useDependencies(): AppDependencies {
  const dependencies = use(DependenciesContext);
  if (!dependencies) {
    throw new Error('useDependencies requires an ancestor DependenciesContext');
  }
  return dependencies;
}
