import { calculateMilestoneShares } from './contractTerms';
import { type BusinessDate, countDaysBetween } from './dates';
import type { Milestone, Payload, StoredContractStatus } from './entities';
import { sumPaise } from './money';

/** The days past its due date after which an unpaid milestone permits `markDefaulted`. */
export const DEFAULT_THRESHOLD_DAYS = 30;

export type ContractStatus = StoredContractStatus | 'active' | 'completed';
export type MilestoneStatus = 'pending' | 'done' | 'paid' | 'dropped';
export type ContractAction =
  | 'edit'
  | 'lock'
  | 'delete'
  | 'cancel'
  | 'recordToken'
  | 'completeMilestone'
  | 'revertMilestone'
  | 'close'
  | 'markDefaulted'
  | 'reopen';

/** What the farmer's account holds for one contract. */
export interface ContractActivity {
  sessionCount: number;
  /** The sum of the payments that are linked to the contract and to no milestone. */
  tokenPaidPaise: number;
  closingUnpaidPaise: number;
  unpaidPaiseByMilestoneId: ReadonlyMap<string | null, number>;
}

export interface MilestoneState extends Milestone {
  status: MilestoneStatus;
  sharePaise: number;
  /** Billed and not yet covered. */
  unpaidPaise: number;
  /** The days since `dueDate`; 0 until then, and for a paid or dropped milestone. */
  overdueDays: number;
}

export interface ContractState {
  status: ContractStatus;
  milestones: MilestoneState[];
  sessionCount: number;
  /** `done` means that the token is due. */
  tokenStatus: MilestoneStatus;
  tokenUnpaidPaise: number;
  /** The part of the paid token that no billed work has used yet. */
  tokenUnusedPaise: number;
  closingUnpaidPaise: number;
  billedPaise: number;
  unbilledPaise: number;
  unpaidPaise: number;
}

function deriveMilestoneStatus(
  milestone: Milestone,
  unpaidPaise: number,
  storedStatus: StoredContractStatus,
): MilestoneStatus {
  if (milestone.doneDate !== null) return unpaidPaise > 0 ? 'done' : 'paid';
  return storedStatus === 'draft' || storedStatus === 'locked' ? 'pending' : 'dropped';
}

function deriveMilestoneStates(
  contract: Payload<'contract'>,
  activity: ContractActivity,
  today: BusinessDate,
): MilestoneState[] {
  return calculateMilestoneShares(contract).map((milestone) => {
    const unpaidPaise = activity.unpaidPaiseByMilestoneId.get(milestone.id) ?? 0;
    const status = deriveMilestoneStatus(milestone, unpaidPaise, contract.status);
    const isOpen = status === 'done' || (status === 'pending' && contract.status === 'locked');
    const overdueDays = isOpen ? Math.max(0, countDaysBetween(milestone.dueDate, today)) : 0;
    return { ...milestone, status, unpaidPaise, overdueDays };
  });
}

function deriveContractStatus(
  storedStatus: StoredContractStatus,
  milestones: MilestoneState[],
  tokenPaidPaise: number,
): ContractStatus {
  if (storedStatus !== 'locked') return storedStatus;
  if (milestones.length > 0 && milestones.every(({ status }) => status === 'paid')) return 'completed';
  return tokenPaidPaise > 0 ? 'active' : 'locked';
}

function deriveTokenStatus({ status }: Payload<'contract'>, tokenUnpaidPaise: number): MilestoneStatus {
  if (status === 'draft') return 'pending';
  if (status === 'cancelled') return 'dropped';
  if (tokenUnpaidPaise === 0) return 'paid';
  return status === 'locked' ? 'done' : 'dropped';
}

export function calculateBilledPaise(contract: Payload<'contract'>): number {
  return (
    sumPaise(contract.milestones.map(({ billedPaise }) => billedPaise ?? 0)) +
    (contract.closingChargePaise ?? 0)
  );
}

export function deriveContractState(
  contract: Payload<'contract'>,
  activity: ContractActivity,
  today: BusinessDate,
): ContractState {
  const { sessionCount, tokenPaidPaise, closingUnpaidPaise } = activity;
  const milestones = deriveMilestoneStates(contract, activity, today);
  const billedPaise = calculateBilledPaise(contract);
  const unpaidPaise = sumPaise(milestones.map((milestone) => milestone.unpaidPaise)) + closingUnpaidPaise;
  // The token is part of the price, so paid work also settles the rest of a partly paid token.
  const tokenSettledPaise = tokenPaidPaise > 0 ? Math.max(tokenPaidPaise, billedPaise - unpaidPaise) : 0;
  const tokenUnpaidPaise = Math.max(0, contract.tokenAdvancePaise - tokenSettledPaise);
  return {
    status: deriveContractStatus(contract.status, milestones, tokenPaidPaise),
    milestones,
    sessionCount,
    tokenStatus: deriveTokenStatus(contract, tokenUnpaidPaise),
    tokenUnpaidPaise,
    tokenUnusedPaise: Math.max(0, tokenPaidPaise - billedPaise),
    closingUnpaidPaise,
    billedPaise,
    unbilledPaise: contract.totalValuePaise - billedPaise,
    unpaidPaise,
  };
}

/** `lock` is listed for every draft; `listLockViolations` decides whether it can succeed. */
export function listContractActions(state: ContractState): ContractAction[] {
  const isInDefault = state.milestones.some(({ overdueDays }) => overdueDays >= DEFAULT_THRESHOLD_DAYS);
  const defaultActions: ContractAction[] = isInDefault ? ['markDefaulted'] : [];
  const tokenActions: ContractAction[] = state.tokenUnpaidPaise > 0 ? ['recordToken'] : [];

  switch (state.status) {
    case 'draft':
      return ['lock', 'edit', 'cancel', 'delete'];
    case 'locked':
      // Cancelling bills nothing, so a contract with recorded work is closed instead.
      return state.billedPaise > 0 || state.sessionCount > 0
        ? ['recordToken', 'revertMilestone', 'close', ...defaultActions]
        : ['recordToken', 'cancel', ...defaultActions];
    case 'active':
      return [...tokenActions, 'completeMilestone', 'revertMilestone', 'close', ...defaultActions];
    case 'completed':
      return ['revertMilestone'];
    case 'closed':
    case 'defaulted':
      return ['reopen'];
    case 'cancelled':
      return ['delete'];
  }
}
