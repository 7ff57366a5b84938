import { TECH_DAILY, WORLD_BRIEFING } from './support/chats'
import { expect, test } from './support/fixtures'
import {
  getPosition,
  isEngineSpeaking,
  pressHeadsetKey,
  skipQueue,
  startPlayback,
} from './support/player'

const TITLES = [WORLD_BRIEFING.title, TECH_DAILY.title]

test('acceptance 2: posts are spoken oldest first, then the second chat follows', async ({
  app,
  page,
}) => {
  test.slow()
  await app.openWithSources(TITLES, { speechSpeed: 100 })
  const openings = await app.evaluate(
    ({ account }, chatIds) =>
      account.posts
        .listAll()
        .sort(
          (first, second) =>
            chatIds.indexOf(first.chatId) - chatIds.indexOf(second.chatId) ||
            first.sentAt.localeCompare(second.sentAt)
        )
        .map(({ text }) => text.slice(0, 20)),
    [WORLD_BRIEFING.chatId, TECH_DAILY.chatId]
  )
  await expect(page.getByRole('heading', { name: WORLD_BRIEFING.title })).toBeVisible()
  await startPlayback(app)

  await expect(page.getByRole('heading', { name: TECH_DAILY.title })).toBeVisible({
    timeout: 60_000,
  })
  await expect(app.getButton('Stop waiting')).toBeVisible({ timeout: 60_000 })
  const spokenTexts = await app.getSpokenTexts()
  const spokenOpenings = spokenTexts.map((text) => text.slice(0, 20))
  expect(openings).toHaveLength(15)
  expect(spokenOpenings.filter((opening) => openings.includes(opening))).toEqual(openings)
  expect(spokenTexts.at(-1)).toBe('All caught up')
  await expect(app.getButton('Play')).toBeVisible()
})

test('acceptance 3: a finished post gets a thumbs-up in Telegram', async ({ app, page }) => {
  await app.openWithSources(TITLES, { speechSpeed: 10 })
  await startPlayback(app)
  await expect(page.getByText(/^Post 2 of 9/)).toBeVisible({ timeout: 20_000 })
  await app.getButton('Pause').click()

  await expect
    .poll(() => app.getThumbsUpMessageIds(WORLD_BRIEFING.chatId))
    .toEqual([WORLD_BRIEFING.firstUnreadId])
})

test('a call pauses playback, and its end resumes it', async ({ app }) => {
  await app.openWithSources(TITLES)
  await startPlayback(app)

  await app.evaluate(({ platform }) => platform.mediaSession.startCall())
  await expect(app.getButton('Play')).toBeVisible()
  expect(await isEngineSpeaking(app)).toBe(false)

  await app.evaluate(({ platform }) => platform.mediaSession.endCall())
  await expect(app.getButton('Pause')).toBeVisible()
})

test('headset keys control playback, and the screen follows', async ({ app, page }) => {
  await app.openWithSources(TITLES)
  await startPlayback(app)

  await pressHeadsetKey(app, 'next')
  await expect(page.getByText(/^Post 2 of 9/)).toBeVisible()
  await pressHeadsetKey(app, 'pause')
  await expect(app.getButton('Play')).toBeVisible()
  await pressHeadsetKey(app, 'play')
  await expect(app.getButton('Pause')).toBeVisible()
})

test('after a restart, Play continues at the same sentence', async ({ app, page }) => {
  await app.openWithSources(TITLES)
  await app.getButton('Skip to the next chat').click()
  await app.evaluate(({ account }) => account.player.playFromSegment(2))
  await app.getButton('Pause').click()
  const position = await getPosition(app)
  const sentence = await page.getByTestId('spoken-sentence').innerText()

  await app.restart()
  await expect(page.getByTestId('spoken-sentence')).toHaveText(sentence)
  expect(await getPosition(app)).toEqual(position)
  await startPlayback(app)
  expect((await app.getSpokenTexts())[0]).toBe(sentence)
})

test('a new post is spoken by itself while the player waits', async ({ app, page }) => {
  await app.openWithSources([TECH_DAILY.title])
  await skipQueue(app)
  await app.getButton('Play').click()
  await expect(app.getButton('Stop waiting')).toBeVisible()

  await app.telegram.publishMessage(TECH_DAILY.chatId, { text: 'The update is out today.' })
  await expect(page.getByTestId('spoken-sentence')).toHaveText('The update is out today.')
  await expect(app.getButton('Pause')).toBeVisible()
})
