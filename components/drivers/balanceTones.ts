import type { StatusTone } from '@/components/common/theme';
import type { DriverBalanceState } from '@/domain/driverAccount';

/** As on a farmer's ledger, `danger` marks money that is due to the owner. */
export const DRIVER_BALANCE_TONES: Record<DriverBalanceState, StatusTone> = {
  ownerOwes: 'warning',
  driverOwes: 'danger',
  settled: 'neutral',
};
