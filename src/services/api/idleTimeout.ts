/** A signal that aborts with cancelSignal, or timeoutMs after the last restartTimer. */
export function startIdleTimeout(
  timeoutMs: number,
  cancelSignal?: AbortSignal,
) {
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  let timer = setTimeout(abortRequest, timeoutMs);

  // React Native has no AbortSignal.any.
  cancelSignal?.addEventListener('abort', abortRequest);
  if (cancelSignal?.aborted) {
    abortRequest();
  }

  return {
    signal: controller.signal,
    hasExpired: () => controller.signal.aborted && !cancelSignal?.aborted,
    restartTimer() {
      clearTimeout(timer);
      timer = setTimeout(abortRequest, timeoutMs);
    },
    stopTimer: () => clearTimeout(timer),
  };
}
