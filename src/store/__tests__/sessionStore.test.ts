import { openWorkspace } from '@/sync/openWorkspace';
import { buildAsset, buildSession, WORKSPACE_ID } from '@/testing/builders';
import { createTestDevice } from '@/testing/createTestDevice';
import { ProblemResponse } from '@/testing/fakeServer/FakeDatabase';

import { saveAsset } from '../commands/saveAsset';
import { listRecords } from '../queries/records';
import { createSessionStore } from '../sessionStore';

const VERIFICATION = { email: 'user@example.com', code: '123456' };

async function signIn() {
  const { dependencies, server } = await createTestDevice({ isSignedIn: false });
  const { getState } = createSessionStore(dependencies);
  await getState().verifyCode(VERIFICATION);
  return { dependencies, server, getState };
}

async function signOutWithUnsentWork() {
  const device = await signIn();
  await device.getState().switchWorkspace('second-workspace');
  const { store } = await openWorkspace(device.dependencies, device.getState().session);
  await saveAsset(store, buildAsset(), null);
  await device.getState().signOut();
  return device;
}

it('restores the session without the network', async () => {
  const { dependencies, server } = await signIn();
  server.interceptRequests(/./, () => Promise.reject(new Error('offline')));
  const { getState } = createSessionStore(dependencies);

  await getState().restoreSession();

  expect(getState().session).toEqual(buildSession());
});

it('signs out without the network', async () => {
  const { dependencies, server, getState } = await signIn();
  server.interceptRequests(/./, () => Promise.reject(new Error('offline')));

  await getState().signOut();

  expect(getState().session).toBeNull();
  expect(await dependencies.secureStore.getAllKeys()).toEqual([]);
});

it('ignores a 401 for the token of an earlier session', async () => {
  const { getState } = await signIn();

  await getState().expireSession('earlier-token');

  expect(getState().session).not.toBeNull();
});

it('signs in to the workspace that has unsent work', async () => {
  const { getState } = await signOutWithUnsentWork();

  await getState().verifyCode(VERIFICATION);

  expect(getState().session.workspaceId).toBe('second-workspace');
});

it('still signs in if the workspace with unsent work is no longer accessible', async () => {
  const { server, getState } = await signOutWithUnsentWork();
  server.interceptRequests(/auth\/workspace/, () => {
    throw new ProblemResponse(403, 'membership_revoked');
  });

  await getState().verifyCode(VERIFICATION);

  expect(getState().session.workspaceId).toBe(WORKSPACE_ID);
});

it('neither shows nor sends one user’s unsent work under another user', async () => {
  const { dependencies, server } = await signOutWithUnsentWork();
  const session = buildSession({ userId: 'other-user', workspaceId: 'second-workspace' });
  const { engine, store } = await openWorkspace(dependencies, session);

  await engine.syncNow();

  expect(listRecords(store, 'assets')).toEqual([]);
  expect(server.listRequests(/^PUT/)).toEqual([]);
});
