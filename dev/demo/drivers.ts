import { saveRecord } from '@/db/records';
import type { DemoContext } from '@/dev/demo/context';
import { DEMO_DRIVER_IDS } from '@/dev/demo/ids';

export function addDemoDrivers({ ledger }: DemoContext): void {
  saveRecord(
    ledger,
    'driver',
    { name: 'Santosh More', phone: '+919822001101', dailyWagePaise: 50_000, archived: false },
    DEMO_DRIVER_IDS.santosh,
  );
  saveRecord(
    ledger,
    'driver',
    { name: 'बाळू शिंदे', phone: '+919822001102', dailyWagePaise: 45_000, archived: false },
    DEMO_DRIVER_IDS.balu,
  );
}
