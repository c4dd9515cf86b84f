import type { Schemas } from '@platemark/core/api/records';

import type { ProductKey } from './products';

export type DemoAsset = [name: string, product: ProductKey, condition: Schemas['Condition']];

export interface DemoSite {
  inventory: Omit<Schemas['InventoryInput'], 'version'>;
  /** Assets by folder name, then by location name. */
  folders: Record<string, Record<string, DemoAsset[]>>;
}

export const DEMO_SITES: DemoSite[] = [
  {
    inventory: { name: 'Riverside plant', clientLabel: 'Harbour Foods', siteKind: 'plant' },
    folders: {
      'Production hall': {
        'Line 1': [
          ['Conveyor drive motor', 'largeMotor', 'good'],
          ['Hopper gearmotor', 'gearmotor', 'poor'],
          ['Line 1 control cabinet', 'switchboard', 'fair'],
          ['Brine dosing pump', 'inlinePump', 'good'],
        ],
        'Line 2': [
          ['Mixer motor', 'smallMotor', 'good'],
          ['Palletiser gearmotor', 'gearmotor', 'new'],
          ['Line 2 control cabinet', 'switchboard', 'good'],
        ],
      },
      Utilities: {
        'Compressor room': [
          ['Air compressor 1', 'compressor', 'good'],
          ['Air compressor 2', 'compressor', 'fair'],
        ],
        'Boiler house': [
          ['Boiler feed pump', 'processPump', 'good'],
          ['Standby feed pump', 'processPump', 'out_of_service'],
          ['Flue fan motor', 'smallMotor', 'fair'],
        ],
        Roof: [['Packing room condenser', 'condenser', 'good']],
      },
    },
  },
  {
    inventory: { name: 'North warehouse', clientLabel: 'Harbour Foods', siteKind: 'warehouse' },
    folders: {
      'Cold store': {
        'Plant deck': [
          ['Cold store condenser 1', 'condenser', 'good'],
          ['Cold store condenser 2', 'condenser', 'fair'],
          ['Glycol circulation pump', 'inlinePump', 'new'],
        ],
      },
      'Dry store': {
        'Aisle A': [
          ['Pallet rack A1', 'rack', 'good'],
          ['Pallet rack A2', 'rack', 'poor'],
        ],
        'Loading dock': [['Dock distribution board', 'switchboard', 'good']],
      },
    },
  },
  {
    inventory: { name: 'Head office', siteKind: 'office' },
    folders: {
      'Ground floor': {
        Reception: [['Reception monitor', 'monitor', 'good']],
        'Server room': [['Server room air conditioner', 'condenser', 'new']],
      },
      'First floor': {
        'Planning office': [
          ['Planning monitor 1', 'monitor', 'new'],
          ['Planning monitor 2', 'monitor', 'good'],
        ],
      },
    },
  },
];

export const DEMO_INCIDENTS: Record<
  string,
  Pick<Schemas['Incident'], 'priority' | 'description'>
> = {
  'Hopper gearmotor': {
    priority: 'critical',
    description: 'The gearbox leaks oil onto the walkway and knocks under load.',
  },
  'Pallet rack A2': { priority: 'medium', description: 'A forklift has bent the left upright.' },
};

/** Photographed and analysed, but left for the user to review. */
export const UNREVIEWED_PRODUCTS: ProductKey[] = ['largeMotor', 'inlinePump', 'condenser'];
