import { calculateBilledPaise, type ContractState, listContractActions } from './contractState';
import { calculateMilestoneShares, listLockViolations } from './contractTerms';
import type { BusinessDate } from './dates';
import type { Payload } from './entities';
import { roundDownToRupee } from './money';
import { clampRatio } from './ratio';

type ContractPayload = Payload<'contract'>;

export interface ClosureTransition {
  action: 'close' | 'markDefaulted';
  date: BusinessDate;
  /** The value of the work that is done and not yet billed. */
  closingChargePaise: number;
}

export type ContractTransition =
  | { action: 'lock' | 'cancel' | 'reopen' }
  | { action: 'completeMilestone'; milestoneId: string; date: BusinessDate }
  | { action: 'revertMilestone'; milestoneId: string }
  | ClosureTransition;

function lockContract(contract: ContractPayload): ContractPayload {
  const violations = listLockViolations(contract);
  if (violations.length > 0) throw new Error(`Cannot lock the contract: ${violations.join(', ')}`);
  return { ...contract, status: 'locked' };
}

/** A `doneDate` bills the milestone's share; `null` removes the charge. */
function setMilestoneDoneDate(
  contract: ContractPayload,
  milestoneId: string,
  doneDate: BusinessDate | null,
): ContractPayload {
  const share = calculateMilestoneShares(contract).find(({ id }) => id === milestoneId);
  if (!share) throw new Error(`milestoneId ${milestoneId} is not in the contract`);
  const billedPaise = doneDate === null ? null : share.sharePaise;
  const milestones = contract.milestones.map((milestone) =>
    milestone.id === milestoneId ? { ...milestone, doneDate, billedPaise } : milestone,
  );
  return { ...contract, milestones };
}

function closeContract(
  contract: ContractPayload,
  { action, date, closingChargePaise }: ClosureTransition,
): ContractPayload {
  if (calculateBilledPaise(contract) + closingChargePaise > contract.totalValuePaise) {
    throw new RangeError('closingChargePaise exceeds the unbilled part of totalValuePaise');
  }
  return {
    ...contract,
    status: action === 'close' ? 'closed' : 'defaulted',
    closureDate: date,
    closingChargePaise,
  };
}

/** Returns the contract after `transition`. Throws when `state` does not allow `transition.action`. */
export function applyContractTransition(
  contract: ContractPayload,
  state: ContractState,
  transition: ContractTransition,
): ContractPayload {
  if (!listContractActions(state).includes(transition.action)) {
    throw new Error(`Action "${transition.action}" is not allowed in contract status "${state.status}"`);
  }

  switch (transition.action) {
    case 'lock':
      return lockContract(contract);
    case 'cancel':
      return { ...contract, status: 'cancelled' };
    case 'reopen':
      return { ...contract, status: 'locked', closureDate: null, closingChargePaise: null };
    case 'completeMilestone':
      return setMilestoneDoneDate(contract, transition.milestoneId, transition.date);
    case 'revertMilestone':
      return setMilestoneDoneDate(contract, transition.milestoneId, null);
    case 'close':
    case 'markDefaulted':
      return closeContract(contract, transition);
  }
}

/** Values `progressRatio` of the contract in whole rupees, less what is already billed. */
export function estimateClosingChargePaise(contract: ContractPayload, progressRatio: number): number {
  const workValuePaise = roundDownToRupee(contract.totalValuePaise * clampRatio(progressRatio));
  return Math.max(0, workValuePaise - calculateBilledPaise(contract));
}
