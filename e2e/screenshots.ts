/**
 * Writes every scene, light and dark, to screenshots/.
 * SCREENSHOT_LOCALE, SCREENSHOT_SIZE (such as 320x568) and SCREENSHOT_FONT_SCALE choose a variant.
 */
import { selectLocale } from '@/i18n/locale'

import { SCENES } from './scenes'
import { test } from './support/fixtures'

const { SCREENSHOT_LOCALE, SCREENSHOT_SIZE, SCREENSHOT_FONT_SCALE } = process.env
const variant = [SCREENSHOT_LOCALE, SCREENSHOT_SIZE, SCREENSHOT_FONT_SCALE]
  .filter(Boolean)
  .join('-')
const [width = 390, height = 844] = SCREENSHOT_SIZE?.split('x').map(Number) ?? []
const TRANSITION_MS = 400

test.use({ viewport: { width, height }, fontScale: Number(SCREENSHOT_FONT_SCALE ?? 1) })

for (const scene of SCENES) {
  test(scene.name, async ({ app, page }) => {
    const devTools = await page.context().newCDPSession(page)
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 32, bottom: 16 } })

    await scene.show(app)
    if (!scene.isStartupFailure) await app.setLocale(selectLocale([SCREENSHOT_LOCALE ?? 'en']))
    await page.mouse.move(0, 0)

    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme })
      await page.waitForTimeout(TRANSITION_MS)
      await page.screenshot({ path: `screenshots/${variant}/${scene.name}-${colorScheme}.png` })
    }
  })
}
