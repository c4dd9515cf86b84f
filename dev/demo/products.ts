import type { EquipmentShape } from './drawEquipment';

/** The caption that a nameplate prints for each field key. */
export const RATING_CAPTIONS: Record<string, string> = {
  voltage: 'Voltage',
  power: 'Power',
  ratedCurrent: 'Current',
  frequency: 'Frequency',
  rotationalSpeed: 'Speed',
  refrigerant: 'Refrigerant',
};

export interface Product {
  typeName: string;
  shape: EquipmentShape;
  color: string;
  brand: string;
  model: string;
  description: string;
  purchaseCost: number;
  ratings: Record<string, string>;
  lacksNameplate?: boolean;
}

export const PRODUCTS = {
  largeMotor: {
    typeName: 'Motor',
    shape: 'motor',
    color: '#1f6f8a',
    brand: 'Siemens',
    model: '1LE1503-1DB23',
    description: '3-phase induction motor',
    purchaseCost: 1480,
    ratings: {
      voltage: '400 V',
      power: '11 kW',
      ratedCurrent: '20.5 A',
      frequency: '50 Hz',
      rotationalSpeed: '1475 rpm',
    },
  },
  smallMotor: {
    typeName: 'Motor',
    shape: 'motor',
    color: '#2a55a5',
    brand: 'WEG',
    model: 'W22-132S',
    description: '3-phase induction motor',
    purchaseCost: 690,
    ratings: { voltage: '400 V', power: '5.5 kW', ratedCurrent: '10.4 A', frequency: '50 Hz' },
  },
  gearmotor: {
    typeName: 'Motor',
    shape: 'motor',
    color: '#a8352a',
    brand: 'SEW-Eurodrive',
    model: 'KA67-DRN112M4',
    description: 'Helical-bevel gearmotor',
    purchaseCost: 2150,
    ratings: { voltage: '400 V', power: '4 kW', ratedCurrent: '7.9 A', frequency: '50 Hz' },
  },
  inlinePump: {
    typeName: 'Pump',
    shape: 'pump',
    color: '#8c2f2b',
    brand: 'Grundfos',
    model: 'NB32-125',
    description: 'Centrifugal pump',
    purchaseCost: 1920,
    ratings: { voltage: '400 V', power: '2.2 kW', frequency: '50 Hz' },
  },
  processPump: {
    typeName: 'Pump',
    shape: 'pump',
    color: '#24579b',
    brand: 'KSB',
    model: 'ETN65-50-160',
    description: 'End-suction pump',
    purchaseCost: 3640,
    ratings: { voltage: '400 V', power: '7.5 kW', frequency: '50 Hz' },
  },
  compressor: {
    typeName: 'Machine',
    shape: 'compressor',
    color: '#2f7050',
    brand: 'Atlas Copco',
    model: 'LE10-10',
    description: 'Piston air compressor',
    purchaseCost: 5200,
    ratings: { voltage: '400 V', power: '7.5 kW' },
  },
  condenser: {
    typeName: 'HVAC unit',
    shape: 'condenser',
    color: '#1779b5',
    brand: 'Daikin',
    model: 'RZAG125N7Y1B',
    description: 'Air conditioner outdoor unit',
    purchaseCost: 3950,
    ratings: { voltage: '400 V', refrigerant: 'R32' },
  },
  switchboard: {
    typeName: 'Electrical equipment',
    shape: 'cabinet',
    color: '#2b7a3f',
    brand: 'Rittal',
    model: 'VX25-8284',
    description: 'Control cabinet',
    purchaseCost: 7400,
    ratings: { voltage: '400 V', ratedCurrent: '250 A' },
  },
  monitor: {
    typeName: 'IT equipment',
    shape: 'monitor',
    color: '#27649c',
    brand: 'Dell',
    model: 'U2723QE',
    description: 'Flat panel monitor',
    purchaseCost: 520,
    ratings: {},
  },
  rack: {
    typeName: 'Furniture',
    shape: 'rack',
    color: '#274f8f',
    brand: 'Mecalux',
    model: 'M7515-2700',
    description: 'Pallet racking',
    purchaseCost: 860,
    ratings: {},
    lacksNameplate: true,
  },
} satisfies Record<string, Product>;

export type ProductKey = keyof typeof PRODUCTS;
