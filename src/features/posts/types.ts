import { z } from 'zod'

import type { ApiErrorCode } from '@/api/ApiError'
import type { Post } from '@/api/generated'
import { zPost } from '@/api/generated/zod.gen'
import type { Subscribable } from '@/utils/emitter'
import type { ReadonlyStore } from '@/utils/store'

export const cachedMessageSchema = zPost.extend({
  status: z.enum(['queued', 'playing', 'heard', 'skipped', 'excluded']),
  /** Set while `status` is `excluded`. */
  exclusionReason: z.enum(['duplicate', 'muted', 'tooOld', 'noSpeech']).nullable(),
  /** The post that this one repeats, if `exclusionReason` is `duplicate`. */
  originalKey: z.string().nullable(),
  reactionSent: z.boolean(),
  reactionPending: z.boolean(),
  /** Whether the statistics already count the time that excluding this post saved. */
  isTimeSavedRecorded: z.boolean(),
})

export type CachedMessage = z.infer<typeof cachedMessageSchema>
export type PostId = Pick<Post, 'chatId' | 'messageId'>

export function getPostKey({ chatId, messageId }: PostId): string {
  return `${chatId}:${messageId}`
}

/** Whether the post is in the queue, which includes the playing post. */
export function isQueued(post: CachedMessage | undefined): boolean {
  return post?.status === 'queued' || post?.status === 'playing'
}

/** Whether the post has neither started to play nor been skipped. */
export function isUnplayed({ status }: CachedMessage): boolean {
  return status === 'queued' || status === 'excluded'
}

export type RemovalCause = 'evicted' | 'deleted' | 'expired' | 'readElsewhere' | 'deselected'

export type PostChange =
  | { type: 'added'; posts: readonly CachedMessage[] }
  | { type: 'updated'; post: CachedMessage; previous: CachedMessage }
  | { type: 'removed'; posts: readonly CachedMessage[]; cause: RemovalCause }

export interface PostsState {
  /** Each chat's `queued` and `playing` posts, oldest first. */
  queues: ReadonlyMap<number, readonly CachedMessage[]>
  queuedCount: number
  excludedCount: number
  cachedCount: number
}

/** The offline cache. Records are immutable; a change replaces the record. */
export interface PostStore {
  /** Published after the listeners of `changes` have run, so it never queues an excluded post. */
  state: ReadonlyStore<PostsState>
  /** Synchronous, so a listener's own changes join the same storage transaction. */
  changes: Subscribable<PostChange>
  get(key: string): CachedMessage | undefined
  listAll(): CachedMessage[]
  /** Does nothing if the post has left the cache. */
  update(key: string, changes: Partial<CachedMessage>): void
  /** Runs `applyChanges` and publishes `state` once. */
  batch(applyChanges: () => void): void
}

/** The store with the operations that only the sync uses. */
export interface WritablePostStore extends PostStore {
  /** The chat's cached posts of every status, in no particular order. */
  listByChat(chatId: number): CachedMessage[]
  /** Queues the posts that are not cached yet. */
  add(posts: readonly Post[]): void
  remove(keys: readonly string[], cause: RemovalCause): void
  /** Removes finished posts, the earliest finished first, until at most `cacheLimit` are cached. */
  evict(cacheLimit: number): void
}

export interface PostSync {
  /** Fetches a post again for a replay. Resolves to null if it was deleted; rejects if offline. */
  fetchPost(post: PostId & Pick<Post, 'lastMessageId'>): Promise<Post | null>
}

export interface SyncState {
  /** True while posts may be about to arrive, so that an empty queue is not yet "caught up". */
  isFetching: boolean
  /** Why the latest fetch on this connection failed. The fetch is retried automatically. */
  errorCode: ApiErrorCode | null
  /** An estimate of each source's posts that are not cached yet. A source with none is absent. */
  waitingCounts: ReadonlyMap<number, number>
}

export interface BacklogSkip {
  /** Includes the estimate for posts that were not cached yet. */
  skippedCount: number
  undo(): void
}

export interface Sync extends PostSync {
  state: ReadonlyStore<SyncState>
  start(): void
  /** Removes the posts whose auto-delete time has passed. `start` and a timer also do this. */
  removeExpiredPosts(): void
  /** The sum of `waitingCounts`, current even before `start` and during a fetch. */
  countWaitingPosts(): number
  /** Fetches new posts and sends the outbox. Never rejects, and resolves within 25 s. */
  runBackgroundFetch(): Promise<void>
  /**
   * Skips all of the chat's posts, cached or not, except the playing one. Works offline. With a
   * long queue, the skip and its undo each take several tasks.
   */
  skipBacklog(chatId: number): BacklogSkip
  /** Makes chats that are about to be selected start at `sinceMs`. If it rejects, none changes. */
  skipPostsBefore(chatIds: readonly number[], sinceMs: number): Promise<void>
}
