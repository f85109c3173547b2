import { z } from 'zod';

import { MAX_DURATION_MINUTES } from '../limits';
import {
  dateSchema,
  idSchema,
  makeNullable,
  nameSchema,
  noteSchema,
  paiseSchema,
  phoneSchema,
  positivePaiseSchema,
  quantitySchema,
  timestampSchema,
} from './fields';

export const UNITS = [
  'acre',
  'hour',
  'bigha',
  'guntha',
  'hectare',
  'trip',
  'kanal',
  'quintal',
  'bale',
  'fixed',
] as const;
export type Unit = (typeof UNITS)[number];

export const SESSION_SOURCES = ['manual', 'voice', 'scan'] as const;
export type SessionSource = (typeof SESSION_SOURCES)[number];

export const PAYMENT_MODES = ['cash', 'upi', 'bank', 'in_kind'] as const;
export type PaymentMode = (typeof PAYMENT_MODES)[number];

export const ADJUSTMENT_KINDS = ['opening_due', 'discount', 'write_off', 'refund'] as const;
export type AdjustmentKind = (typeof ADJUSTMENT_KINDS)[number];

export const farmerSchema = z.object({
  name: nameSchema,
  fatherName: makeNullable(nameSchema),
  village: makeNullable(nameSchema),
  phone: makeNullable(phoneSchema),
  archived: z.boolean(),
  reminderAt: makeNullable(timestampSchema),
});

/** Unit `hour` stores `durationMinutes`; every other unit stores `quantity` (`"1"` for `fixed`). */
export const workSessionSchema = z.object({
  farmerId: idSchema,
  tractorId: makeNullable(idSchema),
  implementId: makeNullable(idSchema),
  driverId: makeNullable(idSchema),
  contractId: makeNullable(idSchema),
  date: dateSchema,
  unit: z.enum(UNITS),
  quantity: makeNullable(quantitySchema),
  durationMinutes: makeNullable(z.int().min(1).max(MAX_DURATION_MINUTES)),
  ratePaise: paiseSchema,
  amountPaise: paiseSchema,
  source: z.enum(SESSION_SOURCES),
  note: makeNullable(noteSchema),
});

export const paymentSchema = z.object({
  farmerId: idSchema,
  amountPaise: positivePaiseSchema,
  mode: z.enum(PAYMENT_MODES),
  date: dateSchema,
  reference: makeNullable(nameSchema),
  sessionId: makeNullable(idSchema),
  contractId: makeNullable(idSchema),
  milestoneId: makeNullable(idSchema),
});

export const farmerAdjustmentSchema = z.object({
  farmerId: idSchema,
  kind: z.enum(ADJUSTMENT_KINDS),
  amountPaise: positivePaiseSchema,
  date: dateSchema,
  note: makeNullable(noteSchema),
});
