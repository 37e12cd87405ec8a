// The Node side runs as native ES modules. The app has its own configuration in frontend/mobile.
export default {
  roots: ['packages', 'services'],
  maxWorkers: '100%',
  testEnvironment: 'node',
  testMatch: ['**/*.test.js'],
  testTimeout: 120_000,
  transform: {},
};
