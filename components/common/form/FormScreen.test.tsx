import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';

import { getProfile } from '@/db/repositories/profile';
import { renderApp } from '@/test/renderApp';
import { fillField, pressButton, pressDialogButton } from '@/test/userActions';

async function openChangedForm(businessName = 'Patil Tractors') {
  const app = await renderApp();
  await app.openRoute('ProfileForm');
  await fillField('Business name', businessName);
  return app;
}

it('saves, confirms with a toast and leaves the form', async () => {
  const { ledger, getCurrentRoute } = await openChangedForm();

  await pressButton('Save');

  expect(await screen.findByText('Saved')).toBeOnTheScreen();
  expect(getProfile(ledger).businessName).toBe('Patil Tractors');
  expect(getCurrentRoute().name).not.toBe('ProfileForm');
});

it('saves once on a double tap', async () => {
  const { services } = await openChangedForm();
  const notifySuccess = jest.spyOn(services.haptics, 'notifySuccess');
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await act(async () => fireEvent.press(saveButton));
  await act(async () => fireEvent.press(saveButton));

  expect(notifySuccess).toHaveBeenCalledTimes(1);
});

it('names the field and the limit, and keeps the typed text', async () => {
  await openChangedForm('a'.repeat(101));

  await pressButton('Save');

  expect(await screen.findByText('Business name can have up to 100 characters.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Business name')).toHaveDisplayValue('a'.repeat(101));
});

it('explains a full disk and keeps the typed text', async () => {
  const { ledger } = await openChangedForm();
  ledger.database.run(
    sql`create trigger fail_write before insert on profiles begin select raise(abort, 'database or disk is full'); end`,
  );

  await pressButton('Save');

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Business name')).toHaveDisplayValue('Patil Tractors');
});

it('stays on a changed form when the user declines to discard it', async () => {
  await openChangedForm();

  await pressButton('Back');
  await pressDialogButton('Keep writing');

  await waitFor(() => expect(screen.queryByTestId('dialog')).not.toBeOnTheScreen());
  expect(screen.getByLabelText('Business name')).toHaveDisplayValue('Patil Tractors');
});

it('discards a changed form after the user confirms', async () => {
  const { ledger, getCurrentRoute } = await openChangedForm();

  await pressButton('Back');
  await pressDialogButton('Leave');

  await waitFor(() => expect(getCurrentRoute().name).not.toBe('ProfileForm'));
  expect(getProfile(ledger).businessName).toBeNull();
});
