import { saveRecord, updateRecord } from '@/db/records';
import type { DemoContext } from '@/dev/demo/context';
import { DEMO_TRACTOR_IDS } from '@/dev/demo/ids';
import { BUILT_IN_IMPLEMENT_KINDS, type Unit } from '@/domain/entities';
import { deriveImplementId } from '@/domain/ids';

export type DemoImplementKind = (typeof BUILT_IN_IMPLEMENT_KINDS)[number];

export const DEMO_PRICES: Record<DemoImplementKind, { unit: Unit; ratePaise: number }> = {
  rotavator: { unit: 'acre', ratePaise: 120_000 },
  cultivator: { unit: 'acre', ratePaise: 80_000 },
  trolley: { unit: 'trip', ratePaise: 50_000 },
  thresher: { unit: 'hour', ratePaise: 90_000 },
  plough: { unit: 'acre', ratePaise: 150_000 },
  laser_leveler: { unit: 'hour', ratePaise: 100_000 },
  harvester: { unit: 'acre', ratePaise: 220_000 },
  baler: { unit: 'bale', ratePaise: 4_000 },
};

export function addDemoFleet({ ledger }: DemoContext): void {
  saveRecord(
    ledger,
    'tractor',
    { name: 'Swaraj 744', hp: 48, regNo: 'MH 12 QR 4471', initialHourMeter: '1850', archived: false },
    DEMO_TRACTOR_IDS.swaraj,
  );
  saveRecord(
    ledger,
    'tractor',
    { name: 'Mahindra 575', hp: 45, regNo: 'MH 12 TK 9026', initialHourMeter: '620', archived: false },
    DEMO_TRACTOR_IDS.mahindra,
  );

  for (const kind of BUILT_IN_IMPLEMENT_KINDS) {
    const { unit, ratePaise } = DEMO_PRICES[kind];
    updateRecord(ledger, 'implement', deriveImplementId(kind), {
      defaultUnit: unit,
      defaultRatePaise: ratePaise,
    });
  }
  updateRecord(ledger, 'implement', deriveImplementId('rotavator'), { size: '6 ft' });
  saveRecord(ledger, 'implement', {
    kind: 'custom',
    name: 'Seed drill',
    size: '9 tyne',
    defaultUnit: 'acre',
    defaultRatePaise: 90_000,
    archived: false,
  });
}
