import { z } from 'zod';

import { dateSchema, makeNullable, nameSchema, paiseSchema, positivePaiseSchema } from './fields';

export const INSTALMENT_FREQUENCIES = ['monthly', 'quarterly', 'half_yearly', 'yearly'] as const;
export type InstalmentFrequency = (typeof INSTALMENT_FREQUENCIES)[number];

export const loanSchema = z.object({
  lender: nameSchema,
  instalmentPaise: positivePaiseSchema,
  frequency: z.enum(INSTALMENT_FREQUENCIES),
  outstandingPaise: paiseSchema,
  isClosed: z.boolean(),
});

/** The figures of one exported dossier. They are sums, so the limit on a single amount does not apply. */
export const creditSnapshotSchema = z.object({
  date: dateSchema,
  score: z.int().min(300).max(900),
  turnover12mPaise: z.int().min(0),
  recoveryRate: z.number().min(0).max(1),
  dscr: makeNullable(z.number()),
  borrowingPowerPaise: z.int().min(0),
});
