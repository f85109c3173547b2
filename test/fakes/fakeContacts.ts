import type { PickedContact } from '@/services/contacts/Contacts';
import { createFakePermission } from '@/test/fakes/fakePermission';

export function createFakeContacts() {
  let nextContact: PickedContact | null = null;
  return {
    ...createFakePermission(),
    pickContact: async () => nextContact,
    /** Sets the contact that the picker returns. Until then, the picker is cancelled. */
    setNextContact: (contact: PickedContact | null) => {
      nextContact = contact;
    },
  };
}
