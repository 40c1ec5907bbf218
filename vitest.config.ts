import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contract,server}/test/**/*.test.ts', 'app/test/*.test.ts'],
    globalSetup: 'server/test/support/check-database.ts',
    // Each file holds a server's connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
    restoreMocks: true,
  },
});
