import {afterAll} from 'vitest';
import {startTestBackend} from './testBackend';

/** Starts a backend that closes after the last test of the calling file. */
export async function setUpBackend() {
  const backend = await startTestBackend();
  afterAll(backend.close);
  return backend;
}
