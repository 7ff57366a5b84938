import type { ReadMarkers } from '@/features/reactions/readMarkers'
import { sleep } from '@/platform/clock'
import { createCallbackQueue, type CallbackQueue } from '@/utils/callbackQueue'
import { SECOND_MS } from '@/utils/duration'

import { getDemand } from './demand'
import type { EditTracker } from './editTracker'
import { isExpired } from './expiry'
import type { Fetcher } from './fetcher'
import { mergeRewind, restoreSkippedRange, rewindCursor } from './rewind'
import type { SyncContext } from './syncContext'
import {
  getPostKey,
  isUnplayed,
  type BacklogSkip,
  type CachedMessage,
  type PostId,
  type PostStore,
} from './types'

/** Marking posts as read in Telegram is irreversible, so it waits for a possible undo. */
export const UNDO_WINDOW_MS = 30 * SECOND_MS
const SKIPPED_POSTS_PER_STEP = 100
/** A restored post passes through the reading rules again. */
const RESTORED_POSTS_PER_STEP = 20
/** A full disk must not stop the steps. */
const WRITE_TIMEOUT_MS = 2 * SECOND_MS

type BacklogContext = SyncContext & {
  edits: EditTracker
  fetcher: Fetcher
  readMarkers: ReadMarkers
  /** The unfinished steps of earlier skips and undos. */
  steps: CallbackQueue
}

/** A step waits for the earlier writes, or the steps' records would pile up into one long write. */
export function createStepQueue({ platform: { clock }, storage }: SyncContext): CallbackQueue {
  return createCallbackQueue((task) => {
    const earlierWrites = Promise.race([storage.flush(), sleep(clock, WRITE_TIMEOUT_MS)])
    void earlierWrites.then(() => clock.setTimer(task, 0))
  })
}

/** Returns a list that gains the ids of the chat's messages that are deleted in the undo window. */
function trackDeletions({ connection, platform }: SyncContext, chatId: number): readonly number[] {
  const deletedIds: number[] = []
  const unsubscribe = connection.pushes.subscribe((frame) => {
    if (frame.type === 'post.deleted' && frame.chatId === chatId)
      deletedIds.push(...frame.messageIds)
  })
  platform.clock.setTimer(unsubscribe, UNDO_WINDOW_MS)
  return deletedIds
}

/** Applies `changePosts` to the first `stepSize` posts at once, and to the rest in later tasks. */
function changeInSteps(
  { posts, steps }: BacklogContext,
  changedPosts: readonly CachedMessage[],
  stepSize: number,
  changePosts: (stepPosts: readonly CachedMessage[]) => void
): void {
  for (let start = 0; start < changedPosts.length; start += stepSize) {
    const runStep = (): void =>
      posts.batch(() => changePosts(changedPosts.slice(start, start + stepSize)))
    if (start === 0) steps.run(runStep)
    else steps.defer(runStep)
  }
}

function requeueSkippedPosts(posts: PostStore, postIds: readonly PostId[]): void {
  for (const key of postIds.map(getPostKey)) {
    if (posts.get(key)?.status === 'skipped') posts.update(key, { status: 'queued' })
  }
}

