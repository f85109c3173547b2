import { expoContacts } from '@/services/contacts/expoContacts';
import { contactsModule } from '@/test/native/nativeModules';

const { Contact } = contactsModule;

test('a picked contact has its name and numbers', async () => {
  Contact.presentPicker.mockResolvedValueOnce(new Contact('Ramesh', [{ number: '98765 43210' }]));

  expect(await expoContacts.pickContact()).toEqual({ name: 'Ramesh', phoneNumbers: ['98765 43210'] });
});

test('a missing name or number is left empty', async () => {
  Contact.presentPicker.mockResolvedValueOnce(new Contact(null, [{ number: null }]));

  expect(await expoContacts.pickContact()).toEqual({ name: '', phoneNumbers: [] });
});

test('cancelling the picker resolves with null', async () => {
  expect(await expoContacts.pickContact()).toBeNull();
});
