import { screen, userEvent } from '@testing-library/react-native';

import { getStorageName } from '@/store/workspaceStore';
import { buildFolder, INVENTORY_ID } from '@/testing/builders';
import { advanceTime } from '@/testing/renderApp';
import { chooseOption, fillField, pressButton } from '@/testing/userActions';

import { hall, line, listAssetNames, motor, renderInventory, yard } from './renderInventory';

async function openNodeAction(nodeName, actionName) {
  await userEvent.longPress(screen.getByRole('button', { name: new RegExp(`^${nodeName},`) }));
  await pressButton(actionName);
}

describe('editing the tree', () => {
  async function startNewFolder(name) {
    await pressButton('Add folder or location');
    await pressButton(/^Add folder/);
    await fillField('Name', name);
  }

  it('adds a folder inside the open one', async () => {
    const { server } = await renderInventory({ query: `?folderId=${hall.id}` });

    await startNewFolder('Mezzanine');
    await pressButton('Add folder');
    await advanceTime();

    expect(server.listRecords('folders')).toContainEqual(
      expect.objectContaining({ name: 'Mezzanine', parentId: hall.id }),
    );
  });

  it('keeps a typed name when the phone cannot store it', async () => {
    const { dependencies, session } = await renderInventory();
    const storage = dependencies.openStorage(getStorageName(session));
    jest.spyOn(storage, 'setMany').mockRejectedValue(new Error('disk full'));

    await startNewFolder('Mezzanine');
    await pressButton('Add folder');

    expect(screen.getByRole('alert')).toHaveTextContent(/Not saved/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mezzanine');
  });

  it('asks before discarding a typed name', async () => {
    await renderInventory();
    await startNewFolder('Mezzanine');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mezzanine');
  });

  it('renames a folder', async () => {
    const { getUploaded } = await renderInventory();

    await openNodeAction('Yard', 'Rename folder');
    await fillField('Name', 'North yard');
    await pressButton('Save');

    expect(await getUploaded('folders', yard.id)).toMatchObject({ name: 'North yard' });
  });

  it('reorders folders', async () => {
    const { getUploaded } = await renderInventory();

    await pressButton('More actions');
    await pressButton('Reorder folders and locations');
    await pressButton('Move Yard up');
    await pressButton('Save order');

    expect(await getUploaded('folders', yard.id)).toMatchObject({ sortIndex: 0 });
    expect(await getUploaded('folders', hall.id)).toMatchObject({ sortIndex: 1 });
  });

  it('does not offer to move a folder into itself', async () => {
    await renderInventory({
      folders: [hall, yard, buildFolder({ name: 'Mezzanine', parentId: hall.id })],
    });

    await openNodeAction('Hall', 'Move folder');

    expect(screen.getByRole('radio', { name: 'Yard' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: /Hall|Mezzanine/ })).toBeNull();
  });

  it('keeps the assets of a deleted folder by default', async () => {
    const { getUploaded } = await renderInventory();

    await openNodeAction('Hall', 'Delete folder');
    await pressButton('Delete folder');

    expect(await getUploaded('assets', motor.id)).toMatchObject({
      folderId: null,
      locationId: null,
      deletedAt: null,
    });
  });

  it('deletes the assets of a folder when the user chooses so', async () => {
    await renderInventory({ isOnline: false });

    await openNodeAction('Hall', 'Delete folder');
    await chooseOption(/^Delete 1 asset too/);
    await pressButton('Delete folder');

    expect(listAssetNames()).toEqual(['Sump pump']);
  });

  it('returns assets to their locations when a folder deletion is undone', async () => {
    const { getUploaded } = await renderInventory();
    await openNodeAction('Hall', 'Delete folder');
    await pressButton('Delete folder');

    await pressButton('Undo');

    expect(await getUploaded('assets', motor.id)).toMatchObject({ locationId: line.id });
  });

  it('deletes the inventory after stating how many assets it holds', async () => {
    const { getUploaded } = await renderInventory();
    await pressButton('More actions');
    await pressButton('Delete inventory');
    expect(screen.getByText(/its 2 assets/)).toBeOnTheScreen();

    await pressButton('Delete inventory');

    expect((await getUploaded('inventories', INVENTORY_ID)).deletedAt).not.toBeNull();
  });

  it('does not let an editor delete the inventory', async () => {
    await renderInventory({ role: 'editor' });

    await pressButton('More actions');

    expect(screen.queryByRole('button', { name: 'Delete inventory' })).toBeNull();
  });
});
