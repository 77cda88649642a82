const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const FEATURES = [
  'exercises',
  'history',
  'import',
  'onboarding',
  'progress',
  'recording',
  'report',
  'routines',
  'session',
  'settings',
  'shell',
  'subscription',
  'training',
];
const PURE_DIRECTORIES = [
  'analysis',
  'concurrency',
  'domain',
  'exercises',
  'figure',
  'logImport',
  'math',
  'pose',
  'reportText',
];
const IMPURE_DIRECTORIES = [
  'app',
  'components',
  'database',
  'device',
  'features',
  'services',
  'ui',
  'useCases',
];
const TEST_FILES = ['**/*.test.{ts,tsx}'];

const toSourcePath = (directory) => `./src/${directory}`;

const IMPORT_ZONES = [
  { target: ['./src', './index.tsx'], from: ['./dev', './test', './scripts'] },
  { target: './src/!(device)/**/*', from: './src/device' },
  { target: PURE_DIRECTORIES.map(toSourcePath), from: IMPURE_DIRECTORIES.map(toSourcePath) },
  {
    target: ['components', 'database', 'services', 'ui', 'useCases'].map(toSourcePath),
    from: './src/features',
  },
  {
    target: ['database', 'services', 'ui', 'useCases'].map(toSourcePath),
    from: './src/components',
  },
  { target: './src/ui', from: ['./src/database', './src/useCases'] },
  {
    target: ['app', 'components', 'features', 'services', 'useCases'].map(toSourcePath),
    from: './src/database',
    except: ['./createDatabase.ts', './keypointRecord.ts', './repositories/createRepositories.ts'],
    message: 'Use the repositories that database.read and database.write pass to their callback.',
  },
  { target: './src/math', from: './src', except: ['./math'] },
  { target: ['database', 'services', 'useCases'].map(toSourcePath), from: './src/ui' },
  ...FEATURES.map((feature) => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [`./${feature}`],
  })),
];

const WATERMELON_IMPORTS = {
  group: ['@nozbe/watermelondb', '@nozbe/watermelondb/**'],
  message: 'Use a repository of src/database.',
};
const PLATFORM_IMPORTS = {
  regex: '^(react|expo|@expo|@shopify|@tanstack)',
  message: 'Pure directories import no React, React Native or Expo module.',
};
const RAW_PRIMITIVE_IMPORTS = {
  name: 'react-native',
  importNames: ['Text', 'Pressable', 'TouchableOpacity', 'Button', 'Switch', 'Alert'],
  message: 'Use the themed component of src/ui.',
};

const restrictImports = (files, options) => ({
  files,
  ignores: TEST_FILES,
  rules: { 'no-restricted-imports': ['error', options] },
});

module.exports = defineConfig([
  { ignores: ['**/dist/', 'android/', 'ios/', '**/.expo/', '.cache/', 'dev/public/litert/'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], ['internal'], ['parent'], ['sibling']],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['index.tsx', '{src,dev,scripts}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
  },
  restrictImports(['src/{app,services,ui,useCases}/**'], { patterns: [WATERMELON_IMPORTS] }),
  restrictImports(['src/{components,features}/**'], {
    paths: [RAW_PRIMITIVE_IMPORTS],
    patterns: [WATERMELON_IMPORTS],
  }),
  restrictImports([`src/{${PURE_DIRECTORIES.join(',')}}/**`], {
    patterns: [WATERMELON_IMPORTS, PLATFORM_IMPORTS],
  }),
]);
