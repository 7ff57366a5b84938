const path = require('node:path')

const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config')
const { withSentryConfig } = require('@sentry/react-native/metro')

const UNWATCHED_DIRECTORIES = ['.ci', 'android', 'build', 'ios', 'server', 'vendor']

function buildDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep)
  return new RegExp(`^${prefix.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`)
}

/** @hookform/resolvers requires react-hook-form's CommonJS build, which would be a second copy. */
function resolveRequest(context, moduleName, platform) {
  const isESMImport = context.isESMImport || moduleName === 'react-hook-form'
  return context.resolveRequest({ ...context, isESMImport }, moduleName, platform)
}

const config = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines these variables, so cached output is valid only for the same values.
  cacheVersion: JSON.stringify([process.env.EARSHOT_SERVER_URL, process.env.EARSHOT_SENTRY_DSN]),
  resolver: { blockList: UNWATCHED_DIRECTORIES.map(buildDirectoryPattern), resolveRequest },
})

// Links each bundle to its source map, and leaves out Sentry's browser-only packages.
module.exports = withSentryConfig(config, {
  includeWebFeedback: false,
  includeWebReplay: false,
  optionsFile: false,
})
