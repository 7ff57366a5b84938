import { isFinalRefusal } from '@/api/ApiError'
import { createConnectedTask } from '@/api/connectedTask'
import type { Post, SourceStatus } from '@/api/generated'
import { MINUTE_MS } from '@/utils/duration'

import type { SyncContext } from './syncContext'
import { getPostKey, type CachedMessage } from './types'

const MAX_IDS_PER_REQUEST = 100
/** While connected, pushes carry the edits; the check is only for those that Telegram drops. */
const MIN_CHECK_INTERVAL_MS = 10 * MINUTE_MS

type MessageRange = Pick<Post, 'messageId' | 'lastMessageId'>

/** Brings edits and deletions to cached posts, including those made while disconnected. */
export interface EditTracker {
  start(): void
  applyStatuses(statuses: readonly SourceStatus[]): void
  applyDeletion(chatId: number, messageIds: readonly number[]): void
  /** Compares the chat's unheard posts with the server's, now or at the next connection. */
  requestCheck(chatId: number): void
  /** Resolves to the current version of `post`, or to null if it was deleted. */
  fetchPost(post: MessageRange & Pick<Post, 'chatId'>): Promise<Post | null>
  waitUntilIdle(): Promise<void>
}

export function createEditTracker(
  context: SyncContext & { isBackgroundFetch(): boolean }
): EditTracker {
  const { connection, cursors, platform, posts, sources } = context
  const task = createConnectedTask(context, checkChats)
  /** The chats to check, with the edit revision to record afterwards. */
  const dueChecks = new Map<number, { editRevision: number | null }>()
  const checkTimesMs = new Map<number, number>()

  async function fetchPosts(chatId: number, ranges: readonly MessageRange[]): Promise<Post[]> {
    const source = await sources.resolveRef(chatId)
    const messageIds = [...new Set(ranges.flatMap(listMessageIds))]
    return (await connection.request({ type: 'posts.get', source, messageIds })).posts
  }

  function listUnheardPosts(chatId: number): CachedMessage[] {
    return posts
      .listByChat(chatId)
      .filter(({ status }) => status !== 'heard' && status !== 'skipped')
      .sort((first, second) => first.messageId - second.messageId)
  }

  function applyEdit(cachedPost: CachedMessage, { messageId, ...content }: Post): void {
    // The key stays, even if the album's first member is gone, so the post keeps its status.
    const key = getPostKey(cachedPost)
    const current = posts.get(key)
    if (current && JSON.stringify({ ...current, ...content }) !== JSON.stringify(current)) {
      posts.update(key, content)
    }
  }

  async function checkChat(chatId: number): Promise<void> {
    for (const cachedPosts of splitIntoRequests(listUnheardPosts(chatId))) {
      const currentPosts = await fetchPosts(chatId, cachedPosts)
      posts.batch(() => {
        for (const cachedPost of cachedPosts) {
          const currentPost = findMatch(currentPosts, cachedPost)
          if (currentPost) applyEdit(cachedPost, currentPost)
          else posts.remove([getPostKey(cachedPost)], 'deleted')
        }
      })
    }
  }

  async function checkChats(): Promise<void> {
    for (const [chatId, check] of [...dueChecks]) {
      await checkChat(chatId).catch((error: unknown) => {
        if (!isFinalRefusal(error)) throw error
      })
      cursors.update(chatId, check)
      // A check that was requested meanwhile is still due.
      if (dueChecks.get(chatId) === check) dueChecks.delete(chatId)
    }
  }

  function requestCheck(chatId: number, editRevision: number | null = null): void {
    dueChecks.set(chatId, { editRevision })
    task.trigger()
  }

  function applyStatus(status: SourceStatus): void {
    const { chatId } = status
    const editRevision = getEditRevision(status)
    const nowMs = platform.clock.getMonotonicMs()
    const isUnchanged =
      editRevision === null
        ? context.isBackgroundFetch()
        : editRevision === cursors.get(chatId).editRevision
    if (isUnchanged || nowMs - (checkTimesMs.get(chatId) ?? -Infinity) < MIN_CHECK_INTERVAL_MS) {
      return
    }
    checkTimesMs.set(chatId, nowMs)
    if (listUnheardPosts(chatId).length === 0) return cursors.update(chatId, { editRevision })
    requestCheck(chatId, editRevision)
  }

  function applyDeletion(chatId: number, messageIds: readonly number[]): void {
    const deletedIds = new Set(messageIds)
    const isDeleted = (messageId: number): boolean => deletedIds.has(messageId)
    const affected = posts.listByChat(chatId).filter((post) => listMessageIds(post).some(isDeleted))
    const deleted = affected.filter((post) => listMessageIds(post).every(isDeleted))
    posts.remove(deleted.map(getPostKey), 'deleted')
    // Only the server knows what remains of an album that lost some of its members.
    if (deleted.length < affected.length) requestCheck(chatId)
  }

  return {
    applyDeletion,
    requestCheck,
    start() {
      connection.state.subscribe(() => checkTimesMs.clear())
      connection.pushes.subscribe((frame) => {
        if (frame.type === 'post.deleted') applyDeletion(frame.chatId, frame.messageIds)
        if (frame.type === 'post.edited') {
          const cachedPost = findMatch(posts.listByChat(frame.post.chatId), frame.post)
          if (cachedPost) applyEdit(cachedPost, frame.post)
        }
      })
    },
    applyStatuses: (statuses) =>
      statuses.filter((status) => status.isAvailable).forEach(applyStatus),
    fetchPost: async (post) => findMatch(await fetchPosts(post.chatId, [post]), post) ?? null,
    waitUntilIdle: task.waitUntilIdle,
  }
}

/** A new message raises `revision` and `topMessageId` alike; only edits and deletions part them. */
function getEditRevision({ revision, topMessageId }: SourceStatus): number | null {
  return revision === null ? null : revision - topMessageId
}

function listMessageIds({ messageId, lastMessageId }: MessageRange): number[] {
  const length = Math.min(MAX_IDS_PER_REQUEST, lastMessageId - messageId + 1)
  return Array.from({ length }, (_, offset) => messageId + offset)
}

/** Finds the same post, also if it is an album that has lost its first or last members. */
function findMatch<Candidate extends MessageRange>(
  candidates: readonly Candidate[],
  { messageId, lastMessageId }: MessageRange
): Candidate | undefined {
  return (
    candidates.find((candidate) => candidate.messageId === messageId) ??
    candidates.find((candidate) => candidate.lastMessageId === lastMessageId) ??
    candidates.find(
      (candidate) => candidate.messageId > messageId && candidate.lastMessageId < lastMessageId
    )
  )
}

/** Groups posts so that each group fits one `posts.get` request and no album is divided. */
function splitIntoRequests(cachedPosts: readonly CachedMessage[]): CachedMessage[][] {
  const groups: CachedMessage[][] = []
  let idCount = Infinity
  for (const post of cachedPosts) {
    const postIdCount = listMessageIds(post).length
    if (idCount + postIdCount > MAX_IDS_PER_REQUEST) {
      groups.push([])
      idCount = 0
    }
    groups.at(-1)?.push(post)
    idCount += postIdCount
  }
  return groups
}
