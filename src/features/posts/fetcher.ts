import { shallow } from 'zustand/vanilla/shallow'
import { createStore } from 'zustand/vanilla'

import { ApiError } from '@/api/ApiError'
import { createConnectedTask } from '@/api/connectedTask'
import type { PostNewFrame, SourceStatus } from '@/api/generated'
import { getSourceRef } from '@/features/sources/types'
import type { ReadonlyStore } from '@/utils/store'

import { allocateCredits, shouldRefill, type CacheSpace } from './credits'
import { listDemands, listWatchedSources } from './demand'
import type { EditTracker } from './editTracker'
import { isExpired } from './expiry'
import type { SyncContext } from './syncContext'
import type { SyncState } from './types'

type PostPage = Omit<PostNewFrame, 'type'>

/** Pages the selected sources' posts into the cache as it has room for them. */
export interface Fetcher {
  state: ReadonlyStore<SyncState>
  start(): void
  /** Fetches again. Call it after moving a cursor, so that the server follows. */
  refetch(): void
  waitUntilIdle(): Promise<void>
}

export function createFetcher(
  context: SyncContext & { edits: EditTracker; isBackgroundFetch(): boolean }
): Fetcher {
  const { appSettings, connection, cursors, edits, platform, posts, sources } = context
  const state = createStore<SyncState>(() => ({ isFetching: false, waitingCounts: new Map() }))
  const task = createConnectedTask(context, synchronize)
  /** The sources that the server watches, with the number of posts that it may still send. */
  let credits = new Map<number, number>()
  let isStarted = false
  let needsStatuses = true
  let needsFetch = false
  let isRunning = false

  function getSpace(): CacheSpace {
    const { cacheLimit } = appSettings.getState()
    return { cacheLimit, freeCount: cacheLimit - posts.state.getState().queuedCount }
  }

  function isCreditExhausted(chatId: number): boolean {
    return (credits.get(chatId) ?? 0) <= 0
  }

  function isFetchDue(): boolean {
    const demands = listDemands(context)
    return (
      needsFetch ||
      demands.length !== credits.size ||
      demands.some(({ chatId }) => !credits.has(chatId)) ||
      shouldRefill(demands, getSpace(), isCreditExhausted)
    )
  }

  async function sendFetch(limits: ReadonlyMap<number, number>): Promise<void> {
    const watched = listWatchedSources(context).map((source) => ({
      ...getSourceRef(source),
      cursor: cursors.get(source.chatId).cursor,
      limit: limits.get(source.chatId) ?? 0,
    }))
    credits = new Map(watched.map(({ chatId, limit }) => [chatId, limit]))
    needsFetch = false
    try {
      applyStatuses((await connection.request({ type: 'posts.fetch', sources: watched })).statuses)
    } catch (error) {
      needsFetch = true
      throw error
    }
  }

  async function synchronize(): Promise<void> {
    if (!isStarted || (sources.state.getState().selected.length === 0 && credits.size === 0)) return
    isRunning = true
    publishState()
    try {
      await sources.ensureAccessHashes()
      if (needsStatuses) {
        // Statuses come first, so that posts read in Telegram meanwhile never enter the queue.
        await sendFetch(new Map())
        needsStatuses = false
        needsFetch = !context.isBackgroundFetch()
      }
      if (isFetchDue()) await sendFetch(allocateCredits(listDemands(context), getSpace()))
      // A page was lost or held back although there was credit for it: retry with backoff.
      needsFetch ||= hasMissingPage() && !isFetchDue()
      if (needsFetch && hasMissingPage()) throw new ApiError('invalidResponse')
      if (isFetchDue()) task.trigger()
    } finally {
      isRunning = false
      publishState()
    }
  }

  function hasMissingPage(): boolean {
    return listDemands(context).some(
      ({ chatId, waitingCount }) => waitingCount > 0 && !isCreditExhausted(chatId)
    )
  }

  function applyPage(page: PostPage): void {
    const { chatId } = page
    const credit = credits.get(chatId)
    if (credit === undefined || !sources.get(chatId)?.selected) return
    credits.set(chatId, page.hasMore ? 0 : credit - page.posts.length)

    const { cursor, topMessageId } = cursors.get(chatId)
    if (page.cursor > cursor || page.hasMore) {
      const minTopMessageId = page.cursor + (page.hasMore ? 1 : 0)
      cursors.update(chatId, { topMessageId: Math.max(topMessageId, minTopMessageId) })
    }
    if (page.cursor <= cursor) return

    const nowMs = platform.clock.getTimeMs()
    const newPosts = page.posts.filter((post) => post.messageId > cursor && !isExpired(post, nowMs))
    const { cacheLimit, freeCount } = getSpace()
    if (page.afterCursor > cursor || newPosts.length > Math.max(0, freeCount)) {
      credits.set(chatId, 0)
      return
    }
    posts.batch(() => {
      cursors.update(chatId, { cursor: page.cursor })
      posts.add(newPosts)
      posts.evict(cacheLimit)
    })
  }

  function applyStatuses(statuses: readonly SourceStatus[]): void {
    for (const { chatId, isAvailable, topMessageId } of statuses) {
      if (isAvailable) cursors.update(chatId, { topMessageId })
    }
    sources.applyStatuses(statuses)
    edits.applyStatuses(statuses)
  }

  function publishState(): void {
    const demands = listDemands(context)
    const waitingCounts = new Map(
      demands.flatMap(({ chatId, waitingCount }) =>
        waitingCount > 0 ? [[chatId, waitingCount] as const] : []
      )
    )
    const isConnecting = connection.state.getState().status === 'connecting'
    const isFetching = demands.length > 0 && (isRunning || isConnecting)
    const previous = state.getState()
    if (!shallow(waitingCounts, previous.waitingCounts)) state.setState({ waitingCounts })
    if (isFetching !== previous.isFetching) state.setState({ isFetching })
  }

  function update(): void {
    if (!isRunning && isFetchDue()) task.trigger()
    publishState()
  }

  function refetch(): void {
    needsFetch = true
    task.trigger()
    publishState()
  }

  function start(): void {
    isStarted = true
    connection.pushes.subscribe((frame) => {
      if (frame.type === 'post.batch' || frame.type === 'post.new') applyPage(frame)
      else if (frame.type === 'source.status') applyStatuses([frame.status])
      else return
      if (!isRunning) update()
    })
    connection.state.subscribe(({ status }) => {
      if (status !== 'connected') {
        credits = new Map()
        needsStatuses = true
      }
      publishState()
    })
    sources.state.subscribe(update)
    posts.state.subscribe(update)
    context.onClose(appSettings.subscribe(update))
    refetch()
  }

  return { state, start, refetch, waitUntilIdle: task.waitUntilIdle }
}
