import { screen } from '@testing-library/react-native';

import { getStorageName } from '@/store/workspaceStore';
import { AUDIT_ID, buildAudit, buildAuditChunk, buildObservation } from '@/testing/auditBuilders';
import {
  buildAsset,
  buildInventory,
  buildLocation,
  INVENTORY_ID,
  TIMESTAMP,
} from '@/testing/builders';
import { showCodeToCamera } from '@/testing/fakeCamera';
import { advanceTime, renderApp } from '@/testing/renderApp';
import { chooseOption, pressButton } from '@/testing/userActions';

const line = buildLocation({ name: 'Line 1' });
const yard = buildLocation({ name: 'Yard' });
const pump = buildAsset({ name: 'Pump', locationId: line.id, barcode: '4711' });
const crane = buildAsset({ name: 'Crane', locationId: yard.id, barcode: '4711' });
const audit = buildAudit({ expectedCount: 2 });
const pumpInLine = buildObservation({ assetId: pump.id, nodePath: [line.id] });

function renderAudits(url, options = {}) {
  const groups = [pump, crane].map(({ id, locationId }) => ({
    nodePath: [locationId],
    assetIds: [id],
  }));
  return renderApp({
    url,
    routes: ['index', 'new', '[id]/index', '[id]/scan', '[id]/report'].map(
      (name) => `audit/${name}`,
    ),
    locations: [line, yard],
    assets: [pump, crane],
    audits: [audit],
    auditChunks: [buildAuditChunk(groups)],
    isOnline: false,
    ...options,
  });
}

const renderAudit = (options) => renderAudits(`/audit/${AUDIT_ID}`, options);
const renderScanner = (options) => renderAudits(`/audit/${AUDIT_ID}/scan`, options);
const scanLabel = ({ qrToken }) => showCodeToCamera(`https://platemark.example.test/q/${qrToken}`);

describe('New audit', () => {
  const url = `/audit/new?inventoryId=${INVENTORY_ID}&locationId=${line.id}`;

  it('starts offline with the assets of the chosen location', async () => {
    await renderAudits(url);

    await pressButton('Start audit');

    expect(await screen.findByText('0 of 1 seen')).toBeOnTheScreen();
  });

  it('cannot start where there is no asset', async () => {
    await renderAudits(url, { assets: [crane] });

    expect(screen.getByRole('button', { name: 'Start audit' })).toBeDisabled();
  });

  it('offers to join an audit in progress that covers the location', async () => {
    const { getPathname } = await renderAudits(url);

    await pressButton('Join that audit');

    expect(getPathname()).toBe(`/audit/${AUDIT_ID}`);
  });
});

