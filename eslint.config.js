import expo from 'eslint-config-expo/flat.js';
import lingui from 'eslint-plugin-lingui';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];
const runsOnPhones = ['apps/mobile/src/**', 'packages/{model,client}/src/**'];

/** Imports run mobile → client → model ← server → formats → model. */
function layer(folder, allowed, alsoBanned = []) {
  const others = ['mobile', 'server', 'model', 'client', 'formats']
    .filter((name) => !allowed.includes(name))
    .map((name) => `@tto/${name}`);
  const group = [...others, '**/apps/**', '**/packages/**', ...alsoBanned];
  const message = 'This layer may not import that. See docs/architecture.md.';
  return {
    files: [`${folder}/**`],
    ignores: tests,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

const notInHermes = (object, property) => ({ object, property, message: 'Hermes lacks this.' });

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/.cache',
    'apps/mobile/{ios,android,public/static}',
    'test-results',
  ]),
  { files: ['apps/mobile/**'], extends: [expo], rules: { 'import/no-unresolved': 'off' } },
  typescript.configs.strict,
  {
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/array-type': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: tests, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  {
    files: ['apps/mobile/*.js', 'apps/mobile/test/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['apps/mobile/src/**'], extends: [lingui.configs['flat/recommended']] },
  layer('packages/model/src', [], ['node:*', 'react', 'react-native']),
  layer('packages/formats/src', ['model'], ['pg', 'drizzle-orm']),
  layer('packages/client/src', ['model'], ['node:*', 'react', 'react-native']),
  layer('apps/server/src', ['model', 'formats']),
  layer('apps/mobile/src', ['model', 'client'], ['node:*']),
  layer('apps/mobile/src/ui', [], ['node:*', '@/data/*', '@/features/*']),
  {
    files: runsOnPhones,
    ignores: [...tests, '**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-globals': ['error', { name: 'crypto', message: 'Hermes lacks this.' }],
      'no-restricted-properties': [
        'error',
        notInHermes('Object', 'groupBy'),
        notInHermes('Map', 'groupBy'),
        notInHermes('Intl', 'RelativeTimeFormat'),
        notInHermes('Intl', 'ListFormat'),
        notInHermes('Intl', 'DisplayNames'),
        notInHermes(undefined, 'toSorted'),
        { property: 'formatToParts', message: 'iOS garbles zone names here.' },
      ],
    },
  },
);
