import { type ReactElement, useEffect } from 'react';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { Icon } from '@/components/common/Icon';

const SPRING_CONFIG = { duration: 450, dampingRatio: 0.5, reduceMotion: ReduceMotion.System };

/** The saved tick, or the error mark. It springs to its size when it mounts. */
export function ToastIcon({ isError }: { isError: boolean }): ReactElement {
  const scale = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withSpring(1, SPRING_CONFIG));
  }, [scale]);

  return (
    <Animated.View style={animatedStyle}>
      <Icon name={isError ? 'alert-circle' : 'check-circle'} tone={isError ? 'inverse' : 'accent'} />
    </Animated.View>
  );
}
