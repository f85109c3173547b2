import { z } from 'zod';

import { MAX_LINE_COUNT } from '../limits';
import {
  dateSchema,
  idSchema,
  makeNullable,
  nameSchema,
  noteSchema,
  paiseSchema,
  phoneSchema,
  positivePaiseSchema,
} from './fields';

export const EXPENSE_CATEGORIES = ['diesel', 'spares', 'service', 'wages', 'other'] as const;
export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];

export const DRIVER_ENTRY_KINDS = ['wage', 'payout', 'handover'] as const;
export type DriverEntryKind = (typeof DRIVER_ENTRY_KINDS)[number];

export const driverSchema = z.object({
  name: nameSchema,
  phone: makeNullable(phoneSchema),
  dailyWagePaise: makeNullable(paiseSchema),
  archived: z.boolean(),
});

/** An expense with a `fuelFillId` is counted as a cost through that fill. */
export const expenseSchema = z.object({
  category: z.enum(EXPENSE_CATEGORIES),
  amountPaise: positivePaiseSchema,
  date: dateSchema,
  tractorId: makeNullable(idSchema),
  driverId: makeNullable(idSchema),
  fuelFillId: makeNullable(idSchema),
  note: makeNullable(noteSchema),
});

/** A line with a `fuelFillId` or an `expenseId` is counted as a cost through that record. */
const expenseLineSchema = z.object({
  id: idSchema,
  label: makeNullable(nameSchema),
  category: z.enum(EXPENSE_CATEGORIES),
  amountPaise: positivePaiseSchema,
  fuelFillId: makeNullable(idSchema),
  expenseId: makeNullable(idSchema),
});
export type ExpenseLine = z.output<typeof expenseLineSchema>;

/** A line with a `paymentId` credits the farmer through that payment. */
const collectionLineSchema = z.object({
  id: idSchema,
  farmerId: idSchema,
  amountPaise: positivePaiseSchema,
  paymentId: makeNullable(idSchema),
});
export type CollectionLine = z.output<typeof collectionLineSchema>;

export const shiftSettlementSchema = z.object({
  driverId: idSchema,
  tractorId: makeNullable(idSchema),
  date: dateSchema,
  cashCollectedPaise: paiseSchema,
  cashHandedOverPaise: paiseSchema,
  expenses: z.array(expenseLineSchema).max(MAX_LINE_COUNT),
  collections: z.array(collectionLineSchema).max(MAX_LINE_COUNT),
});

/** A `wage` entry covers one day; its id derives from `driverId` and `date`. */
export const driverEntrySchema = z.object({
  driverId: idSchema,
  /** The settlement that posted this wage. */
  settlementId: makeNullable(idSchema),
  kind: z.enum(DRIVER_ENTRY_KINDS),
  amountPaise: positivePaiseSchema,
  date: dateSchema,
  note: makeNullable(noteSchema),
});
