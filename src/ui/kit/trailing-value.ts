import { useEffect, useState } from 'react';

/**
 * Follows `value` one task later. What feeds a list uses this instead of `useDeferredValue`, whose
 * renders React may abandon: FlashList changes its own state as it renders, and then crashes.
 */
export function useTrailingValue<Value>(value: Value, first = value): Value {
  const [trailing, setTrailing] = useState(first);
  useEffect(() => {
    const timer = setTimeout(() => setTrailing(value));
    return () => clearTimeout(timer);
  }, [value]);
  return trailing;
}
