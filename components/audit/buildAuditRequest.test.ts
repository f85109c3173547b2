import { addFarmer, addSession } from '@/test/builders';
import { createTestLedger } from '@/test/createTestLedger';

import { buildAuditRequest } from './buildAuditRequest';

function buildRequest() {
  const ledger = createTestLedger();
  const work = { unit: 'acre', quantity: '1' };
  addSession(ledger, {
    ...work,
    farmerId: addFarmer(ledger, { name: 'Sunil', phone: '+919876543210' }).id,
    date: '2026-01-10',
    ratePaise: 500_000,
  });
  addSession(ledger, { ...work, farmerId: addFarmer(ledger, { name: 'Geeta' }).id, ratePaise: 200_000 });
  return buildAuditRequest(ledger, 'en');
}

it("sends the owner's dues by age, by reachability and by largest debtor", () => {
  expect(buildRequest()).toMatchObject({
    outstandingPaise: 700_000,
    outstandingOver60DaysPaise: 500_000,
    outstandingWithoutPhonePaise: 200_000,
    largestDebtor: { name: 'Sunil', amountPaise: 500_000 },
  });
});

it("sends no farmer's phone number", () => {
  expect(JSON.stringify(buildRequest())).not.toContain('9876543210');
});
