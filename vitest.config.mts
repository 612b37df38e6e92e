import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    include: [
      '{contract,server,dev}/**/*.test.ts',
      'test/{server,services}/**/*.test.ts',
    ],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
