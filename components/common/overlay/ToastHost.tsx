import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import type { Action } from '../action';
import { AppText } from '../AppText';
import { SplitRow } from '../SplitRow';
import { TextButton } from '../TextButton';
import { FLOATING_SHADOW } from '../theme';

import { ToastIcon } from './ToastIcon';

/** Keeps a toast above the tab bar or a footer, in dp. */
const BOTTOM_OFFSET = 92;
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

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
      <View className="w-6">{isVisible && <ToastIcon isError={isError} />}</View>
      <SplitRow
        minWidth={140}
        className="flex-1"
        trailing={
          action && (
            <TextButton
              label={action.label}
              tone={isError ? 'inverse' : 'accent'}
              className="justify-end"
              onPress={() => {
                hide();
                action.onPress();
              }}
            />
          )
        }
      >
        <AppText tone="inverse" className="py-2">
          {text1}
        </AppText>
      </SplitRow>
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
  const isMotionReduced = useReducedMotion();
  // The library avoids the keyboard on iOS only, and an edge-to-edge Android window does not resize for it.
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET}
      avoidKeyboard={false}
      animationConfig={isMotionReduced ? NO_ANIMATION : undefined}
    />
  );
}
