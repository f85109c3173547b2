import type { Ledger } from '@/db/ledger';
import { type Dues, loadOutstandingDues } from '@/db/reports/dues';
import { loadFleetScore } from '@/db/reports/fleetScore';
import { loadTotals } from '@/db/reports/totals';
import { listRecentFarmers } from '@/db/repositories/farmerBalances';
import { getProfile } from '@/db/repositories/profile';
import { type BusinessDate, type DateRange, getMonthRange } from '@/domain/dates';
import type { MoneyTotals } from '@/domain/totals';

export interface HomeSummary {
  businessName: string | null;
  dues: Dues;
  monthRange: DateRange;
  monthTotals: MoneyTotals;
  /** `null` without sessions. */
  fleetScore: number | null;
  hasFarmers: boolean;
}

export function loadHomeSummary(ledger: Ledger, today: BusinessDate): HomeSummary {
  const monthRange = getMonthRange(today);
  return {
    businessName: getProfile(ledger).businessName,
    dues: loadOutstandingDues(ledger),
    monthRange,
    monthTotals: loadTotals(ledger, monthRange),
    fleetScore: loadFleetScore(ledger)?.score ?? null,
    hasFarmers: listRecentFarmers(ledger, 1).length > 0,
  };
}
