import { getLocales } from 'expo-localization';

import type { DeviceLocale } from './dependencies';

export function getDeviceLocale(): DeviceLocale {
  const [{ languageTag, decimalSeparator, regionCode }] = getLocales();
  return { languageTag, decimalSeparator: decimalSeparator ?? '.', regionCode };
}
