module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/__tests__/unit'],
  testMatch: ['**/*.test.{ts,tsx}'],
  // Most React Native packages ship untranspiled.
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@dr.pogodin|@sayem314|@reduxjs|react-redux|immer))',
  ],
  testTimeout: 60000,
};
