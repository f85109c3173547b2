import { DEMO_TRACTOR_IDS } from '@/dev/demo/ids';
import { deriveImplementId } from '@/domain/ids';
import type { ScreenState } from '@/e2e/catalogue';
import { saveTractor } from '@/e2e/driver/fleetRecords';

const tractorId = DEMO_TRACTOR_IDS.swaraj;

export const SCREEN_STATES: ScreenState[] = [
  { name: 'fleet-tractors', arrange: (app) => app.navigate('Fleet') },
  { name: 'fleet-empty', ledger: 'empty', arrange: (app) => app.navigate('Fleet') },
  ...(['demo', 'empty'] as const).map((ledger): ScreenState => ({
    name: ledger === 'demo' ? 'fleet-implements' : 'fleet-implements-without-rates',
    ledger,
    arrange: async (app) => {
      await app.navigate('Fleet');
      await app.press(app.t('fleet.implements'));
    },
  })),
  { name: 'tractor-default', arrange: (app) => app.navigate('Tractor', { tractorId }) },
  { name: 'tractor-not-found', ledger: 'empty', arrange: (app) => app.navigate('Tractor', { tractorId }) },
  ...[false, true].map((archived): ScreenState => ({
    name: archived ? 'tractor-archived' : 'tractor-new',
    ledger: 'empty',
    arrange: async (app) => app.navigate('Tractor', { tractorId: await saveTractor(app, { archived }) }),
  })),
  {
    name: 'tractor-form-invalid',
    ledger: 'empty',
    arrange: async (app) => {
      await app.navigate('TractorForm');
      await app.fill(app.t('fleet.hourMeter'), '1850');
      await app.press(app.t('common.save'));
    },
  },
  { name: 'tractor-form-edit', arrange: (app) => app.navigate('TractorForm', { tractorId }) },
  { name: 'implement-form-new', ledger: 'empty', arrange: (app) => app.navigate('ImplementForm') },
  {
    name: 'implement-form-edit',
    arrange: (app) => app.navigate('ImplementForm', { implementId: deriveImplementId('rotavator') }),
  },
];
