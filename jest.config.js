const SOURCE = '\\.[jt]sx?$';
const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@sentry/react-native',
  '@reduxjs',
  'immer',
  'react-redux',
  'standard-navigation',
];

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const { watchPlugins, ...settings } = preset;
  const [babel, babelOptions] = preset.transform[SOURCE];
  return {
    ...settings,
    displayName: platform,
    roots: ['app', 'components', 'constants', 'hooks', 'services', 'store', 'test/native'].map(
      (root) => `<rootDir>/${root}`,
    ),
    // `name.android.test.ts` runs on that platform alone.
    testMatch: ['**/*.test.ts?(x)'],
    testPathIgnorePatterns: [`\\.${platform === 'ios' ? 'android' : 'ios'}\\.test\\.`],
    setupFilesAfterEnv: ['<rootDir>/test/native/setup.ts'],
    resolver: '<rootDir>/test/native/resolver.js',
    transform: {
      '\\.wav$': '<rootDir>/test/native/sound-transformer.js',
      ...preset.transform,
      // Metro handles `import()` itself, so the preset leaves it alone.
      [SOURCE]: [babel, { ...babelOptions, plugins: ['@babel/plugin-transform-dynamic-import'] }],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
      // The builds that React Native would choose can't reach a real server from Node.
      '^axios$': require.resolve('axios'),
      '^ws$': require.resolve('ws'),
      ...preset.moduleNameMapper,
    },
  };
}

module.exports = { projects: ['ios', 'android'].map(project), maxWorkers: '100%', testTimeout: 60_000 };
