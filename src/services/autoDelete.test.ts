import { DAY_MS, MINUTE_MS } from '@/utils/duration'

import { startAppWithSources, type TestApp } from '../../test/startApp'
import { TECH_DAILY } from '../../test/startSync'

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

describe('after the phone slept past an auto-delete time', () => {
  async function hearPostAndSleep() {
    const app = await startWithExpiringPost()
    app.account.player.play()
    await app.clock.advance(MINUTE_MS)
    app.account.player.stop()
    expect(getDiskText(app)).toContain(`door code is ${SECRET}`)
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
