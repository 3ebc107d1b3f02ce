import { useState } from 'react';
import type { LoadState } from '../../../store/core/queries';

/** The value of `query`, or while it loads, the value for an earlier argument. Null without one. */
export function useLastValue<Value>(query: LoadState<Value>): Value | null {
  const [lastValue, setLastValue] = useState<Value | null>(null);
  if (query.status === 'loading') {
    return lastValue;
  }
  const value = query.status === 'ready' ? query.value : null;
  if (value !== lastValue) {
    setLastValue(value);
  }
  return value;
}
