import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

/** The directories of src that each directory may import, besides itself. */
const ALLOWED_IMPORTS = {
  engine: [],
  models: ['engine'],
  formats: ['models', 'engine'],
  worker: ['formats', 'models', 'engine'],
  services: ['worker', 'models'],
  database: ['services', 'models', 'engine'],
  store: ['database', 'services', 'worker', 'formats', 'models', 'engine'],
  theme: [],
  editor: ['theme', 'engine'],
  Components: ['editor', 'theme', 'services', 'models', 'engine'],
  pages: ['Components', 'theme', 'store', 'formats', 'models', 'engine'],
  routes: ['pages', 'Components', 'theme', 'store', 'models'],
  device: ['services', 'worker', 'models'],
};

/** The same for the features in src/pages. */
const ALLOWED_PAGE_IMPORTS = {
  shared: [],
  document: ['shared'],
  scans: ['shared'],
  corpus: ['shared', 'document', 'diff', 'scans'],
  schemas: ['shared', 'diff'],
  diff: ['shared'],
  patches: ['shared'],
  replay: ['shared', 'patches', 'scans'],
  reports: ['shared'],
  snapshots: ['shared'],
  sharing: ['shared'],
  projects: ['shared'],
  comparison: ['shared', 'corpus', 'schemas', 'scans'],
  settings: ['shared'],
  startup: ['shared'],
  jobs: ['shared'],
  openedFiles: ['shared', 'corpus', 'schemas', 'projects'],
  workspace: [
    'shared',
    'document',
    'corpus',
    'schemas',
    'diff',
    'patches',
    'replay',
    'scans',
    'reports',
    'snapshots',
    'sharing',
  ],
};

/** A directory of `parent` that `allowedImports` does not list may import none of its siblings. */
function createZones(parent, allowedImports) {
  const directories = readdirSync(join(import.meta.dirname, parent), {
    withFileTypes: true,
  }).filter(entry => entry.isDirectory());
  return directories.map(({ name: directory }) => {
    const allowedDirectories = allowedImports[directory] ?? [];
    return {
      target: `./${parent}/${directory}`,
      from: `./${parent}`,
      except: [directory, ...allowedDirectories].map(name => `./${name}`),
      message: `${parent}/${directory} may import only: ${allowedDirectories.join(', ') || 'itself'}.`,
    };
  });
}

const DEVICE_LIBRARIES = {
  group: [
    'react-native-nitro-*',
    'react-native-quick-*',
    'react-native-share',
    'react-native-webview',
    'react-native-worklets',
    '@dr.pogodin/react-native-fs',
    '@react-native-clipboard/*',
    '@react-native-documents/*',
  ],
  message: 'Only src/device imports native libraries. Use an interface from src/services.',
};

const REACT_LIBRARIES = {
  group: ['react', 'react-native', 'react-redux', '@reduxjs/*'],
  message: 'This code runs in the worker, which has neither React nor React Native.',
};

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_MESSAGE = 'The app has no network client.';
const HERMES_MESSAGE = 'Hermes or the worklet runtime does not provide this.';

export default defineConfig(
  globalIgnores(['android', 'ios', 'dist', 'test-results', 'vendor', 'src/editor/generated']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    files: ['**/*.{js,mjs,cjs}'],
    rules: { 'no-undef': 'off', '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      curly: 'error',
      eqeqeq: 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            ...createZones('src', ALLOWED_IMPORTS),
            ...createZones('src/pages', ALLOWED_PAGE_IMPORTS),
            { target: './src/App.tsx', from: './src/device' },
            { target: './src', from: ['./dev', './test', './bench'] },
          ],
        },
      ],
      'no-eval': 'error',
      'no-new-func': 'error',
      'no-restricted-imports': ['error', { patterns: [DEVICE_LIBRARIES] }],
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map(name => ({ name, message: NETWORK_MESSAGE })),
        ...['URL', 'structuredClone', 'Buffer'].map(name => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...[...NETWORK_GLOBALS, 'sendBeacon', 'openURL'].map(property => ({
          property,
          message: NETWORK_MESSAGE,
        })),
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Alert', message: 'Use the dialogs in src/Components.' },
      ],
    },
  },
  {
    files: ['src/{engine,models,formats,worker}/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEVICE_LIBRARIES, REACT_LIBRARIES] }],
    },
  },
  {
    files: ['src/device/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: '@dr.pogodin/react-native-fs',
          importNames: ['downloadFile', 'uploadFiles', 'resumeDownload'],
          message: NETWORK_MESSAGE,
        },
      ],
    },
  },
);
