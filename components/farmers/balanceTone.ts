import type { StatusTone } from '@/components/common/theme';
import type { BalanceStatus } from '@/domain/balanceStatus';

export const BALANCE_TONES: Record<BalanceStatus, StatusTone> = {
  owes: 'danger',
  advance: 'success',
  settled: 'neutral',
};
