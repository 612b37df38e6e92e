import {useEffect, useReducer} from 'react';

/** The whole seconds until endsAt, an epoch time in milliseconds; 0 once it has passed. */
export function useCountdown(endsAt: number): number {
  const [, rerender] = useReducer((count: number) => count + 1, 0);
  const remainingSeconds = Math.max(0, Math.ceil((endsAt - Date.now()) / 1000));
  const isRunning = remainingSeconds > 0;
  useEffect(() => {
    const timer = isRunning ? setInterval(rerender, 1000) : undefined;
    return () => clearInterval(timer);
  }, [isRunning]);
  return remainingSeconds;
}
