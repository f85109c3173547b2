import { z } from 'zod';

import { LANGUAGES } from '@/domain/language';

export const screenshotOptionsSchema = z.object({
  /** Feature names or prefixes of state names. An empty list selects every state. */
  filters: z.array(z.string()).default([]),
  languages: z.array(z.enum(LANGUAGES)).default(['en']),
  width: z.coerce.number().int().min(240).max(720).optional(),
  textPercent: z.coerce.number().int().min(100).max(200).optional(),
});
