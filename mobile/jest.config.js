const untranspiled = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  'standard-navigation',
  'country-to-currency',
  'uuid',
];

module.exports = {
  preset: 'jest-expo',
  testMatch: ['**/__tests__/**/*.test.{ts,tsx}'],
  setupFiles: ['./jest.setup.js'],
  transformIgnorePatterns: [`/node_modules/(?!${untranspiled.join('|')})`],
  testTimeout: 60_000,
};
