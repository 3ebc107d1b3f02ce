import { useCallback, useLayoutEffect, useRef } from 'react';

/** An event handler for memoized rows: it keeps its identity, and calls the latest `callback`. */
export function useStableCallback<Arguments extends unknown[]>(
  callback: (...callbackArguments: Arguments) => void,
): (...callbackArguments: Arguments) => void {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...callbackArguments) => callbackRef.current(...callbackArguments), []);
}
