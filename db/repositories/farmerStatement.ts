import { and, eq, inArray } from 'drizzle-orm';

import { RecordNotFoundError } from '@/db/errors';
import type { Ledger } from '@/db/ledger';
import { type AccountEntryDetails, listAccountEntries } from '@/db/repositories/accountEntries';
import { type FarmerBalance, findFarmerBalance } from '@/db/repositories/farmerBalances';
import { type FarmerLedgerPeriod, loadFarmerLedgerPeriod } from '@/db/repositories/farmerLedger';
import { getProfile } from '@/db/repositories/profile';
import { accountEntries } from '@/db/schema';
import { ALL_TIME } from '@/domain/aging';
import { getBalanceChangePaise } from '@/domain/allocation';
import { type BusinessDate, type DateRange, toBusinessDate } from '@/domain/dates';
import type { Profile } from '@/domain/entities';
import { sumPaise } from '@/domain/money';

/** The two sides of every document and message about an account. */
export interface AccountParties {
  profile: Profile;
  farmer: FarmerBalance;
}

export interface FarmerStatement extends AccountParties, FarmerLedgerPeriod {
  /** `null` for all time. */
  range: DateRange | null;
  issueDate: BusinessDate;
  chargesPaise: number;
  creditsPaise: number;
}

export interface ReceiptSource {
  sessionId?: string;
  paymentId?: string;
}

export interface FarmerReceipt extends AccountParties {
  /** Oldest first. */
  entries: AccountEntryDetails[];
}

export function loadAccountParties(ledger: Ledger, farmerId: string): AccountParties {
  const farmer = findFarmerBalance(ledger, farmerId);
  if (!farmer) throw new RecordNotFoundError('farmer', farmerId);
  return { profile: getProfile(ledger), farmer };
}

export function loadFarmerStatement(
  ledger: Ledger,
  farmerId: string,
  range: DateRange | null,
): FarmerStatement {
  const period = loadFarmerLedgerPeriod(ledger, farmerId, range ?? ALL_TIME);
  const changesPaise = period.entries.map(getBalanceChangePaise);
  return {
    ...loadAccountParties(ledger, farmerId),
    ...period,
    range,
    issueDate: toBusinessDate(ledger.getNow()),
    chargesPaise: sumPaise(changesPaise.map((change) => Math.max(change, 0))),
    creditsPaise: sumPaise(changesPaise.map((change) => Math.max(-change, 0))),
  };
}

export function loadFarmerReceipt(
  ledger: Ledger,
  farmerId: string,
  { sessionId, paymentId }: ReceiptSource,
): FarmerReceipt {
  const entryIds = [sessionId, paymentId].filter((id) => id !== undefined);
  const condition = and(eq(accountEntries.farmerId, farmerId), inArray(accountEntries.id, entryIds));
  return {
    ...loadAccountParties(ledger, farmerId),
    entries: listAccountEntries(ledger, condition, {}).items.reverse(),
  };
}
