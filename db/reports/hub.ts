import type { Ledger } from '@/db/ledger';
import { loadCreditAssessment } from '@/db/reports/credit';
import { loadOutstandingDues } from '@/db/reports/dues';
import { loadFleetScore } from '@/db/reports/fleetScore';
import { loadTotals } from '@/db/reports/totals';
import { countActiveContracts } from '@/db/repositories/contractSummaries';
import { listDrivers } from '@/db/repositories/drivers';
import { countOpenFuelAlerts } from '@/db/repositories/fuelAlerts';
import { countMaintenanceTasks } from '@/db/repositories/maintenanceTasks';
import { listActiveTractors } from '@/db/repositories/tractors';
import { findWorkTimer } from '@/db/repositories/workTimer';
import { type BusinessDate, getMonthRange } from '@/domain/dates';
import { sumDriverBalances } from '@/domain/driverAccount';
import type { MoneyTotals } from '@/domain/totals';
import type { WorkTimer } from '@/domain/workTimer';

export interface HubSummary {
  tractorCount: number;
  driverCount: number;
  owedToDriversPaise: number;
  fuelAlertCount: number;
  /** Overdue tasks included. */
  dueTaskCount: number;
  monthTotals: MoneyTotals;
  outstandingPaise: number;
  activeContractCount: number;
  /** `null` without enough history. */
  creditScore: number | null;
  fleetScore: number | null;
  timer: WorkTimer | null;
}

export function loadHubSummary(ledger: Ledger, today: BusinessDate): HubSummary {
  const allDrivers = listDrivers(ledger, { includeArchived: true });
  return {
    tractorCount: listActiveTractors(ledger).length,
    driverCount: allDrivers.filter((driver) => !driver.archived).length,
    owedToDriversPaise: sumDriverBalances(allDrivers).ownerOwesPaise,
    fuelAlertCount: countOpenFuelAlerts(ledger),
    dueTaskCount: countMaintenanceTasks(ledger).dueTaskCount,
    monthTotals: loadTotals(ledger, getMonthRange(today)),
    outstandingPaise: loadOutstandingDues(ledger).outstandingPaise,
    activeContractCount: countActiveContracts(ledger),
    creditScore: loadCreditAssessment(ledger)?.score ?? null,
    fleetScore: loadFleetScore(ledger)?.score ?? null,
    timer: findWorkTimer(ledger),
  };
}
