const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

// Each package root adds megabytes to the bundle.
const barrelImports = [
  'lucide-react-native',
  'date-fns',
  'date-fns/locale',
  '@expo-google-fonts/inter',
  '@expo-google-fonts/noto-sans-devanagari',
].map((name) => ({ name, message: 'Import by subpath.' }));

module.exports = defineConfig([
  globalIgnores(['server', 'screenshots', '**/dist', '**/.expo', 'src/api/schema.d.ts']),
  expoConfig,
  {
    rules: {
      eqeqeq: 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      // These rules parse every imported package, which takes minutes.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.js', 'app/**', 'src/**'],
    ignores: ['**/*.test.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: barrelImports,
          patterns: [
            {
              regex: '^[./]+/(dev|test)/',
              message: 'Production code must not import dev or test.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{config,test}.js', 'dev/**', 'test/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['**/*.test.js', 'test/**'], languageOptions: { globals: globals.jest } },
]);
