import type { AppDriver } from './support/appDriver'
import { expect, test } from './support/fixtures'

/** Loads the last post of a channel, after which the Player shows its sponsored message. */
async function openSponsoredPost(app: AppDriver) {
  await app.openWithSources(['Le Matin Éco'])
  await app.evaluate(({ account: { player, posts } }) => {
    while (posts.state.getState().queuedCount > 1) player.next()
  })
}

async function getViewCount(app: AppDriver) {
  return (await app.telegram.getState()).sponsoredViewCount
}

test('a view is reported only once the whole card is on screen', async ({ app, page }) => {
  await page.setViewportSize({ width: 390, height: 700 })
  await openSponsoredPost(app)
  await expect(page.getByText('Sponsored', { exact: true })).toBeAttached()
  await page.waitForTimeout(2000)
  expect(await getViewCount(app)).toBe(0)

  await page.setViewportSize({ width: 390, height: 1200 })
  await expect.poll(() => getViewCount(app)).toBe(1)
})

test("the card's button opens its link and reports the click", async ({ app }) => {
  await openSponsoredPost(app)
  await app.getButton('Découvrir').click()
  await expect.poll(async () => (await app.telegram.getState()).sponsoredClickCount).toBe(1)
  expect(await app.evaluate(({ platform }) => platform.system.openedUrls)).toEqual([
    'https://example.org/atelier-lumen',
  ])
})
