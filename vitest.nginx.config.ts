import base from './vitest.config.ts';

// Apart from `npm test`, because it needs nginx on the PATH.
export default {
  test: {
    ...base.test,
    projects: undefined,
    include: ['server/test/nginx/*.spec.ts'],
    globalSetup: [base.test.globalSetup, 'server/test/nginx/trust.ts'],
  },
};
