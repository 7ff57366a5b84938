import { DAY_MS, HOUR_MS, SECOND_MS } from '@/utils/duration'

import { BOOK_CIRCLE, HARBOUR_LOG, startSync, TECH_DAILY } from '../../../test/startSync'

const SUPERGROUP = -1000000009000

describe('posts read in Telegram', () => {
  it('leave the queue, except the playing one', async () => {
    const { account, clock, getQueue, posts } = await startSync({ chatIds: [TECH_DAILY] })
    posts.update(`${TECH_DAILY}:201`, { status: 'playing' })

    account.getChat(TECH_DAILY).markRead(204)
    await clock.advance(0)

    expect(getQueue(TECH_DAILY)).toEqual([201, 205, 206])
  })

  it('never enter the queue if they were read while the app was offline', async () => {
    const { account, clock, posts, server } = await startSync({ chatIds: [TECH_DAILY] })
    const changeTypes: string[] = []
    posts.changes.subscribe(({ type }) => changeTypes.push(type))
    server.setOnline(false)
    const chat = account.getChat(TECH_DAILY)
    chat.markRead(chat.publish({ text: 'News.' }).messageId)

    server.setOnline(true)
    await clock.advance(0)

    expect(changeTypes).toEqual(['removed'])
  })

  it('are passed over in the part of a backlog that is not cached', async () => {
    const { account, clock, getQueue } = await startSync({
      accountName: 'backlog',
      chatIds: [HARBOUR_LOG],
    })

    account.getChat(HARBOUR_LOG).markRead(49_998)
    await clock.advance(0)

    expect(getQueue(HARBOUR_LOG)).toEqual([49_999, 50_000])
  })
})

describe('deselection', () => {
  it('removes the playing post only when it returns to the queue', async () => {
    const { getQueue, posts, select } = await startSync({ chatIds: [TECH_DAILY] })
    posts.update(`${TECH_DAILY}:201`, { status: 'playing' })

    await select([])
    expect(getQueue(TECH_DAILY)).toEqual([201])
    posts.update(`${TECH_DAILY}:201`, { status: 'queued' })
    expect(getQueue(TECH_DAILY)).toEqual([])
  })

  it('stops new posts', async () => {
    const { account, clock, getQueue, select } = await startSync({ chatIds: [TECH_DAILY] })
    await select([])

    account.getChat(TECH_DAILY).publish({ text: 'News.' })
    await clock.advance(0)

    expect(getQueue(TECH_DAILY)).toEqual([])
  })

  it('is undone by selecting the source again, without its heard posts', async () => {
    const { getQueue, hear, select } = await startSync({ chatIds: [TECH_DAILY] })
    hear(TECH_DAILY, 201)
    hear(TECH_DAILY, 204)

    await select([])
    await select([TECH_DAILY])

    expect(getQueue(TECH_DAILY)).toEqual([202, 203, 205, 206])
  })

  it('does not bring back a heard post that has been evicted', async () => {
    const { clock, getQueue, hear, select } = await startSync({
      accountName: 'backlog',
      chatIds: [HARBOUR_LOG],
      cacheLimit: 100,
    })
    for (let messageId = 2; messageId <= 11; messageId++) hear(HARBOUR_LOG, messageId)
    await clock.advance(0)

    await select([])
    await select([HARBOUR_LOG])

    expect(getQueue(HARBOUR_LOG).slice(0, 3)).toEqual([1, 12, 13])
  })
})

it('keeps the posts of an unavailable source, and stops asking for it', async () => {
  const { account, clock, getQueue, listRequests, sources } = await startSync({
    chatIds: [TECH_DAILY, BOOK_CIRCLE],
  })

  account.getChat(TECH_DAILY).close()
  await clock.advance(0)

  expect(sources.get(TECH_DAILY)?.isAvailable).toBe(false)
  expect(getQueue(TECH_DAILY)).toHaveLength(6)
  expect(listRequests('posts.fetch').at(-1)?.sources).toMatchObject([{ chatId: BOOK_CIRCLE }])
})

describe('migration to a supergroup', () => {
  async function migrateGroup() {
    const sync = await startSync({ chatIds: [BOOK_CIRCLE, TECH_DAILY] })
    sync.sources.update(BOOK_CIRCLE, { language: 'fr' })
    sync.account
      .addChat({ chatId: SUPERGROUP, title: 'Book Circle', type: 'supergroup' })
      .publish({ text: 'We have moved.' })
    sync.account.getChat(BOOK_CIRCLE).close(SUPERGROUP)
    await sync.clock.advance(SECOND_MS)
    const getSelectedIds = () => sync.sources.state.getState().selected.map(({ chatId }) => chatId)
    return { ...sync, getSelectedIds }
  }

  it('follows the group with its position and settings, from a new cursor', async () => {
    const { getQueue, getSelectedIds, sources } = await migrateGroup()

    expect(getSelectedIds()).toEqual([BOOK_CIRCLE, SUPERGROUP, TECH_DAILY])
    expect(sources.get(SUPERGROUP)?.language).toBe('fr')
    expect(getQueue(SUPERGROUP)).toEqual([1])
  })

  it('drops the old group once its queue has been heard', async () => {
    const { getQueue, getSelectedIds, hear } = await migrateGroup()

    for (const messageId of getQueue(BOOK_CIRCLE)) hear(BOOK_CIRCLE, messageId)

    expect(getSelectedIds()).toEqual([SUPERGROUP, TECH_DAILY])
  })
})

describe('auto-delete', () => {
  async function publishExpiringPost() {
    const sync = await startSync({ chatIds: [TECH_DAILY] })
    const expiresAt = new Date(sync.clock.getTimeMs() + 3 * HOUR_MS).toISOString()
    sync.account.getChat(TECH_DAILY).publish({ text: 'Door code 4411.', expiresAt })
    await sync.clock.advance(0)
    sync.server.setOnline(false)
    return sync
  }

  it('removes a post from the disk when its time passes', async () => {
    const { clock, platform } = await publishExpiringPost()
    const readDisk = () => [...platform.keyValueStore.records.values()].join()

    await clock.advance(3 * HOUR_MS - 1)
    expect(readDisk()).toContain('Door code')
    await clock.advance(1)
    expect(readDisk()).not.toContain('Door code')
  })

  it('removes a post that expired while the app was not running', async () => {
    const first = await publishExpiringPost()
    await first.stop()
    await first.clock.advance(DAY_MS)

    const { getQueue } = await startSync({ environment: first })

    expect(getQueue(TECH_DAILY)).not.toContain(207)
  })
})
