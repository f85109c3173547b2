import { useNavigation } from '@react-navigation/native';

import { parsePayload } from '@/db/payloads';
import type { SyncRecord } from '@/db/syncRecords';
import type { EntityType } from '@/domain/entities';

/** Returns a function that opens a record's form or, where it has none of its own, the screen that lists it. */
export function useRecordEditor(): (record: SyncRecord) => void {
  const { navigate } = useNavigation();

  return ({ id, entityType, payload }) => {
    const editors: Record<EntityType, () => void> = {
      profile: () => navigate('ProfileForm'),
      farmer: () => navigate('FarmerForm', { farmerId: id }),
      tractor: () => navigate('TractorForm', { tractorId: id }),
      implement: () => navigate('ImplementForm', { implementId: id }),
      driver: () => navigate('DriverForm', { driverId: id }),
      workSession: () => navigate('SessionForm', { sessionId: id }),
      payment: () => navigate('PaymentForm', { paymentId: id }),
      farmerAdjustment: () =>
        navigate('FarmerLedger', { farmerId: parsePayload('farmerAdjustment', payload).farmerId }),
      fuelFill: () => navigate('FuelFillForm', { fillId: id }),
      fuelAlertDismissal: () => navigate('Fuel'),
      maintenanceTask: () => navigate('MaintenanceTask', { taskId: id }),
      serviceRecord: () =>
        navigate('ServiceForm', { serviceId: id, taskId: parsePayload('serviceRecord', payload).taskId }),
      expense: () => navigate('ExpenseForm', { expenseId: id }),
      shiftSettlement: () => navigate('SettlementForm', { settlementId: id }),
      driverEntry: () => navigate('DriverEntryForm', { entryId: id }),
      contract: () => navigate('Contract', { contractId: id }),
      loan: () => navigate('CreditDossier'),
      creditSnapshot: () => navigate('CreditDossier'),
    };
    editors[entityType]();
  };
}
