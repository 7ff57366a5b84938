import { HOUR_MS, MINUTE_MS } from '@/utils/duration'

import { startAppWithSources } from '../../../test/startApp'
import { createEnvironment, HARBOUR_LOG, startSync, TECH_DAILY } from '../../../test/startSync'
import { UNDO_WINDOW_MS } from './backlog'

const BACKLOG = { accountName: 'backlog', chatIds: [HARBOUR_LOG], cacheLimit: 100 }

describe('skipBacklog', () => {
  it('passes the posts that are not cached too, even offline', async () => {
    const { account, clock, getQueue, server, sync } = await startSync(BACKLOG)
    server.setOnline(false)

    expect(sync.skipBacklog(HARBOUR_LOG).skippedCount).toBe(50_000)
    account.getChat(HARBOUR_LOG).publish({ text: 'News.' })
    server.setOnline(true)
    await clock.advance(0)

    expect(getQueue(HARBOUR_LOG)).toEqual([50_001])
  })

  it('leaves the playing post', async () => {
    const { getQueue, posts, sync } = await startSync({ chatIds: [TECH_DAILY] })
    posts.update(`${TECH_DAILY}:201`, { status: 'playing' })

    sync.skipBacklog(TECH_DAILY)

    expect(getQueue(TECH_DAILY)).toEqual([201])
  })

  it('skips the chat’s own duplicates too, and excludes them again on undo', async () => {
    const { account, clock, server } = await startAppWithSources(['Tech Daily'])
    const chat = server.getAccount().getChat(TECH_DAILY)
    chat.publish({ text: chat.posts.at(-1)!.text })
    await clock.advance(0)
    const getDuplicate = () => account.posts.get(`${TECH_DAILY}:207`)

    const { undo } = account.sync.skipBacklog(TECH_DAILY)
    expect(getDuplicate()?.status).toBe('skipped')
    undo()
    await clock.advance(MINUTE_MS)
    expect(getDuplicate()?.status).toBe('excluded')
  })

  it('marks the backlog as read only after the time for an undo', async () => {
    const { account, clock, sync } = await startSync(BACKLOG)

    sync.skipBacklog(HARBOUR_LOG)
    await clock.advance(UNDO_WINDOW_MS)
    expect(account.getChat(HARBOUR_LOG).readMessageId).toBe(0)
    await clock.advance(MINUTE_MS)
    expect(account.getChat(HARBOUR_LOG).readMessageId).toBe(50_000)
  })

  it('is undone with the waiting posts, and marks nothing as read', async () => {
    const { account, clock, getQueue, sync } = await startSync(BACKLOG)
    const { undo } = sync.skipBacklog(HARBOUR_LOG)
    await clock.advance(UNDO_WINDOW_MS / 2)

    undo()
    await clock.advance(MINUTE_MS)

    expect(getQueue(HARBOUR_LOG)).toHaveLength(100)
    expect(sync.state.getState().waitingCounts.get(HARBOUR_LOG)).toBe(49_900)
    expect(account.getChat(HARBOUR_LOG).readMessageId).toBe(0)
  })

  it('does not queue a post again that was heard before an earlier undo', async () => {
    const { account, clock, getQueue, posts, sync } = await startSync(BACKLOG)
    const chat = account.getChat(HARBOUR_LOG)
    for (const messageId of [50_001, 50_002]) {
      const { undo } = sync.skipBacklog(HARBOUR_LOG)
      chat.publish({ text: 'News.' })
      await clock.advance(0)
      posts.update(`${HARBOUR_LOG}:${messageId}`, { status: 'heard' })
      undo()
      await clock.advance(0)
    }

    await sync.skipPostsBefore([HARBOUR_LOG], clock.getTimeMs() - HOUR_MS)
    getQueue(HARBOUR_LOG).forEach((id) => posts.update(`${HARBOUR_LOG}:${id}`, { status: 'heard' }))
    await clock.advance(MINUTE_MS)

    expect(getQueue(HARBOUR_LOG).filter((messageId) => messageId > 50_000)).toEqual([])
  })

  it('is undone from its first post although another backlog was waiting for room', async () => {
    const environment = createEnvironment()
    const chat = environment.server.getAccount('backlog').addChat({ chatId: -7, title: 'Busy' })
    for (let count = 0; count < 200; count++) chat.publish({ text: 'News.' })
    const { clock, getQueue, sync } = await startSync({
      ...BACKLOG,
      environment,
      chatIds: [HARBOUR_LOG, -7],
    })
    const queue = getQueue(HARBOUR_LOG)
    const { undo } = sync.skipBacklog(HARBOUR_LOG)
    await clock.advance(UNDO_WINDOW_MS / 2)

    undo()
    await clock.advance(0)

    expect(getQueue(HARBOUR_LOG)).toEqual(queue)
  })
})

