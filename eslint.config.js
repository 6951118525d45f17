const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const MAY_IMPORT = {
  app: ['components', 'contexts', 'core'],
  components: ['contexts', 'core'],
  contexts: ['device', 'services', 'core'],
  device: ['services', 'core'],
  services: ['core'],
  core: [],
  server: ['services', 'core'],
};
const FOLDERS = [...Object.keys(MAY_IMPORT), 'dev', 'scripts', 'test'];
const PHONE_PACKAGES = '^(@?expo|@?react)';
const BANNED_PACKAGES = {
  core: `${PHONE_PACKAGES}|^node:|^axios`,
  services: `${PHONE_PACKAGES}|^node:`,
  server: PHONE_PACKAGES,
  device: '^react$',
};
const TESTS = ['**/*.test.{ts,tsx}', 'test/**'];

const importDirections = Object.entries(MAY_IMPORT).map(([folder, allowed]) => {
  const forbidden = FOLDERS.filter((other) => other !== folder && !allowed.includes(other));
  const patterns = [
    {
      regex: `^@/(${forbidden.join('|')})/`,
      message: `${folder}/ may import: ${allowed.join(', ') || 'no other folder'}.`,
    },
    { regex: '^\\.\\./', message: 'Import through @/ so that the direction can be checked.' },
  ];
  if (BANNED_PACKAGES[folder]) {
    patterns.push({ regex: BANNED_PACKAGES[folder], message: `${folder}/ runs without it.` });
  }
  return {
    files: [`${folder}/**`],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
});

const missingInHermes = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'ListFormat' },
].map((entry) => ({ ...entry, message: 'Hermes lacks it or gets it wrong.' }));

module.exports = defineConfig([
  { ignores: ['dist', '.cache', '.expo', 'android', 'ios', 'expo-env.d.ts'] },
  expo,
  ...importDirections,
  {
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      'no-restricted-properties': ['error', ...missingInHermes],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // TypeScript checks imports, and these rules parse all of node_modules to do it again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  { files: ['*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
