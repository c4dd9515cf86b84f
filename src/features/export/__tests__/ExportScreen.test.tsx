import { act, screen, userEvent } from '@testing-library/react-native';

import { saveRecord } from '@/store/commands/saveRecords';
import { buildAsset, buildFolder, INVENTORY_ID } from '@/testing/builders';
import { ProblemResponse } from '@/testing/fakeServer/FakeDatabase';
import { advanceTime, renderApp } from '@/testing/renderApp';
import { chooseOption, pressButton } from '@/testing/userActions';

const POLL_INTERVAL_MS = 500;
const QUEUED_JOB = { id: 'export-1', status: 'queued', progress: 0.4 };
const FAILED_JOB = { ...QUEUED_JOB, status: 'failed' };
const READY_JOB = {
  ...QUEUED_JOB,
  status: 'ready',
  assetCount: 2,
  fileName: 'Plant A.pdf',
  contentType: 'application/pdf',
  byteCount: 1_240_000,
};

const hall = buildFolder({ name: 'Hall' });

/** The server answers every poll with `polling.job`. */
async function renderExportScreen({ job = READY_JOB, query = '', ...options } = {}) {
  const app = await renderApp({
    url: `/inventory/${INVENTORY_ID}/export${query}`,
    routes: ['inventory/[id]/export'],
    folders: [hall],
    assets: [buildAsset(), buildAsset({ folderId: hall.id })],
    ...options,
  });
  const polling = { job };
  app.server.interceptRequests(/^POST \/exports/, () => QUEUED_JOB);
  app.server.interceptRequests(/^GET \/exports/, () => polling.job);
  const listRequestBodies = () =>
    app.server.listRequests(/^POST \/exports/).map(({ body }) => body);
  return { ...app, ...app.dependencies, polling, listRequestBodies };
}

async function createReport() {
  await pressButton('Create report');
  await advanceTime();
}

it('requests the chosen format, folder and photos', async () => {
  const { listRequestBodies } = await renderExportScreen();
  await chooseOption(/Excel/);
  await pressButton(/What to export/);
  await chooseOption('Hall');
  await userEvent.press(await screen.findByRole('switch', { name: /Include photos/ }));

  await createReport();

  expect(listRequestBodies()).toMatchObject([
    { inventoryId: INVENTORY_ID, folderId: hall.id, format: 'xlsx', includePhotos: true },
  ]);
});

it('starts with the folder that it was opened from', async () => {
  await renderExportScreen({ query: `?folderId=${hall.id}` });

  expect(screen.getByText('Hall')).toBeVisible();
  expect(screen.getByText('1 asset')).toBeVisible();
});

it('shows the progress of the job and offers no file yet', async () => {
  const { device } = await renderExportScreen({ job: QUEUED_JOB });

  await createReport();

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
  expect(device.sharedFiles).toEqual([]);
});

it('opens the share sheet with the downloaded file when the job is ready', async () => {
  const { device, polling } = await renderExportScreen({ job: QUEUED_JOB });
  await createReport();

  polling.job = READY_JOB;
  await advanceTime(POLL_INTERVAL_MS);

  expect(device.sharedFiles).toEqual([
    { path: 'exports/Plant A.pdf', mimeType: 'application/pdf' },
  ]);
  expect(screen.getByText('2 assets · 1.2 MB')).toBeVisible();
});

it('lets a viewer export', async () => {
  const { device } = await renderExportScreen({ role: 'viewer' });

  await createReport();

  expect(device.sharedFiles).toHaveLength(1);
});

it('shares the file again without a new job', async () => {
  const { device, listRequestBodies } = await renderExportScreen();
  await createReport();

  await pressButton('Share');

  expect(device.sharedFiles).toHaveLength(2);
  expect(listRequestBodies()).toHaveLength(1);
});

it('keeps only the latest file on the phone', async () => {
  const { files, polling } = await renderExportScreen();
  await createReport();
  await pressButton('New export');
  polling.job = { ...READY_JOB, fileName: 'Plant A.xlsx' };

  await createReport();

  expect(files.listFiles('exports')).toEqual(['exports/Plant A.xlsx']);
});

it('starts a new job on Retry after a failed one', async () => {
  const { polling, listRequestBodies } = await renderExportScreen({ job: FAILED_JOB });
  await createReport();
  polling.job = READY_JOB;

  await pressButton('Retry');

  expect(await screen.findByText('Your report is ready')).toBeVisible();
  expect(listRequestBodies()).toHaveLength(2);
});

it('downloads the same job on Retry after a failed download', async () => {
  const { files, listRequestBodies } = await renderExportScreen();
  jest.spyOn(files, 'downloadFile').mockRejectedValueOnce(new Error('connection reset'));
  await createReport();

  await pressButton('Retry');

  expect(await screen.findByText('Your report is ready')).toBeVisible();
  expect(listRequestBodies()).toHaveLength(1);
});

it('shares nothing after Cancel', async () => {
  const { device, polling } = await renderExportScreen({ job: QUEUED_JOB });
  await createReport();

  await pressButton('Cancel');
  polling.job = READY_JOB;
  await advanceTime(POLL_INTERVAL_MS);

  expect(device.sharedFiles).toEqual([]);
  expect(screen.getByRole('button', { name: 'Create report' })).toBeEnabled();
});

it('names the limit when the server refuses that many photos', async () => {
  const { server } = await renderExportScreen();
  server.interceptRequests(/^POST \/exports/, () => {
    throw new ProblemResponse(422, 'export_too_large');
  });

  await createReport();

  expect(screen.getByText(/10,000 assets/)).toBeVisible();
});

it('disables the export offline and says why', async () => {
  await renderExportScreen({ isOnline: false });

  expect(screen.getByRole('button', { name: 'Create report' })).toBeDisabled();
  expect(screen.getByText(/You are offline/)).toBeVisible();
});

it('disables the export of an empty inventory', async () => {
  await renderExportScreen({ assets: [] });

  expect(screen.getByRole('button', { name: 'Create report' })).toBeDisabled();
});

it('says that unsent changes would be missing from the report', async () => {
  const { getWorkspace } = await renderExportScreen({ isOnline: false });

  await act(() => saveRecord(getWorkspace().store, 'folders', { ...hall, name: 'Hall 2' }, hall));

  expect(screen.getByText(/1 change is only on this phone/)).toBeVisible();
});
