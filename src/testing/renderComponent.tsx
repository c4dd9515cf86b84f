import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import { DependenciesContext } from '@/hooks/useDependencies';
import { Screen } from '@/ui/Screen';
import { UiProvider } from '@/ui/UiProvider';

import { createFakeDependencies } from './createFakeDependencies';
import { platformComponents } from './platformComponents';

/** Renders a component that needs no session on an otherwise empty screen. */
export function renderComponent(element: ReactNode) {
  const dependencies = createFakeDependencies({ components: platformComponents });
  renderRouter({
    index: () => (
      <DependenciesContext value={dependencies}>
        <UiProvider>
          <Screen>{element}</Screen>
        </UiProvider>
      </DependenciesContext>
    ),
  });
  return dependencies;
}
