import { MINUTE_MS, SECOND_MS } from '@/utils/duration'

import { WORLD_BRIEFING } from './support/chats'
import { expect, test } from './support/fixtures'
import { startPlayback } from './support/player'

const LONG_POST_COUNT = 12

/** A zone in which it is about noon now, so that the test cannot cross midnight. */
const hoursAfterNoon = new Date().getUTCHours() - 12
test.use({ timezoneId: `Etc/GMT${hoursAfterNoon < 0 ? '' : '+'}${hoursAfterNoon}` })

function buildLongText(postNumber: number) {
  return Array.from(
    { length: 12 },
    (_, index) =>
      `Station ${postNumber * 100 + index} measured ${postNumber * 7 + index} millimetres of rain near bridge ${postNumber * 31 + index} on day ${postNumber + index}.`
  ).join(' ')
}

test('acceptance 10: after 10 minutes of listening, Stats shows about 10 minutes and the post count', async ({
  app,
  page,
}) => {
  await app.openWithSources([WORLD_BRIEFING.title])
  await app.evaluate(({ services }) =>
    services.readingRules.setState({ excludesDuplicates: false })
  )
  const totalCount = (await app.getQueuedCount()) + LONG_POST_COUNT
  for (let postNumber = 1; postNumber <= LONG_POST_COUNT; postNumber++) {
    await app.telegram.publishMessage(WORLD_BRIEFING.chatId, { text: buildLongText(postNumber) })
  }
  await expect.poll(() => app.getQueuedCount()).toBe(totalCount)

  await startPlayback(app)
  await app.advanceClock(10 * MINUTE_MS + 10 * SECOND_MS)
  await app.getButton('Pause').click()

  const heardCount = totalCount - (await app.getQueuedCount())
  expect(heardCount).toBeGreaterThan(5)
  await app.openTab('Stats')
  await page.getByRole('radio', { name: 'Day' }).click()
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible()
  await expect(page.getByLabel(/^Listened for (9|10|11) minutes$/)).toBeVisible()
  await expect(page.getByLabel(`${heardCount} posts heard`)).toBeVisible()
})
