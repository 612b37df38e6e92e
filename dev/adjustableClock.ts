/** A running clock that can be moved, for backdated samples and for tests. */
export function createAdjustableClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    advanceBy(milliseconds: number) {
      offsetMs += milliseconds;
    },
    setTime(instant: Date | string | number) {
      offsetMs = new Date(instant).getTime() - Date.now();
    },
    reset() {
      offsetMs = 0;
    },
  };
}
