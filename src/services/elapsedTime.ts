/** Also true when the phone's clock was set back to before startedAt. */
export function hasElapsed(durationMs: number, startedAt: number | null) {
  const elapsedMs = Date.now() - (startedAt ?? -Infinity);
  return elapsedMs < 0 || elapsedMs > durationMs;
}
