const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** From the lowest layer up. A feature imports only from layers below its own. */
const FEATURE_LAYERS = [
  ['preferences', 'subscription', 'history'],
  ['glossary', 'regulations'],
  ['sessions'],
  ['instruments', 'cycles', 'dilution'],
  ['study-plan', 'trays'],
  ['home', 'practice', 'tools', 'reference', 'progress', 'settings', 'onboarding'],
];

const TEST_FILES = ['tests/**', '**/*.test.ts', '**/*.test.tsx'];

const APP_IMPORT_RULES = [
  { regex: '(^@|\\.)/(dev|tests|scripts)(/|$)', message: 'App code must not import dev tooling.' },
  { regex: '^zod(/mini)?$', message: 'Import zod/v3, which is a fifth of the size.' },
  {
    regex: '^lucide-react-native$',
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/<name>; the barrel bundles every icon.',
  },
];

const BARREL_RULE = {
  regex: '^@/features/[^/]+/(?!utils/|types$)',
  message: 'Import a feature through its barrel, its utils or its types.',
};

const NO_UPWARD_IMPORT_RULE = {
  regex: '(^@|\\.)/(app|shell)(/|$)|^(\\.\\./){2,}',
  message: 'Use the @/ alias, and import only from lower layers.',
};

const PURE_MODULE_RULE = {
  regex:
    '^(react|react-native.*|expo.*|zustand.*|@/features/[^/]+)$|/(components|stores|services|hooks)(/|$)',
  allowTypeImports: true,
  message: 'A utils module is pure: it imports no React Native code, store or barrel.',
};

function restrictImports(files, rules) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [...APP_IMPORT_RULES, ...rules] },
      ],
    },
  };
}

function restrictLayerImports(directory, forbiddenFeatures) {
  const layerRule = {
    regex: `^@/features/(${forbiddenFeatures.join('|')})(/|$)`,
    message: `${directory} may import only from lower layers.`,
  };
  const rules = [layerRule, BARREL_RULE, NO_UPWARD_IMPORT_RULE];
  return [
    restrictImports([`${directory}/**/*.{ts,tsx}`], rules),
    restrictImports([`${directory}/utils/**/*.ts`], [...rules, PURE_MODULE_RULE]),
  ];
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/'] },
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // tsc checks these, many times faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  restrictImports(['*.tsx', '{app,shell}/**/*.{ts,tsx}', 'modules/**/*.ts'], [BARREL_RULE]),
  ...['shared', 'content'].flatMap((directory) =>
    restrictLayerImports(directory, FEATURE_LAYERS.flat()),
  ),
  ...FEATURE_LAYERS.flatMap((features, layerIndex) =>
    features.flatMap((feature) =>
      restrictLayerImports(`features/${feature}`, FEATURE_LAYERS.slice(layerIndex).flat()),
    ),
  ),
  {
    files: ['{app,content,features,shared,shell}/**/*.{ts,tsx}'],
    ignores: ['shared/theme/tokens.ts', ...TEST_FILES],
    rules: {
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Use a color from shared/theme/tokens.ts.',
        },
        { selector: "Literal[value='web']", message: 'Browser branches belong in dev/.' },
      ],
    },
  },
]);
