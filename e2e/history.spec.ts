import { DAY_MS } from '@/utils/duration'

import { WORLD_BRIEFING } from './support/chats'
import { expect, test } from './support/fixtures'
import { openWithListeningRecords } from './support/seedListening'

const { chatId, title, firstUnreadId } = WORLD_BRIEFING

test('acceptance 4: a post skipped mid-speech gets no reaction and shows as skipped in History', async ({
  app,
}) => {
  await app.openWithSources([title], { speechSpeed: 2 })
  await app.getButton('Play').click()
  await expect.poll(async () => (await app.getSpokenTexts()).length).toBeGreaterThan(1)

  await app.getButton('Next post').click()

  // Reactions leave in order, so one for the skipped post would have arrived first.
  await expect
    .poll(() => app.getThumbsUpMessageIds(chatId), { timeout: 60_000 })
    .toContain(firstUnreadId + 1)
  expect(await app.getThumbsUpMessageIds(chatId)).not.toContain(firstUnreadId)
  await app.openTab('History')
  await expect(app.getButton(/^World Briefing, Skipped, /)).toHaveCount(1)
  await expect(app.getButton(/^World Briefing, Heard, .*Thumbs-up sent$/).first()).toBeVisible()
})

test('search ignores case and accents', async ({ app, page }) => {
  await openWithListeningRecords(app)
  await app.openTab('History')

  await page.getByRole('searchbox').fill('HA NOI SANG')

  await expect(app.getButton(/^World Briefing, (Heard|Skipped)/)).toHaveCount(0)
  await expect(app.getButton(/^Hà Nội Sáng Nay, Heard/).first()).toBeVisible()
})

test('a chip shows only its chat', async ({ app, page }) => {
  await openWithListeningRecords(app)
  await app.openTab('History')

  await page.getByRole('radio', { name: 'Tech Daily' }).click()

  await expect(app.getButton(/^World Briefing, (Heard|Skipped)/)).toHaveCount(0)
  await expect(app.getButton(/^Tech Daily, Heard/).first()).toBeVisible()
})

test('scrolling reaches the oldest day', async ({ app, page }) => {
  await openWithListeningRecords(app)
  await app.openTab('History')
  await app
    .getButton(/, Heard, /)
    .first()
    .hover()
  const oldestDay = new Date(Date.now() - 13 * DAY_MS)
  const dayLabel = oldestDay.toLocaleDateString('en-US', { month: 'short', day: 'numeric' })

  await expect(async () => {
    await page.mouse.wheel(0, 3000)
    await expect(page.getByRole('heading', { name: `${dayLabel},` })).toBeAttached({ timeout: 300 })
  }).toPass({ intervals: [50] })
})
