import js from '@eslint/js'
import tanstackQuery from '@tanstack/eslint-plugin-query'
import prettier from 'eslint-config-prettier'
import reactHooks from 'eslint-plugin-react-hooks'
import globals from 'globals'
import tseslint from 'typescript-eslint'

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**']

const DEV_IMPORTS = {
  regex: '^(\\.\\./)+(dev|test|bench|e2e)/',
  message: 'src/ ships to phones and must not import development code.',
}
const NATIVE_IMPORTS = {
  group: [
    '@/platform/native/*',
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-community/netinfo',
    '@sentry/*',
    'react-native-audio-api',
    'react-native-background-*',
    'react-native-bootsplash',
    'react-native-file-access',
    'react-native-haptic-feedback',
    'react-native-keychain',
    'react-native-localize',
    'react-native-modal-datetime-picker',
    'react-native-tts',
  ],
  message: 'Only src/platform/native/ imports a library that needs a phone.',
}
const ROOT_IMPORTS = {
  regex: '^(lucide-react-native|date-fns|date-fns/locale)$',
  allowTypeImports: true,
  message: 'Import the single module; the package root adds all of it to the bundle.',
}
const FEATURE_IMPORTS = {
  group: ['@/api/*', '@/features/*', '@/navigation/*', '@/screens/*', '@/services/*'],
  message: 'Design-system primitives import only theme/ and utils/.',
}
const UNICODE_PROPERTY_LITERALS = {
  selector: String.raw`Literal[regex.pattern=/\\p\{([LMN][a-z]?|Script=Latin)\}/i]`,
  message: 'Use new RegExp: Babel expands this property in a literal into kilobytes of ranges.',
}

function restrictImports(files, patterns) {
  return { files, ignores: TEST_FILES, rules: { 'no-restricted-imports': ['error', { patterns }] } }
}

export default tseslint.config(
  { ignores: ['android', 'ios', 'server', 'build', '.ci', 'src/api/generated'] },
  { linterOptions: { reportUnusedDisableDirectives: 'error' } },
  js.configs.recommended,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { ...globals.node, __DEV__: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [
      tseslint.configs.recommendedTypeChecked,
      reactHooks.configs.flat.recommended,
      tanstackQuery.configs['flat/recommended'],
    ],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // Services are closures, so their methods do not depend on `this`.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/explicit-module-boundary-types': 'off' } },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-syntax': ['error', UNICODE_PROPERTY_LITERALS],
      // Tests and the preview run on V8, which has these; Hermes does not.
      'no-restricted-globals': ['error', 'structuredClone', 'Buffer', 'window', 'document'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted' },
        ...['Segmenter', 'DisplayNames', 'ListFormat', 'RelativeTimeFormat', 'Locale'].map(
          (property) => ({ object: 'Intl', property })
        ),
      ],
    },
  },
  restrictImports(['src/**'], [DEV_IMPORTS, NATIVE_IMPORTS, ROOT_IMPORTS]),
  restrictImports(['src/platform/native/**'], [DEV_IMPORTS, ROOT_IMPORTS]),
  restrictImports(
    ['src/components/**'],
    [DEV_IMPORTS, NATIVE_IMPORTS, ROOT_IMPORTS, FEATURE_IMPORTS]
  ),
  prettier
)
