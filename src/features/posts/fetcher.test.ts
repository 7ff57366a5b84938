import fc from 'fast-check'

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/utils/duration'

import {
  createEnvironment,
  HARBOUR_LOG,
  startSync,
  TECH_DAILY,
  WORLD_BRIEFING,
} from '../../../test/startSync'
import { PUSH_TIMEOUT_MS } from './fetcher'

function listIds(firstId: number, lastId: number) {
  return Array.from({ length: lastId - firstId + 1 }, (_, index) => firstId + index)
}

describe('fetching', () => {
  it('starts a new source after Telegram’s read marker', async () => {
    const { getQueue } = await startSync({ chatIds: [WORLD_BRIEFING] })
    expect(getQueue(WORLD_BRIEFING)).toEqual(listIds(101, 109))
  })

  it('queues a pushed post without a request', async () => {
    const { account, clock, getQueue, server } = await startSync({ chatIds: [TECH_DAILY] })
    server.requests.length = 0

    account.getChat(TECH_DAILY).publish({ text: 'News.' })
    await clock.advance(0)

    expect(getQueue(TECH_DAILY).at(-1)).toBe(207)
    expect(server.requests).toEqual([])
  })

  it('stores a page’s posts and its cursor in one write', async () => {
    const { account, clock, platform } = await startSync({ chatIds: [TECH_DAILY] })

    account.getChat(TECH_DAILY).publish({ text: 'News.' })
    await clock.advance(0)

    const keys = platform.keyValueStore.transactions.find((write) => write.join().includes(':207'))
    expect(keys).toContainEqual(expect.stringContaining(`cursor:${TECH_DAILY}`))
  })

  it('continues from the stored cursor after a restart, and lists no chats', async () => {
    const first = await startSync({ chatIds: [TECH_DAILY] })
    first.hear(TECH_DAILY, 201)
    await first.stop()
    first.account.getChat(TECH_DAILY).publish({ text: 'News.' })

    const { getQueue, listRequests } = await startSync({ environment: first })

    expect(getQueue(TECH_DAILY)).toEqual(listIds(202, 207))
    expect(listRequests('sources.list')).toHaveLength(1)
  })

  it('reports that it is fetching until the first posts have arrived', async () => {
    const { clock, select, server, sync } = await startSync()
    server.faults.getDelays = ({ type }) => [type === 'posts.fetch' ? SECOND_MS : 0]

    await select([TECH_DAILY])
    expect(sync.state.getState().isFetching).toBe(true)
    await clock.advance(2 * SECOND_MS)
    expect(sync.state.getState().isFetching).toBe(false)
  })

  it('reports a flood wait, and fetches only when it has passed', async () => {
    const { clock, getQueue, select, server, sync } = await startSync()
    server.refuseNext('posts.fetch', 'floodWait', 60)

    await select([TECH_DAILY])
    await clock.advance(59 * SECOND_MS)
    expect(sync.state.getState()).toMatchObject({ isFetching: false, errorCode: 'floodWait' })

    await clock.advance(SECOND_MS)
    expect(getQueue(TECH_DAILY)).toHaveLength(6)
  })

  it('refreshes the access hashes after a new sign-in', async () => {
    const first = await startSync({ chatIds: [TECH_DAILY] })
    first.account.revokeSessions()
    await first.clock.advance(0)
    await first.stop()
    first.account.getChat(TECH_DAILY).publish({ text: 'News.' })

    const { getQueue } = await startSync({ environment: first })

    expect(getQueue(TECH_DAILY)).toEqual(listIds(201, 207))
  })
})

