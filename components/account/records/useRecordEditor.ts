import { useNavigation } from '@react-navigation/native';

import { parsePayload } from '@/db/payloads';
import type { EntityType } from '@/domain/entities';
import type { UnresolvedRecord } from '@/sync/unresolvedRecords';

/** Returns a function that opens a rejected record's form or, if it is not always editable, the screen that shows it. */
export function useRecordEditor(): (issue: UnresolvedRecord) => void {
  const { navigate } = useNavigation();

  function openProfileForm(fieldPath: string | null): void {
    if (fieldPath === 'payload.upiId') navigate('UpiIdForm');
    else if (fieldPath === 'payload.bighaSquareFeet') navigate('BighaSizeForm');
    else navigate('ProfileForm');
  }

  return ({ record: { id, entityType, payload }, rejectedFieldPath }) => {
    const editors: Record<EntityType, () => void> = {
      profile: () => openProfileForm(rejectedFieldPath),
      farmer: () => navigate('FarmerForm', { farmerId: id }),
      tractor: () => navigate('TractorForm', { tractorId: id }),
      implement: () => navigate('ImplementForm', { implementId: id }),
      driver: () => navigate('DriverForm', { driverId: id }),
      workSession: () => navigate('SessionForm', { sessionId: id }),
      payment: () => navigate('PaymentForm', { paymentId: id }),
      farmerAdjustment: () => navigate('AdjustmentForm', { adjustmentId: id }),
      fuelFill: () => navigate('FuelFillForm', { fillId: id }),
      fuelAlertDismissal: () => navigate('Fuel'),
      maintenanceTask: () =>
        navigate('MaintenanceTaskForm', {
          taskId: id,
          tractorId: parsePayload('maintenanceTask', payload).tractorId,
        }),
      serviceRecord: () =>
        navigate('ServiceForm', { serviceId: id, taskId: parsePayload('serviceRecord', payload).taskId }),
      expense: () => navigate('ExpenseForm', { expenseId: id }),
      shiftSettlement: () => navigate('SettlementForm', { settlementId: id }),
      driverEntry: () => navigate('DriverEntryForm', { entryId: id }),
      contract: () => navigate('Contract', { contractId: id }),
      loan: () => navigate('LoanForm', { loanId: id }),
      creditSnapshot: () => navigate('CreditDossier'),
    };
    editors[entityType]();
  };
}
