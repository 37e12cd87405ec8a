// The journeys in headless Chromium, for the app's preview and the console.
export default {
  roots: ['frontend'],
  testEnvironment: 'node',
  testMatch: ['**/tests/browser/*.browser.{js,mjs}'],
  moduleFileExtensions: ['js', 'mjs', 'json', 'node'],
  maxWorkers: 2,
  testTimeout: 300_000,
  transform: {},
};
