const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const SOURCE = ['{app,components,constants,hooks,lib}/**/*.{ts,tsx}'];
const SCREENS = ['{app,components,hooks}/**/*.{ts,tsx}'];
const WEB_ONLY = ['**/*.web.*'];

const ban = (message, ...selectors) => selectors.map((selector) => ({ selector, message }));

// Node and Chromium have all of these, so no test would notice them.
const NOT_IN_HERMES = ban(
  'Hermes, the engine on phones, lacks this.',
  'MemberExpression[property.name=/^(toSorted|groupBy|formatToParts|formatRange|formatRangeToParts)$/]',
  'MemberExpression[object.name="Intl"][property.name!=/^(NumberFormat|DateTimeFormat|Collator)$/]',
  'MemberExpression[object.name=/^(crypto|Iterator)$/]',
  'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"][property.name!="next"]',
  'Literal[regex.flags=/v/]',
  'Literal[value="narrowSymbol"]',
  'Property[key.name=/^(signDisplay|notation)$/]',
  'ImportDeclaration[source.value="dayjs/plugin/timezone"]',
);

const NO_CLOCK = ban(
  'Rules take `now` as an argument.',
  'MemberExpression[object.name=/^(Date|performance)$/][property.name="now"]',
  'NewExpression[callee.name="Date"][arguments.length=0]',
  'CallExpression[callee.name="dayjs"][arguments.length=0]',
);

const ARITHMETIC = ':matches(BinaryExpression, AssignmentExpression)[operator=/^[-+*%\\u002f]=?$/]';
const SQL = '/\\b(SELECT|INSERT INTO|DELETE FROM|UPDATE|PRAGMA) /';
const NO_RULES_IN_SCREENS = [
  ...ban(
    'Money arithmetic belongs in lib/domain.',
    `${ARITHMETIC} > Identifier[name=/[mM]inor$/]`,
    `${ARITHMETIC} > MemberExpression[property.name=/[mM]inor$/]`,
  ),
  ...ban('SQL belongs in lib/storage.', `Literal[value=${SQL}]`, `TemplateElement[value.raw=${SQL}]`),
];

const BARRELS = [
  'lucide-react-native',
  '@expo-google-fonts/inter',
  '@expo-google-fonts/plus-jakarta-sans',
].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import one icon or weight: the barrel adds megabytes.',
}));

const syntax = (files, bans, ignores = []) => ({
  files,
  ignores,
  rules: { 'no-restricted-syntax': ['error', ...bans] },
});
const boundary = (files, regex, message) => ({
  files,
  rules: {
    '@typescript-eslint/no-restricted-imports': ['error', { paths: BARRELS, patterns: [{ regex, message }] }],
  },
});

module.exports = defineConfig([
  globalIgnores(['dist', 'build', 'ios', 'android', '.expo', 'test-results', 'expo-env.d.ts']),
  expo,
  {
    files: SOURCE,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket'],
    },
  },

  syntax(SOURCE, NOT_IN_HERMES, WEB_ONLY),
  syntax(['lib/domain/**'], [...NOT_IN_HERMES, ...NO_CLOCK]),
  syntax(SCREENS, NO_RULES_IN_SCREENS),
  syntax(SCREENS, [...NOT_IN_HERMES, ...NO_RULES_IN_SCREENS], WEB_ONLY),

  boundary(
    ['lib/domain/**'],
    '^(?!\\./|@/lib/domain/|@/constants/currencies|(dayjs|dequal/lite|papaparse|valibot)$)',
    'Rules are pure: no React, Expo, storage or device.',
  ),
  boundary(['lib/storage/**'], '^(?!\\./|@/lib/domain/)', 'Storage knows only the domain.'),
  boundary(
    ['lib/device/**'],
    '^(\\.\\./|@/(app|components|hooks|lib/tracker)/)',
    'Adapters know nothing of commands or screens.',
  ),
  boundary(
    ['lib/tracker/**'],
    '^(?!\\./|@/lib/|(dequal/lite|zustand/vanilla)$)',
    'Commands reach the device through lib/device.',
  ),
  boundary(SCREENS, 'lib/storage|sqlite', 'Screens reach data through the tracker.'),

  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['tests/**/*.js'], languageOptions: { globals: { ...globals.jest, setZone: 'readonly' } } },
]);
