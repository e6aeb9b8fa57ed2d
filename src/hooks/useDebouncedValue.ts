import { useEffect, useState } from 'react';

/** Pass a primitive or a memoised `value`; a new object on each render never settles. */
export function useDebouncedValue<Value>(value: Value, delayMilliseconds = 300): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMilliseconds);
    return () => clearTimeout(timer);
  }, [value, delayMilliseconds]);
  return debouncedValue;
}
