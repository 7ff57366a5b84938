/**
 * A cursor moves back after a deselection or an undo. The posts that it passes a second time may
 * have been heard and evicted meanwhile, so the position remembers which ids were already fetched.
 */
import type { Post } from '@/api/generated'

import type { ChatPosition } from './cursorStore'

type CursorChange = Pick<ChatPosition, 'cursor' | 'rewind'>

/** The ids above `afterCursor`, up to `cursor`. */
interface IdRange {
  afterCursor: number
  cursor: number
}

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

/** Moves the cursor back over `skippedRange`, whose ids it passed without fetching them. */
export function restoreSkippedRange(position: ChatPosition, skippedRange: IdRange): CursorChange {
  const cursor = Math.min(position.cursor, skippedRange.afterCursor)
  if (position.cursor >= skippedRange.cursor || !position.rewind) {
    return rewindCursor(position, { cursor, fetchedAfter: skippedRange.cursor, unplayedPosts: [] })
  }
  // A deselection has moved the cursor back since the skip, and recorded those ids as fetched.
  const fetchedRanges = position.rewind.fetchedRanges.flatMap((range) => [
    { ...range, cursor: Math.min(range.cursor, skippedRange.afterCursor) },
    { ...range, afterCursor: Math.max(range.afterCursor, skippedRange.cursor) },
  ])
  return { cursor, rewind: { ...position.rewind, fetchedRanges } }
}

/** Adds back what `advanceCursor` dropped from `earlierRewind` while the cursor was ahead of it. */
export function mergeRewind(
  change: CursorChange,
  earlierRewind: ChatPosition['rewind']
): CursorChange {
  const rewinds = [earlierRewind, change.rewind].filter((rewind) => rewind !== undefined)
  return {
    cursor: change.cursor,
    rewind: {
      fetchedRanges: [...new Set(rewinds.flatMap(({ fetchedRanges }) => fetchedRanges))],
      unplayedIds: [...new Set(rewinds.flatMap(({ unplayedIds }) => unplayedIds))],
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
