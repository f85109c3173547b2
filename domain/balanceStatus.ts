export type BalanceStatus = 'owes' | 'advance' | 'settled';

export function getBalanceStatus(balancePaise: number): BalanceStatus {
  if (balancePaise === 0) return 'settled';
  return balancePaise > 0 ? 'owes' : 'advance';
}
