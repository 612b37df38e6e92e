import {vi} from 'vitest';

const POLL_OPTIONS = {timeout: 30_000, interval: 20};

/** Repeats assertion until it passes. */
export function waitUntil(assertion) {
  return vi.waitFor(assertion, POLL_OPTIONS);
}

/** Repeats getValue until its result is truthy, and resolves to that result. */
export function waitForValue(getValue) {
  return vi.waitUntil(getValue, POLL_OPTIONS);
}
