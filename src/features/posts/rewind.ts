/**
 * A cursor moves back after a deselection or an undo. The posts that it passes a second time may
 * have been heard and evicted meanwhile, so the position remembers which ids were already fetched.
 */
import type { Post } from '@/api/generated'

import type { ChatPosition } from './cursorStore'

type CursorChange = Pick<ChatPosition, 'cursor' | 'rewind'>

interface Rewind {
  cursor: number
  /** The ids after this one, up to the current cursor, have been fetched. */
  fetchedAfter: number
  /** The fetched posts that leave the cache unplayed, and so must be fetched again. */
  unplayedPosts: readonly Pick<Post, 'messageId'>[]
}

export function rewindCursor(
  position: ChatPosition,
  { cursor, fetchedAfter, unplayedPosts }: Rewind
): CursorChange {
  const { fetchedRanges = [], unplayedIds = [] } = position.rewind ?? {}
  return {
    cursor,
    rewind: {
      fetchedRanges: [...fetchedRanges, { afterCursor: fetchedAfter, cursor: position.cursor }],
      unplayedIds: [...unplayedIds, ...unplayedPosts.map(({ messageId }) => messageId)],
    },
  }
}

export function advanceCursor({ rewind }: ChatPosition, cursor: number): CursorChange {
  const fetchedRanges = rewind?.fetchedRanges.filter((range) => range.cursor > cursor) ?? []
  const unplayedIds = rewind?.unplayedIds.filter((messageId) => messageId > cursor) ?? []
  return { cursor, rewind: fetchedRanges.length > 0 ? { fetchedRanges, unplayedIds } : undefined }
}

export function selectUnfetchedPosts(position: ChatPosition, posts: readonly Post[]): Post[] {
  const { fetchedRanges = [], unplayedIds } = position.rewind ?? {}
  const unplayedIdSet = new Set(unplayedIds)
  const wasFetched = (messageId: number): boolean =>
    fetchedRanges.some(({ afterCursor, cursor }) => messageId > afterCursor && messageId <= cursor)
  return posts.filter(
    ({ messageId }) =>
      messageId > position.cursor && (unplayedIdSet.has(messageId) || !wasFetched(messageId))
  )
}