describe('faulty frames', () => {
  it('fetches again after a gap', async () => {
    const { account, clock, getQueue, server } = await startSync({ chatIds: [TECH_DAILY] })
    server.faults.getDelays = () => []
    account.getChat(TECH_DAILY).publish({ text: 'Lost.' })
    server.faults.getDelays = () => [0]

    account.getChat(TECH_DAILY).publish({ text: 'Delivered.' })
    await clock.advance(0)

    expect(getQueue(TECH_DAILY)).toEqual(listIds(201, 208))
  })

  it('fetches a post that was announced but never pushed', async () => {
    const { account, clock, getQueue, server } = await startSync({ chatIds: [TECH_DAILY] })
    server.faults.getDelays = ({ type }) => (type === 'post.new' ? [] : [0])

    account.getChat(TECH_DAILY).publish({ text: 'Lost.' })
    await clock.advance(PUSH_TIMEOUT_MS)

    expect(getQueue(TECH_DAILY).at(-1)).toBe(207)
  })

  it('adds each post once and in order, however frames are repeated and reordered', async () => {
    const delayLists = fc.array(fc.array(fc.nat(3000), { minLength: 1, maxLength: 2 }), {
      minLength: 1,
    })
    const property = fc.asyncProperty(delayLists, async (delays) => {
      const { account, clock, posts, select, server } = await startSync()
      const addedIds: number[] = []
      posts.changes.subscribe((change) => {
        if (change.type === 'added') addedIds.push(...change.posts.map((post) => post.messageId))
      })
      let frameCount = 0
      server.faults.getDelays = () => delays[frameCount++ % delays.length]!

      await select([TECH_DAILY])
      for (let count = 0; count < 10; count++) {
        account.getChat(TECH_DAILY).publish({ text: 'News.' })
        await clock.advance(SECOND_MS)
      }
      await clock.advance(2 * MINUTE_MS)

      expect(addedIds).toEqual(listIds(201, 216))
    })
    await fc.assert(property, { seed: 1, numRuns: 25 })
  })
})

describe('a backlog of 50,000 posts', () => {
  const options = { accountName: 'backlog', chatIds: [HARBOUR_LOG], cacheLimit: 100 }

  it('fills the cache with the oldest posts, and counts the rest as waiting', async () => {
    const { getQueue, sync } = await startSync(options)

    expect(getQueue(HARBOUR_LOG)).toEqual(listIds(1, 100))
    expect(sync.state.getState().waitingCounts.get(HARBOUR_LOG)).toBe(49_900)
  })

  it('is paged in as room appears, within the limit and in few requests', async () => {
    const { clock, getQueue, hear, listRequests, posts } = await startSync(options)
    let maxCachedCount = 0
    posts.state.subscribe((state) => (maxCachedCount = Math.max(maxCachedCount, state.cachedCount)))

    for (const messageId of listIds(1, 250)) {
      expect(getQueue(HARBOUR_LOG)[0]).toBe(messageId)
      hear(HARBOUR_LOG, messageId)
      await clock.advance(SECOND_MS)
    }

    expect(maxCachedCount).toBe(100)
    expect(listRequests('posts.fetch').length).toBeLessThan(30)
  })

  it('leaves room for a later source’s new posts', async () => {
    const environment = createEnvironment()
    const chat = environment.server.getAccount('backlog').addChat({ chatId: -7, title: 'Alerts' })
    const { clock, getQueue } = await startSync({
      ...options,
      environment,
      chatIds: [HARBOUR_LOG, -7],
    })

    chat.publish({ text: 'Storm warning.' })
    await clock.advance(0)

    expect(getQueue(-7)).toEqual([1])
  })

  it('continues when the cache limit is raised', async () => {
    const { clock, context, getQueue } = await startSync(options)

    context.appSettings.setState({ cacheLimit: 500 })
    await clock.advance(0)

    expect(getQueue(HARBOUR_LOG)).toHaveLength(500)
  })

  it('sends no further fetch while the cache is full', async () => {
    const { clock, listRequests } = await startSync(options)
    const fetchCount = listRequests('posts.fetch').length

    await clock.advance(HOUR_MS)

    expect(listRequests('posts.fetch')).toHaveLength(fetchCount)
  })
})
