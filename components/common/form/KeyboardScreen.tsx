import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Footer } from '../Footer';
import { Header, type HeaderProps } from '../Header';
import { SafeScreen } from '../SafeScreen';

/** Room in dp between the caret and the footer, for the rest of the field and its error. */
const CARET_MARGIN = 48;

interface KeyboardScreenProps extends HeaderProps {
  children: ReactNode;
  footer: ReactNode;
}

/** A scrolling screen whose footer and focused field stay above the keyboard. */
export function KeyboardScreen({ children, footer, ...headerProps }: KeyboardScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <SafeScreen>
      <Header {...headerProps} />
      <KeyboardAwareScrollView
        testID="form-screen"
        bottomOffset={footerHeight + CARET_MARGIN}
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
      >
        <View className="gap-3 px-4 pb-6">{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <Footer onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>{footer}</Footer>
      </KeyboardStickyView>
    </SafeScreen>
  );
}
