const { defineConfig } = require('eslint/config')
const expo = require('eslint-config-expo/flat')
const globals = require('globals')

const RULES = ['flight', 'link', 'storage', 'formats']
const LAYERS = [['App.js'], ['screens'], ['components'], ['stores'], RULES, ['utils']]
const APP = [...LAYERS.flat(), 'localization']
const PHONE_ONLY = [
  'expo-document-picker',
  'expo-file-system',
  'expo-sharing',
  'react-native-ble-plx',
  'react-native-maps',
  'react-native-tcp-socket',
  'react-native-zip-archive',
]
const filesIn = (paths) => paths.map((path) => (path.endsWith('.js') ? path : `${path}/**`))

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1).flat(),
    message: 'Imports run one way: screens, components, stores, rules, utils.',
  })),
  { target: APP, from: 'device', message: 'Only an entry imports device/.' },
  {
    target: [...APP, 'device', 'index.js'],
    from: ['dev', 'test'],
    message: 'The release holds nothing from dev/ or test/.',
  },
]

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/'] },
  expo,
  { rules: { 'import/no-restricted-paths': ['error', { zones }] } },
  {
    files: filesIn(APP),
    rules: {
      'no-restricted-imports': ['error', ...PHONE_ONLY],
      'no-restricted-globals': ['error', '__DEV__', 'Buffer', 'crypto', 'DOMParser'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it.' },
        { object: 'Object', property: 'groupBy', message: 'Hermes lacks it.' },
      ],
    },
  },
  {
    files: filesIn([...RULES, 'utils']),
    rules: { 'no-restricted-imports': ['error', 'react', 'react-native', ...PHONE_ONLY] },
  },
  {
    files: ['*.config.js', 'metro.shared.js', 'dev/**', 'test/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**'], ignores: ['test/browser/**'], languageOptions: { globals: globals.jest } },
])
