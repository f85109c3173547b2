import { count, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { farmerBalances, villageTotals } from '@/db/schema';
import { isInJsonArray, memoizePerDatabase, sumIntegers } from '@/db/statements';

/** Adds `sign` times the stored balances of the farmers `ids`. */
const getAddStatement = memoizePerDatabase((database) => {
  const { farmerId, villageKey, archived, balancePaise } = farmerBalances;
  const sign = sql`cast(${sql.placeholder('sign')} as integer)`;
  const isDebtor = sql`${balancePaise} > 0`;
  return database
    .insert(villageTotals)
    .select(
      database
        .select({
          villageKey,
          archived,
          farmerCount: sql`${sign} * ${count()}`.as('farmer_count'),
          debtorCount: sql`${sign} * ${sumIntegers(isDebtor)}`.as('debtor_count'),
          outstandingPaise: sql`${sign} * ${sumIntegers(balancePaise, isDebtor)}`.as('outstanding_paise'),
        })
        .from(farmerBalances)
        .where(isInJsonArray(farmerId, sql.placeholder('ids')))
        .groupBy(villageKey, archived),
    )
    .onConflictDoUpdate({
      target: [villageTotals.villageKey, villageTotals.archived],
      set: {
        farmerCount: sql`farmer_count + excluded.farmer_count`,
        debtorCount: sql`debtor_count + excluded.debtor_count`,
        outstandingPaise: sql`outstanding_paise + excluded.outstanding_paise`,
      },
    })
    .prepare();
});

/** Call it before the balances of `farmerIds` change, and `addToVillageTotals` afterwards. */
export function subtractFromVillageTotals(database: Database, farmerIds: readonly string[]): void {
  getAddStatement(database).run({ ids: JSON.stringify(farmerIds), sign: -1 });
}

export function addToVillageTotals(database: Database, farmerIds: readonly string[]): void {
  getAddStatement(database).run({ ids: JSON.stringify(farmerIds), sign: 1 });
}
