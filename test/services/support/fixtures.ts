import {afterAll, onTestFinished, vi} from 'vitest';
import {startTestBackend} from '../../support/testBackend';
import {createTestPhone} from './testPhone';

/** One backend for a test file. Each phone closes with the test that created it. */
export async function setUpBackend() {
  const backend = await startTestBackend();
  afterAll(backend.close);

  async function createPhone() {
    const phone = await createTestPhone(backend);
    onTestFinished(phone.close);
    return phone;
  }

  return {backend, createPhone};
}

/** Repeats assertion until it passes. */
export function waitUntil(assertion) {
  return vi.waitFor(assertion, {timeout: 30_000, interval: 20});
}
