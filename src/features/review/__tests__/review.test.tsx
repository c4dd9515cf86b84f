import { screen } from '@testing-library/react-native';

import {
  buildAnalysis,
  buildAsset,
  buildPhoto,
  buildProposal,
  buildTextLine,
} from '@/testing/builders';
import { advanceTime, renderApp } from '@/testing/renderApp';
import { chooseOption, fillField, pressButton } from '@/testing/userActions';

const DOUBTFUL_SERIAL_NUMBER = buildProposal({
  key: 'serialNumber',
  value: '2W057',
  confidence: 0.4,
  source: buildTextLine(),
  lowConfidenceIndexes: [2],
});

/** `analysis` is null for an asset that has none. */
async function renderReview({ asset: assetValues, analysis, ...options }) {
  const asset = buildAsset({ photos: [buildPhoto()], ...assetValues });
  const analyses = analysis ? [buildAnalysis({ assetId: asset.id, ...analysis })] : [];
  const url = `/asset/${asset.id}/review`;
  const app = await renderApp({
    url,
    routes: ['asset/[id]/review'],
    assets: [asset],
    analyses,
    ...options,
  });
  return {
    ...app,
    asset,
    restartInReview: () => app.restartApp(url),
    getStoredAsset: () => app.server.getRecord('assets', asset.id),
    getStoredAnalysis: () => app.server.listRecords('analyses').at(-1),
  };
}

function getSaveButton() {
  return screen.getByRole('button', { name: 'Save' });
}

describe('a low-confidence proposal', () => {
  const analysis = { proposals: [DOUBTFUL_SERIAL_NUMBER] };

  it('disables Save while it is unconfirmed', async () => {
    await renderReview({ analysis });

    expect(getSaveButton()).toBeDisabled();
    expect(screen.getByText('Confirm 1 field to save')).toBeOnTheScreen();
  });

  it('shows its crop and names its uncertain characters', async () => {
    await renderReview({ analysis });

    expect(screen.getByLabelText('Serial number on the photo')).toBeOnTheScreen();
    expect(screen.getByHintText('Uncertain: 0')).toHaveDisplayValue('2W057');
  });

  it('enables Save when it is confirmed', async () => {
    await renderReview({ analysis });

    await pressButton('Confirm serial number');

    expect(getSaveButton()).toBeEnabled();
  });

  it('enables Save when it is edited', async () => {
    await renderReview({ analysis });

    await fillField('Serial number', '2WO57');

    expect(getSaveButton()).toBeEnabled();
  });
});

describe('leaving Review', () => {
  const analysis = { proposals: [buildProposal({ key: 'brand', value: 'Hyundai' })] };

  it('by Save applies the proposals, marks them reviewed and opens the asset', async () => {
    const { asset, getStoredAsset, getStoredAnalysis, getPathname } = await renderReview({
      analysis,
    });

    await pressButton('Save');
    await advanceTime();

    expect(getStoredAsset().brand).toBe('Hyundai');
    expect(getStoredAnalysis().reviewedAt).not.toBeNull();
    expect(getPathname()).toBe(`/asset/${asset.id}`);
  });

  it('by Later applies nothing', async () => {
    const { getStoredAsset, getPathname } = await renderReview({ analysis });

    await pressButton('Later');
    await advanceTime();

    expect([getStoredAsset().brand, getPathname()]).toEqual([null, '/']);
  });

  it.each(['Later', 'Close'])('by %s asks before it discards an edit', async (buttonName) => {
    await renderReview({ analysis });
    await fillField('Brand', 'Crown');

    await pressButton(buttonName);
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Brand')).toHaveDisplayValue('Crown');
  });
});

describe('a recognised line', () => {
  async function fillSerialNumberFromLine(line) {
    await renderReview({ analysis: { textLines: [buildTextLine(line)] } });
    await pressButton('Fill serial number from the photo');
    await pressButton(line.text);
  }

  it('fills a field without its caption', async () => {
    await fillSerialNumberFromLine({ text: 'S/N: 1635201' });

    expect(screen.getByLabelText('Serial number')).toHaveDisplayValue('1635201');
  });

  it('must be confirmed as a serial number, even with no uncertain character', async () => {
    await fillSerialNumberFromLine({ text: '16352O1', confidence: 0.99, lowConfidenceIndexes: [] });

    expect(getSaveButton()).toBeDisabled();
  });
});

