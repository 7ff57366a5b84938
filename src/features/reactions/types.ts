import type { Post } from '@/api/generated'
import type { Subscribable } from '@/utils/emitter'

export interface ReactionSettlement {
  postKey: string
  /** Whether the post now carries the user's thumbs-up. */
  isSent: boolean
}

/** Reactions and read markers that await the server's acknowledgement. */
export interface Outbox {
  settlements: Subscribable<ReactionSettlement>
  /** Whether hearing `post` to its end would queue a thumbs-up. */
  isReactionDue(post: Post): boolean
  /** Queues a thumbs-up for a heard post if the settings call for one. Returns whether it did. */
  enqueueReaction(post: Post): boolean
}
