import type { Schemas } from '@platemark/core/api/records';

import type { DemoAudit } from './audits';
import type { ProductKey } from './products';

export type DemoAsset = [name: string, product: ProductKey, condition: Schemas['Condition']];

export interface DemoLocation {
  name: string;
  surveyedWeeksAgo: number;
  assets: DemoAsset[];
}

export interface DemoSite {
  inventory: Omit<Schemas['InventoryInput'], 'version'>;
  /** Locations by folder name. */
  folders: Record<string, DemoLocation[]>;
  audit?: DemoAudit;
}

export const DEMO_SITES: DemoSite[] = [
  {
    inventory: { name: 'Riverside plant', clientLabel: 'Harbour Foods', siteKind: 'plant' },
    audit: {
      name: 'Annual count',
      daysAgo: 12,
      isFinished: true,
      unseenAssetNames: ['Extraction fan motor'],
      misplacements: { 'Rinse water pump': 'Boiler house', 'Mixer motor': 'Line 1' },
    },
    folders: {
      'Production hall': [
        {
          name: 'Line 1',
          surveyedWeeksAgo: 9,
          assets: [
            ['Conveyor drive motor', 'largeMotor', 'good'],
            ['Hopper gearmotor', 'gearmotor', 'poor'],
            ['Line 1 control cabinet', 'switchboard', 'fair'],
            ['Brine dosing pump', 'inlinePump', 'good'],
            ['Washer drum motor', 'smallMotor', 'good'],
            ['Line 1 operator screen', 'monitor', 'fair'],
          ],
        },
        {
          name: 'Line 2',
          surveyedWeeksAgo: 8,
          assets: [
            ['Mixer motor', 'smallMotor', 'good'],
            ['Palletiser gearmotor', 'gearmotor', 'new'],
            ['Line 2 control cabinet', 'switchboard', 'good'],
            ['Rinse water pump', 'inlinePump', 'good'],
          ],
        },
      ],
      Utilities: [
        {
          name: 'Compressor room',
          surveyedWeeksAgo: 11,
          assets: [
            ['Air compressor 1', 'compressor', 'good'],
            ['Air compressor 2', 'compressor', 'fair'],
          ],
        },
        {
          name: 'Boiler house',
          surveyedWeeksAgo: 10,
          assets: [
            ['Boiler feed pump', 'processPump', 'good'],
            ['Standby feed pump', 'processPump', 'out_of_service'],
            ['Flue fan motor', 'smallMotor', 'fair'],
          ],
        },
        {
          name: 'Roof',
          surveyedWeeksAgo: 7,
          assets: [
            ['Packing room condenser', 'condenser', 'good'],
            ['Extraction fan motor', 'smallMotor', 'good'],
          ],
        },
      ],
    },
  },
  {
    inventory: { name: 'North warehouse', clientLabel: 'Harbour Foods', siteKind: 'warehouse' },
    audit: {
      name: 'Insurance check',
      daysAgo: 0,
      isFinished: false,
      unseenAssetNames: [
        'Pallet rack A4',
        'Pallet rack A5',
        'Dock distribution board',
        'Dock leveller motor',
      ],
    },
    folders: {
      'Cold store': [
        {
          name: 'Plant deck',
          surveyedWeeksAgo: 6,
          assets: [
            ['Cold store condenser 1', 'condenser', 'good'],
            ['Cold store condenser 2', 'condenser', 'fair'],
            ['Glycol circulation pump', 'inlinePump', 'new'],
          ],
        },
      ],
      'Dry store': [
        {
          name: 'Aisle A',
          surveyedWeeksAgo: 5,
          assets: [
            ['Pallet rack A1', 'rack', 'good'],
            ['Pallet rack A2', 'rack', 'poor'],
            ['Pallet rack A3', 'rack', 'good'],
            ['Pallet rack A4', 'rack', 'good'],
            ['Pallet rack A5', 'rack', 'fair'],
          ],
        },
        {
          name: 'Loading dock',
          surveyedWeeksAgo: 4,
          assets: [
            ['Dock distribution board', 'switchboard', 'good'],
            ['Dock leveller motor', 'gearmotor', 'good'],
          ],
        },
      ],
    },
  },
  {
    inventory: { name: 'Head office', siteKind: 'office' },
    folders: {
      'Ground floor': [
        {
          name: 'Reception',
          surveyedWeeksAgo: 3,
          assets: [['Reception monitor', 'monitor', 'good']],
        },
        {
          name: 'Server room',
          surveyedWeeksAgo: 2,
          assets: [
            ['Server room air conditioner', 'condenser', 'new'],
            ['Server room distribution board', 'switchboard', 'good'],
          ],
        },
      ],
      'First floor': [
        {
          name: 'Planning office',
          surveyedWeeksAgo: 1,
          assets: [
            ['Planning monitor 1', 'monitor', 'new'],
            ['Planning monitor 2', 'monitor', 'good'],
            ['Planning monitor 3', 'monitor', 'good'],
            ['Archive shelving', 'rack', 'good'],
          ],
        },
      ],
    },
  },
];

/** Photographed and analysed, but left for the user to review. */
export const UNREVIEWED_PRODUCTS: ProductKey[] = ['largeMotor', 'inlinePump', 'condenser'];
