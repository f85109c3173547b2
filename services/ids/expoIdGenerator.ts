import { getRandomValues } from 'expo-crypto';
import { v7 as createUuidV7 } from 'uuid';

import type { IdGenerator } from '@/services/ids/IdGenerator';

const UUID_BYTE_COUNT = 16;

export const expoIdGenerator: IdGenerator = {
  // Hermes has no global `crypto`, which is the library's default source of random bytes.
  createId: () => createUuidV7({ random: getRandomValues(new Uint8Array(UUID_BYTE_COUNT)) }),
};
