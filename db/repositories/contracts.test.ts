import { deleteRecord } from '@/db/records';
import { loadProfitByTractor } from '@/db/reports/breakdowns';
import { loadTotals } from '@/db/reports/totals';
import { ALL_TIME } from '@/domain/aging';
import { addContract, addPayment, addSession, addTractor } from '@/test/builders';
import { createTestLedger, TEST_TODAY } from '@/test/createTestLedger';

import {
  findContractDetails,
  getRefundablePaise,
  listContractPayables,
  listLinkableContracts,
  saveContractDraft,
  transitionContract,
} from './contracts';
import { countActiveContracts, listContracts } from './contractSummaries';
import { findFarmerBalance } from './farmerBalances';

/** Stores a contract of ₹1,00,000 at 50/50, and the payment of its ₹20,000 token. */
function setUpActiveContract(overrides = {}) {
  const ledger = createTestLedger();
  const contract = addContract(ledger, { status: 'locked', ...overrides });
  const { id: contractId, farmerId, milestones } = contract;
  const token = addPayment(ledger, { farmerId, contractId, amountPaise: 2_000_000 });
  return {
    ledger,
    contract,
    contractId,
    farmerId,
    token,
    getDetails: () => findContractDetails(ledger, contractId),
    getBalancePaise: () => findFarmerBalance(ledger, farmerId).balancePaise,
    completeMilestone: (index) =>
      transitionContract(ledger, contractId, {
        action: 'completeMilestone',
        milestoneId: milestones[index].id,
        date: TEST_TODAY,
      }),
    closeContract: (closingChargePaise, action = 'close') =>
      transitionContract(ledger, contractId, { action, date: TEST_TODAY, closingChargePaise }),
  };
}

describe('contract billing', () => {
  it('holds the token as an advance of ₹20,000', () => {
    expect(setUpActiveContract().getBalancePaise()).toBe(-2_000_000);
  });

  it('leaves ₹30,000 due after the first milestone', () => {
    const { completeMilestone, getBalancePaise } = setUpActiveContract();

    completeMilestone(0);

    expect(getBalancePaise()).toBe(3_000_000);
  });

  it('bills a milestone once when it is completed twice', () => {
    const { completeMilestone, getBalancePaise } = setUpActiveContract();

    completeMilestone(0);
    completeMilestone(0);

    expect(getBalancePaise()).toBe(3_000_000);
  });

  it('removes the charge of a reverted milestone', () => {
    const { ledger, contract, completeMilestone, getBalancePaise } = setUpActiveContract();
    completeMilestone(0);

    transitionContract(ledger, contract.id, {
      action: 'revertMilestone',
      milestoneId: contract.milestones[0].id,
    });

    expect(getBalancePaise()).toBe(-2_000_000);
  });

  it('bills nothing for a linked session', () => {
    const { ledger, farmerId, contractId } = setUpActiveContract();

    addSession(ledger, { farmerId, contractId });

    expect(loadTotals(ledger, ALL_TIME).revenuePaise).toBe(0);
  });
});

describe('derived contract status', () => {
  it('returns to locked when the token payment is deleted', () => {
    const { ledger, token, getDetails } = setUpActiveContract();

    deleteRecord(ledger, 'payment', token.id);

    expect(getDetails().state.status).toBe('locked');
  });

  it('is completed only while the final payment exists', () => {
    const { ledger, farmerId, completeMilestone, getDetails } = setUpActiveContract();
    completeMilestone(0);
    completeMilestone(1);

    const finalPayment = addPayment(ledger, { farmerId, amountPaise: 8_000_000 });
    expect(getDetails().state.status).toBe('completed');

    deleteRecord(ledger, 'payment', finalPayment.id);
    expect(getDetails().state.status).toBe('active');
  });

  it('counts only active contracts', () => {
    const { ledger } = setUpActiveContract();
    addContract(ledger, { status: 'locked' });
    addContract(ledger, { status: 'draft' });

    expect(countActiveContracts(ledger)).toBe(1);
  });
});

describe('contract closure', () => {
  it('leaves a refund of ₹8,000 after ₹12,000 of work', () => {
    const { closeContract, getBalancePaise } = setUpActiveContract();

    closeContract(1_200_000);

    expect(getBalancePaise()).toBe(-800_000);
  });

  it("does not offer to refund the token of the farmer's next contract", () => {
    const { ledger, farmerId, closeContract } = setUpActiveContract();
    closeContract(1_200_000);

    const contractId = addContract(ledger, { farmerId, status: 'locked' }).id;
    addPayment(ledger, { farmerId, contractId, amountPaise: 2_000_000 });

    expect(getRefundablePaise(ledger, farmerId)).toBe(800_000);
  });

  it('leaves ₹20,000 due after ₹40,000 of work', () => {
    const { closeContract, getDetails } = setUpActiveContract();

    closeContract(4_000_000);

    expect(getDetails().state).toMatchObject({ status: 'closed', unpaidPaise: 2_000_000 });
  });

  it('charges the unbilled work of a defaulted contract', () => {
    const { ledger, closeContract, getDetails } = setUpActiveContract();
    ledger.setNow('2026-07-15');

    closeContract(4_000_000, 'markDefaulted');

    expect(getDetails().state).toMatchObject({ status: 'defaulted', unpaidPaise: 2_000_000 });
  });

  it('rejects a closing charge above the unbilled value', () => {
    const { completeMilestone, closeContract } = setUpActiveContract();
    completeMilestone(0);

    expect(() => closeContract(5_000_001)).toThrow('closingChargePaise exceeds');
  });

  it('removes the closing charge when the contract is reopened', () => {
    const { ledger, contractId, closeContract, getDetails } = setUpActiveContract();
    closeContract(4_000_000);

    transitionContract(ledger, contractId, { action: 'reopen' });

    expect(getDetails().state).toMatchObject({ status: 'active', billedPaise: 0 });
  });
});

