import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { saveRecord } from '@/store/commands/saveRecords';
import { setFormDraft } from '@/store/formDrafts';
import { buildAnalysis, buildAsset, buildFolder, INVENTORY_ID } from '@/testing/builders';
import { ProblemResponse } from '@/testing/fakeServer/FakeDatabase';
import { renderApp } from '@/testing/renderApp';
import { pressButton } from '@/testing/userActions';

describe('route guard', () => {
  it('sends a signed-out user from a link to Sign in', async () => {
    const app = await renderApp({ url: '/settings', isSignedIn: false });

    expect(app.getPathname()).toBe('/sign-in');
  });

  it('explains an ended session on Sign in', async () => {
    const app = await renderApp({ routes: ['sign-in'] });
    app.server.interceptRequests(/sync/, () =>
      Promise.reject(new ProblemResponse(401, 'unauthorized')),
    );

    await act(() => app.getWorkspace().engine.syncNow());

    expect(screen.getByText(/Your session has ended/)).toBeOnTheScreen();
  });

  it('keeps a viewer out of a form that a link opens', async () => {
    await renderApp({
      url: `/inventory/${INVENTORY_ID}/edit`,
      routes: ['inventory/[id]/edit'],
      role: 'viewer',
    });

    expect(screen.getByText('You have read access')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  it('leads from an unknown link to Inventories', async () => {
    const app = await renderApp({ url: '/unknown/path', routes: ['+not-found'] });

    await pressButton('Go to Inventories');

    expect(app.getPathname()).toBe('/');
  });
});

describe('tab bar', () => {
  it('offers an editor Capture', async () => {
    await renderApp({ role: 'editor' });

    expect(screen.getByRole('button', { name: 'Capture' })).toBeOnTheScreen();
  });

  it('counts the captures that wait for review', async () => {
    const asset = buildAsset();

    await renderApp({ assets: [asset], analyses: [buildAnalysis({ assetId: asset.id })] });

    expect(screen.getByRole('tab', { name: 'To review, 1' })).toBeOnTheScreen();
  });

  it('is hidden until the first pull delivers the role', async () => {
    await renderApp({ hasPulled: false, isOnline: false });

    expect(screen.queryByRole('tab')).toBeNull();
  });

  it('offers a viewer neither Capture nor To review', async () => {
    await renderApp({ role: 'viewer' });

    expect(screen.getByRole('tab', { name: 'Inventories' })).toBeSelected();
    expect(screen.queryByText(/Capture|To review/)).toBeNull();
  });
});

describe('signing out', () => {
  const settings = { url: '/settings', routes: ['settings/index'] };

  it('leaves no screen of the session in the history', async () => {
    const app = await renderApp(settings);
    await pressButton('Sign out');

    await pressButton('Sign out');

    expect(app.getPathname()).toBe('/sign-in');
    expect(router.canGoBack()).toBe(false);
  });

  it('states how much work is not uploaded', async () => {
    const app = await renderApp({ ...settings, isOnline: false });
    await act(() => saveRecord(app.getWorkspace().store, 'folders', buildFolder(), null));

    await pressButton('Sign out');

    expect(screen.getByText('1 change is not uploaded yet')).toBeOnTheScreen();
  });

  it('does not claim that everything is uploaded while a draft exists', async () => {
    const { store } = (await renderApp(settings)).getWorkspace();
    await act(() => setFormDraft(store, { form: 'retake', base: buildAsset() }, { photos: [] }));

    await pressButton('Sign out');

    expect(screen.getByText('1 unfinished form is not saved')).toBeOnTheScreen();
  });
});
