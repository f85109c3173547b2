import { eq } from 'drizzle-orm';

import type { Ledger } from '@/db/ledger';
import { farmImplements } from '@/db/schema';
import { IMPLEMENT_KINDS, type Implement } from '@/domain/entities';

/** Lists implements by kind and then by creation, archived ones included. */
export function listImplements(ledger: Ledger): Implement[] {
  return ledger.database
    .select()
    .from(farmImplements)
    .where(eq(farmImplements.deleted, false))
    .orderBy(farmImplements.createdAt, farmImplements.id)
    .all()
    .sort((left, right) => IMPLEMENT_KINDS.indexOf(left.kind) - IMPLEMENT_KINDS.indexOf(right.kind));
}
