import { SECOND_MS } from '@/utils/duration'

import {
  BOOK_CIRCLE,
  HARBOUR_LOG,
  RUNNING_CLUB,
  startSync,
  TECH_DAILY,
} from '../../../test/startSync'
import { getPostKey } from './types'

type Sync = Awaited<ReturnType<typeof startSync>>

async function runWhileOffline({ clock, server }: Sync, change: () => void) {
  server.setOnline(false)
  change()
  server.setOnline(true)
  await clock.advance(SECOND_MS)
}

describe('while connected', () => {
  it('applies an edit without queueing a heard post again', async () => {
    const { account, clock, hear, posts } = await startSync({ chatIds: [TECH_DAILY] })
    hear(TECH_DAILY, 201)

    account.getChat(TECH_DAILY).edit(201, 'Corrected.')
    await clock.advance(0)

    expect(posts.get(`${TECH_DAILY}:201`)).toMatchObject({ text: 'Corrected.', status: 'heard' })
  })

  it('removes a deleted post', async () => {
    const { account, clock, getQueue } = await startSync({ chatIds: [TECH_DAILY] })

    account.getChat(TECH_DAILY).delete([202, 203])
    await clock.advance(0)

    expect(getQueue(TECH_DAILY)).toEqual([201, 204, 205, 206])
  })

  it('keeps an album that lost one member', async () => {
    const { account, clock, getQueue } = await startSync({ chatIds: [RUNNING_CLUB] })

    account.getChat(RUNNING_CLUB).delete([504])
    await clock.advance(0)

    expect(getQueue(RUNNING_CLUB)).toContain(503)
  })

  it('checks again for a deletion that arrives during a check', async () => {
    const { account, clock, listRequests, server } = await startSync({ chatIds: [RUNNING_CLUB] })
    server.faults.getDelays = ({ type }) => [type === 'posts.result' ? SECOND_MS : 0]
    account.getChat(RUNNING_CLUB).delete([504])
    await clock.advance(0)

    account.getChat(RUNNING_CLUB).delete([505])
    await clock.advance(2 * SECOND_MS)

    expect(listRequests('posts.get')).toHaveLength(2)
  })
})

describe('after a reconnection', () => {
  it.each([
    ['a channel', TECH_DAILY],
    ['a basic group', BOOK_CIRCLE],
  ])('finds the edits and deletions that %s had meanwhile', async (_, chatId) => {
    const sync = await startSync({ chatIds: [chatId] })
    const [editedId = 0, deletedId = 0] = sync.getQueue(chatId)

    await runWhileOffline(sync, () => {
      sync.account.getChat(chatId).edit(editedId, 'Corrected.')
      sync.account.getChat(chatId).delete([deletedId])
    })

    expect(sync.posts.get(getPostKey({ chatId, messageId: editedId }))?.text).toBe('Corrected.')
    expect(sync.getQueue(chatId)).not.toContain(deletedId)
  })

  it('checks nothing if a channel only has new posts', async () => {
    const sync = await startSync({ chatIds: [TECH_DAILY] })

    await runWhileOffline(sync, () => sync.account.getChat(TECH_DAILY).publish({ text: 'News.' }))

    expect(sync.listRequests('posts.get')).toEqual([])
  })

  it('checks a long queue in requests of 100 ids', async () => {
    const sync = await startSync({
      accountName: 'backlog',
      chatIds: [HARBOUR_LOG],
      cacheLimit: 250,
    })

    await runWhileOffline(sync, () => sync.account.getChat(HARBOUR_LOG).delete([240]))

    const idCounts = sync.listRequests('posts.get').map(({ messageIds }) => messageIds.length)
    expect(idCounts).toEqual([100, 100, 50])
    expect(sync.getQueue(HARBOUR_LOG)).not.toContain(240)
  })
})

describe('fetchPost', () => {
  const postId = { chatId: TECH_DAILY, messageId: 201, lastMessageId: 201 }

  it('fetches a post again', async () => {
    const { sync } = await startSync({ chatIds: [TECH_DAILY] })
    await expect(sync.fetchPost(postId)).resolves.toMatchObject(postId)
  })

  it('resolves to null for a deleted post', async () => {
    const { account, sync } = await startSync({ chatIds: [TECH_DAILY] })
    account.getChat(TECH_DAILY).delete([201])
    await expect(sync.fetchPost(postId)).resolves.toBeNull()
  })
})
