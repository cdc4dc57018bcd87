import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';

const TEST_FILES = ['**/*.{test,spec,bench}.{ts,tsx}', 'client/test/**'];

/** Client layers, outermost first. A layer imports only from itself and from later ones. */
const CLIENT_LAYERS = [['app'], ['components'], ['hooks'], ['store', 'sync', 'api', 'device'], ['lib', 'constants']];

const layerRules = CLIENT_LAYERS.map((directories, index) => {
  const outerImports = CLIENT_LAYERS.slice(0, index)
    .flat()
    .map((directory) => `@/${directory}/*`);
  const patterns = [
    { group: ['**/dev/*', '**/test/*'], message: 'Production code must not import dev tooling.' },
    {
      regex: '^(date-fns|lucide-react-native)$',
      allowTypeImports: true,
      message: 'Import the single module: barrel imports double the bundling time.',
    },
  ];
  if (index > 0)
    patterns.push({
      group: outerImports,
      allowTypeImports: true,
      message: 'Imports run one way: see docs/architecture.md.',
    });
  return {
    files: directories.map((directory) => `client/src/${directory}/**`),
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
});

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'output/', 'server/', 'client/{ios,android}/', 'client/src/api/schema.d.ts']),
  expoConfig,
  {
    // tsc resolves every import already; these rules would parse each dependency again.
    rules: {
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    // These files run in Node, and are neither React code nor bundled by Expo.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  layerRules,
);
