import { buildContractPayload, buildMilestones } from '@/test/contractBuilders';

import { deriveContractState, listContractActions } from './contractState';

const [FIRST, SECOND] = buildMilestones(['50', '50']);
const DONE = { doneDate: '2026-11-08', billedPaise: 5_000_000 };

function deriveState({
  sessionCount = 0,
  tokenPaidPaise = 2_000_000,
  unpaid = {},
  today = '2026-11-09',
  ...overrides
}) {
  const activity = {
    sessionCount,
    tokenPaidPaise,
    closingUnpaidPaise: 0,
    unpaidPaiseByMilestoneId: new Map(Object.entries<number>(unpaid)),
  };
  return deriveContractState(buildContractPayload({ status: 'locked', ...overrides }), activity, today);
}

describe('deriveContractState', () => {
  it('stays locked until a token payment is recorded', () => {
    expect(deriveState({ tokenPaidPaise: 0 }).status).toBe('locked');
  });

  it('becomes active with a partial token and keeps the rest payable', () => {
    expect(deriveState({ tokenPaidPaise: 1_500_000 })).toMatchObject({
      status: 'active',
      tokenUnpaidPaise: 500_000,
    });
  });

  it('settles the rest of a partial token with a paid milestone', () => {
    const state = deriveState({ tokenPaidPaise: 1_500_000, milestones: [{ ...FIRST, ...DONE }, SECOND] });

    expect(state).toMatchObject({ tokenStatus: 'paid', tokenUnpaidPaise: 0 });
  });

  it('keeps a milestone done while a remainder is unpaid', () => {
    const { milestones } = deriveState({
      milestones: [{ ...FIRST, ...DONE }, SECOND],
      unpaid: { [FIRST.id]: 1 },
    });

    expect(milestones.map(({ status }) => status)).toEqual(['done', 'pending']);
  });

  it('completes when every milestone is done and covered', () => {
    expect(
      deriveState({
        milestones: [
          { ...FIRST, ...DONE },
          { ...SECOND, ...DONE },
        ],
      }).status,
    ).toBe('completed');
  });

  it('drops the pending milestones of a closed contract', () => {
    const { milestones } = deriveState({ status: 'closed', milestones: [{ ...FIRST, ...DONE }, SECOND] });

    expect(milestones.map(({ status }) => status)).toEqual(['paid', 'dropped']);
  });

  it('counts no overdue days for a draft', () => {
    expect(deriveState({ status: 'draft', today: '2027-01-01' }).milestones[0].overdueDays).toBe(0);
  });
});

describe('listContractActions', () => {
  it.each(['draft', 'locked'])('allows cancelling a %s contract', (status) => {
    expect(listContractActions(deriveState({ status, tokenPaidPaise: 0 }))).toContain('cancel');
  });

  it('does not allow cancelling an active contract', () => {
    expect(listContractActions(deriveState({}))).not.toContain('cancel');
  });

  it('does not allow cancelling billed work after the token payment is deleted', () => {
    const state = deriveState({ tokenPaidPaise: 0, milestones: [{ ...FIRST, ...DONE }, SECOND] });

    expect(listContractActions(state)).not.toContain('cancel');
  });

  it('offers closing instead of cancelling once a session is linked', () => {
    const state = deriveState({ tokenPaidPaise: 0, sessionCount: 1 });

    expect(listContractActions(state)).toEqual(['recordToken', 'revertMilestone', 'close']);
  });

  it('does not allow editing locked terms', () => {
    expect(listContractActions(deriveState({ tokenPaidPaise: 0 }))).not.toContain('edit');
  });

  it('does not allow defaulting 29 days after a due date', () => {
    expect(listContractActions(deriveState({ today: '2026-12-09' }))).not.toContain('markDefaulted');
  });

  it('allows defaulting 30 days after the due date of an unpaid milestone', () => {
    expect(listContractActions(deriveState({ today: '2026-12-10' }))).toContain('markDefaulted');
  });

  it('does not allow defaulting on a paid milestone', () => {
    const milestones = [
      { ...FIRST, ...DONE },
      { ...SECOND, dueDate: '2027-01-01' },
    ];

    expect(listContractActions(deriveState({ milestones, today: '2026-12-31' }))).not.toContain(
      'markDefaulted',
    );
  });
});
