import type { CachedMessage, PostId, PostsState } from '@/features/posts/types'
import type { Source } from '@/features/sources/types'

/**
 * The queue is circular: it runs from `anchor` through the following sources, wraps around, and
 * ends with the posts that precede `anchor` in its own chat.
 */
export interface Queue {
  selected: readonly Source[]
  queues: PostsState['queues']
  anchor: PostId | null
}

export interface ChatQueue {
  source: Source
  posts: readonly CachedMessage[]
}

/** A non-empty index range of one chat's posts. Ranges spare the lookups a copy of the queue. */
interface ChatRange extends ChatQueue {
  start: number
  end: number
}

function listRanges({ selected, queues, anchor }: Queue): ChatRange[] {
  const ranges = selected.map((source) => {
    const posts = queues.get(source.chatId) ?? []
    return { source, posts, start: 0, end: posts.length }
  })
  const anchorIndex = selected.findIndex((source) => source.chatId === anchor?.chatId)
  const anchorRange = ranges[anchorIndex]
  if (!anchor || !anchorRange) return ranges.filter(hasPosts)

  const postIndex = anchorRange.posts.findIndex((post) => post.messageId >= anchor.messageId)
  const splitIndex = postIndex === -1 ? anchorRange.end : postIndex
  return [
    { ...anchorRange, start: splitIndex },
    ...ranges.slice(anchorIndex + 1),
    ...ranges.slice(0, anchorIndex),
    { ...anchorRange, end: splitIndex },
  ].filter(hasPosts)
}

function hasPosts(range: ChatRange): boolean {
  return range.start < range.end
}

/** Lists the queue in play order. The anchor's chat appears again last if it has earlier posts. */
export function listPlayOrder(queue: Queue): ChatQueue[] {
  return listRanges(queue).map(({ source, posts, start, end }) => ({
    source,
    posts: posts.slice(start, end),
  }))
}

/** Returns the post at `index` in the play order. */
export function getPostAt(queue: Queue, index: number): CachedMessage | null {
  let remainingCount = index
  for (const { posts, start, end } of listRanges(queue)) {
    if (start + remainingCount < end) return posts[start + remainingCount] ?? null
    remainingCount -= end - start
  }
  return null
}

/** Returns the first post in the play order that is not from `chatId`. */
export function findPostOutsideChat(queue: Queue, chatId: number): CachedMessage | null {
  const range = listRanges(queue).find(({ source }) => source.chatId !== chatId)
  return range?.posts[range.start] ?? null
}

/** Counts the posts that play before the order leaves its first chat. */
export function countPostsInFirstChat(queue: Queue): number {
  const [range] = listRanges(queue)
  return range ? range.end - range.start : 0
}
