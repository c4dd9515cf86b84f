import { screen, userEvent } from '@testing-library/react-native';

import { listRecords } from '@/store/queries/records';
import { buildAsset, buildFolder, buildLabel, INVENTORY_ID } from '@/testing/builders';
import { showCodeToCamera } from '@/testing/fakeCamera';
import { PUBLIC_BASE_URL } from '@/testing/fakeServer/FakeDatabase';
import { advanceTime, renderApp } from '@/testing/renderApp';
import { chooseOption, pressButton, toggleCheckbox } from '@/testing/userActions';

const hall = buildFolder({ name: 'Hall 1/2' });
const mixer = buildAsset({ name: 'Mixer', folderId: hall.id });
const pump = buildAsset({ name: 'Pump' });

async function renderRoute(url: string, options = {}) {
  const app = await renderApp({
    url,
    routes: ['labels', 'asset/[id]/index', 'asset/[id]/label', 'inventory/[id]/index'],
    folders: [hall],
    assets: [mixer, pump],
    ...options,
  });
  const { device } = app.dependencies;
  const listPrintedNames = () => device.printRequests.at(-1).html.match(/(?<=>)(Mixer|Pump)(?=<)/g);
  return { ...app, device, listPrintedNames };
}

describe('QR sheet', () => {
  const inventoryUrl = `/labels?inventoryId=${INVENTORY_ID}`;

  it('shares the labels of a folder as a PDF, offline', async () => {
    const app = await renderRoute(`${inventoryUrl}&folderId=${hall.id}`, { isOnline: false });

    await pressButton('Share PDF');

    expect(app.listPrintedNames()).toEqual(['Mixer']);
    expect(app.device.sharedFiles).toEqual([
      { path: 'labels/QR-labels-Hall-1-2.pdf', mimeType: 'application/pdf' },
    ]);
  });

  it('prints only the selected assets', async () => {
    const app = await renderRoute(`/inventory/${INVENTORY_ID}`);
    await pressButton('Select assets');
    await toggleCheckbox(/^Pump/);
    await pressButton('Print QR labels');

    await pressButton('Share PDF');

    expect(app.listPrintedNames()).toEqual(['Pump']);
  });

  it('prints on the chosen paper from the start position with the offset', async () => {
    const { device } = await renderRoute(inventoryUrl);
    await userEvent.press(screen.getByRole('combobox', { name: 'Label paper' }));
    await chooseOption(/^Avery 5160/);
    await pressButton('Start at label: increase');
    await pressButton('Move down: increase');

    await pressButton('Share PDF');

    const [{ html, width, height }] = device.printRequests;
    expect([width, height]).toEqual([612, 792]);
    expect(html.match(/left: [\d.]+pt; top: [\d.]+pt/)[0]).toBe('left: 211.50pt; top: 37.42pt');
  });

  it('registers new codes for each PDF of blank labels', async () => {
    const { getWorkspace } = await renderRoute('/labels', { isOnline: false });

    await pressButton('Share PDF');
    await pressButton('Share PDF');

    const tokens = listRecords(getWorkspace().store, 'labels').map(({ token }) => token);
    expect(new Set(tokens).size).toBe(2 * 21);
  });

  it('offers blank labels for an inventory without assets', async () => {
    await renderRoute(inventoryUrl, { assets: [] });

    await pressButton('Print blank labels');

    expect(screen.getByText('21 labels')).toBeOnTheScreen();
  });

  it('shows a failure to write the PDF', async () => {
    const { dependencies } = await renderRoute(inventoryUrl);
    jest.spyOn(dependencies.printing, 'printToPdf').mockRejectedValue(new Error('disk full'));

    await pressButton('Share PDF');

    expect(screen.getByRole('alert')).toBeOnTheScreen();
  });
});

describe('the label of an asset', () => {
  it('is shared from Asset detail', async () => {
    const app = await renderRoute(`/asset/${pump.id}`);

    await pressButton('Share QR');

    expect(app.listPrintedNames()).toEqual(['Pump']);
  });

  it('is replaced by scanning a blank one', async () => {
    const label = buildLabel();
    const { server } = await renderRoute(`/asset/${pump.id}/label`, { labels: [label] });
    await pressButton(/^Replace a damaged label/);

    await showCodeToCamera(`${PUBLIC_BASE_URL}/q/${label.token}`);
    await advanceTime();

    expect(server.getRecord('assets', pump.id).qrToken).toBe(label.token);
  });

  it('cannot be printed or replaced by a viewer', async () => {
    await renderRoute(`/asset/${pump.id}/label`, { role: 'viewer' });

    expect(screen.getByRole('button', { name: 'Open public page' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Print|Replace/ })).toBeNull();
  });
});

describe('Public record', () => {
  it('is turned on by a switch that says what it reveals', async () => {
    const { server } = await renderRoute(`/asset/${pump.id}`);

    await userEvent.press(
      screen.getByRole('switch', { name: /name, type, location and condition/ }),
    );
    await advanceTime();

    expect(server.getRecord('assets', pump.id).isPublic).toBe(true);
  });

  it('is turned on for all selected assets', async () => {
    const { server } = await renderRoute(`/inventory/${INVENTORY_ID}`);
    await pressButton('Select assets');
    await pressButton('Select all');
    await pressButton('Public record');

    await chooseOption(/^On/);
    await advanceTime();

    expect(server.listRecords('assets').map(({ isPublic }) => isPublic)).toEqual([true, true]);
  });

  it('is shown to a viewer without a switch', async () => {
    await renderRoute(`/asset/${pump.id}`, { role: 'viewer' });

    expect(screen.getByText('Public record is off')).toBeOnTheScreen();
    expect(screen.queryByRole('switch')).toBeNull();
  });
});