describe('Audits', () => {
  it.each([
    ['No audits yet', { audits: [] }],
    ['1 of 2 seen', { auditObservations: [pumpInLine] }],
    ['2 missing', { audits: [{ ...audit, finishedAt: TIMESTAMP }] }],
  ])('says "%s"', async (expectedText, options) => {
    await renderAudits(`/audit?inventoryId=${INVENTORY_ID}`, options);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('Audit', () => {
  it('counts a ticked asset as found', async () => {
    await renderAudit();

    await pressButton('Tick off Pump');

    expect(await screen.findByRole('radio', { name: '1 found' })).toBeOnTheScreen();
  });

  it('undoes a tick from the snackbar', async () => {
    await renderAudit();
    await pressButton('Tick off Pump');

    await pressButton('Undo');

    expect(await screen.findByRole('radio', { name: '2 to find' })).toBeOnTheScreen();
  });

  it('marks an asset that was counted earlier as not seen', async () => {
    await renderAudit({ auditObservations: [pumpInLine] });
    await chooseOption('1 found');
    await pressButton(/^Pump/);

    await pressButton('Mark as not seen');

    expect(await screen.findByRole('radio', { name: '2 to find' })).toBeOnTheScreen();
  });

  it('calls the unseen assets missing once it is finished', async () => {
    await renderAudit({ auditObservations: [pumpInLine] });
    await pressButton('Finish');

    await pressButton('Finish audit');

    expect(await screen.findByRole('radio', { name: '1 missing' })).toBeOnTheScreen();
  });

  it('deletes an audit after a confirmation', async () => {
    const { server } = await renderAudit({ isOnline: true });
    await pressButton('More actions');
    await pressButton('Delete audit');
    await screen.findByText('Delete this audit?');

    await pressButton('Delete audit');
    await advanceTime();

    expect(server.getRecord('audits', AUDIT_ID).deletedAt).not.toBeNull();
  });

  it('gives a viewer no control that changes anything', async () => {
    await renderAudit({ role: 'viewer' });

    expect(await screen.findByText('Pump')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Tick|Scan|Finish|More)/ })).toBeNull();
  });

  it.each([
    [/This audit isn’t available/, { audits: [] }],
    [/The list is not complete yet/, { auditChunks: [] }],
    [/1 entry arrived after/, { auditObservations: [{ ...pumpInLine, isLate: true }] }],
  ])('says %s', async (expectedText, options) => {
    await renderAudit(options);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('Scanner', () => {
  async function scanPumpInYard(options) {
    const app = await renderScanner(options);
    await pressButton('You are in Plant A');
    await chooseOption(/^Yard/);
    await advanceTime();
    await scanLabel(pump);
    return app;
  }

  it('counts one label after another without a tap', async () => {
    await renderScanner();

    await scanLabel(pump);
    await scanLabel(crane);

    expect(await screen.findByText('2 of 2 seen')).toBeOnTheScreen();
  });

  it('says that a label scanned again is already counted', async () => {
    await renderScanner();
    await scanLabel(pump);
    await scanLabel(crane);
    await advanceTime(3_000);

    await scanLabel(pump);

    expect(await screen.findByText('Already counted')).toBeOnTheScreen();
  });

  it('can undo a scan after the camera has read its label again', async () => {
    await renderScanner();
    await scanLabel(pump);
    await advanceTime(3_000);
    await scanLabel(pump);

    await pressButton('Undo scan');

    expect(await screen.findByText('0 of 2 seen')).toBeOnTheScreen();
  });

  it('adds a warning vibration for a misplaced asset', async () => {
    const { dependencies } = await scanPumpInYard();

    expect(await screen.findByText('Misplaced')).toBeOnTheScreen();
    expect(dependencies.device.hapticEvents.slice(-2)).toEqual(['scan', 'warning']);
  });

  it('moves a misplaced asset to where it was scanned', async () => {
    const { server } = await scanPumpInYard({ isOnline: true });

    await pressButton('Move here');
    await advanceTime();

    expect(server.getRecord('assets', pump.id).locationId).toBe(yard.id);
  });

  it('asks which asset it is when several have the barcode', async () => {
    const { server } = await renderScanner({ isOnline: true });
    await showCodeToCamera('4711');

    await pressButton(/^Crane/);
    await advanceTime();

    expect(server.listRecords('auditObservations')).toMatchObject([{ assetId: crane.id }]);
  });

  it('records an unknown code only when asked to', async () => {
    const { server } = await renderScanner({ isOnline: true });
    await showCodeToCamera('0815');
    await showCodeToCamera('0816');

    await pressButton('Record as unexpected');
    await advanceTime();

    expect(server.listRecords('auditObservations')).toMatchObject([{ code: '0816' }]);
  });

  it('names the inventory of an asset from another one', async () => {
    const warehouse = buildInventory({ id: 'warehouse', name: 'Warehouse' });
    const forklift = buildAsset({ inventoryId: warehouse.id });
    await renderScanner({ inventories: [buildInventory(), warehouse], assets: [forklift] });

    await scanLabel(forklift);

    expect(await screen.findByText('This belongs to Warehouse')).toBeOnTheScreen();
  });

  it('counts nothing and says so when the phone cannot store a scan', async () => {
    const { dependencies, session } = await renderScanner();
    const storage = dependencies.openStorage(getStorageName(session));
    jest.spyOn(storage, 'setMany').mockRejectedValue(new Error('disk full'));

    await scanLabel(pump);

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
    expect(screen.getByText('0 of 2 seen')).toBeOnTheScreen();
  });

  it('does not scan for a finished audit', async () => {
    await renderScanner({ audits: [{ ...audit, finishedAt: TIMESTAMP }] });

    expect(await screen.findByText('This audit is finished')).toBeOnTheScreen();
  });
});

it('cannot create a report offline', async () => {
  await renderAudits(`/audit/${AUDIT_ID}/report`);

  expect(await screen.findByRole('button', { name: 'Create report' })).toBeDisabled();
});

it('shows on Asset detail the last observation that was not undone', async () => {
  const mistake = buildObservation({ assetId: pump.id, observedAt: '2026-04-15T12:00:00Z' });
  const undo = buildObservation({
    assetId: pump.id,
    kind: 'undo',
    undoneObservationId: mistake.id,
  });

  await renderAudits(`/asset/${pump.id}`, {
    routes: ['asset/[id]/index'],
    auditObservations: [pumpInLine, mistake, undo],
  });

  expect(await screen.findByText(/^Last seen \d Mar 2026/)).toBeOnTheScreen();
});
