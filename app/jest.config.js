const SCRIPTS = '\\.[jt]sx?$';

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, { caller }] = preset.transform[SCRIPTS];
  const babel = [babelJest, { caller: { ...caller, engine: 'hermes' }, presets: ['babel-preset-expo'] }];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/native'],
    testEnvironment: '<rootDir>/test/native/support/environment.js',
    setupFilesAfterEnv: ['<rootDir>/test/native/support/setup.ts'],
    // The router's test renderer turns on fake timers, but a real server answers in real time.
    fakeTimers: {
      doNotFake: [
        'Date',
        'performance',
        'nextTick',
        'queueMicrotask',
        'requestAnimationFrame',
        'cancelAnimationFrame',
        ...['Immediate', 'Interval', 'Timeout'].flatMap((timer) => [`set${timer}`, `clear${timer}`]),
      ],
    },
    // Some libraries come only as ES modules.
    transform: { [SCRIPTS]: babel, '\\.mjs$': babel },
    transformIgnorePatterns: [
      '/node_modules/(?!@?react-native|@?expo|standard-navigation|@tanstack|escape-goat|.*\\.mjs$)',
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(project),
  globalSetup: '<rootDir>/test/native/support/start-server.js',
  globalTeardown: '<rootDir>/test/native/support/stop-server.js',
  maxWorkers: 2,
  // A test compiles the screens that it is the first to open.
  testTimeout: 240_000,
};
