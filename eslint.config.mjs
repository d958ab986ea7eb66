import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

// Each layer may import only from the layers after it in this list.
const LAYERS = [
  'dev',
  'test',
  'App.tsx',
  'navigation',
  'screens',
  'hooks',
  'components',
  'store',
  'services',
  'theme',
  'utils',
  'shared',
];

const layerZones = LAYERS.flatMap((target, index) =>
  LAYERS.slice(0, index).map(from => ({
    target,
    from,
    except: target === 'screens' && from === 'navigation' ? ['./types.ts'] : [],
  })),
);
const serverZones = LAYERS.filter(layer => layer !== 'shared').map(from => ({
  target: 'server',
  from,
}));
const sourceLayers = LAYERS.filter(layer => layer !== 'dev' && layer !== 'test');

const zones = [
  ...layerZones,
  ...serverZones,
  { target: sourceLayers, from: 'server' },
  { target: sourceLayers.filter(layer => layer !== 'services'), from: 'services/native' },
];

const TESTS = ['**/*.{test,spec}.{ts,tsx}', '**/test/**'];

export default defineConfig(
  { ignores: ['**/dist/', 'android/', 'ios/', 'test-results/', 'playwright-report/'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'import-x': importX, 'react-hooks': reactHooks },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones }],
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
      'max-lines': ['error', 250],
      eqeqeq: ['error', 'smart'],
      // Metro shakes no trees, so a root import would put the whole library in the phone's bundle.
      'no-restricted-imports': [
        'error',
        {
          paths: ['lucide-react-native', 'date-fns'].map(name => ({
            name,
            allowTypeImports: true,
          })),
        },
      ],
    },
  },
  { files: ['server/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  { files: ['**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: TESTS,
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        { zones: zones.filter(zone => zone.from !== 'test') },
      ],
      '@typescript-eslint/no-explicit-any': 'off',
      'max-lines': ['error', 400],
    },
  },
);
