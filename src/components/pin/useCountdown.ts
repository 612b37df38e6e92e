import {useEffect, useReducer} from 'react';
import {getMonotonicMs} from '../../services/elapsedTime';

/** The whole seconds until endsAt, a value of getMonotonicMs; 0 once it has passed. */
export function useCountdown(endsAt: number): number {
  const [, rerender] = useReducer((count: number) => count + 1, 0);
  const remainingSeconds = Math.max(
    0,
    Math.ceil((endsAt - getMonotonicMs()) / 1000),
  );
  const isRunning = remainingSeconds > 0;
  useEffect(() => {
    const timer = isRunning ? setInterval(rerender, 1000) : undefined;
    return () => clearInterval(timer);
  }, [isRunning]);
  return remainingSeconds;
}
