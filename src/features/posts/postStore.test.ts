import { buildPost } from '../../../test/builders'
import { createTestContext } from '../../../test/createTestContext'
import { loadPostStore } from './postStore'

const CHAT_ID = -1001

async function createStoreWith(messageIds: number[]) {
  const testContext = await createTestContext()
  const posts = await loadPostStore(testContext.context)
  posts.add(messageIds.map((messageId) => buildPost({ messageId })))
  const getQueue = (store = posts) =>
    store.state
      .getState()
      .queues.get(CHAT_ID)
      ?.map(({ messageId }) => messageId)
  const listCachedIds = () => posts.listAll().map(({ messageId }) => messageId)
  return { ...testContext, posts, getQueue, listCachedIds }
}

it('keeps a queue oldest first when a post returns to it', async () => {
  const { posts, getQueue } = await createStoreWith([1, 2, 3])

  posts.update('-1001:1', { status: 'skipped' })
  posts.update('-1001:1', { status: 'queued' })

  expect(getQueue()).toEqual([1, 2, 3])
})

it('does not queue a heard post again', async () => {
  const { posts, getQueue } = await createStoreWith([1, 2])
  posts.update('-1001:1', { status: 'heard' })

  posts.add([buildPost({ messageId: 1 })])

  expect(getQueue()).toEqual([2])
})

it('restores the queue after a restart', async () => {
  const { posts, getQueue, restart } = await createStoreWith([9, 10, 11])
  posts.update('-1001:10', { status: 'heard' })

  expect(getQueue(await loadPostStore(await restart()))).toEqual([9, 11])
})

it('writes only the changed post', async () => {
  const { context, platform, posts } = await createStoreWith([1, 2, 3])
  await context.storage.flush()

  posts.update('-1001:2', { status: 'heard' })
  await context.storage.flush()

  expect(platform.keyValueStore.transactions.at(-1)).toEqual([expect.stringContaining('-1001:2')])
})

it('keeps the identity of other chats’ queues', async () => {
  const { posts } = await createStoreWith([1])
  const queue = posts.state.getState().queues.get(CHAT_ID)

  posts.add([buildPost({ chatId: -1002 })])

  expect(posts.state.getState().queues.get(CHAT_ID)).toBe(queue)
})

it('never publishes a queue with a post that a listener excluded', async () => {
  const { posts } = await createStoreWith([])
  const queuedCounts: number[] = []
  posts.state.subscribe(({ queuedCount }) => queuedCounts.push(queuedCount))
  posts.changes.subscribe(({ type }) => {
    if (type === 'added') posts.update('-1001:2', { status: 'excluded' })
  })

  posts.add([buildPost({ messageId: 1 }), buildPost({ messageId: 2 })])

  expect(queuedCounts).toEqual([1])
})

it('delivers a listener’s own change after the change that caused it', async () => {
  const { posts } = await createStoreWith([])
  const types: string[] = []
  posts.changes.subscribe(({ type }) => {
    if (type === 'added') posts.update('-1001:1', { status: 'excluded' })
  })
  posts.changes.subscribe(({ type }) => types.push(type))

  posts.add([buildPost()])

  expect(types).toEqual(['added', 'updated'])
})

describe('eviction', () => {
  it('takes the posts that finished earliest', async () => {
    const { posts, listCachedIds } = await createStoreWith([1, 2, 3, 4])
    for (const messageId of [3, 1, 2]) posts.update(`-1001:${messageId}`, { status: 'heard' })

    posts.evict(2)

    expect(listCachedIds()).toEqual([2, 4])
  })

  it('writes a post’s final status before it removes the record', async () => {
    const { clock, context, platform, posts } = await createStoreWith([1])
    await context.storage.flush()

    posts.update('-1001:1', { status: 'heard' })
    posts.evict(0)
    await clock.advance(0)

    const { records, transactions } = platform.keyValueStore
    expect(transactions.flat().filter((key) => key.includes('-1001:1'))).toHaveLength(2)
    expect([...records.keys()].join()).not.toContain('-1001:1')
  })

  it('never takes a queued or playing post', async () => {
    const { posts, listCachedIds } = await createStoreWith([1, 2])
    posts.update('-1001:1', { status: 'playing' })

    posts.evict(0)

    expect(listCachedIds()).toEqual([1, 2])
  })

  it('takes a duplicate of a queued post last', async () => {
    const { posts, listCachedIds } = await createStoreWith([1, 2, 3])
    posts.update('-1001:2', { status: 'excluded', originalKey: '-1001:1' })
    posts.update('-1001:3', { status: 'heard' })

    posts.evict(2)

    expect(listCachedIds()).toEqual([1, 2])
  })
})
