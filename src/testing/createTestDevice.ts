import type { Role, Workspace } from '@platemark/core/api/records';

import type { AppDependencies } from '@/services/dependencies';
import { SESSION_KEY } from '@/store/sessionStore';
import { openWorkspace } from '@/sync/openWorkspace';
import { pullChanges } from '@/sync/pull/pullChanges';

import {
  buildAssetType,
  buildInventory,
  buildMember,
  buildSession,
  buildWorkspace,
} from './builders';
import { createFakeDependencies } from './createFakeDependencies';
import type { RecordLists } from './fakeServer/FakeDatabase';
import { FakeServer } from './fakeServer/FakeServer';

/** `inventories` and `assetTypes` default to one record each, to which the builders refer. */
export interface TestDeviceOptions extends RecordLists {
  role?: Role;
  workspace?: Partial<Workspace>;
  isOnline?: boolean;
  isSignedIn?: boolean;
  /** Whether the device has completed its first pull. */
  hasPulled?: boolean;
  dependencies?: Partial<AppDependencies>;
}

/** Creates a fake server that holds the records, and a signed-in device that has pulled them. */
export async function createTestDevice({
  role = 'owner',
  workspace,
  isOnline = true,
  isSignedIn = true,
  hasPulled = isSignedIn,
  dependencies: overrides,
  inventories = [buildInventory()],
  assetTypes = [buildAssetType()],
  members = [],
  ...records
}: TestDeviceOptions = {}) {
  const session = buildSession();
  const currentMember = buildMember({ userId: session.userId, email: session.email, role });
  const activeInventoryCount = inventories.filter(({ deletedAt }) => !deletedAt).length;
  const server = new FakeServer(
    buildWorkspace({ activeInventoryCount, ...workspace }),
    currentMember,
    { inventories, assetTypes, members: [currentMember, ...members], ...records },
  );
  const dependencies = createFakeDependencies({ network: server.network, ...overrides });

  if (isSignedIn) {
    await dependencies.secureStore.setItem(SESSION_KEY, JSON.stringify(session));
  }
  if (hasPulled) {
    await pullChanges(await openWorkspace(dependencies, session));
  }
  dependencies.device.setIsOnline(isOnline);
  return { dependencies, server, session };
}
