import { screen } from '@testing-library/react-native';

import { buildAnalysis, buildAsset, buildPhoto, buildProposal } from '@/testing/builders';
import { advanceTime, renderApp } from '@/testing/renderApp';
import { pressButton } from '@/testing/userActions';

/** Creates the assets "Unit 1", "Unit 2" and so on, one for each of `analysisValues`. */
function renderToReview(analysisValues, options = {}) {
  const assets = analysisValues.map((_, index) =>
    buildAsset({ name: `Unit ${index + 1}`, photos: [buildPhoto()] }),
  );
  const analyses = analysisValues.map((values, index) =>
    buildAnalysis({
      assetId: assets[index].id,
      createdAt: `2026-03-02T09:0${index}:00Z`,
      ...values,
    }),
  );
  const routes = ['(tabs)/to-review', 'asset/[id]/review'];
  return renderApp({ url: '/to-review', routes, assets, analyses, ...options });
}

it('offers Capture when nothing waits', async () => {
  await renderToReview([]);

  expect(screen.getByRole('button', { name: 'Capture an asset' })).toBeOnTheScreen();
});

it.each([
  ['1 to check', { proposals: [buildProposal({ confidence: 0.4 })] }],
  ['Queued', { status: 'queued' }],
  ['Unreadable', { status: 'failed', failureReason: 'no_text' }],
  ['No credit', { status: 'no_credit' }],
])('labels a capture "%s"', async (expectedLabel, analysis) => {
  await renderToReview([analysis]);

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

it('steps through the ready captures, past saved and skipped ones', async () => {
  await renderToReview([{}, {}, {}]);
  await pressButton('Review 3 captures');

  await pressButton('Save');
  await pressButton('Later');

  expect(screen.getByText('3 of 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Unit 3');
});

describe('Analyse selected', () => {
  const analyses = [{ status: 'no_credit' }, { status: 'failed' }];

  it('states its cost and queues each selected asset', async () => {
    const { server } = await renderToReview(analyses);
    await pressButton('Select all');

    await pressButton('Analyse selected · 2 credits');
    await advanceTime();

    expect(server.listRequests(/^POST .*\/analyses/)).toHaveLength(2);
  });

  it('is disabled when the selection costs more than the balance', async () => {
    await renderToReview(analyses, { workspace: { credits: 1 } });

    await pressButton('Select all');

    expect(screen.getByRole('button', { name: /^Analyse selected/ })).toBeDisabled();
  });
});
