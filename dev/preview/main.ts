import { Platform } from 'react-native'

import { previewOptionsSchema } from './options'

const WORKBENCH_MIN_WIDTH = 900

// From this version on, the chart draws gradients itself and does not load a native library.
Object.assign(Platform, { constants: { reactNativeVersion: { major: 0, minor: 87, patch: 0 } } })

async function main(): Promise<void> {
  const query = Object.fromEntries(new URLSearchParams(location.search))
  const options = previewOptionsSchema.parse(query)
  const container = document.getElementById('root')!
  if (options.appOnly || innerWidth < WORKBENCH_MIN_WIDTH) {
    ;(await import('./startApp')).startApp(container, options)
  } else {
    ;(await import('./Workbench')).startWorkbench(container)
  }
}

void main()
