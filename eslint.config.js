const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

/** Each layer imports only from those after it. */
const APP_LAYERS = ['app', 'components', 'hooks', 'store', 'services', 'constants', 'contract'];
const SERVER_LAYERS = [['routes', 'socket'], ['middleware'], ['lib']].map((folders) =>
  folders.map((folder) => `server/src/${folder}`),
);
const TESTS = ['**/*.test.{ts,tsx}', 'test/**', 'server/test/**', 'e2e/**'];
const COUPLE_TABLES = 'Couple|Membership|Ledger|Tap|DayActivity|Post|Memory|Photo|Milestone|RemovedMemory|AppliedWrite';
const NAMES_COUPLE_TABLE = `(^|FROM |JOIN |INTO |UPDATE )(${COUPLE_TABLES})($| [A-Z(])`;
const appSource = APP_LAYERS.map((layer) => `${layer}/**/*.{ts,tsx}`);

function downwardOnly(layers) {
  return layers.slice(1).map((target, index) => ({ target, from: layers.slice(0, index + 1).flat() }));
}

const missingInHermes = (property, object) => ({ object, property, message: 'Hermes lacks it.' });

module.exports = defineConfig([
  globalIgnores(['dist', 'server/src/generated', 'android', 'ios', 'test-results', '.*/']),
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...downwardOnly(APP_LAYERS),
            ...downwardOnly(SERVER_LAYERS),
            { target: APP_LAYERS, from: 'server' },
            { target: 'server/src', from: APP_LAYERS.filter((layer) => layer !== 'contract') },
          ],
        },
      ],
    },
  },
  {
    // These rules are about what Metro can inline, and Metro never sees this code.
    files: ['server/**', 'scripts/**', 'bench/**', ...TESTS],
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  {
    files: appSource,
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        ...['Segmenter', 'RelativeTimeFormat', 'PluralRules', 'ListFormat', 'supportedValuesOf'].map((name) =>
          missingInHermes(name, 'Intl'),
        ),
        missingInHermes('randomUUID', 'crypto'),
        missingInHermes('toSorted'),
        missingInHermes('groupBy'),
      ],
    },
  },
  {
    files: ['server/src/**/*.ts'],
    ignores: ['server/src/lib/space/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...[
          `MemberExpression[property.name=/^(${COUPLE_TABLES})$/i]:matches([object.name=orm], [object.property.name=orm])`,
          `:matches(Literal[value=/${NAMES_COUPLE_TABLE}/], TemplateElement[value.raw=/${NAMES_COUPLE_TABLE}/])`,
        ].map((selector) => ({ selector, message: "Reach a couple's data through a member's Space (lib/space)." })),
      ],
    },
  },
  {
    files: ['services/**/*.ts'],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', 'react', 'react-redux', '@reduxjs/toolkit'] },
  },
]);
