import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import type { Action } from './action';
import { Fab } from './Fab';
import { Footer } from './Footer';
import { Header, type HeaderProps } from './Header';
import { useServices } from './hooks/useServices';
import { SafeScreen } from './SafeScreen';

interface ScreenProps extends HeaderProps {
  children: ReactNode;
  footer?: ReactNode;
  fab?: Action;
  /** True on list screens only. */
  hasAdBanner?: boolean;
  /** Ends the body above the keyboard. True on screens with a `SearchBox`. */
  avoidsKeyboard?: boolean;
}

/** A header above a body that does not scroll by itself: put a `ScrollBody` or a `PagedList` in it. */
export function Screen({
  children,
  footer,
  fab,
  hasAdBanner = false,
  avoidsKeyboard = false,
  ...headerProps
}: ScreenProps): ReactElement {
  const { AdBanner } = useServices();
  const body = (
    <View className="flex-1">
      {children}
      {fab && <Fab {...fab} />}
    </View>
  );
  return (
    <SafeScreen>
      <Header {...headerProps} />
      {avoidsKeyboard ? (
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          {body}
        </KeyboardAvoidingView>
      ) : (
        body
      )}
      {hasAdBanner && <AdBanner />}
      {footer ? <Footer>{footer}</Footer> : null}
    </SafeScreen>
  );
}
