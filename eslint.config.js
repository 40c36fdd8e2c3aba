import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.ts', 'test/**', 'bench/{screens,endpoints}/**'];
/** Imports run one way, from the first of these to the last, and on to the domain. */
const LAYERS = ['app', 'components', 'hooks', 'context', 'services'];

const noTooling = {
  regex: '(^|/)(dev|test|bench)/',
  message: 'Shipped code never imports tooling.',
};

function restrict(files, ...patterns) {
  return {
    files,
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [noTooling, ...patterns] }] },
  };
}

function below(layers) {
  return {
    regex: `^(@/|(\\.\\./)+)(${[...layers, 'server'].join('|')})/`,
    message: `Imports run one way: ${LAYERS.join(' → ')} → domain.`,
  };
}

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '.data/',
    'test-results/',
    'mobile/android/',
    'mobile/ios/',
  ]),
  {
    files: ['mobile/**', 'dev/**'],
    ignores: ['dev/scripts/**'],
    extends: [expo],
    // The type checker does these, and knows the path alias.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'named',
        'default',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
        'no-duplicates',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: {
      eqeqeq: 'error',
      'no-duplicate-imports': 'error',
      '@typescript-eslint/no-redeclare': 'off',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['mobile/**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...['JSXText[value=/[^\\s]|^ +$/]', 'JSXExpressionContainer > Literal'].map((text) => ({
          selector: `:matches(JSXFragment, JSXElement[openingElement.name.name!="Text"]) > ${text}`,
          message: 'Text outside <Text> works in a browser, but is an error on a phone.',
        })),
      ],
    },
  },
  { files: ['dev/metro.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  restrict(['domain/**/*.ts'], {
    regex: '^(node:|react|expo|@nestjs|typeorm|@/)|/(server|mobile)/',
    message: 'The domain is pure TypeScript.',
  }),
  restrict(['server/**/*.ts'], {
    regex: '^@/|/mobile/',
    message: 'The server shares only the domain with the app.',
  }),
  restrict(['mobile/**/*.{ts,tsx}'], below([])),
  LAYERS.map((layer, index) =>
    restrict([`mobile/${layer}/**/*.{ts,tsx}`], below(LAYERS.slice(0, index))),
  ),
  restrict(['mobile/{styles,locales,utils}/**/*.ts'], below(LAYERS)),
);
