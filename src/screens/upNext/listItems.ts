import type { ChatQueue } from '@/features/playback/playOrder'
import { getPostKey, type CachedMessage } from '@/features/posts/types'

export type QueueItem = { key: string } & (
  | { type: 'chat'; chatQueue: ChatQueue; waitingCount: number }
  | { type: 'post'; post: CachedMessage; isFirst: boolean; isLast: boolean }
  | { type: 'more'; chatId: number; hiddenCount: number }
)

/** A long backlog shows only its start, so that the chats after it stay within reach. */
const MAX_UNCOLLAPSED_POST_COUNT = 12
const COLLAPSED_POST_COUNT = 5

export function listQueueItems(
  playOrder: readonly ChatQueue[],
  expandedChatIds: readonly number[],
  waitingCounts: ReadonlyMap<number, number>
): QueueItem[] {
  const listedChatIds = new Set<number>()
  return playOrder.flatMap((chatQueue): QueueItem[] => {
    const { chatId } = chatQueue.source
    // After "play from here" a chat appears twice; its posts on the server follow the first part.
    const isSecondPart = listedChatIds.has(chatId)
    listedChatIds.add(chatId)
    const groupKey = `${chatId}:${isSecondPart ? 'earlier' : 'next'}`
    const waitingCount = isSecondPart ? 0 : (waitingCounts.get(chatId) ?? 0)

    const isCollapsed =
      chatQueue.posts.length > MAX_UNCOLLAPSED_POST_COUNT && !expandedChatIds.includes(chatId)
    const posts = isCollapsed ? chatQueue.posts.slice(0, COLLAPSED_POST_COUNT) : chatQueue.posts
    const hiddenCount = chatQueue.posts.length - posts.length
    return [
      { type: 'chat', key: `chat:${groupKey}`, chatQueue, waitingCount },
      ...posts.map((post, index): QueueItem => {
        const isLast = !isCollapsed && index === posts.length - 1
        return { type: 'post', key: getPostKey(post), post, isFirst: index === 0, isLast }
      }),
      ...(isCollapsed
        ? [{ type: 'more', key: `more:${groupKey}`, chatId, hiddenCount } as const]
        : []),
    ]
  })
}
