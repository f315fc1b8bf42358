import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/__tests__/**', '**/__mocks__/**', 'e2e/**'];

/** Forbids the source files of one layer to import from the layers above it. */
function layer(files, forbidden) {
  const message = 'Imports point one way: see docs/architecture.md.';
  return {
    files,
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group: forbidden, message }] }] },
  };
}

const folders = (...names) => names.map((name) => `**/${name}/**`);
const ownFolders = (...names) => names.flatMap((name) => [`../**/${name}/**`, `./${name}/**`]);
const OUTSIDE_SERVER = folders('mobile', 'demo', 'bench');
const OUTSIDE_APP = folders('server', 'demo', 'bench');
const REACT = ['react', 'react-i18next', 'react-native-paper', '@react-navigation/*'];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'data', 'mobile/android', 'mobile/ios']),
  {
    files: ['mobile/**'],
    extends: [expo],
    // tsc checks imports, and knows the workspace's packages.
    rules: { 'import/no-unresolved': 'off', 'import/namespace': 'off' },
  },
  { ignores: ['mobile/**'], extends: [typescript.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['domain/**', 'mobile/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: "The phones' JavaScript engine, Hermes, lacks it." },
      ],
    },
  },

  layer(['domain/**'], ['node:*', 'react*', 'expo*', ...folders('server'), ...OUTSIDE_SERVER]),

  layer(['server/**'], OUTSIDE_SERVER),
  layer(['server/src/{http,background}/**'], [...ownFolders('cli'), ...OUTSIDE_SERVER]),
  layer(
    ['server/src/features/**'],
    ['fastify', ...ownFolders('http', 'background', 'cli'), ...OUTSIDE_SERVER],
  ),
  layer(
    ['server/src/persistence/**'],
    ['fastify', ...ownFolders('features', 'http', 'background', 'cli'), ...OUTSIDE_SERVER],
  ),

  layer(['mobile/**'], OUTSIDE_APP),
  layer(['mobile/src/components/**'], [...ownFolders('screens'), ...OUTSIDE_APP]),
  layer(['mobile/src/hooks/**'], [...ownFolders('screens', 'components'), ...OUTSIDE_APP]),
  layer(
    ['mobile/src/{api,store,location}/**'],
    [...REACT, ...ownFolders('hooks', 'components', 'screens', 'navigation'), ...OUTSIDE_APP],
  ),
);
