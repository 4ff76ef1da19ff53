// Runs the rules and storage tests in plain Node. Screens are tested in Chromium (test/browser).
module.exports = {
  testEnvironment: 'node',
  testMatch: ['**/*.test.ts'],
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/dev/dist'],
  transform: { '\\.[jt]s$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
  transformIgnorePatterns: ['/node_modules/(?!uuid/)'],
  setupFiles: ['<rootDir>/test/phoneEngine.ts'],
};
