const fs = require('node:fs');

const SOURCE_FOLDERS = [
  'analysis',
  'audio',
  'controls',
  'device',
  'flows',
  'labels',
  'loops',
  'records',
  'screens',
  'slices',
  'theory',
];
const REACT = ['react', 'react-native', 'react-native-*', '@react-*/*', 'styled-components*'];
const REDUX = ['@reduxjs/*', 'react-redux'];

/** `folder` may import only the `allowed` source folders, and none of the `banned` packages. */
const layer = (folder, allowed, banned) => ({
  files: [`${folder}/**`],
  rules: {
    'no-restricted-imports': ['error', {patterns: banned}],
    'import/no-restricted-paths': [
      'error',
      {
        basePath: __dirname,
        zones: [...SOURCE_FOLDERS, ...fs.readdirSync(__dirname).filter(name => /^Store/.test(name))]
          .filter(other => other !== folder && !allowed.includes(other))
          .map(from => ({target: folder, from})),
      },
    ],
  },
});

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  env: {es2022: true},
  parserOptions: {ecmaVersion: 2022},
  ignorePatterns: ['android/', 'ios/', 'dist/', '.cache/'],
  settings: {
    'import/parsers': {'@typescript-eslint/parser': ['.ts', '.tsx']},
    'import/extensions': ['.ts', '.tsx'],
    'import/ignore': ['node_modules'],
    'import/resolver': {node: {extensions: ['.ts', '.tsx', '.js']}},
  },
  rules: {
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'no-bitwise': 'off',
    'no-void': 'off',
    'react-native/no-inline-styles': 'off',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      excludedFiles: ['__tests__/**'],
      parser: '@typescript-eslint/parser',
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-unsafe-function-type': 'error',
        '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
      },
    },
    {files: ['*.mjs'], parserOptions: {sourceType: 'module'}},
    {files: ['tools/**', '__tests__/**', 'web/**'], env: {node: true, browser: true}},
    layer('theory', [], [...REACT, ...REDUX]),
    layer('analysis', ['theory'], [...REACT, ...REDUX]),
    layer('records', ['theory'], [...REACT, '!react-native-uuid', ...REDUX]),
    layer('audio', ['records'], [...REACT, '!react-native-audio-api', ...REDUX]),
    layer('slices', ['records', 'theory'], REACT),
    layer('controls', [], REDUX),
    layer('device', ['records'], REDUX),
    layer(
      'flows',
      ['analysis', 'audio', 'device', 'labels', 'loops', 'records', 'slices', 'theory'],
      ['react', 'react-native', '@react-navigation/*'],
    ),
  ],
};
