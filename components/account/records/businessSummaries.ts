import type { Summarizers } from '@/components/account/records/summary';
import { formatPhone } from '@/domain/phone';

type BusinessEntityType =
  'profile' | 'driver' | 'driverEntry' | 'shiftSettlement' | 'expense' | 'loan' | 'creditSnapshot';

export const BUSINESS_SUMMARIZERS: Summarizers<BusinessEntityType> = {
  profile: (profile, { format }) => ({
    title: profile.businessName,
    values: {
      name: profile.businessName,
      ownerName: profile.ownerName,
      phone: profile.phone && formatPhone(profile.phone),
      address: profile.address,
      upiId: profile.upiId,
      bighaSquareFeet: profile.bighaSquareFeet === null ? null : format.number(profile.bighaSquareFeet),
    },
  }),
  driver: (driver, { formatAmount, formatFlag }) => ({
    title: driver.name,
    values: {
      name: driver.name,
      phone: driver.phone && formatPhone(driver.phone),
      dailyWagePaise: formatAmount(driver.dailyWagePaise),
      archived: formatFlag(driver.archived),
    },
  }),
  driverEntry: (entry, { t, format, getName }) => ({
    title: getName(entry.driverId),
    values: {
      driverId: getName(entry.driverId),
      kind: t(`drivers.kinds.${entry.kind}`),
      date: format.date(entry.date),
      amountPaise: format.rupees(entry.amountPaise),
      note: entry.note,
    },
  }),
  shiftSettlement: (settlement, { t, format, getName }) => ({
    title: getName(settlement.driverId),
    values: {
      driverId: getName(settlement.driverId),
      tractorId: getName(settlement.tractorId),
      date: format.date(settlement.date),
      cashCollectedPaise: format.rupees(settlement.cashCollectedPaise),
      cashHandedOverPaise: format.rupees(settlement.cashHandedOverPaise),
    },
    lines: [
      ...settlement.collections.map(({ id, farmerId, amountPaise }) => ({
        key: `${id}:${farmerId}`,
        label: getName(farmerId) ?? t('common.farmer'),
        value: format.rupees(amountPaise),
      })),
      ...settlement.expenses.map(({ id, label, category, amountPaise }) => ({
        key: `${id}:${category}`,
        label: t(`terms.expenseCategories.${category}`),
        value: label ? `${label} · ${format.rupees(amountPaise)}` : format.rupees(amountPaise),
      })),
    ],
  }),
  expense: (expense, { t, format, getName }) => ({
    title: t(`terms.expenseCategories.${expense.category}`),
    values: {
      kind: t(`terms.expenseCategories.${expense.category}`),
      date: format.date(expense.date),
      amountPaise: format.rupees(expense.amountPaise),
      tractorId: getName(expense.tractorId),
      driverId: getName(expense.driverId),
      note: expense.note,
    },
  }),
  loan: (loan, { t, format, formatFlag }) => ({
    title: loan.lender,
    values: {
      name: loan.lender,
      instalmentPaise: `${format.rupees(loan.instalmentPaise)} · ${t(`credit.loans.frequencies.${loan.frequency}`)}`,
      outstandingPaise: format.rupees(loan.outstandingPaise),
      isClosed: formatFlag(loan.isClosed),
    },
  }),
  creditSnapshot: (snapshot, { format }) => ({
    values: { date: format.date(snapshot.date), score: format.number(snapshot.score) },
  }),
};