describe('a review that a restart interrupted', () => {
  const analysis = { proposals: [DOUBTFUL_SERIAL_NUMBER] };

  it('keeps its typed text and its confirmations', async () => {
    const { getStoredAsset, restartInReview } = await renderReview({ analysis });
    await fillField('Brand', 'Crown');
    await pressButton('Confirm serial number');
    await restartInReview();

    await pressButton('Save');
    await advanceTime();

    expect(getStoredAsset()).toMatchObject({ brand: 'Crown', serialNumber: '2W057' });
  });

  it('still needs a confirmation of a value from a recognised line', async () => {
    const textLines = [buildTextLine({ text: '16352O1' })];
    const { restartInReview } = await renderReview({ analysis: { textLines } });
    await pressButton('Fill serial number from the photo');
    await pressButton('16352O1');

    await restartInReview();

    expect(getSaveButton()).toBeDisabled();
  });

  it('still needs its confirmation after a newer analysis proposed another value', async () => {
    const { asset, restartInReview, server } = await renderReview({ analysis });
    await fillField('Brand', 'Crown');
    const proposals = [buildProposal({ key: 'serialNumber', value: '2WO57' })];
    server.setRecord('analyses', buildAnalysis({ assetId: asset.id, proposals }));
    await advanceTime();

    await restartInReview();

    expect(getSaveButton()).toBeDisabled();
  });

  it('keeps a retaken photo', async () => {
    const { restartInReview } = await renderReview({
      analysis: { status: 'failed', failureReason: 'no_text' },
    });
    for (const name of ['Retake photo', 'Take photo', 'Done']) await pressButton(name);

    await restartInReview();

    expect(screen.getByRole('button', { name: /^Analyse/ })).toBeEnabled();
  });
});

describe('reanalysis', () => {
  const asset = { brand: 'Crown' };
  const analysis = { proposals: [buildProposal({ key: 'brand', value: 'Hyundai' })] };

  it('starts from a button that states its cost', async () => {
    const { getStoredAnalysis } = await renderReview({ analysis: null });

    await pressButton('Analyse · 1 credit');
    await advanceTime();

    expect(getStoredAnalysis().status).toBe('queued');
  });

  it('keeps the old value by default', async () => {
    const { getStoredAsset } = await renderReview({ asset, analysis });

    await pressButton('Save');
    await advanceTime();

    expect(getStoredAsset()).toMatchObject({ brand: 'Crown', version: 2 });
  });

  it('takes the new value when the user picks it', async () => {
    const { getStoredAsset } = await renderReview({ asset, analysis });

    await chooseOption('New: Hyundai');
    await pressButton('Save');
    await advanceTime();

    expect(getStoredAsset().brand).toBe('Hyundai');
  });
});

describe('an unfinished analysis', () => {
  it('opens Review when its proposals arrive', async () => {
    const { server, getStoredAnalysis } = await renderReview({ analysis: { status: 'running' } });
    expect(screen.getByText('Reading the nameplate')).toBeOnTheScreen();

    server.updateRecord('analyses', getStoredAnalysis().id, {
      status: 'done',
      proposals: [buildProposal()],
    });
    await advanceTime(3_000);

    expect(screen.getByLabelText('Brand')).toHaveDisplayValue('Hyundai');
  });

  it('reads as queued while the phone is offline', async () => {
    await renderReview({ analysis: { status: 'queued' }, isOnline: false });

    expect(screen.getByText('Queued until you are online')).toBeOnTheScreen();
  });
});

describe('a failed analysis', () => {
  it('of an unreadable photo is repeated with the retaken one', async () => {
    const { asset, getStoredAsset, getStoredAnalysis } = await renderReview({
      analysis: { status: 'failed', failureReason: 'no_text' },
    });

    for (const name of ['Retake photo', 'Take photo', 'Done', /^Analyse/]) await pressButton(name);
    await advanceTime();

    expect(getStoredAsset().photos[0].storageKey).not.toBe(asset.photos[0].storageKey);
    expect(getStoredAnalysis().status).toBe('queued');
  });

  it('counts as reviewed after manual entry', async () => {
    const { getStoredAnalysis } = await renderReview({
      analysis: { status: 'failed', failureReason: 'timeout' },
    });

    await pressButton('Enter manually');
    await pressButton('Save');
    await advanceTime();

    expect(getStoredAnalysis().reviewedAt).not.toBeNull();
  });
});

it('says so when the asset was deleted', async () => {
  await renderReview({ asset: { deletedAt: '2026-03-02T10:00:00Z' }, analysis: {} });

  expect(screen.getByText('This asset is no longer available')).toBeOnTheScreen();
});
