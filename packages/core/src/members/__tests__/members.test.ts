import { describeInventoryAccess } from '../memberAccess';
import { memberSchema } from '../memberSchema';

describe('describeInventoryAccess', () => {
  const inventories = ['a', 'b', 'c'].map((id) => ({ id, name: `Plant ${id.toUpperCase()}` }));

  it.each([
    [null, 'All inventories'],
    [['a', 'b'], 'Plant A, Plant B'],
    [['a', 'b', 'c'], '3 inventories'],
    [['deleted'], 'No inventories'],
  ])('describes %j as %s', (inventoryIds, expected) => {
    expect(describeInventoryAccess({ inventoryIds }, inventories)).toBe(expected);
  });
});

describe('memberSchema', () => {
  const values = { email: 'guest@example.com', role: 'viewer', scope: 'chosen', inventoryIds: [] };

  it('requires an inventory when access is restricted', () => {
    expect(memberSchema.safeParse(values).error?.issues).toMatchObject([
      { path: ['inventoryIds'] },
    ]);
  });

  it('gives an owner every inventory', () => {
    expect(memberSchema.parse({ ...values, role: 'owner' }).inventoryIds).toBeNull();
  });

  it('reports only the address when that alone is invalid', () => {
    const { error } = memberSchema.safeParse({ ...values, email: 'guest', scope: 'all' });

    expect(error?.issues).toMatchObject([{ path: ['email'] }]);
  });
});