describe('skipBacklog with a long queue', () => {
  const LONG_QUEUE = { ...BACKLOG, cacheLimit: 500 }

  it('spreads the work over several tasks', async () => {
    const { clock, getQueue, sync } = await startSync(LONG_QUEUE)

    sync.skipBacklog(HARBOUR_LOG)
    expect(getQueue(HARBOUR_LOG)).toHaveLength(400)
    await clock.advance(0)
    expect(getQueue(HARBOUR_LOG)).toEqual([])
  })

  it('is undone although it has not finished', async () => {
    const { clock, getQueue, sync } = await startSync(LONG_QUEUE)
    const queue = getQueue(HARBOUR_LOG)

    sync.skipBacklog(HARBOUR_LOG).undo()
    await clock.advance(0)

    expect(getQueue(HARBOUR_LOG)).toEqual(queue)
  })

  it('also skips the posts that an unfinished undo is restoring', async () => {
    const { clock, getQueue, sync } = await startSync(LONG_QUEUE)
    sync.skipBacklog(HARBOUR_LOG).undo()

    sync.skipBacklog(HARBOUR_LOG)
    await clock.advance(0)

    expect(getQueue(HARBOUR_LOG)).toEqual([])
  })

  it('finishes an undo after a kill between its steps', async () => {
    const environment = createEnvironment()
    const { clock, getQueue, stop, sync } = await startSync({ ...LONG_QUEUE, environment })
    const queue = getQueue(HARBOUR_LOG)
    const { undo } = sync.skipBacklog(HARBOUR_LOG)
    await clock.advance(0)

    undo()
    await stop()
    const restarted = await startSync({ accountName: 'backlog', environment })

    expect(restarted.getQueue(HARBOUR_LOG)).toEqual(queue)
    expect(restarted.sync.countWaitingPosts()).toBe(49_500)
  })

  it('fetches the evicted posts of an undo that a kill interrupted', async () => {
    const environment = createEnvironment()
    const chat = environment.server.getAccount('backlog').addChat({ chatId: -7, title: 'Busy' })
    for (let count = 0; count < 1000; count++) chat.publish({ text: 'News.' })
    const chatIds = [HARBOUR_LOG, -7]
    const { clock, stop, sync } = await startSync({ ...LONG_QUEUE, environment, chatIds })
    const { undo } = sync.skipBacklog(HARBOUR_LOG)
    await clock.advance(0)

    undo()
    await stop()
    const restarted = await startSync({ accountName: 'backlog', environment, cacheLimit: 2000 })

    const queue = restarted.getQueue(HARBOUR_LOG)
    expect(queue.slice(0, 500)).toEqual(Array.from({ length: 500 }, (_, index) => index + 1))
  })
})

describe('undoing skipBacklog', () => {
  it('keeps the backlog of a source that was deselected meanwhile', async () => {
    const { clock, getQueue, select, sync } = await startSync(BACKLOG)
    const queue = getQueue(HARBOUR_LOG)
    const { undo } = sync.skipBacklog(HARBOUR_LOG)
    await select([])

    undo()
    await clock.advance(0)
    await select([HARBOUR_LOG])

    expect(getQueue(HARBOUR_LOG)).toEqual(queue)
    expect(sync.countWaitingPosts()).toBe(49_900)
  })

  it('keeps the backlog of a source that was deselected while its post played', async () => {
    const { clock, context, getQueue, posts, select, sync } = await startSync(BACKLOG)
    posts.update(`${HARBOUR_LOG}:1`, { status: 'playing' })
    const { undo } = sync.skipBacklog(HARBOUR_LOG)
    await select([])
    posts.update(`${HARBOUR_LOG}:1`, { status: 'queued' })

    undo()
    await clock.advance(0)
    context.appSettings.setState({ cacheLimit: 200 })
    await select([HARBOUR_LOG])

    expect(getQueue(HARBOUR_LOG)).toEqual(Array.from({ length: 200 }, (_, index) => index + 1))
  })

  it('does not restore a post that was deleted meanwhile, even offline', async () => {
    const { account, clock, getQueue, server, sync } = await startSync({ chatIds: [TECH_DAILY] })
    const { undo } = sync.skipBacklog(TECH_DAILY)
    account.getChat(TECH_DAILY).delete([203])
    await clock.advance(0)
    server.setOnline(false)

    undo()

    expect(getQueue(TECH_DAILY)).toEqual([201, 202, 204, 205, 206])
  })

  it('removes a post that was deleted while the phone was offline', async () => {
    const { account, clock, getQueue, server, sync } = await startSync({ chatIds: [TECH_DAILY] })
    server.setOnline(false)
    const { undo } = sync.skipBacklog(TECH_DAILY)
    account.getChat(TECH_DAILY).delete([203])
    server.setOnline(true)
    await clock.advance(0)

    undo()
    await clock.advance(0)

    expect(getQueue(TECH_DAILY)).toEqual([201, 202, 204, 205, 206])
  })

  it('does not restore a post that expired meanwhile', async () => {
    const { account, clock, getQueue, sync } = await startSync({ chatIds: [TECH_DAILY] })
    const expiresAt = new Date(clock.getTimeMs() + UNDO_WINDOW_MS / 3).toISOString()
    account.getChat(TECH_DAILY).publish({ text: 'The door code is 4711.', expiresAt })
    await clock.advance(0)
    const { undo } = sync.skipBacklog(TECH_DAILY)
    await clock.advance(UNDO_WINDOW_MS / 2)

    undo()

    expect(getQueue(TECH_DAILY)).toEqual([201, 202, 203, 204, 205, 206])
  })
})

describe('skipPostsBefore', () => {
  it('starts a source at the given time without fetching older posts', async () => {
    const { clock, getQueue, listRequests, select, sync } = await startSync({
      accountName: 'backlog',
    })

    await sync.skipPostsBefore([HARBOUR_LOG], clock.getTimeMs() - HOUR_MS)
    await select([HARBOUR_LOG])

    expect(getQueue(HARBOUR_LOG)).toHaveLength(60)
    expect(listRequests('posts.fetch')[0]?.sources[0]?.cursor).toBe(49_940)
  })

  it('changes no source if one of them fails', async () => {
    const { clock, getQueue, select, sync } = await startSync()

    await expect(sync.skipPostsBefore([TECH_DAILY, -7], clock.getTimeMs())).rejects.toThrow()
    await select([TECH_DAILY])

    expect(getQueue(TECH_DAILY)).toHaveLength(6)
  })
})
