import { createStore } from 'zustand/vanilla'
import { shallow } from 'zustand/vanilla/shallow'

import { ApiError, getErrorCode, type ApiErrorCode } from '@/api/ApiError'
import { createConnectedTask } from '@/api/connectedTask'
import type { SourceStatus } from '@/api/generated'
import { getSourceRef } from '@/features/sources/types'
import type { CancelTimer } from '@/platform/clock'
import { SECOND_MS } from '@/utils/duration'
import type { ReadonlyStore } from '@/utils/store'

import { allocateCredits, shouldRefill } from './credits'
import { getCacheSpace, listDemands, listWatchedSources } from './demand'
import type { EditTracker } from './editTracker'
import { storePage, type PostPage } from './pages'
import type { SyncContext } from './syncContext'
import type { SyncState } from './types'

/** How long a post that the server has announced, and has credit for, may fail to arrive. */
export const PUSH_TIMEOUT_MS = 30 * SECOND_MS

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
  const state = createStore<SyncState>(() => ({
    isFetching: false,
    errorCode: null,
    waitingCounts: new Map(),
  }))
  const task = createConnectedTask(context, synchronize)
  /** The sources that the server watches, with the number of posts that it may still send. */
  let credits = new Map<number, number>()
  let cancelPushTimeout: CancelTimer | null = null
  let errorCode: ApiErrorCode | null = null
  let isStarted = false
  let isRunning = false
  let needsStatuses = true
  let needsFetch = false
  let hasRejectedPage = false

  function isCreditExhausted(chatId: number): boolean {
    return (credits.get(chatId) ?? 0) <= 0
  }

  function isFetchDue(): boolean {
    const demands = listDemands(context)
    const isSelectionChanged =
      demands.length !== credits.size || demands.some(({ chatId }) => !credits.has(chatId))
    return (
      needsFetch ||
      hasRejectedPage ||
      isSelectionChanged ||
      shouldRefill(demands, getCacheSpace(context), isCreditExhausted)
    )
  }

  function isPushExpected(): boolean {
    return listDemands(context).some(
      ({ chatId, waitingCount }) => waitingCount > 0 && !isCreditExhausted(chatId)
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
    hasRejectedPage = false
    applyStatuses((await connection.request({ type: 'posts.fetch', sources: watched })).statuses)
    // Failing the run makes the next request wait for the backoff delay.
    if (hasRejectedPage) throw new ApiError('invalidResponse')
  }

  async function fetchWhileDue(): Promise<void> {
    await sources.ensureAccessHashes()
    if (needsStatuses) {
      // Statuses come first, so that posts read in Telegram meanwhile never enter the queue.
      await sendFetch(new Map())
      needsStatuses = false
      // A background fetch ends before any push, so it needs credit only for waiting posts.
      needsFetch ||= !context.isBackgroundFetch()
    }
    while (isFetchDue()) {
      await sendFetch(allocateCredits(listDemands(context), getCacheSpace(context)))
    }
  }

  async function synchronize(): Promise<void> {
    if (!isStarted || (sources.state.getState().selected.length === 0 && credits.size === 0)) return
    isRunning = true
    publishState()
    try {
      await fetchWhileDue()
      errorCode = null
    } catch (error) {
      needsFetch = true
      if (connection.state.getState().status === 'connected') errorCode = getErrorCode(error)
      throw error
    } finally {
      isRunning = false
      updatePushTimeout()
      publishState()
    }
  }

  function applyPage(page: PostPage): void {
    const credit = credits.get(page.chatId)
    if (credit === undefined || !sources.get(page.chatId)?.selected) return
    credits.set(page.chatId, credit - page.posts.length)
    if (!storePage(context, page)) hasRejectedPage = true
  }

  function applyStatuses(statuses: readonly SourceStatus[]): void {
    for (const { chatId, isAvailable, topMessageId } of statuses) {
      if (isAvailable) cursors.update(chatId, { topMessageId })
    }
    sources.applyStatuses(statuses)
    edits.applyStatuses(statuses)
  }

  function updatePushTimeout(): void {
    if (!isPushExpected()) {
      cancelPushTimeout?.()
      cancelPushTimeout = null
      return
    }
    cancelPushTimeout ??= platform.clock.setTimer(() => {
      cancelPushTimeout = null
      refetch()
    }, PUSH_TIMEOUT_MS)
  }

  function publishState(): void {
    const demands = listDemands(context)
    const backlogs = demands.filter(({ waitingCount }) => waitingCount > 0)
    const counts = new Map(backlogs.map(({ chatId, waitingCount }) => [chatId, waitingCount]))
    const { status } = connection.state.getState()
    const isStarting =
      needsStatuses && !errorCode && (status === 'connecting' || status === 'connected')
    const previous = state.getState()
    const next: SyncState = {
      isFetching: demands.length > 0 && (isRunning || isStarting),
      errorCode,
      waitingCounts: shallow(counts, previous.waitingCounts) ? previous.waitingCounts : counts,
    }
    if (!shallow(next, previous)) state.setState(next)
  }

  /** A run checks for itself what is due when each reply arrives. */
  function handleChange(): void {
    if (isRunning) return
    if (isFetchDue()) task.trigger()
    updatePushTimeout()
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
      if (frame.type === 'source.status') applyStatuses([frame.status])
      handleChange()
    })
    connection.state.subscribe(({ status }) => {
      if (status !== 'connected') {
        credits = new Map()
        errorCode = null
        needsStatuses = true
      }
      publishState()
    })
    sources.state.subscribe(handleChange)
    posts.state.subscribe(handleChange)
    context.onClose(appSettings.subscribe(handleChange))
    refetch()
  }

  return { state, start, refetch, waitUntilIdle: task.waitUntilIdle }
}
