import type { SessionDetails } from '@platemark/core/api/auth';
import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { updateCaptureDraft } from '@/store/captureDraft';
import { saveAsset } from '@/store/commands/saveAsset';
import { registerPartition } from '@/store/partitions';
import { allocateOriginalPath } from '@/store/photoFiles';
import { getStorageName } from '@/store/workspaceStore';
import { buildAsset, buildLocalPhoto, WORKSPACE_ID } from '@/testing/builders';
import { ProblemResponse } from '@/testing/fakeServer/FakeDatabase';
import { advanceTime, renderApp, type RenderAppOptions } from '@/testing/renderApp';
import { chooseOption, fillField, pressButton, toggleCheckbox } from '@/testing/userActions';

const ROUTES = ['settings/index', 'settings/account', 'settings/workspaces'];
const CURRENT_MEMBERSHIP = {
  workspaceId: WORKSPACE_ID,
  workspaceName: 'Test workspace',
  role: 'editor',
} as const;
const OTHER_MEMBERSHIP = {
  workspaceId: 'harbour',
  workspaceName: 'Harbour Foods',
  role: 'viewer',
} as const;
const INVITATION = { ...OTHER_MEMBERSHIP, inviterEmail: 'owner@example.com' };
const OWNED_WORKSPACE = {
  id: WORKSPACE_ID,
  name: 'Test workspace',
  inventoryCount: 2,
  assetCount: 1248,
  otherMemberCount: 1,
};

type App = Awaited<ReturnType<typeof renderApp>>;

async function openScreen(
  path: string,
  details: Partial<SessionDetails> = {},
  options: RenderAppOptions = {},
) {
  const app = await renderApp({ routes: ROUTES, ...options });
  await registerPartition(app.dependencies, app.session);
  app.server.interceptRequests(/auth\/session/, async (_, forward) => ({
    ...((await forward()) as object),
    ...details,
  }));
  app.server.interceptRequests(/^GET \/account/, () => [OWNED_WORKSPACE]);
  app.server.interceptRequests(/^DELETE \/account/, () => ({}));
  act(() => router.push(path));
  await advanceTime();
  return app;
}

/** Returns the path of the asset's photo. */
async function saveUnsentAsset({ dependencies, server, getWorkspace }: App) {
  server.interceptRequests(/photos/, () =>
    Promise.reject(new ProblemResponse(503, 'media_unavailable')),
  );
  const path = allocateOriginalPath(getWorkspace().store);
  await dependencies.photos.storePhoto('file:///cache/camera.jpg', 'nameplate', path);
  const asset = buildAsset({ photos: [buildLocalPhoto({ localPath: path })] });
  await act(() => saveAsset(getWorkspace().store, asset, null));
  return path;
}

async function deleteAccount() {
  await pressButton('Delete account');
  await toggleCheckbox('I understand that this is permanent');
  await pressButton('Delete for good');
}

describe('Workspaces', () => {
  it('accepts an invitation that Settings announces', async () => {
    const { getWorkspace } = await openScreen('/settings', { invitations: [INVITATION] });
    await pressButton('View invitation');

    await pressButton('Accept invitation to Harbour Foods');

    await waitFor(() => expect(getWorkspace().session.workspaceId).toBe('harbour'));
  });

  it('declines an invitation', async () => {
    const { server } = await openScreen('/settings/workspaces', { invitations: [INVITATION] });

    await pressButton('Decline invitation to Harbour Foods');

    expect(server.listRequests(/^DELETE/)).toMatchObject([
      { route: 'DELETE /account/memberships/harbour' },
    ]);
  });

  it('opens Inventories of the chosen workspace', async () => {
    const memberships = [CURRENT_MEMBERSHIP, OTHER_MEMBERSHIP];
    const { getWorkspace, getPathname } = await openScreen('/settings/workspaces', { memberships });

    await chooseOption(/Harbour Foods/);

    await waitFor(() => expect(getWorkspace().session.workspaceId).toBe('harbour'));
    expect(getPathname()).toBe('/');
  });
});

describe('Account', () => {
  it('saves the workspace’s name and currency', async () => {
    const { server } = await openScreen('/settings/account');
    server.interceptRequests(/^PUT \/workspace/, ({ body }) =>
      Object.assign(server.workspace, body),
    );
    await pressButton(/Workspace name/);
    await fillField('Workspace name', 'Northgate');
    await fillField('Currency', 'chf');

    await pressButton('Save');

    expect(await screen.findByText('Northgate')).toBeOnTheScreen();
    expect(screen.getByText('CHF')).toBeOnTheScreen();
  });

  it('does not offer the only owner to leave', async () => {
    await openScreen('/settings/account');

    expect(screen.getByText(/first make another member an owner/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Leave workspace' })).toBeNull();
  });

  it('warns that leaving deletes a capture in progress', async () => {
    const { getWorkspace } = await openScreen('/settings/account', {}, { role: 'editor' });
    await act(() => updateCaptureDraft(getWorkspace().store, {}, { photos: [buildLocalPhoto()] }));

    await pressButton('Leave workspace');

    expect(screen.getByText(/1 unfinished form on this phone will be lost/)).toBeOnTheScreen();
  });

  it('signs out a member who leaves their only workspace', async () => {
    const { server, getPathname } = await openScreen('/settings/account', {}, { role: 'editor' });
    await pressButton('Leave workspace');

    await pressButton('Leave workspace');

    await waitFor(() => expect(getPathname()).toBe('/sign-in'));
    expect(server.listRequests(/^DELETE \/account\/memberships/)).toHaveLength(1);
  });
});

describe('deleting the account', () => {
  it('says what will be lost', async () => {
    await saveUnsentAsset(await openScreen('/settings/account'));

    await pressButton('Delete account');

    expect(
      await screen.findByText('2 inventories · 1,248 assets · 1 other member'),
    ).toBeOnTheScreen();
    expect(screen.getByText(/1 change on this phone is not uploaded/)).toBeOnTheScreen();
  });

  it('is disabled until the user acknowledges it', async () => {
    await openScreen('/settings/account');

    await pressButton('Delete account');

    expect(await screen.findByRole('button', { name: 'Delete for good' })).toBeDisabled();
  });

  it('erases the records and photos on the device', async () => {
    const app = await openScreen('/settings/account');
    const photoPath = await saveUnsentAsset(app);
    const storage = app.dependencies.openStorage(getStorageName(app.session));

    await deleteAccount();

    await waitFor(async () => expect(await storage.getAllKeys()).toEqual([]));
    expect(app.dependencies.files.hasFile(photoPath)).toBe(false);
  });

  it('erases nothing when the request fails', async () => {
    const app = await openScreen('/settings/account');
    const photoPath = await saveUnsentAsset(app);
    app.server.interceptRequests(/^DELETE/, () =>
      Promise.reject(new ProblemResponse(500, 'internal_error')),
    );

    await deleteAccount();

    expect(await screen.findByText(/The server had a problem/)).toBeOnTheScreen();
    expect(app.dependencies.files.hasFile(photoPath)).toBe(true);
  });
});
