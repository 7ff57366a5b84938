import { DAY_MS, MINUTE_MS } from '@/utils/duration'

import { killApp, startApp, startAppWithSources, type TestApp } from '../../test/startApp'
import { TECH_DAILY, WORLD_BRIEFING } from '../../test/startSync'

const SECRET = '4411'

/** The queue holds only a post that expires in a day. */
async function startWithExpiringPost() {
  const app = await startAppWithSources(['Tech Daily'])
  const { account, clock, server } = app
  account.sync.skipBacklog(TECH_DAILY)
  await clock.advance(0)
  const expiresAt = new Date(clock.getTimeMs() + DAY_MS).toISOString()
  server
    .getAccount()
    .getChat(TECH_DAILY)
    .publish({ text: `The door code is ${SECRET}.`, expiresAt })
  await clock.advance(0)
  return app
}

/** Timers do not advance while the phone sleeps; only the wall clock does. */
function sleepPastExpiry({ clock, platform }: TestApp) {
  platform.system.appState.setState({ isForeground: false })
  clock.setTimeMs(clock.getTimeMs() + 2 * DAY_MS)
}

function getDiskText({ platform }: TestApp) {
  return [...platform.keyValueStore.records.values()].join()
}

/** The post's text is in the cache and in its History preview. */
async function startWithHeardPost() {
  const app = await startWithExpiringPost()
  app.account.player.play()
  await app.clock.advance(MINUTE_MS)
  app.account.player.stop()
  expect(getDiskText(app)).toContain(`door code is ${SECRET}`)
  return app
}

describe('after the phone slept past an auto-delete time', () => {
  async function hearPostAndSleep() {
    const app = await startWithHeardPost()
    sleepPastExpiry(app)
    return app
  }

  test('opening the app erases the post and its History preview', async () => {
    const app = await hearPostAndSleep()
    app.platform.system.appState.setState({ isForeground: true })
    await app.clock.advance(0)
    expect(getDiskText(app)).not.toContain('door code')
  })

  test('a minute of running in the background erases them', async () => {
    const app = await hearPostAndSleep()
    await app.clock.advance(MINUTE_MS)
    expect(getDiskText(app)).not.toContain('door code')
  })

  test('a background fetch erases them', async () => {
    const app = await hearPostAndSleep()
    app.server.setOnline(false)
    await app.services.runBackgroundFetch()
    expect(getDiskText(app)).not.toContain('door code')
  })

  test("the headset's Play does not speak the post", async () => {
    const app = await startWithExpiringPost()
    sleepPastExpiry(app)
    app.platform.mediaSession.emit({ type: 'command', command: 'play' })
    await app.clock.advance(MINUTE_MS)
    expect(app.platform.deviceSpeech.utterances.map(({ text }) => text)).toEqual(['All caught up'])
  })

  test('opening the app unloads a paused replay of the post', async () => {
    const app = await startWithExpiringPost()
    const { player } = app.account
    player.next()
    player.previous()
    expect(player.state.getState().post?.text).toContain(SECRET)
    sleepPastExpiry(app)
    app.platform.system.appState.setState({ isForeground: true })
    expect(player.state.getState().post).toBeNull()
  })
})

describe('after Telegram revoked the session', () => {
  async function hearPostAndRevoke() {
    const app = await startWithHeardPost()
    await app.revokeSession()
    return app
  }

  async function restartApp(previousApp: TestApp, downtimeMs: number) {
    const environment = await killApp(previousApp)
    environment.clock.setTimeMs(environment.clock.getTimeMs() + downtimeMs)
    const app = await startApp(environment)
    await app.services.storage.flush()
    return app
  }

  test('a start before the auto-delete time keeps the text', async () => {
    const app = await restartApp(await hearPostAndRevoke(), MINUTE_MS)
    expect(getDiskText(app)).toContain('door code')
  })

  test('a start after it erases the text', async () => {
    const app = await restartApp(await hearPostAndRevoke(), 2 * DAY_MS)
    expect(getDiskText(app)).not.toContain('door code')
  })

  test('the running app erases the text when its time passes', async () => {
    const app = await hearPostAndRevoke()
    await app.clock.advance(DAY_MS)
    expect(getDiskText(app)).not.toContain('door code')
  })

  test('a background run erases the text', async () => {
    const app = await hearPostAndRevoke()
    sleepPastExpiry(app)
    await app.services.runBackgroundFetch()
    expect(getDiskText(app)).not.toContain('door code')
  })

  test('background runs stay scheduled until the text is erased', async () => {
    const app = await hearPostAndRevoke()
    expect(app.platform.backgroundFetch.getIntervalMinutes()).toBe(15)
    sleepPastExpiry(app)
    await app.services.runBackgroundFetch()
    expect(app.platform.backgroundFetch.getIntervalMinutes()).toBeNull()
  })

  test('background runs stay scheduled until the erasure is on disk', async () => {
    const app = await hearPostAndRevoke()
    sleepPastExpiry(app)
    jest.spyOn(app.platform.keyValueStore, 'setMany').mockRejectedValue(new Error('Disk full'))
    void app.services.runBackgroundFetch()
    await app.clock.advance(0)
    expect(app.platform.backgroundFetch.getIntervalMinutes()).toBe(15)
  })

  test('a failure to read the data leaves the user at Sign-in', async () => {
    const app = await startWithHeardPost()
    jest.spyOn(app.platform.keyValueStore, 'getMany').mockRejectedValue(new Error('I/O'))
    await app.revokeSession()
    expect(app.services.account.state.getState().loadError).toBeNull()
  })

  test('the next sign-in queues the repeat of a post that expired unheard', async () => {
    const app = await startAppWithSources(['Tech Daily', 'World Briefing'])
    const { account, clock, server } = app
    account.sync.skipBacklog(TECH_DAILY)
    account.sync.skipBacklog(WORLD_BRIEFING)
    await clock.advance(0)
    const text = 'The harbour bridge closes on Monday for three weeks of repairs to its deck.'
    const expiresAt = new Date(clock.getTimeMs() + DAY_MS).toISOString()
    server.getAccount().getChat(TECH_DAILY).publish({ text, expiresAt })
    await clock.advance(0)
    server.getAccount().getChat(WORLD_BRIEFING).publish({ text })
    await clock.advance(0)
    expect(account.posts.state.getState().excludedCount).toBe(1)

    await app.revokeSession()
    await clock.advance(DAY_MS)
    const { player } = await app.signIn()

    expect(player.state.getState().post).toMatchObject({ chatId: WORLD_BRIEFING, text })
  })
})
