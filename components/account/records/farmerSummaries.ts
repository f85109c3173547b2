import type { Summarizers } from '@/components/account/records/summary';
import { toBusinessDate } from '@/domain/dates';
import { formatPhone } from '@/domain/phone';
import type { Formatter } from '@/i18n/formatter';

function formatInstant(instant: Date, format: Formatter): string {
  return `${format.date(toBusinessDate(instant))}, ${format.time(instant)}`;
}

export const FARMER_SUMMARIZERS: Summarizers<
  'farmer' | 'workSession' | 'payment' | 'farmerAdjustment' | 'contract'
> = {
  farmer: (farmer, { format, formatFlag }) => ({
    title: farmer.name,
    values: {
      name: farmer.name,
      fatherName: farmer.fatherName,
      village: farmer.village,
      phone: farmer.phone && formatPhone(farmer.phone),
      reminderAt: farmer.reminderAt && formatInstant(new Date(farmer.reminderAt), format),
      archived: formatFlag(farmer.archived),
    },
  }),
  workSession: (session, { format, getName }) => ({
    title: getName(session.farmerId),
    values: {
      farmerId: getName(session.farmerId),
      date: format.date(session.date),
      implementId: getName(session.implementId),
      quantity: format.workMeasure(session),
      ratePaise: format.rupees(session.ratePaise),
      amountPaise: format.rupees(session.amountPaise),
      tractorId: getName(session.tractorId),
      driverId: getName(session.driverId),
      contractId: getName(session.contractId),
      note: session.note,
    },
  }),
  payment: (payment, { t, format, getName }) => ({
    title: getName(payment.farmerId),
    values: {
      farmerId: getName(payment.farmerId),
      date: format.date(payment.date),
      amountPaise: format.rupees(payment.amountPaise),
      mode: t(`terms.paymentModes.${payment.mode}`),
      reference: payment.reference,
      contractId: getName(payment.contractId),
    },
  }),
  farmerAdjustment: (adjustment, { t, format, getName }) => ({
    title: getName(adjustment.farmerId),
    values: {
      farmerId: getName(adjustment.farmerId),
      kind: t(`terms.adjustmentKinds.${adjustment.kind}`),
      date: format.date(adjustment.date),
      amountPaise: format.rupees(adjustment.amountPaise),
      note: adjustment.note,
    },
  }),
  contract: (contract, { t, format, formatAmount, formatFlag, getName }) => ({
    title: contract.title,
    values: {
      name: contract.title,
      farmerId: getName(contract.farmerId),
      date: format.date(contract.date),
      // A locked contract's display status depends on its payments, which one version does not include.
      status: t(
        contract.status === 'locked' ? 'account.lockedContract' : `contracts.statuses.${contract.status}`,
      ),
      scope: contract.scope,
      landDescription: contract.landDescription,
      quantity: format.quantity(contract.area, contract.unit),
      amountPaise: format.rupees(contract.totalValuePaise),
      tokenAdvancePaise: format.rupees(contract.tokenAdvancePaise),
      dieselSupplier: formatFlag(contract.dieselSupplier === 'farmer'),
      closureDate: contract.closureDate && format.date(contract.closureDate),
      closingChargePaise: formatAmount(contract.closingChargePaise),
    },
    lines: contract.milestones.map(({ id, title, percent, dueDate, doneDate }) => ({
      key: id,
      label: title,
      value: [
        `${format.decimal(percent)}%`,
        format.date(dueDate),
        ...(doneDate ? [`${t('common.done')} ${format.date(doneDate)}`] : []),
      ].join(' · '),
    })),
  }),
};
