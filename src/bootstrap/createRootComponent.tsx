import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType } from 'react';

import { SessionProvider } from '@/hooks/SessionProvider';
import { DependenciesContext } from '@/hooks/useDependencies';
import type { AppDependencies } from '@/services/dependencies';

import { ErrorBoundary } from './ErrorBoundary';

export function createRootComponent(dependencies: AppDependencies): ComponentType {
  // The root layout hides the splash screen once the fonts and the session have loaded.
  void preventAutoHideAsync();

  return function Root() {
    return (
      <DependenciesContext value={dependencies}>
        <ErrorBoundary crashReporter={dependencies.crashReporter}>
          <SessionProvider>
            <ExpoRoot context={require.context('../../app')} />
          </SessionProvider>
        </ErrorBoundary>
      </DependenciesContext>
    );
  };
}
