import { createFieldSchemas } from '@/components/common/form/fieldSchemas';
import { getLocalizer } from '@/i18n/localizer';
import { addFuelFill } from '@/test/builders';
import { createTestLedger } from '@/test/createTestLedger';

import { createExpenseSchema, loadExpenseValues } from './expenseForm';

it('refuses an amount above that of the linked fill', () => {
  const ledger = createTestLedger();
  const localizer = getLocalizer('en');
  const link = addFuelFill(ledger, { totalPaise: 360_000 }).id;
  const values = { ...loadExpenseValues(ledger, undefined, 'en'), amount: '5000', link };

  const { error } = createExpenseSchema(ledger, createFieldSchemas(localizer), localizer).safeParse(values);

  expect(error?.issues).toMatchObject([{ path: ['amount'], message: 'Amount can be at most ₹3,600.' }]);
});
