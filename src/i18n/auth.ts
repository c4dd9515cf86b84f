import { sharedAuthStrings } from '@platemark/core/i18n/auth';

export const authStrings = {
  ...sharedAuthStrings,
  /** The sample nameplate in the illustration. */
  samplePlate: {
    heading: '3~ MOTOR',
    rating: '400 V  50 Hz',
    modelCaption: 'MODEL',
    model: 'KM 132-S4',
    serialCaption: 'SERIAL',
    serialNumber: '24B0-71583',
  },
} as const;
