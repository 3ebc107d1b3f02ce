import { useEffect, useState } from 'react';

const DEBOUNCE_MILLISECONDS = 200;

/** `value` once it has stayed the same for DEBOUNCE_MILLISECONDS. The first one is not delayed. */
export function useDebouncedValue<Value>(value: Value): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), DEBOUNCE_MILLISECONDS);
    return () => clearTimeout(timer);
  }, [value]);
  return debouncedValue;
}
