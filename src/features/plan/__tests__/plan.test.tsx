import type { BillingCatalog } from '@platemark/core/api/billing';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { TIMESTAMP } from '@/testing/builders';
import { createFakeDependencies } from '@/testing/createFakeDependencies';
import { ProblemResponse } from '@/testing/fakeServer/FakeDatabase';
import { advanceTime, renderApp, type RenderAppOptions } from '@/testing/renderApp';
import { pressButton } from '@/testing/userActions';

import { createFakeBilling, type PaymentChoice } from '../../../../dev/billing/createFakeBilling';

const BUY_PACK = 'Buy 50 credits for €4.99';
const PURCHASE_ROUTE = /^POST \/billing\/purchases/;
const CATALOG: BillingCatalog = {
  contact: 'billing@example.com',
  plans: [
    { plan: 'free', inventoryLimit: 2, allowsMembers: false, productId: null },
    { plan: 'pro', inventoryLimit: 25, allowsMembers: true, productId: 'plan_pro_monthly' },
  ],
  creditPacks: [{ productId: 'credits_50', creditCount: 50 }],
};

/** Opens Plan and credits for a free workspace with 10 credits. */
async function renderPlan(options: RenderAppOptions = {}) {
  const routes = ['settings/plan', 'settings/credit-history'];
  const app = await renderApp({
    routes,
    workspace: { plan: 'free', inventoryLimit: 2 },
    ...options,
  });
  const { server } = app;
  server.interceptRequests(/^GET \/billing/, () => CATALOG);
  server.interceptRequests(PURCHASE_ROUTE, ({ body }) => {
    const grant = body.productId === 'credits_50' ? { credits: 60 } : { plan: 'pro' as const };
    server.workspace = { ...server.workspace, ...grant, version: 2 };
    return { status: 'granted' };
  });
  act(() => router.push('/settings/plan'));
  await advanceTime();
  return app;
}

async function renderWithStore(choice: PaymentChoice) {
  const billing = createFakeBilling(createFakeDependencies(), async () => choice);
  return { ...(await renderPlan({ dependencies: { billing } })), billing };
}

it('shows the plan, the inventories used and the balance', async () => {
  await renderPlan();

  expect(screen.getByText('Free plan')).toBeOnTheScreen();
  expect(screen.getByText('1 of 2 used')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^10 credits/)).toBeOnTheScreen();
});

it('offers the operator’s contact when the app has no billing', async () => {
  const { dependencies } = await renderPlan();

  await pressButton('Contact provider');

  expect(dependencies.device.openedUrls).toEqual(['mailto:billing@example.com']);
});

it('offers an editor nothing to buy', async () => {
  await renderPlan({ role: 'editor' });

  expect(screen.getByText(/Only an owner/)).toBeOnTheScreen();
  expect(screen.queryByText('Credit packs')).toBeNull();
});

it('opens from Capture when no credit is left', async () => {
  const { getPathname } = await renderApp({
    url: '/capture',
    routes: ['capture'],
    workspace: { credits: 0 },
  });

  await pressButton('Get credits');

  expect(getPathname()).toBe('/settings/plan');
});

it('appends earlier entries to the credit history', async () => {
  const { server } = await renderPlan();
  const entry = { balanceAfter: 10, assetName: null, createdAt: TIMESTAMP };
  server.interceptRequests(/credits\/history/, ({ params }) =>
    params.cursor
      ? { items: [{ ...entry, id: '1', reason: 'sign_up', amount: 10 }], nextCursor: null }
      : { items: [{ ...entry, id: '2', reason: 'analysis', amount: -1 }], nextCursor: '2' },
  );
  await pressButton('Credit history');

  await pressButton('Show earlier');

  expect(await screen.findByText('+10')).toBeOnTheScreen();
  expect(screen.getByText('−1')).toBeOnTheScreen();
});

describe('a purchase', () => {
  it('adds the credits of a pack', async () => {
    await renderWithStore('Pay');

    await pressButton(BUY_PACK);

    expect(await screen.findByLabelText(/^60 credits/)).toBeOnTheScreen();
  });

  it('upgrades the plan', async () => {
    await renderWithStore('Pay');

    await pressButton('Upgrade to Pro');

    expect(await screen.findByText('Pro plan')).toBeOnTheScreen();
  });

  it.each([
    ['Leave pending', 'Purchase pending'],
    ['Cancel', 'Purchase cancelled. You weren’t charged.'],
    ['Fail', 'The purchase failed'],
  ] as const)('that ends with %s reads "%s"', async (choice, expectedText) => {
    await renderWithStore(choice);

    await pressButton(BUY_PACK);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('is finished in the store once the server has granted it', async () => {
    const { billing } = await renderWithStore('Pay');

    await pressButton(BUY_PACK);

    await screen.findByText('Purchase complete.');
    expect(await billing.restorePurchases()).toEqual([]);
  });

  it('stays in the store while the server is unavailable', async () => {
    const { server, billing } = await renderWithStore('Pay');
    server.interceptRequests(PURCHASE_ROUTE, () =>
      Promise.reject(new ProblemResponse(503, 'billing_unavailable')),
    );

    await pressButton(BUY_PACK);

    expect(await screen.findByText('Paid, but not added yet')).toBeOnTheScreen();
    expect(await billing.restorePurchases()).toHaveLength(1);
  });
});

describe('an unfinished purchase', () => {
  it('is delivered by Restore purchases', async () => {
    const { billing, session } = await renderWithStore('Pay');
    await billing.purchaseProduct('credits_50', session.workspaceId);

    await pressButton('Restore purchases');

    expect(await screen.findByLabelText(/^60 credits/)).toBeOnTheScreen();
  });

  it('is delivered when the app returns to the foreground', async () => {
    const { billing, dependencies, session } = await renderWithStore('Pay');
    dependencies.device.setIsForeground(false);
    await billing.purchaseProduct('credits_50', session.workspaceId);

    act(() => dependencies.device.setIsForeground(true));

    expect(await screen.findByLabelText(/^60 credits/)).toBeOnTheScreen();
  });
});
