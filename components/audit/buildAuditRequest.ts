import type { AuditRequest } from '@/api/assistant';
import type { Ledger } from '@/db/ledger';
import { sumDuesWithoutPhone } from '@/db/reports/dues';
import { loadFleetScoreInput } from '@/db/reports/fleetScore';
import { listDrivers } from '@/db/repositories/drivers';
import { listFarmerBalances } from '@/db/repositories/farmerBalances';
import { listOpenFuelAlerts } from '@/db/repositories/fuelAlerts';
import { getProfile } from '@/db/repositories/profile';
import { sumDriverBalances } from '@/domain/driverAccount';
import { calculateFleetScore } from '@/domain/fleetScore';
import type { Language } from '@/domain/language';

/** The limit of `AuditRequest.fuelAlerts` in server/openapi.yaml. */
const MAX_FUEL_ALERT_COUNT = 50;

/** The request holds sums, and the names of one farmer and of tractors. It holds no phone number. */
export function buildAuditRequest(ledger: Ledger, language: Language): AuditRequest {
  const scoreInput = loadFleetScoreInput(ledger);
  const { totals } = scoreInput;
  const [debtor] = listFarmerBalances(ledger, { owesOnly: true, archived: null, limit: 1 }).items;
  return {
    language,
    scoreParts: calculateFleetScore(scoreInput)?.parts ?? [],
    revenuePaise: totals.revenuePaise,
    costsPaise: totals.costsPaise,
    dieselCostPaise: totals.costsByCategory.diesel,
    writeOffsPaise: totals.writeOffsPaise,
    outstandingPaise: scoreInput.outstandingPaise,
    outstandingOver60DaysPaise: scoreInput.outstandingOver60DaysPaise,
    outstandingWithoutPhonePaise: sumDuesWithoutPhone(ledger),
    cashWithDriversPaise: sumDriverBalances(listDrivers(ledger, { includeArchived: true })).driversOwePaise,
    hasUpiId: getProfile(ledger).upiId !== null,
    fuelIntervalCount: scoreInput.fuelIntervalCount,
    overdueTaskCount: scoreInput.overdueTaskCount,
    largestDebtor: debtor && { id: debtor.id, name: debtor.name, amountPaise: debtor.balancePaise },
    fuelAlerts: listOpenFuelAlerts(ledger, { limit: MAX_FUEL_ALERT_COUNT }).map((alert) => ({
      id: alert.tractorId,
      name: alert.tractorName,
      amountPaise: alert.extraPaise,
    })),
  };
}
