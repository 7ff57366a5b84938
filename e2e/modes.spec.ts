import { TECH_DAILY, WORLD_BRIEFING } from './support/chats'
import { expect, test } from './support/fixtures'
import { isEngineSpeaking, openModes, skipQueue, startPlayback } from './support/player'

test('acceptance 6: a sleep timer of 3 posts stops after the third', async ({ app, page }) => {
  await app.openWithSources([WORLD_BRIEFING.title], { speechSpeed: 30 })
  await app.getButton('Sleep timer: off').click()
  await page.getByRole('radio', { name: 'Posts', exact: true }).click()
  await page.getByRole('radio', { name: '3 posts' }).click()
  await app.getButton('Close').click()
  await startPlayback(app)

  await expect(page.getByText('Post 4 of 9')).toBeVisible({ timeout: 30_000 })
  await expect(app.getButton('Play')).toBeVisible()
  const spokenTexts = await app.getSpokenTexts()
  await app.advanceClock(60_000)
  expect(await isEngineSpeaking(app)).toBe(false)
  expect(await app.getSpokenTexts()).toEqual(spokenTexts)
})

test('acceptance 7: the fifth new post raises one notification', async ({ app, page }) => {
  await app.openWithSources([TECH_DAILY.title])
  await skipQueue(app)
  await openModes(app)
  await page.getByRole('radio', { name: /^Batch/ }).click()
  await page.getByRole('switch', { name: /^Quiet hours/ }).click()
  for (let size = 20; size > 5; size -= 1) await app.getButton('Decrease: Batch size').click()
  await app.getButton('Back').click()

  async function publishAndCountNotifications(postNumber: number) {
    await app.telegram.publishMessage(TECH_DAILY.chatId, { text: `Update ${postNumber} is out.` })
    await expect(app.getButton(new RegExp(`^Up next: ${postNumber} post`))).toBeVisible()
    return app.evaluate(async ({ account, platform }) => {
      await account.batchNotifier.flush()
      return platform.notifier.deliveredNotifications.length
    })
  }

  const notificationCounts = []
  for (const postNumber of [1, 2, 3, 4, 5, 6]) {
    notificationCounts.push(await publishAndCountNotifications(postNumber))
  }
  expect(notificationCounts).toEqual([0, 0, 0, 0, 1, 1])
})

test('tapping the batch notification opens the Player', async ({ app }) => {
  await app.openWithSources([TECH_DAILY.title])
  await app.openTab('Stats')
  await app.evaluate(({ platform }) => platform.notifier.press())
  await expect(app.getTab('Listen')).toHaveAttribute('aria-selected', 'true')
})
