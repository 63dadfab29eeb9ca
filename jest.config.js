// Jest runs CommonJS, so import() has to become require().
const babel = (options) => ({
  '\\.m?[jt]sx?$': ['babel-jest', { ...options, plugins: ['@babel/plugin-transform-dynamic-import'] }],
});

const MEMORY = '<rootDir>/tests/support/memoryStandIn.js';

const plain = (displayName, folders) => ({
  displayName,
  testMatch: folders.map((folder) => `<rootDir>/tests/${folder}/*.test.js`),
  testEnvironment: '<rootDir>/tests/support/zoneEnvironment.js',
  setupFilesAfterEnv: ['<rootDir>/tests/support/seed.js', MEMORY],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transform: babel({ caller: { name: 'metro', bundler: 'jest', platform: 'android' } }),
});

function phone(platform) {
  const { watchPlugins, transform, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const { '\\.[jt]sx?$': scripts, ...assets } = transform;
  return {
    ...preset,
    displayName: platform,
    testMatch: ['<rootDir>/tests/native/*.test.js', `<rootDir>/tests/native/*.test.${platform}.js`],
    testEnvironment: '<rootDir>/tests/support/phoneEnvironment.js',
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: [...preset.setupFiles, '@shopify/react-native-skia/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/phoneSetup.js', MEMORY],
    moduleNameMapper: {
      '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      ...preset.moduleNameMapper,
    },
    transform: { ...assets, ...babel(scripts[1]) },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('|expo|', '|expo|@shopify|'),
    ),
  };
}

module.exports = {
  testTimeout: 240_000,
  projects: [
    plain('rules', ['rules', 'tracker']),
    plain('prebuild', ['prebuild']),
    phone('ios'),
    phone('android'),
  ],
};
