import { canOpenRoute } from '../routeRules';

it.each(['capture', 'to-review', 'inventory/new', 'asset/[id]/edit', 'asset/[id]/review'])(
  'closes %s to a viewer',
  (routeName) => {
    expect(canOpenRoute(routeName, 'viewer')).toBe(false);
  },
);

it.each(['search', 'asset/[id]/index', 'inventory/[id]/export'])(
  'opens %s to a viewer',
  (routeName) => {
    expect(canOpenRoute(routeName, 'viewer')).toBe(true);
  },
);

it('applies the rule of a directory to the routes inside it', () => {
  expect(canOpenRoute('settings/asset-types/[id]', 'viewer')).toBe(false);
});

it.each([
  'settings/members/index',
  'settings/members/new',
  'settings/members/[id]',
  'settings/credit-history',
])('closes %s to an editor', (routeName) => {
  expect(canOpenRoute(routeName, 'editor')).toBe(false);
});

it('closes an editing route while the role is unknown', () => {
  expect(canOpenRoute('capture', null)).toBe(false);
});
