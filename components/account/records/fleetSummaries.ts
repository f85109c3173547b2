import type { Summarizers } from '@/components/account/records/summary';
import { getImplementName } from '@/components/fleet/implementName';
import { getTaskName } from '@/components/maintenance/taskPresentation';

type FleetEntityType =
  'tractor' | 'implement' | 'fuelFill' | 'fuelAlertDismissal' | 'maintenanceTask' | 'serviceRecord';

export const FLEET_SUMMARIZERS: Summarizers<FleetEntityType> = {
  tractor: (tractor, { format, formatFlag }) => ({
    title: tractor.name,
    values: {
      name: tractor.name,
      hp: format.number(tractor.hp),
      regNo: tractor.regNo,
      hourMeter: format.hours(tractor.initialHourMeter),
      archived: formatFlag(tractor.archived),
    },
  }),
  implement: (implement, { t, formatAmount, formatFlag }) => ({
    title: getImplementName(implement, t),
    values: {
      name: getImplementName(implement, t),
      kind: t(`terms.implementKinds.${implement.kind}`),
      size: implement.size,
      defaultUnit: t(`terms.units.${implement.defaultUnit}`),
      ratePaise: formatAmount(implement.defaultRatePaise),
      archived: formatFlag(implement.archived),
    },
  }),
  fuelFill: (fill, { format, formatFlag, getName }) => ({
    title: getName(fill.tractorId),
    values: {
      tractorId: getName(fill.tractorId),
      date: format.date(fill.date),
      quantity: format.litres(fill.litres),
      ratePaise: format.rupees(fill.pricePerLitrePaise),
      amountPaise: format.rupees(fill.totalPaise),
      hourMeter: fill.hourMeter && format.hours(fill.hourMeter),
      fullTank: formatFlag(fill.fullTank),
      isAfterMissedFill: formatFlag(fill.isAfterMissedFill),
      isNewMeter: formatFlag(fill.isNewMeter),
      dieselSupplier: formatFlag(fill.paymentId !== null),
    },
  }),
  fuelAlertDismissal: (dismissal, { getName }) => ({
    title: getName(dismissal.tractorId),
    values: { tractorId: getName(dismissal.tractorId) },
  }),
  maintenanceTask: (task, { t, format, getName }) => ({
    title: getTaskName(task, t),
    values: {
      name: getTaskName(task, t),
      tractorId: getName(task.tractorId),
      intervalHours: task.intervalHours === null ? null : format.number(task.intervalHours),
      intervalDays: task.intervalDays === null ? null : format.number(task.intervalDays),
      lastDoneAt: format.date(task.lastDoneAt),
      hourMeter: format.hours(task.lastDoneHours),
    },
  }),
  serviceRecord: (service, { format, getName }) => ({
    title: getName(service.taskId),
    values: {
      date: format.date(service.date),
      hourMeter: service.hourMeter && format.hours(service.hourMeter),
    },
  }),
};