export function skipBacklog(context: BacklogContext, chatId: number): BacklogSkip {
  const { cursors, edits, fetcher, platform, posts, readMarkers, sources, steps } = context
  steps.flush()
  const source = sources.get(chatId)
  const waitingCount = source ? getDemand(context, source).waitingCount : 0
  const { cursor, rewind, topMessageId } = cursors.get(chatId)
  const queue = posts.state.getState().queues.get(chatId) ?? []
  const queuedPosts = queue.filter(({ status }) => status === 'queued')
  const queuedKeys = new Set<string | null>(queuedPosts.map(getPostKey))
  const duplicates = posts
    .listByChat(chatId)
    .filter(({ status, originalKey }) => status === 'excluded' && queuedKeys.has(originalKey))
  const skippedPosts = [...queuedPosts, ...duplicates]
  const deletedIds = trackDeletions(context, chatId)

  function skipPosts(stepPosts: readonly CachedMessage[]): void {
    for (const key of stepPosts.map(getPostKey)) {
      const post = posts.get(key)
      if (post && isUnplayed(post)) {
        posts.update(key, { status: 'skipped', exclusionReason: null, originalKey: null })
      }
    }
  }

  function restorePosts(stepPosts: readonly CachedMessage[]): void {
    const livePosts = stepPosts.filter((post) => !isExpired(post, platform.clock.getTimeMs()))
    requeueSkippedPosts(posts, livePosts)
    // Other posts may have evicted these. The queue then exceeds the limit until it drains.
    posts.add(livePosts)
    if (deletedIds.length > 0) edits.applyDeletion(chatId, deletedIds)
    const unrestoredIds = cursors.get(chatId).unrestoredIds?.slice(stepPosts.length)
    cursors.update(chatId, { unrestoredIds })
  }

  function undo(): void {
    steps.flush()
    // The cursor moves first: a deselection records every id up to the cursor as fetched.
    if (topMessageId > cursor) {
      const skippedRange = { afterCursor: cursor, cursor: topMessageId }
      const change = restoreSkippedRange(cursors.get(chatId), skippedRange)
      cursors.update(chatId, mergeRewind(change, rewind))
    }
    cursors.update(chatId, { unrestoredIds: skippedPosts.map(({ messageId }) => messageId) })
    changeInSteps(context, skippedPosts, RESTORED_POSTS_PER_STEP, restorePosts)
    steps.run(() => {
      fetcher.refetch()
      // A check that ran during the undo window left out the skipped posts.
      edits.requestCheck(chatId)
    })
  }

  readMarkers.postpone(chatId, UNDO_WINDOW_MS)
  cursors.update(chatId, { cursor: Math.max(cursor, topMessageId) })
  // In reverse, so that no duplicate returns to the queue when its original is skipped, and the
  // player loads none of the posts that a later step skips.
  changeInSteps(context, [...skippedPosts].reverse(), SKIPPED_POSTS_PER_STEP, skipPosts)
  readMarkers.recordFinished(chatId, topMessageId)
  fetcher.refetch()

  return { skippedCount: queuedPosts.length + waitingCount, undo }
}

/** Restores the posts of each undo that the previous process left unfinished. */
export function finishInterruptedUndos({ cursors, posts }: SyncContext): void {
  for (const position of cursors.listAll()) {
    const { chatId, unrestoredIds = [] } = position
    if (unrestoredIds.length === 0) continue
    const postIds = unrestoredIds.map((messageId) => ({ chatId, messageId }))
    const unplayedPosts = postIds.filter((postId) => !posts.get(getPostKey(postId)))
    // The evicted posts are fetched again.
    const cursor = Math.min(position.cursor, ...unplayedPosts.map((post) => post.messageId - 1))
    const rewind = { cursor, fetchedAfter: cursor, unplayedPosts }
    cursors.update(chatId, { ...rewindCursor(position, rewind), unrestoredIds: [] })
    posts.batch(() => requeueSkippedPosts(posts, postIds))
  }
}

export async function skipPostsBefore(
  { connection, cursors, sources }: SyncContext,
  chatIds: readonly number[],
  sinceMs: number
): Promise<void> {
  const since = new Date(sinceMs).toISOString()
  const foundCursors = new Map<number, number>()
  for (const chatId of chatIds) {
    const source = await sources.resolveRef(chatId)
    const { cursor } = await connection.request({ type: 'cursor.find', source, since })
    foundCursors.set(chatId, cursor)
  }
  for (const [chatId, cursor] of foundCursors) {
    cursors.update(chatId, { cursor: Math.max(cursor, cursors.get(chatId).cursor) })
  }
}
