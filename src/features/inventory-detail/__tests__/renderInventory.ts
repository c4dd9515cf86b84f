import { screen } from '@testing-library/react-native';

import {
  buildAsset,
  buildAssetType,
  buildFolder,
  buildLocation,
  INVENTORY_ID,
} from '@/testing/builders';
import { advanceTime, renderApp } from '@/testing/renderApp';

const pumpType = buildAssetType({ id: 'pump-type', name: 'Pump' });
export const hall = buildFolder({ name: 'Hall' });
export const yard = buildFolder({ name: 'Yard', sortIndex: 1 });
export const line = buildLocation({ name: 'Line 1', folderId: hall.id });
export const motor = buildAsset({ name: 'Mixer motor', folderId: hall.id, locationId: line.id });
export const pump = buildAsset({
  name: 'Sump pump',
  typeId: pumpType.id,
  condition: 'poor',
  createdAt: '2026-04-01T08:00:00.000Z',
});

export async function renderInventory({ query = '', ...options } = {}) {
  const app = await renderApp({
    url: `/inventory/${INVENTORY_ID}${query}`,
    routes: ['inventory/[id]/index'],
    assetTypes: [buildAssetType(), pumpType],
    folders: [hall, yard],
    locations: [line],
    assets: [motor, pump],
    ...options,
  });
  async function getUploaded(collection, id) {
    await advanceTime();
    return app.server.getRecord(collection, id);
  }
  return { ...app, getUploaded };
}

export function listAssetNames() {
  return screen
    .queryAllByRole('button', { name: /, Tag / })
    .map((row) => row.props.accessibilityLabel.split(',')[0]);
}
