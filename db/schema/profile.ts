import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { IS_PENDING, metadataColumns } from './metadata';

export const profiles = sqliteTable(
  'profiles',
  {
    ...metadataColumns,
    businessName: text('business_name'),
    ownerName: text('owner_name'),
    phone: text('phone'),
    address: text('address'),
    upiId: text('upi_id'),
    bighaSquareFeet: integer('bigha_square_feet'),
    currency: text('currency', { enum: ['INR'] }).notNull(),
  },
  (table) => [index('profiles_pending').on(table.updatedAt, table.id).where(IS_PENDING)],
);