describe('contract guards', () => {
  it('rejects an edit of locked terms', () => {
    const { ledger, contract } = setUpActiveContract();

    expect(() => saveContractDraft(ledger, { ...contract, totalValuePaise: 1 }, contract.id)).toThrow(
      'read-only',
    );
  });

  it('rejects locking without a token', () => {
    const ledger = createTestLedger();
    const { id } = addContract(ledger, { tokenAdvancePaise: 0 });

    expect(() => transitionContract(ledger, id, { action: 'lock' })).toThrow('tokenMissing');
  });

  it('rejects cancelling an active contract', () => {
    const { ledger, contractId } = setUpActiveContract();

    expect(() => transitionContract(ledger, contractId, { action: 'cancel' })).toThrow('not allowed');
  });
});

describe('contract progress', () => {
  it("sums the linked sessions that use the contract's unit, without floating-point error", () => {
    const { ledger, farmerId, contractId, getDetails } = setUpActiveContract();
    addSession(ledger, { farmerId, contractId, quantity: '0.1' });
    addSession(ledger, { farmerId, contractId, quantity: '0.2' });
    addSession(ledger, { farmerId, contractId, quantity: '5', unit: 'trip' });

    expect(getDetails().progress.quantity).toBe('0.3');
  });

  it('measures an hourly contract by duration', () => {
    const { ledger, farmerId, contractId, getDetails } = setUpActiveContract({ unit: 'hour', area: '10' });
    addSession(ledger, { farmerId, contractId, durationMinutes: 150 });

    expect(getDetails().progress.ratio).toBe(0.25);
  });
});

describe('contract lists', () => {
  it('pages contracts newest first', () => {
    const ledger = createTestLedger();
    for (const date of ['2026-01-01', '2026-03-01', '2026-02-01']) addContract(ledger, { date });

    const firstPage = listContracts(ledger, { limit: 2 });
    const secondPage = listContracts(ledger, { cursor: firstPage.nextCursor });

    const dates = [...firstPage.items, ...secondPage.items].map(({ contract }) => contract.date);
    expect(dates).toEqual(['2026-03-01', '2026-02-01', '2026-01-01']);
  });

  it('lists an unpaid token as payable', () => {
    const ledger = createTestLedger();
    const { farmerId } = addContract(ledger, { status: 'locked' });

    expect(listContractPayables(ledger, farmerId)).toMatchObject([
      { milestoneId: null, unpaidPaise: 2_000_000 },
    ]);
  });

  it('lists the remainder of a done milestone as payable', () => {
    const { ledger, farmerId, completeMilestone } = setUpActiveContract();
    completeMilestone(0);

    expect(listContractPayables(ledger, farmerId)).toMatchObject([
      { milestoneTitle: 'First half', unpaidPaise: 3_000_000 },
    ]);
  });

  it('offers a closed contract only to a session that is already linked to it', () => {
    const { ledger, farmerId, contractId, closeContract } = setUpActiveContract();
    closeContract(0);

    expect(listLinkableContracts(ledger, farmerId, null)).toEqual([]);
    expect(listLinkableContracts(ledger, farmerId, contractId)).toMatchObject([{ id: contractId }]);
  });
});

describe('contract revenue by tractor', () => {
  it('goes to the only tractor that did the work', () => {
    const { ledger, farmerId, contractId, completeMilestone } = setUpActiveContract();
    const tractorId = addTractor(ledger).id;
    addSession(ledger, { farmerId, contractId, tractorId });

    completeMilestone(0);

    expect(loadProfitByTractor(ledger, ALL_TIME)).toMatchObject([{ tractorId, revenuePaise: 5_000_000 }]);
  });

  it('goes to no tractor when two shared the work', () => {
    const { ledger, farmerId, contractId, completeMilestone } = setUpActiveContract();
    addSession(ledger, { farmerId, contractId, tractorId: addTractor(ledger).id });
    addSession(ledger, { farmerId, contractId, tractorId: addTractor(ledger).id });

    completeMilestone(0);

    expect(loadProfitByTractor(ledger, ALL_TIME)[0]).toMatchObject({
      tractorId: null,
      revenuePaise: 5_000_000,
    });
  });
});
