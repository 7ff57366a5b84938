import { MINUTE_MS } from '@/utils/duration'

import { startApp, startAppWithSources, type TestApp } from '../../test/startApp'
import { WORLD_BRIEFING } from '../../test/startSync'

async function startAppAfterListening() {
  const app = await startAppWithSources()
  app.account.player.play()
  await app.clock.advance(MINUTE_MS)
  await app.platform.fileStore.write('audio', 'clip', new Uint8Array(1))
  return app
}

function listAccountKeys({ platform }: TestApp) {
  return [...platform.keyValueStore.records.keys()].filter((key) => key.startsWith('account/'))
}

test('a finished post, its history, stats and reaction are stored in one transaction', async () => {
  const { platform } = await startAppAfterListening()
  const transaction = platform.keyValueStore.transactions.find((keys) =>
    keys.includes('account/history/pages/0')
  )
  const recordKinds = transaction?.map((key) => key.split(/[/:]/)[1])
  expect(recordKinds).toEqual(expect.arrayContaining(['post', 'history', 'stats', 'reaction']))
})

describe('signing out during playback', () => {
  async function signOut() {
    const app = await startAppAfterListening()
    await app.clock.waitFor(app.services.signOut())
    await app.clock.advance(MINUTE_MS)
    return app
  }

  test("leaves none of the account's records or files", async () => {
    const app = await signOut()
    expect(listAccountKeys(app)).toEqual([])
    expect(app.platform.fileStore.directories).toEqual({ audio: new Map(), avatars: new Map() })
  })

  test('stops the speech and removes the lock-screen controls', async () => {
    const { platform } = await signOut()
    expect(platform.deviceSpeech.isSpeaking()).toBe(false)
    expect(platform.mediaSession.state.getState().nowPlaying).toBeNull()
  })

  test('logs the session out at Telegram', async () => {
    const { server } = await signOut()
    expect(server.getAccount().sessions.map(({ state }) => state)).toEqual(['signedOut'])
  })

  test('cancels the background fetch', async () => {
    expect((await signOut()).platform.backgroundFetch.getIntervalMinutes()).toBeNull()
  })

  test('reports no error', async () => {
    expect((await signOut()).platform.crashReporter.errors).toEqual([])
  })
})

describe('settings and provider keys', () => {
  async function startCustomizedApp() {
    const app = await startAppWithSources()
    app.services.appSettings.setState({ theme: 'dark' })
    await app.services.providerKeys.save('cloudA', { apiKey: 'own-key', region: null, valid: true })
    return { ...app, getSecrets: () => [...app.platform.secureStore.secrets.values()].join() }
  }

  test('survive a sign-out', async () => {
    const { services, clock, getSecrets } = await startCustomizedApp()
    await clock.waitFor(services.signOut())
    expect(services.appSettings.getState().theme).toBe('dark')
    expect(getSecrets()).toContain('own-key')
  })

  test('are removed with all data', async () => {
    const { services, clock, getSecrets } = await startCustomizedApp()
    await clock.waitFor(services.deleteAllData())
    expect(services.appSettings.getState().theme).toBe('system')
    expect(getSecrets()).not.toContain('own-key')
  })

  test('are removed although a cached file cannot be', async () => {
    const { services, clock, platform, getSecrets } = await startCustomizedApp()
    jest.spyOn(platform.fileStore, 'clear').mockRejectedValue(new Error('I/O'))
    await expect(clock.waitFor(services.deleteAllData())).rejects.toThrow('I/O')
    expect(getSecrets()).not.toContain('own-key')
  })
})

describe('after Telegram revokes the session', () => {
  test('the same account keeps its queue', async () => {
    const app = await startAppWithSources()
    const { queuedCount } = app.account.posts.state.getState()
    await app.revokeSession()
    const { posts, sources } = await app.signIn()
    expect(posts.state.getState().queuedCount).toBe(queuedCount)
    expect(sources.get(WORLD_BRIEFING)?.selected).toBe(true)
  })

  test('another account starts empty', async () => {
    const app = await startAppAfterListening()
    await app.revokeSession()
    const { posts, history } = await app.signIn('password')
    expect(posts.listAll()).toEqual([])
    expect(history.state.getState().chats).toEqual([])
  })
})

test('a failure to open the account after sign-in can be retried', async () => {
  const app = await startApp()
  const { account } = app.services
  jest.spyOn(app.platform.keyValueStore, 'getMany').mockRejectedValueOnce(new Error('I/O'))
  const signIn = app.signIn()
  await app.clock.advanceUntil(() => account.state.getState().loadError !== null)
  await account.reload()
  await signIn
  expect(account.state.getState().loadError).toBeNull()
})

test('the background fetch follows the chosen interval', async () => {
  const { services, platform } = await startAppWithSources()
  services.appSettings.setState({ fetchMinutes: 60 })
  expect(platform.backgroundFetch.getIntervalMinutes()).toBe(60)
})

test('signing out completes on a phone whose disk refuses every write', async () => {
  const { clock, platform, services } = await startAppWithSources()
  platform.keyValueStore.beforeWrite = () => {
    throw new Error('Disk full')
  }
  await clock.waitFor(services.signOut().catch(() => undefined))
  expect(services.account.state.getState().services === null).toBe(true)
})
