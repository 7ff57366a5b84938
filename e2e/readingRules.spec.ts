import { CHATS_WITH_DUPLICATE, WORLD_BRIEFING } from './support/chats'
import { expect, test } from './support/fixtures'
import { fillPronunciation, muteWords, openReadingRules } from './support/readingRules'

test('a muted word leaves its post out until it is removed', async ({ app }) => {
  await app.openWithSources([WORLD_BRIEFING.title])
  await openReadingRules(app)
  await muteWords(app, ' COFFEE, whales ')
  await expect(app.getButton('Left out, 2')).toBeVisible()
  await app.getButton('Remove whales').click()
  await expect(app.getButton('Left out, 1')).toBeVisible()
})

test('an emoji as a muted word is refused with its cause', async ({ app, page }) => {
  await app.openSignedIn()
  await openReadingRules(app)
  await muteWords(app, '⚽')
  await expect(page.getByText('Links and emoji are never read out.')).toBeVisible()
})

test('turning repeats off returns them to the queue', async ({ app, page }) => {
  await app.openWithSources(CHATS_WITH_DUPLICATE)
  await openReadingRules(app)
  await expect(app.getButton('Left out, 1')).toBeVisible()
  await page.getByRole('switch', { name: /^Leave out repeats/ }).click()
  await expect(app.getButton('Left out, 0')).toBeVisible()
})

test('a maximum age leaves old posts out', async ({ app, page }) => {
  await app.openWithSources(['Наука и новости'])
  await app.advanceClock(60_000)
  await openReadingRules(app)
  await app.getButton('Leave out old posts, Off').click()
  await page.getByRole('radio', { name: '6 hours' }).click()
  await app.getButton('Left out, 2').click()
  await expect(app.getButton(/Too old/)).toHaveCount(2)
})

test('a pronunciation can be tested, and is spoken after a restart', async ({ app }) => {
  await app.openWithSources([WORLD_BRIEFING.title], { speechSpeed: 5 })
  await openReadingRules(app)
  await fillPronunciation(app, 'forty', 'two score')
  await app.getButton('Test').click()
  await expect.poll(() => app.getSpokenTexts()).toEqual(['two score'])
  await app.getButton('Save').click()
  await expect(app.getButton('forty is said as two score')).toBeVisible()

  await app.restart()
  await app.getButton('Play').click()
  await expect
    .poll(() => app.getSpokenTexts())
    .toContainEqual(expect.stringMatching(/^two score coastal cities/))
})

test("a channel's footer is never spoken", async ({ app, page }) => {
  await app.openWithSources(['Наука и новости'], { speechSpeed: 40 })
  await app.getButton('Play').click()
  await expect(page.getByRole('heading', { name: 'All caught up' })).toBeVisible({
    timeout: 30_000,
  })
  const speech = (await app.getSpokenTexts()).join('\n')
  expect(speech).toContain('Шмели')
  expect(speech).not.toContain('«Науку и новости»')
})
