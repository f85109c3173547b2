import { randomUUID } from 'expo-crypto';
import { parse as parseUuid, v7 as createUuidV7 } from 'uuid';

import type { IdGenerator } from '@/services/ids/IdGenerator';

export const expoIdGenerator: IdGenerator = {
  // Hermes has no global `crypto`, which is the library's default source of random bytes.
  createId: () => createUuidV7({ random: parseUuid(randomUUID()) }),
};
