import { act, screen } from '@testing-library/react-native';

import { getOriginalDirectory } from '@/store/photoFiles';
import { buildAsset, buildIncident, TIMESTAMP } from '@/testing/builders';
import { advanceTime, renderApp } from '@/testing/renderApp';
import { chooseOption, fillField, pressButton } from '@/testing/userActions';

const pump = buildAsset({ name: 'Feed pump' });
const noise = buildIncident({ assetId: pump.id, priority: 'low', description: 'It rattles' });
const leak = buildIncident({
  assetId: pump.id,
  priority: 'critical',
  description: 'It leaks',
  source: 'public',
  reporterContact: 'Gate 2, 020 7946 0123',
});

function renderRoute(url: string, options = {}) {
  return renderApp({
    url,
    routes: ['(tabs)/incidents', 'incident/[id]', 'asset/[id]/index', 'asset/[id]/report'],
    assets: [pump],
    incidents: [noise, leak],
    ...options,
  });
}

function listDescriptions() {
  return screen.queryAllByText(/^It (rattles|leaks)$/).map(({ props }) => props.children);
}

describe('Incidents', () => {
  it('lists the most urgent incident first', async () => {
    await renderRoute('/incidents');

    expect(listDescriptions()).toEqual(['It leaks', 'It rattles']);
  });

  it('moves an incident and lowers the tab count when a colleague starts work', async () => {
    const { server } = await renderRoute('/incidents');

    await act(async () => server.updateRecord('incidents', leak.id, { status: 'in_progress' }));
    await chooseOption('In progress');

    expect(listDescriptions()).toEqual(['It leaks']);
    expect(screen.getByRole('tab', { name: 'Incidents, 1' })).toBeOnTheScreen();
  });

  it('says where reports come from when there are none', async () => {
    await renderRoute('/incidents', { incidents: [] });

    expect(screen.getByRole('heading', { name: 'No open incidents' })).toBeOnTheScreen();
  });

  it('neither lists nor counts the incidents of a deleted asset', async () => {
    await renderRoute('/incidents', { assets: [{ ...pump, deletedAt: TIMESTAMP }] });

    expect(await screen.findByRole('tab', { name: 'Incidents' })).toBeOnTheScreen();
    expect(listDescriptions()).toEqual([]);
  });
});

describe('Incident detail', () => {
  it.each([
    ['open', 'Start work', 'in_progress'],
    ['in_progress', 'Resolve', 'resolved'],
    ['resolved', 'Reopen', 'open'],
  ])('takes an incident from %s by "%s" to %s, with a note', async (status, action, expected) => {
    const { server } = await renderRoute(`/incident/${leak.id}`, {
      incidents: [{ ...leak, status }],
    });
    await pressButton(action);
    await fillField('Note', 'Shaft seal');

    await pressButton(action);
    await advanceTime();

    expect(server.getRecord('incidents', leak.id)).toMatchObject({
      status: expected,
      note: 'Shaft seal',
    });
  });

  it('undoes a status change', async () => {
    const { server } = await renderRoute(`/incident/${leak.id}`);
    await pressButton('Resolve');
    await pressButton('Resolve');

    await pressButton('Undo');
    await advanceTime();

    expect(server.getRecord('incidents', leak.id).status).toBe('open');
  });

  it('calls the number in the contact', async () => {
    const { dependencies } = await renderRoute(`/incident/${leak.id}`);

    await pressButton('Call the reporter');

    expect(dependencies.device.openedUrls).toEqual(['tel:02079460123']);
  });
});

describe('Report incident', () => {
  async function openReportForm(options = {}) {
    const app = await renderRoute(`/asset/${pump.id}`, { incidents: [], ...options });
    await pressButton('Report incident');
    return app;
  }

  async function reportOffline() {
    const app = await openReportForm({ isOnline: false });
    await fillField('What is wrong?', 'It leaks');
    await chooseOption('High');
    await pressButton('Take photo');
    await pressButton('Send report');
    return app;
  }

  it('lists an offline report on Asset detail at once', async () => {
    await reportOffline();

    const row = await screen.findByRole('button', { name: 'It leaks' });
    expect(row).toHaveTextContent(/High.*On phone/);
  });

  it('uploads an offline report with its photo after reconnecting', async () => {
    const { dependencies, server } = await reportOffline();

    await act(async () => dependencies.device.setIsOnline(true));
    await advanceTime();

    expect(server.listRecords('incidents')).toMatchObject([
      { priority: 'high', description: 'It leaks', photoKey: expect.any(String) },
    ]);
  });

  it('reopens with its photo after a restart behind the system camera', async () => {
    const { dependencies, restartApp } = await openReportForm();
    jest.spyOn(dependencies.imagePicker, 'takePhoto').mockReturnValue(new Promise(() => {}));
    jest.spyOn(dependencies.imagePicker, 'recoverPhoto').mockResolvedValue('file:///cache/1.jpg');
    await pressButton('Take photo');

    await restartApp();

    expect(await screen.findByRole('button', { name: /^Remove/ })).toBeOnTheScreen();
  });

  it('needs a description', async () => {
    await openReportForm();

    await pressButton('Send report');

    expect(screen.getByRole('alert')).toHaveTextContent('Say what is wrong.');
  });

  it('sends the text and photo that it had before a restart', async () => {
    const { restartApp, server } = await openReportForm();
    await fillField('What is wrong?', 'It leaks');
    await pressButton('Take photo');
    await restartApp(`/asset/${pump.id}/report`);

    await pressButton('Send report');
    await advanceTime();

    expect(server.listRecords('incidents')).toMatchObject([
      { description: 'It leaks', photoKey: expect.any(String) },
    ]);
  });

  it('deletes the photo of a discarded report', async () => {
    const { dependencies, getWorkspace } = await openReportForm({ cameraPermission: 'denied' });
    await pressButton('Library');

    await pressButton('Close');
    await pressButton(/^Discard/);

    expect(dependencies.files.listFiles(getOriginalDirectory(getWorkspace().store))).toEqual([]);
  });
});

it.each([
  ['Incidents', '/incidents'],
  ['Incident detail', `/incident/${leak.id}`],
  ['Asset detail', `/asset/${pump.id}`],
])('shows a viewer the incident without edit controls on %s', async (_name, url) => {
  await renderRoute(url, { role: 'viewer' });

  expect(screen.getByText('It leaks')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Start work|Resolve|Report incident/ })).toBeNull();
});
