// Hermes has neither `TextDecoder` nor `crypto.getRandomValues`, and the session cipher needs both.
import '@bacons/text-decoder/install'
import 'react-native-get-random-values'

import { createElement } from 'react'
import { AppRegistry } from 'react-native'

import { registerHeadlessFetch } from '@/platform/native/backgroundFetch'
import { createNativePlatform } from '@/platform/native/createNativePlatform'
import { createServices } from '@/services/createServices'
import { createStartup } from '@/startup/createStartup'
import { Root } from '@/startup/Root'

import { version } from './package.json'

// Babel replaces `process.env.EARSHOT_*` with the values at bundle time.
const platform = createNativePlatform(
  {
    version,
    defaultServerUrl: process.env.EARSHOT_SERVER_URL || (__DEV__ ? 'http://127.0.0.1:8000' : null),
    requiresTls: !__DEV__,
  },
  process.env.EARSHOT_SENTRY_DSN || null
)
const startup = createStartup(() => createServices(platform), platform.crashReporter)
void startup.loadServices()

function Earshot() {
  return createElement(Root, { platform, startup })
}

AppRegistry.registerComponent('Earshot', () => Earshot)

registerHeadlessFetch(async () => {
  const services = await startup.loadServices()
  await services?.runBackgroundFetch()
}, platform.crashReporter)
