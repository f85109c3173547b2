import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useAppSelector } from '@/store';

/** Opens sign-in once per expiry. It waits until the calling screen has focus, so it never interrupts a form. */
export function useSignInPrompt(): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const isExpired = useAppSelector((state) => state.signIn.status === 'expired');
  const hasPromptedRef = useRef(false);

  useEffect(() => {
    if (!isExpired) {
      hasPromptedRef.current = false;
    } else if (isFocused && !hasPromptedRef.current) {
      hasPromptedRef.current = true;
      navigation.navigate('SignIn');
    }
  }, [isExpired, isFocused, navigation]);
}
