import { HOUR_MS, MINUTE_MS } from '@/utils/duration'

import { createPlaybackHarness, type PlaybackHarness } from '../../../test/createPlaybackHarness'
import { startApp } from '../../../test/startApp'
import { TECH_DAILY } from '../../../test/startSync'

const LATE_EVENING_MS = new Date(2027, 0, 6, 23).getTime()

/** Batch mode with size 5, and four queued posts. */
async function createBatchHarness() {
  const harness = await createPlaybackHarness([11, 12, 13, 14])
  harness.context.modeSettings.setState({ mode: 'batch', batchSize: 5 })
  return harness
}

async function createQuietHarness() {
  const harness = await createBatchHarness()
  harness.clock.setTimeMs(LATE_EVENING_MS)
  harness.addPosts(15)
  await harness.batchNotifier.flush()
  return harness
}

async function countNotifications({ batchNotifier, platform }: PlaybackHarness) {
  await batchNotifier.flush()
  return platform.notifier.deliveredNotifications.length
}

test('notifies when the queue reaches the batch size', async () => {
  const harness = await createBatchHarness()
  expect(await countNotifications(harness)).toBe(0)
  harness.addPosts(15)
  await harness.batchNotifier.flush()
  expect(harness.platform.notifier.deliveredNotifications).toMatchObject([
    { title: 'Your batch is ready', body: '5 posts are waiting for you.' },
  ])
})

test('does not notify again for further posts, even after a restart', async () => {
  const harness = await createBatchHarness()
  harness.addPosts(15)
  harness.addPosts(16)
  await harness.batchNotifier.flush()
  const restarted = await harness.restart()
  restarted.addPosts(17)
  expect(await countNotifications(restarted)).toBe(1)
})

test('raises after a restart a notification that the system never accepted', async () => {
  const harness = await createBatchHarness()
  jest.spyOn(harness.platform.notifier, 'show').mockRejectedValueOnce(new Error('Unavailable'))
  harness.addPosts(15)
  expect(await countNotifications(harness)).toBe(0)
  expect(await countNotifications(await harness.restart())).toBe(1)
})

test('notifies for the next batch once the first has been heard', async () => {
  const harness = await createBatchHarness()
  harness.addPosts(15)
  await harness.batchNotifier.flush()
  await harness.playToEnd()
  harness.addPosts(21, 22, 23, 24, 25)
  expect(await countNotifications(harness)).toBe(2)
})

test('does not notify in Continuous mode', async () => {
  const harness = await createBatchHarness()
  harness.context.modeSettings.setState({ mode: 'continuous' })
  harness.addPosts(15)
  expect(await countNotifications(harness)).toBe(0)
})

test('does not notify while the user is listening', async () => {
  const harness = await createBatchHarness()
  await harness.playUntilSentence(11, 0)
  harness.addPosts(15)
  expect(await countNotifications(harness)).toBe(0)
})

test('does not notify because the user lowers the batch size', async () => {
  const harness = await createBatchHarness()
  harness.context.modeSettings.setState({ batchSize: 10 })
  harness.addPosts(15)
  harness.context.modeSettings.setState({ batchSize: 5 })
  expect(await countNotifications(harness)).toBe(0)
})

test.each([
  ['Play', (harness: PlaybackHarness) => harness.player.play()],
  ['signing out', (harness: PlaybackHarness) => harness.close()],
])('%s removes the notification', async (_name, act) => {
  const harness = await createBatchHarness()
  harness.addPosts(15)
  await harness.batchNotifier.flush()
  act(harness)
  await harness.batchNotifier.flush()
  expect(harness.platform.notifier.state.getState().visibleNotification).toBeNull()
})

describe('quiet hours', () => {
  test('hold the notification until they end', async () => {
    const harness = await createQuietHarness()
    await harness.clock.advance(8 * HOUR_MS - MINUTE_MS)
    expect(await countNotifications(harness)).toBe(0)
    await harness.clock.advance(MINUTE_MS)
    expect(await countNotifications(harness)).toBe(1)
  })

  test('drop the held notification if the user hears the batch first', async () => {
    const harness = await createQuietHarness()
    await harness.playToEnd()
    await harness.clock.advance(9 * HOUR_MS)
    expect(await countNotifications(harness)).toBe(0)
  })

  test('release the held notification, once, when they are switched off', async () => {
    const harness = await createQuietHarness()
    harness.context.modeSettings.setState({ hasQuietHours: false })
    expect(await countNotifications(harness)).toBe(1)
    await harness.clock.advance(9 * HOUR_MS)
    expect(await countNotifications(harness)).toBe(1)
  })
})

test('notifies of a batch that a small cache has no room for', async () => {
  const { clock, platform, server, services, signIn, selectSources } = await startApp()
  services.appSettings.setState({ cacheLimit: 100 })
  services.modeSettings.setState({ mode: 'batch', batchSize: 100 })
  await signIn()
  await selectSources(['World Briefing', 'Tech Daily'])
  const chat = server.getAccount().getChat(TECH_DAILY)
  async function publishPosts(postCount: number) {
    for (let index = 0; index < postCount; index++) chat.publish({ text: 'News.' })
    await clock.advance(MINUTE_MS)
  }

  await publishPosts(70)
  expect(platform.notifier.deliveredNotifications).toHaveLength(0)
  await publishPosts(30)
  expect(platform.notifier.deliveredNotifications).toHaveLength(1)
})

test('the notification counts all the posts of a fetch', async () => {
  const { clock, platform, server, services, signIn, selectSources } = await startApp()
  services.modeSettings.setState({ mode: 'batch', batchSize: 10 })
  await signIn()
  await selectSources(['Tech Daily'])
  server.setOnline(false)
  const chat = server.getAccount().getChat(TECH_DAILY)
  for (let index = 0; index < 50; index++) chat.publish({ text: 'News.' })

  server.setOnline(true)
  await clock.advance(MINUTE_MS)

  expect(platform.notifier.deliveredNotifications).toMatchObject([
    { body: '56 posts are waiting for you.' },
  ])
})
