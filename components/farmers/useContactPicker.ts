import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useFeedback } from '@/components/common/hooks/useFeedback';
import { useServices } from '@/components/common/hooks/useServices';
import type { PickedContact } from '@/services/contacts/Contacts';

/** Returns a function that opens the contact picker, after the explanation screen when the permission is missing. */
export function useContactPicker(onPick: (contact: PickedContact) => void): () => void {
  const { contacts } = useServices();
  const navigation = useNavigation();
  const { runAction } = useFeedback();
  const onReturnRef = useRef<(() => void) | null>(null);

  useFocusEffect(
    useCallback(() => {
      onReturnRef.current?.();
      onReturnRef.current = null;
    }, []),
  );

  async function pickIfPermitted(): Promise<boolean> {
    if ((await contacts.getPermission()) !== 'granted') return false;
    const contact = await contacts.pickContact();
    if (contact) onPick(contact);
    return true;
  }

  return () =>
    runAction(async () => {
      if (await pickIfPermitted()) return;
      onReturnRef.current = () => runAction(pickIfPermitted);
      navigation.navigate('ContactsPermission');
    });
}
