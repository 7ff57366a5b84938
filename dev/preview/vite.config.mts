import { fileURLToPath } from 'node:url'

import { transformAsync } from '@babel/core'
import react from '@vitejs/plugin-react'
import { defineConfig, type Plugin } from 'vite'

/** Libraries ship their browser builds as `.web.*` files; the app has none. */
const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
]
const WORKLET_FILE =
  /(\/node_modules\/react-native-(reanimated|worklets|gesture-handler|sortables)\/.*\.js|^(?!.*node_modules).*\.tsx?)$/
const WORKLET_CODE =
  /['"]worklet['"]|useAnimated|useDerivedValue|react-native-(reanimated|gesture-handler)/
const LIBRARY_GLOBALS = { global: 'globalThis', 'process.env.JEST_WORKER_ID': 'undefined' }
const LIBRARY_OPTIONS = {
  // It has no browser build, and the chart does not load it on the version that main.ts reports.
  external: ['react-native-linear-gradient'],
  moduleTypes: { '.js': 'jsx' as const },
}

/** Without the worklets Babel plugin, animations and drags do nothing and log nothing. */
function compileWorklets(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    async transform(code, id) {
      const filename = id.replace(/\?.*/, '')
      if (!WORKLET_FILE.test(filename) || !WORKLET_CODE.test(code)) return null
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: filename.endsWith('.js') ? ['jsx'] : ['jsx', 'typescript'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      })
      return result?.code ? { code: result.code, map: result.map } : null
    },
  }
}

export default defineConfig(({ mode }) => ({
  plugins: [compileWorklets(), react()],
  define: { ...LIBRARY_GLOBALS, __DEV__: JSON.stringify(mode !== 'production') },
  resolve: {
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      { find: '@', replacement: fileURLToPath(new URL('../../src', import.meta.url)) },
    ],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      ...LIBRARY_OPTIONS,
      resolve: { extensions: EXTENSIONS },
      plugins: [compileWorklets()],
      transform: { define: LIBRARY_GLOBALS },
    },
  },
  build: {
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      ...LIBRARY_OPTIONS,
      checks: { moduleLevelDirective: false },
    },
  },
  server: { host: '127.0.0.1', strictPort: true },
  preview: { host: '127.0.0.1', strictPort: true },
}))
