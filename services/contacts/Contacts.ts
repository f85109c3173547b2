import type { PermissionSource } from '@/services/permission';

export interface PickedContact {
  name: string;
  /** As typed in the address book, not normalised. */
  phoneNumbers: string[];
}

export interface Contacts extends PermissionSource {
  /** Opens the system picker. Resolves with `null` when the user cancels. Needs the permission. */
  pickContact: () => Promise<PickedContact | null>;
}
