import { createStore } from 'zustand/vanilla'

import { sleep } from '@/platform/clock'
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/utils/duration'

import { createCloudFakes } from '../../dev/cloudFakes/createCloudFakes'
import { createInProcessHttp } from '../../dev/cloudFakes/createInProcessHttp'
import { TEST_CREDENTIALS } from '../../dev/cloudFakes/testKeys'
import { killApp, startApp, startAppWithSources, type TestApp } from '../../test/startApp'
import { TECH_DAILY } from '../../test/startSync'

async function createSignedInPhone() {
  return killApp(await startAppWithSources(['Tech Daily']))
}

/** Runs `beforeRead` each time the cached posts are read. */
function interceptPostReads(
  { platform }: Pick<TestApp, 'platform'>,
  beforeRead: () => Promise<void>
) {
  const { getMany } = platform.keyValueStore
  return jest.spyOn(platform.keyValueStore, 'getMany').mockImplementation(async (keys) => {
    if (keys[0]?.startsWith('account/post:')) await beforeRead()
    return getMany(keys)
  })
}

test('a session that is revoked while the account loads ends in Sign-in', async () => {
  const phone = await createSignedInPhone()
  phone.server.getAccount().revokeSessions()
  interceptPostReads(phone, () => sleep(phone.clock, SECOND_MS))

  const { services } = await phone.clock.waitFor(startApp(phone))
  await phone.clock.advance(0)

  expect(services.auth.state.getState().endReason).toBe('sessionRevoked')
  expect(services.account.state.getState().services === null).toBe(true)
})

describe('when the account fails to load', () => {
  async function startFailingApp() {
    const phone = await createSignedInPhone()
    const spy = interceptPostReads(phone, () => Promise.reject(new Error('I/O')))
    const app = await phone.clock.waitFor(startApp(phone))
    spy.mockRestore()
    return app
  }

  test('no connection stays open', async () => {
    const { server, services } = await startFailingApp()
    expect(services.account.state.getState().loadError).not.toBeNull()
    expect(server.getConnectionCount()).toBe(0)
  })

  test('the background fetch stays scheduled', async () => {
    const { platform } = await startFailingApp()
    expect(platform.backgroundFetch.getIntervalMinutes()).toBe(15)
  })

  test('the next background fetch loads it and fetches', async () => {
    const { clock, getAccount, server, services } = await startFailingApp()
    server.getAccount().getChat(TECH_DAILY).publish({ text: 'News.' })
    await clock.waitFor(services.runBackgroundFetch())
    expect(getAccount().posts.get(`${TECH_DAILY}:207`)?.text).toBe('News.')
  })

  test('signing out clears the error', async () => {
    const { clock, services } = await startFailingApp()
    await clock.waitFor(services.signOut())
    expect(services.account.state.getState().loadError).toBeNull()
  })
})

test('a post that expired while the app was not running reaches no cloud voice', async () => {
  const app = await startAppWithSources(['Tech Daily'])
  const { clock, server, services } = app
  app.account.sync.skipBacklog(TECH_DAILY)
  await clock.advance(0)
  const chat = server.getAccount().getChat(TECH_DAILY)
  const expiresAt = new Date(clock.getTimeMs() + HOUR_MS).toISOString()
  chat.publish({ text: 'Door code 4411.', expiresAt })
  chat.publish({ text: 'The lift works again.' })
  services.profiles.update(services.profiles.getActive().id, { engine: 'cloudA' })
  await services.providerKeys.save('cloudA', { ...TEST_CREDENTIALS.cloudA, valid: true })
  const phone = await killApp(app)
  await clock.advance(2 * HOUR_MS)
  const fakes = createCloudFakes(clock)
  phone.platform.network.http = createInProcessHttp(fakes, clock)

  await startApp(phone)
  await clock.advance(10 * SECOND_MS)

  const sentText = fakes.requests.map(({ synthesis }) => synthesis?.text).join()
  expect(sentText).toContain('lift')
  expect(sentText).not.toContain('4411')
})

test('the keys of the store, which grow with history, are listed once', async () => {
  const phone = await createSignedInPhone()
  const getAllKeys = jest.spyOn(phone.platform.keyValueStore, 'getAllKeys')
  await startApp(phone)
  expect(getAllKeys).toHaveBeenCalledTimes(1)
})

test('a start that fails leaves no sign-out sender to overwrite the next session', async () => {
  const app = await startAppWithSources()
  app.server.setOnline(false)
  await app.clock.waitFor(app.services.signOut())
  const phone = await killApp(app)
  const networkStatus = createStore(() => ({ isOnline: true }))
  const openSocket = jest.fn(phone.platform.network.openSocket)
  phone.platform.network = { ...phone.platform.network, status: networkStatus, openSocket }
  jest.spyOn(phone.platform.keyValueStore, 'getAllKeys').mockRejectedValue(new Error('I/O'))

  await expect(startApp(phone)).rejects.toThrow('I/O')
  await phone.clock.advance(MINUTE_MS)

  expect(openSocket).not.toHaveBeenCalled()
})
