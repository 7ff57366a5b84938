import type { Post } from '@/api/generated'
import type { ReactionSettlement } from '@/features/reactions/types'
import { DAY_MS, MINUTE_MS } from '@/utils/duration'
import { createEmitter } from '@/utils/emitter'

import { buildPost } from '../../../test/builders'
import { createTestContext } from '../../../test/createTestContext'
import { PAGE_SIZE } from './entryLog'
import type { HistoryFilter } from './historyFeed'
import { loadHistory } from './loadHistory'
import { canContainTerms } from './pageSignature'
import type { FinishedPost } from './types'

async function setUp() {
  const { context, platform, clock, restart } = await createTestContext()
  const outbox = { settlements: createEmitter<ReactionSettlement>() }
  const harness = {
    ...platform,
    outbox,
    history: await loadHistory({ ...context, outbox }),
    addEntry(post: Partial<Post> = {}, details: Partial<FinishedPost> = {}) {
      harness.history.addEntry({
        post: buildPost(post),
        chatTitle: 'City News',
        status: 'heard',
        durationSec: 20,
        engine: 'device',
        isReactionPending: false,
        ...details,
      })
    },
    addEntries(count: number) {
      for (let index = 0; index < count; index++) harness.addEntry({ messageId: 1000 + index })
    },
    openFeed: (filter: Partial<HistoryFilter> = {}) =>
      harness.history.openFeed({ query: '', chatId: null, ...filter }),
    async readEntries(filter: Partial<HistoryFilter> = {}) {
      const feed = harness.openFeed(filter)
      while (feed.state.getState().status !== 'complete') await clock.waitFor(feed.loadMore())
      return feed.state.getState().entries
    },
    async restart(downtimeMs = 0) {
      clock.setTimeMs(clock.getTimeMs() + downtimeMs)
      harness.history = await loadHistory({ ...(await restart()), outbox })
    },
    async getStoredText() {
      await clock.advance(0)
      return [...platform.keyValueStore.records.values()].join()
    },
  }
  return harness
}

describe('entries', () => {
  test('are listed newest first, across pages and restarts', async () => {
    const harness = await setUp()
    harness.addEntries(PAGE_SIZE + 1)
    await harness.restart()
    harness.addEntry({ messageId: 1001 + PAGE_SIZE })
    const messageIds = (await harness.readEntries()).map((entry) => entry.messageId)
    expect(messageIds).toEqual(messageIds.map((_, index) => 1001 + PAGE_SIZE - index))
    expect(messageIds).toHaveLength(PAGE_SIZE + 2)
  })

  test('do not reveal a spoiler', async () => {
    const harness = await setUp()
    const entities = [{ type: 'spoiler' as const, offset: 14, length: 10, url: null }]
    harness.addEntry({ text: 'The killer is the butler', entities })
    expect((await harness.readEntries())[0]?.preview).not.toContain('butler')
  })

  test('survive an invalid page index', async () => {
    const harness = await setUp()
    harness.addEntries(PAGE_SIZE + 1)
    await harness.clock.advance(0)
    harness.keyValueStore.records.set('account/history/lastPageIndex', '?')
    await harness.restart()
    expect(await harness.readEntries()).toHaveLength(PAGE_SIZE + 1)
  })

  test('are counted for their day, whether heard or skipped', async () => {
    const harness = await setUp()
    harness.addEntry()
    harness.addEntry({}, { status: 'skipped' })
    expect(await harness.history.readEntryCount('2027-01-06')).toBe(2)
  })

  test("continue the count of a day's record that also holds its seconds", async () => {
    const harness = await setUp()
    const record = '{"entryCount":3,"seconds":61}'
    harness.keyValueStore.records.set('account/history/days/2027-01-06', record)
    await harness.restart()
    harness.addEntry()
    expect(await harness.history.readEntryCount('2027-01-06')).toBe(4)
  })

  test('show a reaction as sent once it is, on an earlier page too', async () => {
    const harness = await setUp()
    harness.addEntry({ messageId: 1 }, { isReactionPending: true })
    harness.addEntries(PAGE_SIZE)
    harness.outbox.settlements.emit({ postKey: '-1001:1', isSent: true })
    await harness.clock.advance(0)
    expect((await harness.readEntries()).at(-1)?.reaction).toBe('sent')
  })

  test('leave nothing in storage after a clear', async () => {
    const harness = await setUp()
    harness.addEntries(PAGE_SIZE * 2)
    harness.history.clear()
    await harness.clock.advance(0)
    expect([...harness.keyValueStore.records.keys()]).toEqual(['formatVersion'])
  })
})

