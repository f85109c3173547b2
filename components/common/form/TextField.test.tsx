import { act, fireEvent, screen } from '@testing-library/react-native';

import { findRecord } from '@/db/records';
import { addExpense } from '@/test/builders';
import { renderApp } from '@/test/renderApp';
import { fillField, pressButton } from '@/test/userActions';

const queryDisplayedText = (text) => screen.queryByText(text, { includeHiddenElements: true });
const fireAmountEvent = (eventName) => act(async () => fireEvent(screen.getByLabelText('Amount'), eventName));

describe('an amount field prefilled with ₹1,25,000', () => {
  let app;
  beforeEach(async () => {
    app = await renderApp({ seedLedger: (ledger) => addExpense(ledger, { amountPaise: 12_500_000 }) });
    await app.openRoute('ExpenseForm', { expenseId: app.seeded.id });
    await screen.findByLabelText('Amount');
  });

  it('shows the amount grouped', () => {
    expect(queryDisplayedText('1,25,000')).toBeOnTheScreen();
  });

  it('is edited without separators', async () => {
    await fireAmountEvent('focus');

    expect(queryDisplayedText('1,25,000')).not.toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('125000');
  });

  it('groups a typed amount when it loses focus', async () => {
    await fireAmountEvent('focus');
    await fillField('Amount', '1200');
    await fireAmountEvent('blur');

    expect(queryDisplayedText('1,200')).toBeOnTheScreen();
  });

  it('turns selectTextOnFocus off while focused, so that an Android layout cannot select typed digits', async () => {
    await fireAmountEvent('focus');

    expect(screen.getByLabelText('Amount')).toHaveProp('selectTextOnFocus', false);
  });

  it('turns selectTextOnFocus on again when it loses focus', async () => {
    await fireAmountEvent('focus');
    await fireAmountEvent('blur');

    expect(screen.getByLabelText('Amount')).toHaveProp('selectTextOnFocus', true);
  });

  it('leaves the form unchanged when it is only focused', async () => {
    await fireAmountEvent('focus');
    await fireAmountEvent('blur');

    await pressButton('Back');

    expect(app.getCurrentRoute().name).not.toBe('ExpenseForm');
  });

  it('saves the same amount after another field is edited', async () => {
    await fillField('Note', 'Rear tyres');
    await pressButton('Save');

    await screen.findByText('Saved');
    expect(findRecord(app.ledger, 'expense', app.seeded.id)).toMatchObject({
      amountPaise: 12_500_000,
      note: 'Rear tyres',
    });
  });
});
