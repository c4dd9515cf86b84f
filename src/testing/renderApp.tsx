import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { createRef, use, useImperativeHandle, type ReactNode } from 'react';

import { SessionProvider } from '@/hooks/SessionProvider';
import { DependenciesContext } from '@/hooks/useDependencies';
import { WorkspaceContext } from '@/hooks/useWorkspaceStore';
import type { OpenWorkspace } from '@/sync/openWorkspace';

import { createTestDevice, type TestDeviceOptions } from './createTestDevice';
import { setCameraPermission, type CameraPermissionStatus } from './fakeCamera';
import { platformComponents } from './platformComponents';
import { RawTextGuard } from './RawTextGuard';

const APP_DIRECTORY = path.resolve(__dirname, '../../app');

const ROUTE_NAMES = readdirSync(APP_DIRECTORY, { recursive: true, encoding: 'utf8' })
  .filter((fileName) => fileName.endsWith('.tsx'))
  .map((fileName) => fileName.replace(/\.tsx$/, '').replaceAll(path.sep, '/'));

export interface RenderAppOptions extends TestDeviceOptions {
  url?: string;
  /** Files under app/ to load, such as `asset/[id]/review`. Other routes are blank screens. */
  routes?: string[];
  cameraPermission?: CameraPermissionStatus;
}

function loadRoutes(routes: string[]) {
  return Object.fromEntries(
    [...ROUTE_NAMES, ...routes].map((name) => {
      const isLoaded = name.endsWith('_layout') || routes.includes(name);
      return [name, isLoaded ? jest.requireActual(path.join(APP_DIRECTORY, name)) : () => null];
    }),
  );
}

/** Advances the fake timers and finishes the storage and network work that is due. */
export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the real layouts, store and sync engine against a fake server, under fake timers. */
export async function renderApp({
  url = '/',
  routes = [],
  cameraPermission = 'granted',
  ...options
}: RenderAppOptions = {}) {
  setCameraPermission(cameraPermission);
  const device = await createTestDevice({
    ...options,
    dependencies: { components: platformComponents, ...options.dependencies },
  });
  return launchApp(device, routes, url);
}

async function launchApp(
  device: Awaited<ReturnType<typeof createTestDevice>>,
  routes: string[],
  url: string,
) {
  const workspaceRef = createRef<OpenWorkspace>();

  function WorkspaceProbe() {
    const workspace = use(WorkspaceContext);
    useImperativeHandle(workspaceRef, () => workspace!, [workspace]);
    return null;
  }

  function Providers({ children }: { children: ReactNode }) {
    return (
      <DependenciesContext value={device.dependencies}>
        <SessionProvider>
          <WorkspaceProbe />
          <RawTextGuard>{children}</RawTextGuard>
        </SessionProvider>
      </DependenciesContext>
    );
  }

  const view = renderRouter(loadRoutes(routes), { initialUrl: url, wrapper: Providers });
  // Each step renders once: the session is restored, its store opens, the screen's records load.
  for (let step = 0; step < 3; step++) await advanceTime();

  return {
    ...device,
    getWorkspace: () => workspaceRef.current!,
    getPathname: view.getPathname,
    getSearchParams: view.getSearchParams,
    /** Keeps only what is in storage, and resolves to the new launch. */
    restartApp(restartUrl = '/') {
      view.unmount();
      return launchApp(device, routes, restartUrl);
    },
  };
}
