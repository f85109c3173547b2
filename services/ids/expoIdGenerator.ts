import { randomUUID } from 'expo-crypto';

import type { IdGenerator } from '@/services/ids/IdGenerator';

export const expoIdGenerator: IdGenerator = { createId: () => randomUUID() };
