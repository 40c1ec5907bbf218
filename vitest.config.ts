import { defineConfig } from 'vitest/config';

// These replace modules, limits, timers or globals.
const ALONE = [
  'contract/test/time.test.ts',
  'server/test/{advance-faults,limits,smtp}.test.ts',
  'server/test/access/*.test.ts',
];

export default defineConfig({
  test: {
    projects: [
      {
        extends: true,
        test: {
          name: 'together',
          include: ['{contract,server}/test/**/*.test.ts', 'app/test/*.test.ts'],
          exclude: ALONE,
          // Loading the server takes longer than most files' tests. Each file still has its own database.
          isolate: false,
        },
      },
      { extends: true, test: { name: 'alone', include: ALONE } },
    ],
    globalSetup: 'server/test/support/check-database.ts',
    // Each file holds a server's connections, and PostgreSQL allows 100 by default.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
    restoreMocks: true,
  },
});
