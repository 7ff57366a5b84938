import { z } from 'zod'
import type { StoreApi } from 'zustand/vanilla'

import type { PostId } from '@/features/posts/types'
import { loadPersistedStore } from '@/storage/persistedStore'
import type { StorageScope } from '@/storage/types'

const positionSchema = z.object({
  anchor: z.object({ chatId: z.int(), messageId: z.int() }).nullable(),
  finishedCount: z.int().nonnegative(),
  textOffset: z.int().nullable(),
  listenedMs: z.number().nonnegative(),
  isFullPost: z.boolean(),
})

/** The position in the queue, and the progress of the post at `anchor`. A replay leaves it alone. */
export type Position = z.infer<typeof positionSchema>

export const INITIAL_POSITION: Position = {
  anchor: null,
  finishedCount: 0,
  textOffset: null,
  listenedMs: 0,
  isFullPost: false,
}

export function loadPosition(storage: StorageScope): Promise<StoreApi<Position>> {
  return loadPersistedStore(storage, 'position', positionSchema, INITIAL_POSITION)
}

export function isSamePost(first: PostId | null, second: PostId | null): boolean {
  return first?.chatId === second?.chatId && first?.messageId === second?.messageId
}

/** Returns the position at the start of `post`, or `position` itself if `post` is its anchor. */
export function moveAnchor(position: Position, post: PostId): Position {
  if (isSamePost(position.anchor, post)) return position
  return {
    ...INITIAL_POSITION,
    anchor: { chatId: post.chatId, messageId: post.messageId },
    finishedCount: position.anchor?.chatId === post.chatId ? position.finishedCount : 0,
  }
}
