import { HOUR_MS } from '@/utils/duration'

import type { AppDriver } from './support/appDriver'
import { expect, test } from './support/fixtures'
import { getSourceSwitch } from './support/signIn'

function getSavedTitles(app: AppDriver) {
  return app.evaluate(({ account }) =>
    account.sources.state.getState().selected.map(({ title }) => title)
  )
}

test('dragging a handle changes the play order', async ({ app, page }) => {
  await app.openWithSources(['World Briefing', 'Tech Daily', 'Running Club'])
  await app.openTab('Sources')
  const target = (await page.getByTestId('dragHandle:World Briefing').boundingBox())!
  const getFirstRowTop = async () => (await getSourceSwitch(app, 'World Briefing').boundingBox())!.y

  // The list ignores a drag until it has measured its rows.
  await expect(async () => {
    await page.mouse.up()
    await page.getByTestId('dragHandle:Running Club').hover()
    await page.mouse.down()
    await page.mouse.move(target.x + target.width / 2, target.y + 10, { steps: 30 })
    await expect.poll(getFirstRowTop, { timeout: 3000 }).toBeGreaterThan(target.y + 30)
  }).toPass({ timeout: 20_000 })
  await page.mouse.up()
  await expect(getSourceSwitch(app, 'Running Club')).toHaveAccessibleName(/number 1 /)
  await app.getButton('Save').click()

  expect(await getSavedTitles(app)).toEqual(['Running Club', 'World Briefing', 'Tech Daily'])
})

test('a toggled row keeps the focus', async ({ app, page }) => {
  await app.openSignedIn()
  const row = getSourceSwitch(app, 'Tech Daily')
  await row.focus()

  await page.keyboard.press('Enter')

  await expect(row).toBeChecked()
  await expect(row).toBeFocused()
})

test('one of 1,000 chats can be found, selected and fetched', async ({ app, page }) => {
  await app.openSignedIn({ fixture: 'manyChats' })

  await page.getByRole('searchbox').fill('bulletin 987')
  await getSourceSwitch(app, 'District Bulletin 987').click()
  await app.getButton('Clear search').click()
  await app.getButton('Save').click()

  await expect.poll(() => app.getQueuedCount()).toBe(3)
})

test('300 selected chats mount only a few screens of rows', async ({ app, page }) => {
  const titles = Array.from({ length: 300 }, (_, index) => `District Bulletin ${index + 1}`)
  await app.openWithSources(titles, { fixture: 'manyChats' })

  await app.openTab('Sources')

  await expect(page.getByText('Play order · 300')).toBeVisible()
  expect(await page.getByRole('switch').count()).toBeLessThan(60)
})

test('a backlog of 50,000 posts fills the cache and no more', async ({ app }) => {
  await app.openSignedIn({ fixture: 'backlog' })
  await getSourceSwitch(app, 'Harbour Log 1').click()
  await app.getButton('Save').click()

  await app.getButton('Play everything').click()

  await expect.poll(() => app.getQueuedCount()).toBe(1000)
  expect(await app.evaluate(({ account }) => account.posts.listAll()[0]?.messageId)).toBe(1)
})

test('a large backlog can start from the last day', async ({ app }) => {
  await app.openSignedIn({ fixture: 'backlog' })
  await getSourceSwitch(app, 'Harbour Log 1').click()
  await app.getButton('Save').click()

  await app.getButton('Start from the last day').click()

  await expect.poll(() => app.getQueuedCount()).toBeGreaterThan(0)
  const sentAt = await app.evaluate(({ account }) => account.posts.listAll()[0]!.sentAt)
  expect((Date.now() - Date.parse(sentAt)) / HOUR_MS).toBeCloseTo(24, 0)
})

test('in landscape, Save leaves room for two rows', async ({ app, page }) => {
  await app.openWithSources(['World Briefing', 'Tech Daily'])
  await app.openTab('Sources')
  await page.setViewportSize({ width: 844, height: 420 })
  await expect(getSourceSwitch(app, 'Tech Daily')).toBeInViewport({ ratio: 0.9 })

  await getSourceSwitch(app, 'Tech Daily').click()
  await app.getButton('Save').click()
  await expect.poll(() => getSavedTitles(app)).toEqual(['World Briefing'])
})
