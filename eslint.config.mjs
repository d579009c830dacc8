import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}'];
const APP_FILES = ['index.js', 'App.tsx', 'src/**', 'domain/**'];

const TOOLING = {regex: '^[./]+/(dev|test|bench)/', message: 'Code that ships must not import development tooling.'};
const FIREBASE = {regex: '^firebase/', allowTypeImports: true, message: 'Only src/services/api imports firebase.'};
const NATIVE_ONLY = {
  regex:
    '^(@dr.pogodin/|@react-native-(async-storage|documents)/|@react-native-community/netinfo|@sentry/|react-native-(blob-util|html-to-pdf|image-picker|keychain|localize|pdf|share)$)|/platform/native/',
  message: 'Only src/platform/native imports native-only libraries; use PlatformServices.',
};
const BARRELS = {
  regex: '^(lucide-react-native|date-fns|to-words)$',
  allowTypeImports: true,
  message: 'Import by path: Metro bundles the whole barrel.',
};

function banLayers(layers) {
  return {
    regex: `^[./]+/(${layers.join('|')})(/|$)`,
    message: 'Imports run screens → hooks → services → platform and domain.',
  };
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {'no-restricted-imports': ['error', {patterns: [TOOLING, BARRELS, ...patterns]}]},
  };
}

const UI_LAYERS = ['screens', 'components', 'navigation'];

export default defineConfig(
  globalIgnores(['android', 'ios', 'build', '.cache', '**/lib']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      '@typescript-eslint/no-empty-object-type': ['error', {allowInterfaces: 'with-single-extends'}],
      '@typescript-eslint/no-unused-vars': ['error', {argsIgnorePattern: '^_', ignoreRestSiblings: true}],
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: {globals: {...globals.node, ...globals.jest}},
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  {files: ['App.tsx', 'src/**', 'dev/**/*.tsx'], ignores: TEST_FILES, extends: [reactHooks.configs.flat.recommended]},
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: [...APP_FILES, 'functions/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "Identifier[name=/^(__DEV__|NODE_ENV|\\w*_EMULATOR\\w*)$/], BinaryExpression > Literal[value='web']",
          message: 'Code that ships does not branch on its environment; an entry point hands the difference in.',
        },
      ],
    },
  },
  {
    // Node and Chromium have these APIs, so only a phone would show that Hermes lacks them.
    files: APP_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', 'Intl', 'TextDecoder', 'crypto', 'structuredClone', 'Buffer'],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy', 'toLocaleString', 'toLocaleDateString', 'toLocaleTimeString'].map(property => ({
          property,
        })),
      ],
    },
  },
  restrictImports(['index.js'], [FIREBASE]),
  restrictImports(['App.tsx', 'src/**'], [FIREBASE, NATIVE_ONLY]),
  restrictImports(['src/components/**'], [FIREBASE, NATIVE_ONLY, banLayers(['screens'])]),
  restrictImports(['src/hooks/**'], [FIREBASE, NATIVE_ONLY, banLayers(UI_LAYERS)]),
  restrictImports(['src/{services,store}/**'], [FIREBASE, NATIVE_ONLY, banLayers([...UI_LAYERS, 'hooks'])]),
  restrictImports(['src/services/api/**'], [NATIVE_ONLY, banLayers([...UI_LAYERS, 'hooks'])]),
  restrictImports(['src/platform/*'], [FIREBASE, NATIVE_ONLY, banLayers([...UI_LAYERS, 'hooks', 'services/\\w+'])]),
  restrictImports(['src/platform/native/**'], [FIREBASE, banLayers([...UI_LAYERS, 'hooks', 'services/\\w+'])]),
  restrictImports(
    ['domain/**'],
    [banLayers(['src', 'functions']), {regex: '^(react|firebase|node:)', message: 'domain/ is pure TypeScript.'}],
  ),
  restrictImports(['functions/src/**'], [banLayers(['src'])]),
);
