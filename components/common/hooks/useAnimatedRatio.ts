import { useEffect } from 'react';
import { Easing, ReduceMotion, type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

const ANIMATION_CONFIG = {
  duration: 900,
  easing: Easing.out(Easing.cubic),
  reduceMotion: ReduceMotion.System,
};

/** Grows from 0 to `targetRatio`, or jumps to it when the system reduces motion. */
export function useAnimatedRatio(targetRatio: number): SharedValue<number> {
  const ratio = useSharedValue(0);

  useEffect(() => {
    ratio.set(withTiming(targetRatio, ANIMATION_CONFIG));
  }, [ratio, targetRatio]);

  return ratio;
}
