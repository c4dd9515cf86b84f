import { getRandomValues, randomUUID } from 'expo-crypto';

import type { RandomService } from './dependencies';

export const deviceRandom: RandomService = {
  generateUuid: randomUUID,
  generateBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
};
