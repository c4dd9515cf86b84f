import { screen } from '@testing-library/react-native';

import { buildAsset, buildInventory } from '@/testing/builders';
import { renderApp } from '@/testing/renderApp';
import { fillField, pressButton } from '@/testing/userActions';

const office = buildInventory({ id: 'office', name: 'Head office' });
const shelf = buildAsset({ name: 'Étagère' });
const laptop = buildAsset({
  inventoryId: office.id,
  name: 'Laptop',
  serialNumber: 'CN-0H7K2-74261',
});

async function searchOffline(query) {
  const app = await renderApp({
    url: '/search',
    routes: ['search'],
    isOnline: false,
    inventories: [buildInventory(), office],
    assets: [shelf, laptop],
  });
  await fillField('Search all inventories', query);
  return app;
}

it('opens a result that matches without its accents', async () => {
  const { getPathname } = await searchOffline('etagere');

  await pressButton(/^Étagère/);

  expect(getPathname()).toBe(`/asset/${shelf.id}`);
});

it('names the serial number that matched and the inventory', async () => {
  await searchOffline('74261');

  expect(
    screen.getByRole('button', { name: /^Laptop, S\/N CN-0H7K2-74261, Head office/ }),
  ).toBeOnTheScreen();
});

it('highlights the match across separators', async () => {
  await searchOffline('cn0h7k2');

  expect(screen.getByText('CN-0H7K2')).toHaveStyle({ backgroundColor: '#D3F24B' });
});

it('finds nothing for a wildcard character', async () => {
  await searchOffline('%');

  expect(screen.getByRole('heading', { name: 'No assets found' })).toBeOnTheScreen();
});
