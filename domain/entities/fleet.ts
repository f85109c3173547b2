import { z } from 'zod';

import { MAX_HORSEPOWER, MAX_MAINTENANCE_INTERVAL } from '../limits';
import { UNITS } from './farmerAccount';
import {
  dateSchema,
  decimalSchema,
  idSchema,
  makeNullable,
  nameSchema,
  paiseSchema,
  quantitySchema,
} from './fields';

export const BUILT_IN_IMPLEMENT_KINDS = [
  'rotavator',
  'cultivator',
  'trolley',
  'thresher',
  'plough',
  'laser_leveler',
  'harvester',
  'baler',
] as const;
export const IMPLEMENT_KINDS = [...BUILT_IN_IMPLEMENT_KINDS, 'custom'] as const;
export type ImplementKind = (typeof IMPLEMENT_KINDS)[number];

export const MAINTENANCE_TYPES = ['engine_oil', 'hydraulic_filter', 'greasing', 'custom'] as const;
export type MaintenanceType = (typeof MAINTENANCE_TYPES)[number];

const intervalSchema = z.int().min(1).max(MAX_MAINTENANCE_INTERVAL);

export const tractorSchema = z.object({
  name: nameSchema,
  hp: z.int().min(1).max(MAX_HORSEPOWER),
  regNo: makeNullable(nameSchema),
  initialHourMeter: decimalSchema,
  archived: z.boolean(),
});

/** A built-in implement has a `null` name until it is renamed; its display name is translated from `kind`. */
export const implementSchema = z.object({
  name: makeNullable(nameSchema),
  kind: z.enum(IMPLEMENT_KINDS),
  size: makeNullable(nameSchema),
  defaultUnit: z.enum(UNITS),
  defaultRatePaise: makeNullable(paiseSchema),
  archived: z.boolean(),
});

/** `hourMeter` is `null` when the meter is broken. `paymentId` links diesel supplied by a farmer. */
export const fuelFillSchema = z.object({
  tractorId: idSchema,
  date: dateSchema,
  litres: quantitySchema,
  pricePerLitrePaise: paiseSchema,
  totalPaise: paiseSchema,
  hourMeter: makeNullable(decimalSchema),
  fullTank: z.boolean(),
  isAfterMissedFill: z.boolean(),
  isNewMeter: z.boolean(),
  photoId: makeNullable(idSchema),
  paymentId: makeNullable(idSchema),
});

export const fuelAlertDismissalSchema = z.object({
  tractorId: idSchema,
  fromFillId: idSchema,
  toFillId: idSchema,
});

/** `lastDoneAt` and `lastDoneHours` are the starting point; each later service is a `serviceRecord`. */
export const maintenanceTaskSchema = z.object({
  tractorId: idSchema,
  type: z.enum(MAINTENANCE_TYPES),
  label: makeNullable(nameSchema),
  intervalHours: makeNullable(intervalSchema),
  intervalDays: makeNullable(intervalSchema),
  lastDoneAt: dateSchema,
  lastDoneHours: decimalSchema,
});

export const serviceRecordSchema = z.object({
  taskId: idSchema,
  date: dateSchema,
  hourMeter: makeNullable(decimalSchema),
  expenseId: makeNullable(idSchema),
});
