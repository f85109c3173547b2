import { z } from 'zod';

import { MAX_LINE_COUNT } from '../limits';
import { UNITS } from './farmerAccount';
import {
  dateSchema,
  decimalSchema,
  idSchema,
  makeNullable,
  nameSchema,
  noteSchema,
  paiseSchema,
  positivePaiseSchema,
  quantitySchema,
} from './fields';

/** `active` and `completed` are derived from a `locked` contract's payments, so they are never stored. */
export const STORED_CONTRACT_STATUSES = ['draft', 'locked', 'closed', 'defaulted', 'cancelled'] as const;
export type StoredContractStatus = (typeof STORED_CONTRACT_STATUSES)[number];

export const DIESEL_SUPPLIERS = ['owner', 'farmer'] as const;
export type DieselSupplier = (typeof DIESEL_SUPPLIERS)[number];

const milestoneSchema = z.object({
  id: idSchema,
  title: nameSchema,
  percent: decimalSchema,
  dueDate: dateSchema,
  doneDate: makeNullable(dateSchema),
  billedPaise: makeNullable(paiseSchema),
});
export type Milestone = z.output<typeof milestoneSchema>;

export const contractSchema = z.object({
  farmerId: idSchema,
  title: nameSchema,
  scope: makeNullable(noteSchema),
  landDescription: makeNullable(noteSchema),
  date: dateSchema,
  area: quantitySchema,
  unit: z.enum(UNITS),
  totalValuePaise: positivePaiseSchema,
  tokenAdvancePaise: paiseSchema,
  dieselSupplier: z.enum(DIESEL_SUPPLIERS),
  status: z.enum(STORED_CONTRACT_STATUSES),
  milestones: z.array(milestoneSchema).max(MAX_LINE_COUNT),
  closureDate: makeNullable(dateSchema),
  closingChargePaise: makeNullable(paiseSchema),
});
