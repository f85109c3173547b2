import type { ReactElement } from 'react';
import { View } from 'react-native';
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
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
      keyboardOffset={BOTTOM_OFFSET}
    />
  );
}
