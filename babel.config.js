const { version: babelRuntimeVersion } = require('@babel/runtime/package.json')

module.exports = {
  // Without the version, Babel copies every helper newer than 7.0 into each module that needs it.
  presets: [['module:@react-native/babel-preset', { enableBabelRuntime: babelRuntimeVersion }]],
  plugins: [
    ['module-resolver', { cwd: 'babelrc', alias: { '@': './src' } }],
    [
      'transform-inline-environment-variables',
      { include: ['EARSHOT_SERVER_URL', 'EARSHOT_SENTRY_DSN'] },
    ],
    // FormatJS and zod ship syntax that the React Native preset does not transform.
    '@babel/plugin-transform-class-static-block',
    '@babel/plugin-transform-export-namespace-from',
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
}
