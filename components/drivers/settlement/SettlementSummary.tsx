import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { useIsNarrowLayout } from '@/components/common/hooks/useIsNarrowLayout';
import { useLocalizer } from '@/components/common/hooks/useLocalizer';
import { TONE_BACKGROUND_CLASSES } from '@/components/common/theme';
import { DRIVER_BALANCE_TONES } from '@/components/drivers/balanceTones';
import { describeDriverBalance } from '@/documents/driverEntryText';
import {
  calculateShiftChangePaise,
  calculateShiftNetPaise,
  getDriverBalanceState,
  sumLinesPaise,
} from '@/domain/driverAccount';

import type { SettlementForm } from './settlementSchema';
import { useTypedShift } from './useTypedShift';

/** Who owes whom for this shift, as the owner types. */
export function SettlementSummary({ form }: { form: SettlementForm }): ReactElement {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const isNarrow = useIsNarrowLayout();
  const shift = useTypedShift(form);
  const changePaise = calculateShiftChangePaise(shift) + shift.wagePaise;
  const tone = DRIVER_BALANCE_TONES[getDriverBalanceState(changePaise)];
  const adjustments = [
    shift.cashHandedOverPaise > 0 &&
      t('drivers.amounts.handedOver', { amount: format.rupees(shift.cashHandedOverPaise) }),
    shift.wagePaise > 0 && t('drivers.amounts.wage', { amount: format.rupees(shift.wagePaise) }),
  ].filter(Boolean);

  return (
    <View accessible aria-live="polite" className={`rounded-2xl px-3 py-2 ${TONE_BACKGROUND_CLASSES[tone]}`}>
      <AppText variant={isNarrow ? 'strong' : 'heading'} tone={tone} className="text-center">
        {describeDriverBalance(changePaise, localizer)}
      </AppText>
      <AppText variant="caption" className="text-center">
        {t('drivers.settlement.net', {
          collected: format.rupees(shift.cashCollectedPaise),
          spent: format.rupees(sumLinesPaise(shift.expenses)),
          net: format.rupees(calculateShiftNetPaise(shift)),
        })}
      </AppText>
      {adjustments.length > 0 && (
        <AppText variant="caption" className="text-center">
          {adjustments.join(' · ')}
        </AppText>
      )}
    </View>
  );
}
