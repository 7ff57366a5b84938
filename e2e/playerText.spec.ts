import type { AppDriver } from './support/appDriver'
import { TECH_DAILY } from './support/chats'
import { expect, test } from './support/fixtures'
import { skipQueue, startPlayback } from './support/player'

const SENTENCE_COUNT = 750

/** Loads a post of about 30,000 characters on one line. */
async function openLongPost(app: AppDriver, speechSpeed: number) {
  await app.openWithSources([TECH_DAILY.title], { speechSpeed })
  await skipQueue(app)
  const sentences = Array.from(
    { length: SENTENCE_COUNT },
    (_, index) => `The train reaches station number ${index} now.`
  )
  await app.telegram.publishMessage(TECH_DAILY.chatId, { text: sentences.join(' ') })
  await expect(app.page.getByTestId('spoken-sentence')).toHaveText(sentences[0]!)
  return app.page.getByTestId('spoken-sentence')
}

test('the spoken sentence stays in view', async ({ app }) => {
  const sentence = await openLongPost(app, 10)
  await startPlayback(app)
  await expect(sentence).toHaveText(/number [2-9]\d now/, { timeout: 30_000 })
  await app.getButton('Pause').click()

  await expect(sentence).toBeInViewport({ ratio: 1 })
  await expect(app.getButton('Follow the voice')).toBeHidden()
})

test('a position far into a long post comes into view', async ({ app }) => {
  const sentence = await openLongPost(app, 1)
  await app.evaluate(({ account: { player } }) => {
    player.playFromSegment(700)
    player.pause()
  })
  await expect(sentence).toHaveText(/number 699 now/)
  await expect(sentence).toBeInViewport({ ratio: 1 })
})

test('scrolling by hand suspends following until the button is tapped', async ({ app, page }) => {
  const sentence = await openLongPost(app, 2)
  await startPlayback(app)
  await sentence.hover()
  await page.mouse.wheel(0, 700)
  await expect(app.getButton('Follow the voice')).toBeVisible()
  await expect(sentence).toHaveText(/number [2-9] now/)
  await expect(sentence).not.toBeInViewport()

  await app.getButton('Follow the voice').click()
  await expect(sentence).toBeInViewport()
})

test('a long link is shown as its site', async ({ app, page }) => {
  await app.openWithSources([TECH_DAILY.title])
  await skipQueue(app)
  await app.telegram.publishMessage(TECH_DAILY.chatId, {
    text: 'The timetable is at https://example.org/trains/2027/spring-timetable today.',
  })
  await expect(page.getByTestId('post-text')).toHaveText('The timetable is at example.org/… today.')
})
