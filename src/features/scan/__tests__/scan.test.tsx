import { deriveTag } from '@platemark/core/assets/qrToken';
import { screen } from '@testing-library/react-native';

import { buildAsset, buildLabel, buildQrToken } from '@/testing/builders';
import { showCodeToCamera } from '@/testing/fakeCamera';
import { PUBLIC_BASE_URL } from '@/testing/fakeServer/FakeDatabase';
import { advanceTime, renderApp } from '@/testing/renderApp';
import { fillField, pressButton } from '@/testing/userActions';

const pump = buildAsset({ name: 'Feed pump', tag: 'A-100', barcode: '4006381333931' });
const blankLabel = buildLabel();

function renderScan(options = {}) {
  const routes = ['(tabs)/scan', 'q/[token]', 'capture'];
  return renderApp({ url: '/scan', routes, assets: [pump], labels: [blankLabel], ...options });
}

async function scanLabel(token: string, baseUrl = PUBLIC_BASE_URL) {
  await showCodeToCamera(`${baseUrl}/q/${token}`);
  await advanceTime();
}

async function typeTag(tag: string) {
  await pressButton('Type a tag');
  await fillField('Tag', tag);
  await pressButton('Find');
}

describe('Scan', () => {
  it('opens the asset of a label with an earlier base URL, offline', async () => {
    const app = await renderScan({ isOnline: false });

    await scanLabel(pump.qrToken, 'https://earlier.example.test');

    expect(app.getPathname()).toBe(`/asset/${pump.id}`);
  });

  it('opens an asset by its barcode', async () => {
    const app = await renderScan();

    await showCodeToCamera(pump.barcode);

    expect(app.getPathname()).toBe(`/asset/${pump.id}`);
  });

  it('offers a choice when several assets have the barcode', async () => {
    const spare = buildAsset({ name: 'Spare pump', barcode: pump.barcode });
    const app = await renderScan({ assets: [pump, spare] });
    await showCodeToCamera(pump.barcode);

    await pressButton(/^Spare pump/);

    expect(app.getPathname()).toBe(`/asset/${spare.id}`);
  });

  it('opens an asset by its typed tag when the camera is denied', async () => {
    const app = await renderScan({ cameraPermission: 'denied' });

    await typeTag('a100');

    expect(app.getPathname()).toBe(`/asset/${pump.id}`);
  });

  it('keeps a typed tag that no asset has, and says so', async () => {
    await renderScan();

    await typeTag('B-7');

    expect(screen.getByRole('alert')).toHaveTextContent(/No asset has this tag/);
    expect(screen.getByDisplayValue('B-7')).toBeOnTheScreen();
  });

  it('opens the public page of a label without access', async () => {
    const { dependencies } = await renderScan();
    const token = buildQrToken();

    await scanLabel(token);

    expect(dependencies.device.openedUrls).toEqual([`${PUBLIC_BASE_URL}/q/${token}`]);
  });

  it('says offline that the public page needs coverage', async () => {
    const { dependencies } = await renderScan({ isOnline: false });

    await scanLabel(buildQrToken());

    expect(screen.getByText(/Open its public page when you have coverage/)).toBeOnTheScreen();
    expect(dependencies.device.openedUrls).toEqual([]);
  });

  it('opens nothing for a foreign code, even one that looks like a label', async () => {
    const app = await renderScan();

    await scanLabel(buildQrToken(), 'https://other.example.test');

    expect(screen.getByText('No asset has this code')).toBeOnTheScreen();
    expect([app.getPathname(), app.dependencies.device.openedUrls]).toEqual(['/scan', []]);
  });
});

describe('a scanned blank label', () => {
  it('can be linked to an existing asset, which then opens', async () => {
    const app = await renderScan();
    await scanLabel(blankLabel.token);

    await pressButton('Link to an existing asset');
    await pressButton(/^Feed pump/);
    await pressButton('Link label');
    await advanceTime();

    expect(app.server.getRecord('assets', pump.id).qrToken).toBe(blankLabel.token);
    expect(app.getPathname()).toBe(`/asset/${pump.id}`);
  });

  it('becomes the label of the next captured asset only', async () => {
    const { server } = await renderScan({ assets: [] });
    await scanLabel(blankLabel.token);
    await pressButton('Capture a new asset');
    await pressButton('Enter manually');

    for (const name of ['First', 'Second']) {
      await fillField('Name', name);
      await pressButton('Save and next');
      await advanceTime();
    }

    const hasLabel = server
      .listRecords('assets')
      .map(({ qrToken }) => qrToken === blankLabel.token);
    expect(hasLabel).toEqual([true, false]);
  });

  it('offers a viewer no action', async () => {
    await renderScan({ role: 'viewer' });

    await scanLabel(blankLabel.token);

    expect(screen.getByText(/An editor can link it/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /asset/ })).toBeNull();
  });
});

describe('Use a printed label', () => {
  async function openLabelScanner() {
    await renderScan({ url: '/capture' });
    await pressButton(/^Use a printed label/);
  }

  it('takes a blank label by its typed tag', async () => {
    await openLabelScanner();

    await typeTag(deriveTag(blankLabel.token));

    expect(await screen.findByRole('button', { name: 'Remove printed label' })).toBeOnTheScreen();
  });

  it('refuses the label of another asset', async () => {
    await openLabelScanner();

    await scanLabel(pump.qrToken);

    expect(screen.getByText(/already belongs to an asset/)).toBeOnTheScreen();
  });
});
