import type { Ledger } from '@/db/ledger';
import { findFirstSessionDate, loadRecoveryInput } from '@/db/reports/credit';
import { sumUnpaidPaise } from '@/db/reports/dues';
import { loadTotals } from '@/db/reports/totals';
import { countFuelIntervals } from '@/db/repositories/fuelIntervals';
import { countMaintenanceTasks } from '@/db/repositories/maintenanceTasks';
import { ALL_TIME, getAgingRange } from '@/domain/aging';
import { getCreditWindow } from '@/domain/creditHistory';
import { calculateRecoveryRate } from '@/domain/creditScore';
import { toBusinessDate } from '@/domain/dates';
import { calculateFleetScore, type FleetScore, type FleetScoreInput } from '@/domain/fleetScore';
import type { MoneyTotals } from '@/domain/totals';

/** `totals`, recovery, profit and fuel cover the credit window; dues and tasks are those of today. */
export function loadFleetScoreInput(ledger: Ledger): FleetScoreInput & { totals: MoneyTotals } {
  const today = toBusinessDate(ledger.getNow());
  const creditWindow = getCreditWindow(today);
  const totals = loadTotals(ledger, creditWindow);
  return {
    totals,
    hasSessions: findFirstSessionDate(ledger, today) !== null,
    recoveryRate: calculateRecoveryRate(loadRecoveryInput(ledger, creditWindow, totals)),
    outstandingPaise: sumUnpaidPaise(ledger, ALL_TIME),
    outstandingOver60DaysPaise: sumUnpaidPaise(ledger, { ...ALL_TIME, to: getAgingRange('61-90', today).to }),
    revenuePaise: totals.revenuePaise,
    netProfitPaise: totals.netProfitPaise,
    ...countFuelIntervals(ledger, creditWindow.from),
    ...countMaintenanceTasks(ledger),
  };
}

export function loadFleetScore(ledger: Ledger): FleetScore | null {
  return calculateFleetScore(loadFleetScoreInput(ledger));
}
