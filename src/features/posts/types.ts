import { z } from 'zod'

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
})

export type CachedMessage = z.infer<typeof cachedMessageSchema>
export type PostId = Pick<Post, 'chatId' | 'messageId'>

export function getPostKey({ chatId, messageId }: PostId): string {
  return `${chatId}:${messageId}`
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

export interface PostSync {
  /** Fetches a post again for a replay. Resolves to null if it was deleted; rejects if offline. */
  fetchPost(post: PostId & Pick<Post, 'lastMessageId'>): Promise<Post | null>
}
