// These packages ship ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@shopify',
  'd3-',
  'internmap',
  'kysely',
  'lucide-react-native',
  'sonner-native',
  'standard-navigation',
];
const transformIgnorePatterns = [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`];
const roots = ['src', 'training', 'scripts', 'plugins', 'test'].map((name) => `<rootDir>/${name}`);

// Jest matches this subpath against the wrong wildcard of the package's exports map.
const moduleNameMapper = { '^chrono-node/en$': require.resolve('chrono-node/en') };

const nodeProject = {
  roots,
  moduleNameMapper,
  transform: { '\\.m?[jt]sx?$': 'babel-jest' },
  transformIgnorePatterns,
};

function createScreenProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots,
    moduleNameMapper,
    testMatch: ['**/*.test.tsx'],
    testEnvironment: '<rootDir>/test/jest/screenEnvironment.js',
    transform: {
      '\\.mjs$': preset.transform['\\.[jt]sx?$'],
      '\\.onnx$': 'jest-expo/src/preset/assetFileTransformer.js',
    },
    transformIgnorePatterns,
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/react-native-skia/jestSetup.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/jest/setUpScreenTests.js'],
  };
}

module.exports = {
  // The first render of a screen test transforms the whole app when the cache is empty.
  testTimeout: 180_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: ['**/*.test.ts', '!**/*.model.test.ts'],
    },
    {
      ...nodeProject,
      displayName: 'model',
      testMatch: ['**/*.model.test.ts'],
      testEnvironment: '<rootDir>/test/jest/modelEnvironment.js',
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
