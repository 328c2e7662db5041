import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';

/** A shared value that eases from 0 to `target`. Reanimated skips the easing under reduced motion. */
export function useAnimatedNumber(target, durationMs = 600) {
  const number = useSharedValue(0);
  useEffect(() => {
    number.set(withTiming(target, { duration: durationMs, easing: Easing.out(Easing.cubic) }));
  }, [number, target, durationMs]);
  return number;
}
