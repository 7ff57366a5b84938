import { getPostKey, isQueued, type CachedMessage, type PostsState } from './types'

/** The cached posts in memory. No change costs more than a copy of its chat's queue. */
export interface PostIndex {
  get(key: string): CachedMessage | undefined
  listAll(): CachedMessage[]
  listByChat(chatId: number): CachedMessage[]
  /** The earliest finished posts by which the cache exceeds `cacheLimit`. */
  listEvictableKeys(cacheLimit: number): string[]
  put(post: CachedMessage): void
  remove(post: CachedMessage): void
  /** Keeps the identity of each queue that has not changed since the previous call. */
  buildState(): PostsState
}

interface ChatPosts {
  all: Map<number, CachedMessage>
  queued: Map<number, CachedMessage>
}

export function createPostIndex(storedPosts: readonly CachedMessage[]): PostIndex {
  const posts = new Map<string, CachedMessage>()
  const chats = new Map<number, ChatPosts>()
  /** In the order in which the posts finished. */
  const finishedKeys = new Set<string>()
  const excludedKeys = new Set<string>()
  const changedChatIds = new Set<number>()
  let queues = new Map<number, readonly CachedMessage[]>()

  function getChat(chatId: number): ChatPosts {
    const chat = chats.get(chatId) ?? { all: new Map(), queued: new Map() }
    chats.set(chatId, chat)
    return chat
  }

  function put(post: CachedMessage): void {
    const key = getPostKey(post)
    const chat = getChat(post.chatId)
    posts.set(key, post)
    chat.all.set(post.messageId, post)
    if (post.status === 'excluded') excludedKeys.add(key)
    else excludedKeys.delete(key)

    if (isQueued(post)) {
      finishedKeys.delete(key)
      chat.queued.set(post.messageId, post)
      changedChatIds.add(post.chatId)
    } else {
      finishedKeys.add(key)
      if (chat.queued.delete(post.messageId)) changedChatIds.add(post.chatId)
    }
  }

  function remove(post: CachedMessage): void {
    const key = getPostKey(post)
    const chat = getChat(post.chatId)
    posts.delete(key)
    finishedKeys.delete(key)
    excludedKeys.delete(key)
    chat.all.delete(post.messageId)
    if (chat.queued.delete(post.messageId)) changedChatIds.add(post.chatId)
  }

  /** Posts nearly always arrive in order, so the map's own order seldom needs a sort. */
  function buildQueue(chat: ChatPosts): CachedMessage[] {
    const queue = [...chat.queued.values()]
    if (queue.some((post, index) => post.messageId < (queue[index - 1]?.messageId ?? 0))) {
      queue.sort((first, second) => first.messageId - second.messageId)
      chat.queued = new Map(queue.map((post) => [post.messageId, post]))
    }
    return queue
  }

  function buildState(): PostsState {
    if (changedChatIds.size > 0) queues = new Map(queues)
    for (const chatId of changedChatIds) {
      const queue = buildQueue(getChat(chatId))
      if (queue.length > 0) queues.set(chatId, queue)
      else queues.delete(chatId)
    }
    changedChatIds.clear()
    return {
      queues,
      queuedCount: posts.size - finishedKeys.size,
      excludedCount: excludedKeys.size,
      cachedCount: posts.size,
    }
  }

  function listEvictableKeys(cacheLimit: number): string[] {
    const excessCount = Math.max(0, posts.size - cacheLimit)
    const keys: string[] = []
    const lastResortKeys: string[] = []
    for (const key of finishedKeys) {
      if (keys.length === excessCount) break
      if (hasQueuedOriginal(key)) lastResortKeys.push(key)
      else keys.push(key)
    }
    return [...keys, ...lastResortKeys].slice(0, excessCount)
  }

  /** Such a duplicate returns to the queue if its original leaves the queue unplayed. */
  function hasQueuedOriginal(key: string): boolean {
    const originalKey = excludedKeys.has(key) ? posts.get(key)?.originalKey : null
    return Boolean(originalKey && posts.has(originalKey) && !finishedKeys.has(originalKey))
  }

  // The finishing order is not stored, so the order of sending stands in for it after a restart.
  storedPosts
    .map((post) => ({ post, sentAtMs: Date.parse(post.sentAt) }))
    .sort((first, second) => first.sentAtMs - second.sentAtMs)
    .forEach(({ post }) => put(post))

  return {
    get: (key) => posts.get(key),
    listAll: () => [...posts.values()],
    listByChat: (chatId) => [...(chats.get(chatId)?.all.values() ?? [])],
    listEvictableKeys,
    put,
    remove,
    buildState,
  }
}
