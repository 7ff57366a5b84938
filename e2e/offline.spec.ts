import { TECH_DAILY } from './support/chats'
import { expect, test } from './support/fixtures'

test('acceptance 5: cached posts play offline, and their reactions follow later', async ({
  app,
  page,
}) => {
  await app.openWithSources([TECH_DAILY.title], { speechSpeed: 20 })
  await app.setAirplaneMode(true)

  await app.getButton('Play').click()
  await expect(page.getByText('All caught up').first()).toBeVisible({ timeout: 30_000 })
  expect(await app.getThumbsUpMessageIds(TECH_DAILY.chatId)).toEqual([])

  await app.restart()
  await app.setAirplaneMode(false)

  await expect
    .poll(() => app.getThumbsUpMessageIds(TECH_DAILY.chatId), { timeout: 45_000 })
    .toEqual([201, 202, 203, 204, 205, 206])
})

test('a background fetch of 50 unchanged sources reads no history', async ({ app }) => {
  const titles = Array.from({ length: 50 }, (_, index) => `District Bulletin ${index + 1}`)
  await app.openWithSources(titles, { fixture: 'manyChats' })
  await app.evaluate(({ platform }) => platform.system.appState.setState({ isForeground: false }))
  await expect.poll(async () => (await app.telegram.getState()).connectionCount).toBe(0)
  const before = (await app.telegram.getState()).requestCounts

  await app.evaluate(({ services }) => services.runBackgroundFetch())

  const after = (await app.telegram.getState()).requestCounts
  // Telethon's handshake uses only the help, users and updates methods.
  const requestCounts = Object.entries(after)
    .filter(([method, count]) => /^(messages|channels)\./.test(method) && count !== before[method])
    .map(([method, count]) => [method, count - (before[method] ?? 0)])
  expect(requestCounts).toEqual([['messages.getPeerDialogs', 1]])
})
