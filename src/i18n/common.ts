import { sharedCommonStrings } from '@platemark/core/i18n/common';

export const commonStrings = {
  ...sharedCommonStrings,
  back: 'Back',
  dismiss: 'Dismiss',
  clearField: (label: string): string => `Clear ${label}`,
  decrease: (label: string): string => `${label}: decrease`,
  increase: (label: string): string => `${label}: increase`,
  chooseOption: 'Choose',
  noOptions: 'Nothing to choose from yet.',
  chooseDate: 'Choose a date',
  /** Spaces make a screen reader spell the tag instead of pronouncing it. */
  spokenTag: (tag: string): string => `Tag ${[...tag].join(' ')}`,
} as const;
