import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import type { Action } from '../action';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { TextButton } from '../TextButton';
import { FLOATING_SHADOW } from '../theme';

/** Keeps a toast above the tab bar or a footer, in dp. */
const BOTTOM_OFFSET = 92;

function renderToast({
  type,
  text1,
  isVisible,
  hide,
  props: { action },
}: ToastConfigParams<{ action?: Action }>): ReactElement {
  const isError = type === 'error';
  return (
    <View
      aria-hidden={!isVisible}
      pointerEvents={action && isVisible ? 'auto' : 'none'}
      style={FLOATING_SHADOW}
      className={`mx-4 min-h-14 flex-row items-center gap-3 self-stretch rounded-2xl px-4 py-1 ${isError ? 'bg-danger' : 'bg-navigation-background'}`}
    >
      <Icon name={isError ? 'alert-circle' : 'check-circle'} tone={isError ? 'inverse' : 'accent'} />
      <AppText tone="inverse" className="flex-1 py-2">
        {text1}
      </AppText>
      {action && (
        <TextButton
          label={action.label}
          tone={isError ? 'inverse' : 'accent'}
          className="max-w-[45%] justify-end"
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // The library renders the `success` type, with no text or props, before the first toast.
  success: (params) => (params.text1 ? renderToast(params) : null),
  error: renderToast,
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  // The library avoids the keyboard on iOS only, and an edge-to-edge Android window does not resize for it.
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET}
      avoidKeyboard={false}
    />
  );
}
