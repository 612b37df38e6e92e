import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    include: [
      '{contract,server,dev}/**/*.test.ts',
      'test/{server,services}/**/*.test.ts',
    ],
    // Each worker loads the server's modules once. Test files therefore share
    // them, and must replace a function with vi.spyOn instead of vi.mock.
    isolate: false,
    // Each server opens up to 17 of PostgreSQL's default 100 connections.
    maxWorkers: 3,
    // Commits to a temporary database need not wait for the disk.
    env: {PGOPTIONS: '-c synchronous_commit=off'},
    expect: {poll: {timeout: 30_000}},
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
