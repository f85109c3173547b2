import { z } from 'zod';

import { MAX_BIGHA_SQUARE_FEET } from '../limits';
import { makeNullable, nameSchema, noteSchema, phoneSchema } from './fields';

export const profileSchema = z.object({
  businessName: makeNullable(nameSchema),
  ownerName: makeNullable(nameSchema),
  phone: makeNullable(phoneSchema),
  address: makeNullable(noteSchema),
  upiId: makeNullable(nameSchema),
  bighaSquareFeet: makeNullable(z.int().min(1).max(MAX_BIGHA_SQUARE_FEET)),
  currency: z.literal('INR'),
});
