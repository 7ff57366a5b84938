import { createRoot } from 'react-dom/client'

import { App } from '@/App'
import { createServices, type Services } from '@/services/createServices'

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

export async function startApp(container: HTMLElement, options: PreviewOptions): Promise<void> {
  if (options.fontScale !== 1) emulateFontScale(options.fontScale)
  emulateSpaceKey()
  const platform = createPreviewPlatform(options)
  const services = await createServices(platform)
  createRoot(container).render(<App services={services} />)
  window.preview = { platform, services }
}