describe('a feed', () => {
  test('first reads only the newest pages', async () => {
    const harness = await setUp()
    harness.addEntries(PAGE_SIZE * 100)
    await harness.restart()
    harness.keyValueStore.readKeys.length = 0
    await harness.clock.waitFor(harness.openFeed().loadMore())
    expect(harness.keyValueStore.readKeys).toEqual(
      [97, 98, 99].map((index) => `account/history/pages/${index}`)
    )
  })

  test('shows an entry added after it opened, once', async () => {
    const harness = await setUp()
    const feed = harness.openFeed()
    harness.addEntry()
    await harness.clock.waitFor(feed.loadMore())
    expect(feed.state.getState().entries).toHaveLength(1)
  })

  test('publishes matches while the search continues', async () => {
    const harness = await setUp()
    harness.addEntries(PAGE_SIZE * 40)
    harness.addEntry({ text: 'Ferry strike ends' })
    const feed = harness.openFeed({ query: 'ferry' })
    void feed.loadMore()
    await harness.clock.advanceUntil(() => feed.state.getState().entries.length === 1)
    expect(feed.state.getState().status).toBe('loading')
  })

  test.each([
    ['TAU dien', 'Tàu điện chạy thử hôm nay'],
    ['地铁', '今天地铁三号线开通'],
    ['strike  ferry ', 'Ferry crews end their strike'],
  ])('finds %j in %j', async (query, text) => {
    const harness = await setUp()
    harness.addEntry({ text })
    harness.addEntry()
    expect((await harness.readEntries({ query })).map((entry) => entry.preview)).toEqual([text])
  })

  test('filters by chat', async () => {
    const harness = await setUp()
    harness.addEntry({ chatId: -1 })
    harness.addEntry({ chatId: -2 })
    expect((await harness.readEntries({ chatId: -1 })).map((entry) => entry.chatId)).toEqual([-1])
  })
})

describe('a search of full pages', () => {
  /** The second of five full pages holds the only post about a ferry. */
  async function setUpFullPages(post: Partial<Post> = {}) {
    const harness = await setUp()
    harness.addEntries(PAGE_SIZE)
    harness.addEntry({ chatId: -1005550123, text: 'Ferry strike ends', ...post })
    harness.addEntries(4 * PAGE_SIZE)
    await harness.restart()
    return harness
  }

  test.each([{ query: 'ferry' }, { chatId: -1005550123 }])(
    'for %j reads only the last page and the one that matches',
    async (filter) => {
      const harness = await setUpFullPages()
      harness.keyValueStore.readKeys.length = 0
      expect(await harness.readEntries(filter)).toHaveLength(1)
      expect(harness.keyValueStore.readKeys.filter((key) => key.includes('/pages/'))).toEqual(
        [1, 5].map((index) => `account/history/pages/${index}`)
      )
    }
  )

  test('finds a term that is shorter than a trigram', async () => {
    const harness = await setUpFullPages({ text: '今天地铁三号线开通' })
    expect(await harness.readEntries({ query: '地铁' })).toHaveLength(1)
  })

  test('reads no signature for a term that is shorter than a trigram', async () => {
    const harness = await setUpFullPages()
    harness.keyValueStore.readKeys.length = 0
    await harness.readEntries({ query: 'fe' })
    expect(harness.keyValueStore.readKeys.filter((key) => key.includes('/signatures/'))).toEqual([])
  })

  test('reads a page that has no signature', async () => {
    const harness = await setUpFullPages()
    expect(harness.keyValueStore.records.delete('account/history/signatures/1')).toBe(true)
    expect(await harness.readEntries({ query: 'ferry' })).toHaveLength(1)
  })

  test('returns the matches of many pages newest first', async () => {
    const harness = await setUp()
    harness.addEntries(PAGE_SIZE * 40)
    const entries = await harness.readEntries({ query: 'city' })
    expect(entries.map(({ messageId }) => messageId)).toEqual(
      Array.from({ length: PAGE_SIZE * 40 }, (_, index) => 1999 - index)
    )
  })
})

describe('the preview of an auto-deleted post', () => {
  async function setUpExpiringEntry() {
    const harness = await setUp()
    const expiresAt = new Date(harness.clock.getTimeMs() + DAY_MS).toISOString()
    harness.addEntry({ text: 'Door code 4417', expiresAt })
    harness.addEntries(PAGE_SIZE)
    return harness
  }

  test('stays until its time', async () => {
    const harness = await setUpExpiringEntry()
    await harness.clock.advance(DAY_MS - MINUTE_MS)
    expect(await harness.getStoredText()).toContain('Door code')
  })

  test('is erased when its time passes', async () => {
    const harness = await setUpExpiringEntry()
    await harness.clock.advance(DAY_MS)
    expect(await harness.getStoredText()).not.toContain('Door code')
  })

  test("leaves no trace in its page's signature", async () => {
    const harness = await setUpExpiringEntry()
    await harness.clock.advance(DAY_MS)
    const signature = harness.keyValueStore.records.get('account/history/signatures/0')!
    expect(canContainTerms(JSON.parse(signature) as string, ['4417'])).toBe(false)
  })

  test('is erased at start-up if its time passed while the app was closed', async () => {
    const harness = await setUpExpiringEntry()
    await harness.restart(2 * DAY_MS)
    expect(await harness.getStoredText()).not.toContain('Door code')
  })
})
