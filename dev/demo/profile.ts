import { saveRecord } from '@/db/records';
import type { DemoContext } from '@/dev/demo/context';
import { PROFILE_ID } from '@/domain/ids';

export function addDemoProfile({ ledger }: DemoContext): void {
  saveRecord(
    ledger,
    'profile',
    {
      businessName: 'Patil Tractors',
      ownerName: 'Vijay Patil',
      phone: '+919822012345',
      address: 'Wadgaon, Taluka Shirur, Pune 412210',
      upiId: 'patiltractors@examplebank',
      currency: 'INR',
    },
    PROFILE_ID,
  );
}
