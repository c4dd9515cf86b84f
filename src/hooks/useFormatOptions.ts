import type { FormatOptions } from '@platemark/core/fields/formattedValues';

import { useDependencies } from './useDependencies';
import { useWorkspace } from './useWorkspace';

/** The ISO 4217 code for "no currency". It applies only until the first pull. */
const UNKNOWN_CURRENCY = 'XXX';

export function useFormatOptions(): FormatOptions {
  const { languageTag } = useDependencies().getLocale();
  return { locale: languageTag, currency: useWorkspace()?.currency ?? UNKNOWN_CURRENCY };
}
