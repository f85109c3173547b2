import { deriveDemoId } from '@/dev/demo/ids';
import type { ContractStatus } from '@/domain/contractState';
import type { StoredContractStatus } from '@/domain/entities';
import type { ScreenState } from '@/e2e/catalogue';
import { type AppDriver, TODAY } from '@/e2e/driver/AppDriver';
import { buildContractPayload } from '@/test/contractBuilders';

const DEMO_STATUSES = ['draft', 'locked', 'active', 'completed', 'closed'] as const;

function openContract(app: AppDriver, status: ContractStatus) {
  return app.navigate('Contract', { contractId: deriveDemoId(`contract-${status}`) });
}

async function reduceDraftPercents(app: AppDriver) {
  await openContract(app, 'draft');
  await app.press(app.t('common.edit'));
  await app.fill(app.t('contracts.milestones.percent'), '10');
}

async function openMenu(app: AppDriver) {
  await openContract(app, 'active');
  await app.press(app.t('common.more'));
}

async function openEndedContract(app: AppDriver, status: StoredContractStatus, closingChargePaise: number) {
  const contractId = deriveDemoId(`contract-${status}`);
  const payload = buildContractPayload({ status, closureDate: TODAY, closingChargePaise });
  const { farmerId, date, tokenAdvancePaise } = payload;
  await app.saveRecords([
    { type: 'farmer', id: farmerId, payload: { name: 'Ramesh Yadav', archived: false } },
    { type: 'contract', id: contractId, payload },
    {
      type: 'payment',
      payload: { farmerId, contractId, date, mode: 'cash', amountPaise: tokenAdvancePaise },
    },
  ]);
  await openContract(app, status);
}

export const SCREEN_STATES: ScreenState[] = [
  { name: 'contracts-list', arrange: (app) => app.navigate('Contracts') },
  { name: 'contracts-empty', ledger: 'empty', arrange: (app) => app.navigate('Contracts') },
  ...DEMO_STATUSES.map((status) => ({
    name: `contract-${status}`,
    arrange: (app: AppDriver) => openContract(app, status),
  })),
  {
    name: 'contract-refund-due',
    ledger: 'empty',
    arrange: (app) => openEndedContract(app, 'closed', 1_200_000),
  },
  {
    name: 'contract-defaulted',
    ledger: 'empty',
    arrange: (app) => openEndedContract(app, 'defaulted', 4_000_000),
  },
  { name: 'contract-form-new', ledger: 'empty', arrange: (app) => app.navigate('ContractForm') },
  { name: 'contract-form-milestones', arrange: reduceDraftPercents },
  {
    name: 'contract-form-invalid',
    ledger: 'empty',
    arrange: async (app) => {
      await app.navigate('ContractForm');
      await app.press(app.t('common.save'));
    },
  },
  {
    name: 'contract-lock-disabled',
    arrange: async (app) => {
      await reduceDraftPercents(app);
      await app.press(app.t('common.save'));
    },
  },
  { name: 'contract-menu', arrange: openMenu },
  {
    name: 'contract-closure',
    arrange: async (app) => {
      await openMenu(app);
      await app.press(app.t('contracts.actions.close'));
    },
  },
  {
    name: 'contract-milestone-completion',
    arrange: async (app) => {
      await openContract(app, 'active');
      await app.press(app.t('contracts.actions.completeMilestone'));
    },
  },
  {
    name: 'contract-agreement',
    arrange: async (app) => {
      await openContract(app, 'locked');
      await app.press(app.t('contracts.agreement.title'));
    },
  },
];
