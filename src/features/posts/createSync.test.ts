import { SECOND_MS } from '@/utils/duration'

import { startSync, TECH_DAILY } from '../../../test/startSync'

/** Restarts the services with no screen, as the system does for a background fetch. */
async function restartHeadless(sync: Awaited<ReturnType<typeof startSync>>, accountName?: string) {
  await sync.stop()
  sync.platform.system.appState.setState({ isForeground: false })
  sync.server.setOnline(true)
  sync.server.requests.length = 0
  return startSync({ environment: sync, accountName })
}

describe('a background fetch', () => {
  it('fetches, sends the outbox and disconnects', async () => {
    const first = await startSync({ chatIds: [TECH_DAILY] })
    first.server.setOnline(false)
    first.hear(TECH_DAILY, 201)
    first.hear(TECH_DAILY, 202)
    first.account.getChat(TECH_DAILY).publish({ text: 'News.' })
    const { account, clock, getQueue, server, sync } = await restartHeadless(first)

    await clock.waitFor(sync.runBackgroundFetch())

    expect(getQueue(TECH_DAILY)).toContain(207)
    expect(account.reactions).toHaveLength(2)
    expect(account.getChat(TECH_DAILY).readMessageId).toBe(202)
    expect(server.getConnectionCount()).toBe(0)
  })

  it('costs one request for 50 unchanged sources', async () => {
    const chatIds = Array.from({ length: 50 }, (_, index) => -1000000100001 - index)
    const first = await startSync({ accountName: 'manyChats', chatIds })
    const { clock, server, sync } = await restartHeadless(first, 'manyChats')

    await clock.waitFor(sync.runBackgroundFetch())

    expect(server.requests.map(({ type }) => type)).toEqual(['auth', 'posts.fetch'])
  })

  it('ends within 25 s on a slow server', async () => {
    const { clock, server, sync } = await restartHeadless(
      await startSync({ chatIds: [TECH_DAILY] })
    )
    server.getAccount().getChat(TECH_DAILY).publish({ text: 'News.' })
    server.faults.getDelays = () => [4900]
    const startMs = clock.getMonotonicMs()

    await clock.waitFor(sync.runBackgroundFetch())

    expect(clock.getMonotonicMs() - startMs).toBeLessThanOrEqual(25 * SECOND_MS)
  })

  it('replaces a socket that died while the app was suspended', async () => {
    const { account, clock, getQueue, server, sync } = await startSync({ chatIds: [TECH_DAILY] })
    account.getChat(TECH_DAILY).publish({ text: 'News.' }, { isPushed: false })
    const socketCount = server.urls.length
    server.faults.getDelays = () => (server.urls.length === socketCount ? [] : [0])

    await clock.waitFor(sync.runBackgroundFetch())

    expect(getQueue(TECH_DAILY)).toContain(207)
  })

  it('ends at once while offline', async () => {
    const { server, sync } = await restartHeadless(await startSync({ chatIds: [TECH_DAILY] }))
    server.setOnline(false)

    await expect(sync.runBackgroundFetch()).resolves.toBeUndefined()
  })

  it('finds a post that Telegram did not push to the open connection', async () => {
    const { account, clock, getQueue, sync } = await startSync({ chatIds: [TECH_DAILY] })
    account.getChat(TECH_DAILY).publish({ text: 'News.' }, { isPushed: false })

    await clock.waitFor(sync.runBackgroundFetch())

    expect(getQueue(TECH_DAILY)).toContain(207)
  })
})
