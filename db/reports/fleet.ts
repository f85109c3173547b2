import type { Ledger } from '@/db/ledger';
import { listTractorProfits, type TractorProfit } from '@/db/reports/breakdowns';
import { listEngineHours } from '@/db/repositories/engineHours';
import {
  countOpenFuelAlertsByTractor,
  listOpenFuelAlerts,
  type FuelAlert,
} from '@/db/repositories/fuelAlerts';
import { listTaskStatusesAtHours, type TaskStatus } from '@/db/repositories/maintenanceTasks';
import { listTractors, listTractorSummaries, type TractorSummary } from '@/db/repositories/tractors';
import { getMonthRange, type BusinessDate } from '@/domain/dates';

export interface TractorOverview extends TractorSummary {
  mostUrgentTask: TaskStatus | null;
  openAlertCount: number;
}

export interface TractorReport {
  tractor: TractorOverview;
  monthProfit: Pick<TractorProfit, 'revenuePaise' | 'costsPaise' | 'netProfitPaise'>;
  latestAlert: FuelAlert | null;
}

/** Includes archived tractors, which report no task and no alert. */
export function listTractorOverviews(ledger: Ledger): TractorOverview[] {
  const fleetHours = listEngineHours(ledger, listTractors(ledger));
  const activeFleetHours = fleetHours.filter(({ tractor }) => !tractor.archived);
  const taskStatuses = listTaskStatusesAtHours(ledger, activeFleetHours);
  const alertCounts = countOpenFuelAlertsByTractor(ledger);
  return listTractorSummaries(ledger, fleetHours).map((tractor) => ({
    ...tractor,
    mostUrgentTask: taskStatuses.find((status) => status.tractor.id === tractor.id) ?? null,
    openAlertCount: alertCounts.find(({ tractorId }) => tractorId === tractor.id)?.alertCount ?? 0,
  }));
}

export function loadTractorReport(
  ledger: Ledger,
  tractorId: string,
  today: BusinessDate,
): TractorReport | null {
  const tractor = listTractorOverviews(ledger).find(({ id }) => id === tractorId);
  if (!tractor) return null;
  const monthProfit = listTractorProfits(ledger, getMonthRange(today)).find(
    (row) => row.tractorId === tractorId,
  );
  return {
    tractor,
    monthProfit: monthProfit ?? { revenuePaise: 0, costsPaise: 0, netProfitPaise: 0 },
    latestAlert: listOpenFuelAlerts(ledger, { tractorId, limit: 1 })[0] ?? null,
  };
}
