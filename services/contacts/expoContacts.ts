import type { Contacts } from '@/services/contacts/Contacts';
import { toPermissionStatus } from '@/services/permission';

export const expoContacts: Contacts = {
  getPermission: async () => {
    const { getPermissionsAsync } = await import('expo-contacts');
    return toPermissionStatus(await getPermissionsAsync());
  },
  requestPermission: async () => {
    const { requestPermissionsAsync } = await import('expo-contacts');
    return toPermissionStatus(await requestPermissionsAsync());
  },
  pickContact: async () => {
    const { Contact } = await import('expo-contacts');
    const contact = await Contact.presentPicker();
    if (!contact) {
      return null;
    }
    const [name, phones] = await Promise.all([contact.getFullName(), contact.getPhones()]);
    // Android resolves `getFullName` with null for a contact that has only a number.
    return { name: name || '', phoneNumbers: phones.flatMap((phone) => phone.number ?? []) };
  },
};
