import { MINUTE_MS, SECOND_MS } from '@/utils/duration'

import { createEnvironment, HARBOUR_LOG, startSync, WORLD_BRIEFING } from '../../test/startSync'
import { PING_INTERVAL_MS } from './connection'
import { MAX_PART_POST_COUNT } from './splitPage'
import { SILENCE_TIMEOUT_MS } from './stream'

describe('requests', () => {
  it('rejects with the code and the deadline of a refusal', async () => {
    const { clock, connection, server } = await startSync()
    server.refuseNext('sources.list', 'floodWait', 30)

    await expect(connection.request({ type: 'sources.list' })).rejects.toMatchObject({
      code: 'floodWait',
      retryAtMs: clock.getTimeMs() + 30 * SECOND_MS,
    })
  })

  it('matches replies that arrive out of order', async () => {
    const { clock, connection, server } = await startSync()
    server.faults.getDelays = ({ type }) => [type === 'sources.result' ? 500 : 0]

    const replies = await clock.waitFor(
      Promise.all([
        connection.request({ type: 'sources.list' }),
        connection.request({ type: 'ping' }),
      ])
    )

    expect(replies.map(({ type }) => type)).toEqual(['sources.result', 'ack'])
  })

  it('treats 10 s of silence as a failure', async () => {
    const { clock, connection, server } = await startSync()
    server.faults.getDelays = () => []
    const startMs = clock.getMonotonicMs()

    const request = clock.waitFor(connection.request({ type: 'sources.list' }))

    await expect(request).rejects.toMatchObject({ code: 'timeout' })
    expect(clock.getMonotonicMs() - startMs).toBe(SILENCE_TIMEOUT_MS)
    expect(connection.state.getState().status).toBe('offline')
  })

  it('keeps waiting for a slow reply while its batches arrive', async () => {
    const { clock, connection, select, server } = await startSync()
    await select([WORLD_BRIEFING])
    const { accessHash } = (await connection.request({ type: 'sources.list' })).sources[0]!
    const delays: Record<string, number> = { 'post.batch': 8000, 'posts.fetched': 16_000 }
    server.faults.getDelays = ({ type }) => [delays[type] ?? 0]

    const sources = [{ chatId: WORLD_BRIEFING, accessHash, cursor: 0, limit: 5 }]
    const reply = await clock.waitFor(connection.request({ type: 'posts.fetch', sources }))

    expect(reply.type).toBe('posts.fetched')
  })

  it('rejects at once while offline', async () => {
    const { connection, server } = await startSync()
    server.setOnline(false)

    await expect(connection.request({ type: 'ping' })).rejects.toMatchObject({ code: 'network' })
  })

  it('spreads a burst so that it stays below the server’s rate limit', async () => {
    const { clock, connection, listRequests } = await startSync()

    const pings = Array.from({ length: 70 }, () => connection.request({ type: 'ping' }))
    await clock.advance(SECOND_MS - 1)
    expect(listRequests('ping').length).toBeLessThanOrEqual(30)

    await expect(clock.waitFor(Promise.all(pings))).resolves.toHaveLength(70)
  })
})

