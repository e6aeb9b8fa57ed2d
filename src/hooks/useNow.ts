import { useEffect, useReducer } from 'react';
import { getCurrentTime } from '../services/clock';

/** Re-renders its component on an interval, so call it in the smallest one that shows the time. */
export function useNow(intervalMilliseconds = 1000): number {
  const [, rerender] = useReducer((tickCount: number) => tickCount + 1, 0);
  useEffect(() => {
    const timer = setInterval(rerender, intervalMilliseconds);
    return () => clearInterval(timer);
  }, [intervalMilliseconds]);
  return getCurrentTime();
}
