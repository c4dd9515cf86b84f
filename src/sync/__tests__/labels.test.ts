import { deriveTag } from '@platemark/core/assets/qrToken';

import { createBlankLabels } from '@/store/commands/labels';
import { resolveCode } from '@/store/queries/labels';
import { buildAsset, buildLabel, buildQrToken } from '@/testing/builders';
import { startSyncDevice } from '@/testing/startSyncDevice';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const label = buildLabel();

async function captureWithLabel() {
  const device = await startSyncDevice({ labels: [label], isOnline: false });
  const generatedToken = buildQrToken();
  const asset = await device.createAsset({ qrToken: generatedToken }, { labelToken: label.token });
  await device.editAsset(asset.id, { name: 'Edited' });
  return { device, asset, generatedToken };
}

it('shows the token and tag of a bound label before it is uploaded', async () => {
  const { asset } = await captureWithLabel();

  expect(asset).toMatchObject({ qrToken: label.token, tag: deriveTag(label.token) });
});

it('uploads a binding and a later edit without a conflict', async () => {
  const { device, asset } = await captureWithLabel();

  await device.setIsOnline(true);

  expect(device.server.getRecord('assets', asset.id)).toMatchObject({
    name: 'Edited',
    qrToken: label.token,
    tag: deriveTag(label.token),
  });
});

it('binds a label that was created offline', async () => {
  const device = await startSyncDevice({ isOnline: false });
  await createBlankLabels(device.store, [label.token]);
  const asset = await device.createAsset({}, { labelToken: label.token });

  await device.setIsOnline(true);

  expect(device.server.listRecords('labels')).toMatchObject([{ assetId: asset.id }]);
});

describe('when another device has bound the label first', () => {
  async function loseLabelRace() {
    const capture = await captureWithLabel();
    capture.device.server.updateRecord('labels', label.id, { assetId: 'other-asset' });
    await capture.device.setIsOnline(true);
    return capture;
  }

  it('uploads the asset with its generated token and tag', async () => {
    const { device, asset, generatedToken } = await loseLabelRace();

    expect(device.server.getRecord('assets', asset.id)).toMatchObject({
      name: 'Edited',
      qrToken: generatedToken,
      tag: deriveTag(generatedToken),
    });
  });

  it('tells the user', async () => {
    const { device } = await loseLabelRace();

    expect(device.listDiscardedChanges()).toMatchObject([{ reason: 'label_taken' }]);
  });
});

describe('resolveCode', () => {
  const asset = buildAsset();
  const replacedLabel = buildLabel({ assetId: asset.id, inventoryId: asset.inventoryId });

  it.each([
    ['an asset’s own token', asset.qrToken, { kind: 'asset', asset }],
    ['a replaced label', replacedLabel.token, { kind: 'asset', asset }],
    ['a blank label', label.token, { kind: 'blank', label }],
    ['a foreign token', buildQrToken(), { kind: 'unknown' }],
  ])('resolves %s offline', async (_description, token, expected) => {
    const labels = [label, replacedLabel];
    const device = await startSyncDevice({ assets: [asset], labels, isOnline: false });

    expect(await resolveCode(device.store, `https://old.example.test/q/${token}`)).toEqual(
      expected,
    );
  });
});
