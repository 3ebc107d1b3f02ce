import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';

const ReducedMotionContext = createContext(true);

/** Reads the system setting once, so that a component knows it before its first animation. */
export function ReducedMotionProvider({ children }: { children: ReactNode }): ReactElement {
  const [isMotionReduced, setIsMotionReduced] = useState(true);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);
  return <ReducedMotionContext value={isMotionReduced}>{children}</ReducedMotionContext>;
}

export function useReducedMotion(): boolean {
  return useContext(ReducedMotionContext);
}
