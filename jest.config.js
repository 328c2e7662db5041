const preset = require('jest-expo/jest-preset');

// Set before the workers start. A zone with daylight saving time keeps UTC mistakes from passing.
process.env.TZ = 'Europe/Berlin';

const [nodeModulesPattern, ...otherIgnorePatterns] = preset.transformIgnorePatterns;

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/libraryMocks.js'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
  transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    nodeModulesPattern.replace(
      '(?!(',
      '(?!(lucide-react-native|uuid|yaml|react-error-boundary|make-plural|',
    ),
    ...otherIgnorePatterns,
  ],
  testTimeout: 60_000,
};
