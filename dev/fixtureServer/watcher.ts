import type { ServerFrame, SourceCursor, SourceStatus } from '@/api/generated'
import type { Unsubscribe } from '@/utils/emitter'

import { findAccessibleChat, getChatRef, type FixtureSession } from './accounts'
import { countUnread } from './chat'

const PAGE_SIZE = 100

export interface Watcher {
  /** Replaces the watched sources, sends their backlog and returns their statuses. */
  watch(requestId: number, sources: SourceCursor[]): SourceStatus[]
  stop(): void
}

export function createWatcher(
  session: FixtureSession,
  send: (frame: ServerFrame) => void
): Watcher {
  const { chats } = session.account
  let subscriptions: Unsubscribe[] = []

  function getStatus(source: SourceCursor): SourceStatus {
    const chat = findAccessibleChat(session, source)
    const supergroup = chats.get(chats.get(source.chatId)?.migratedToChatId ?? 0)
    return {
      chatId: source.chatId,
      isAvailable: chat !== null,
      migratedTo: supergroup ? getChatRef(session, supergroup) : null,
      unread: chat ? countUnread(chat) : 0,
      readMessageId: chat?.readMessageId ?? 0,
      topMessageId: chat?.topMessageId ?? 0,
      revision: source.accessHash === null ? null : (chat?.revision ?? 0),
    }
  }

  /** Advances `source.cursor`, and counts `source.limit` down as the remaining credit. */
  function sendPages(
    source: SourceCursor,
    header: { type: 'post.batch'; id: number } | { type: 'post.new' }
  ): void {
    const chat = findAccessibleChat(session, source)
    while (chat && source.limit > 0 && source.cursor < chat.topMessageId) {
      const { chatId, cursor: afterCursor } = source
      const remainingPosts = chat.posts.filter((post) => post.messageId > afterCursor)
      const posts = remainingPosts.slice(0, Math.min(PAGE_SIZE, source.limit))
      const nextPost = remainingPosts[posts.length]
      source.cursor = nextPost ? nextPost.messageId - 1 : chat.topMessageId
      source.limit -= posts.length
      const hasMore = nextPost !== undefined
      send({ ...header, chatId, afterCursor, cursor: source.cursor, posts, hasMore })
    }
  }

  function stop(): void {
    for (const unsubscribe of subscriptions) unsubscribe()
  }

  return {
    stop,
    watch(requestId, sources) {
      stop()
      subscriptions = sources.flatMap(
        (source) =>
          chats.get(source.chatId)?.changes.subscribe((frame) => {
            sendPages(source, { type: 'post.new' })
            if (frame) send(frame)
            send({ type: 'source.status', status: getStatus(source) })
          }) ?? []
      )
      for (const source of sources) sendPages(source, { type: 'post.batch', id: requestId })
      return sources.map(getStatus)
    },
  }
}