describe('a large page', () => {
  const BACKLOG = { accountName: 'backlog', cacheLimit: 100 }

  it('is stored in parts, each in one write with its cursor', async () => {
    const { platform, select } = await startSync(BACKLOG)
    const setMany = jest.spyOn(platform.keyValueStore, 'setMany')

    await select([HARBOUR_LOG])

    const writes = setMany.mock.calls.flatMap(([entries]) => {
      const postCount = Object.keys(entries).filter((key) => key.includes('/post:')).length
      const position = entries[`account/cursor:${HARBOUR_LOG}`] ?? '{}'
      return postCount > 0 ? [{ postCount, ...(JSON.parse(position) as object) }] : []
    })
    expect(writes).toMatchObject(
      Array.from({ length: 100 / MAX_PART_POST_COUNT }, (_, index) => ({
        postCount: MAX_PART_POST_COUNT,
        cursor: (index + 1) * MAX_PART_POST_COUNT,
      }))
    )
  })

  it('is stored before a deletion that follows it', async () => {
    const { account, connection, getQueue, select } = await startSync(BACKLOG)
    const unsubscribe = connection.pushes.subscribe(({ type }) => {
      if (type !== 'post.batch') return
      unsubscribe()
      account.getChat(HARBOUR_LOG).delete([99])
    })

    await select([HARBOUR_LOG])

    expect(getQueue(HARBOUR_LOG).slice(97, 99)).toEqual([98, 100])
  })

  it('is completed after the connection fails between two parts', async () => {
    const { clock, connection, getQueue, select, server } = await startSync(BACKLOG)
    const unsubscribe = connection.pushes.subscribe(() => server.setOnline(false))
    await select([HARBOUR_LOG])
    expect(getQueue(HARBOUR_LOG)).toHaveLength(MAX_PART_POST_COUNT)

    unsubscribe()
    server.setOnline(true)
    await clock.advance(MINUTE_MS)

    expect(getQueue(HARBOUR_LOG)).toEqual(Array.from({ length: 100 }, (_, index) => index + 1))
  })
})

describe('reconnection', () => {
  it('authenticates with the renewed token', async () => {
    const { auth, clock, listRequests, server } = await startSync()
    const renewedToken = auth.state.getState().sessionToken

    server.dropConnections()
    await clock.advance(SECOND_MS)

    const [first, second] = listRequests('auth')
    expect(first?.token).not.toBe(renewedToken)
    expect(second?.token).toBe(renewedToken)
  })

  it('backs off while the server is unreachable, and stays offline meanwhile', async () => {
    const { clock, connection, server } = await startSync()
    const statuses: string[] = []
    connection.state.subscribe(({ status }) => statuses.push(status))
    server.isReachable = false
    server.urls.length = 0

    server.dropConnections()
    await clock.advance(2 * MINUTE_MS)

    expect(server.urls.length).toBeGreaterThanOrEqual(6)
    expect(server.urls.length).toBeLessThanOrEqual(9)
    expect(statuses).toEqual(['offline'])
  })

  it('connects as soon as the network returns', async () => {
    const { clock, connection, server } = await startSync()
    server.setOnline(false)
    await clock.advance(10 * MINUTE_MS)

    server.setOnline(true)
    await clock.advance(0)

    expect(connection.state.getState().status).toBe('connected')
  })

  it('waits out a flood wait on auth', async () => {
    const environment = createEnvironment()
    environment.server.refuseNext('auth', 'floodWait', 120)
    const { clock, listRequests } = await startSync({ environment })

    await clock.advance(119 * SECOND_MS)
    expect(listRequests('auth')).toHaveLength(1)
    await clock.advance(SECOND_MS)
    expect(listRequests('auth')).toHaveLength(2)
  })

  it('does not take the device back at once from a newer socket', async () => {
    const { account, clock, listRequests } = await startSync()

    account.sessions[0]?.interruptions.emit('connectionReplaced')
    await clock.advance(20 * SECOND_MS)

    expect(listRequests('auth')).toHaveLength(1)
  })

  it('notices a dead socket through the ping', async () => {
    const { clock, connection, server } = await startSync()
    server.faults.getDelays = () => []

    await clock.advance(PING_INTERVAL_MS + SILENCE_TIMEOUT_MS)

    expect(connection.state.getState().status).toBe('offline')
  })
})

describe('in the background', () => {
  it('disconnects, without reporting that it is offline', async () => {
    const { connection, platform, server } = await startSync()

    platform.system.appState.setState({ isForeground: false })

    expect(server.getConnectionCount()).toBe(0)
    expect(connection.state.getState().status).toBe('idle')
  })

  it('stays connected until the last holder releases it', async () => {
    const { connection, platform, server } = await startSync()
    const [releaseFirst, releaseSecond] = [connection.retain(), connection.retain()]
    platform.system.appState.setState({ isForeground: false })

    releaseFirst()
    releaseFirst()
    expect(server.getConnectionCount()).toBe(1)
    releaseSecond()
    expect(server.getConnectionCount()).toBe(0)
  })
})
