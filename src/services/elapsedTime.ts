// React Native provides this global, but its type definitions omit it.
declare const performance: {now(): number};

/** Ignores changes to the phone's clock. On Android it pauses while the phone sleeps. */
export const getMonotonicMs = () => performance.now();

/** Also true when the phone's clock was set back to before startedAt. */
export function hasElapsed(durationMs: number, startedAt: number | null) {
  const elapsedMs = Date.now() - (startedAt ?? -Infinity);
  return elapsedMs < 0 || elapsedMs > durationMs;
}
