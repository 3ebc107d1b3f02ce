import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { useReducedMotion } from './ReducedMotionProvider';

const ANIMATION_MILLISECONDS = 180;

/** Follows `value`, for a transform or an opacity. With reduced motion it is `value` itself. */
export function useAnimatedNumber(value: number, initialValue = value): Animated.Value | number {
  const isMotionReduced = useReducedMotion();
  const [animatedValue] = useState(() => new Animated.Value(initialValue));

  useEffect(() => {
    if (isMotionReduced) {
      return undefined;
    }
    const animation = Animated.timing(animatedValue, {
      toValue: value,
      duration: ANIMATION_MILLISECONDS,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [animatedValue, value, isMotionReduced]);

  return isMotionReduced ? value : animatedValue;
}
