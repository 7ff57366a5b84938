import { createRoot } from 'react-dom/client'
import { Appearance } from 'react-native'

import { createServices, type Services } from '@/services/createServices'
import { createStartup } from '@/startup/createStartup'
import { Root } from '@/startup/Root'

import { createPreviewPlatform, type PreviewPlatform } from './createPreviewPlatform'
import { emulateFontScale } from './fontScale'
import type { PreviewOptions } from './options'
import { emulateSpaceKey } from './spaceKey'

export interface Preview {
  platform: PreviewPlatform
  services: Services
}

declare global {
  interface Window {
    /** For the dev panel and the end-to-end tests. */
    preview: Preview
  }
}

export function startApp(container: HTMLElement, options: PreviewOptions): void {
  if (options.fontScale !== 1) emulateFontScale(options.fontScale)
  emulateSpaceKey()
  const platform = createPreviewPlatform(options)
  // react-native-web lacks this method, which themes the views that the system draws.
  Appearance.setColorScheme = () => {}
  const startup = createStartup(() => createServices(platform), platform.crashReporter)
  startup.state.subscribe(({ services }) => {
    if (services) window.preview = { platform, services }
  })
  void startup.loadServices()
  createRoot(container).render(<Root platform={platform} startup={startup} />)
}
