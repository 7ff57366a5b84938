import type { PushFrame } from '@/api/frames'
import type { Post, ReactionResultFrame } from '@/api/generated'
import type { Clock } from '@/platform/clock'
import { createEmitter, type Subscribable } from '@/utils/emitter'

import { buildPost, buildPosts, type ChatFixture } from './fixtures'

export interface ChangeOptions {
  /** False imitates an update that Telegram never delivers. */
  isPushed?: boolean
}

export interface FixtureChat {
  fixture: ChatFixture
  /** Oldest first. */
  posts: Post[]
  topMessageId: number
  readMessageId: number
  revision: number
  isAvailable: boolean
  migratedToChatId: number | null
  /** Emits after each pushed change, with the frame that describes an edit or a deletion. */
  changes: Subscribable<PushFrame | null>
  publish(content: Partial<Post> & { text: string }, options?: ChangeOptions): Post
  edit(messageId: number, text: string, options?: ChangeOptions): void
  /** Deleting some members of an album leaves the post in place. */
  delete(messageIds: number[], options?: ChangeOptions): void
  /** Moves Telegram's read marker, as this app or another device does. */
  markRead(messageId: number): void
  /** Takes the account's access away, as leaving the chat or its migration does. */
  close(migratedToChatId?: number): void
  addThumbsUp(messageId: number): ReactionResultFrame['outcome']
}

export function createChat(fixture: ChatFixture, clock: Clock): FixtureChat {
  const { chatId } = fixture
  const changes = createEmitter<PushFrame | null>()

  function recordChange(frame: PushFrame | null, { isPushed = true }: ChangeOptions = {}): void {
    chat.revision += 1
    if (isPushed) changes.emit(frame)
  }

  function findPost(messageId: number): Post | undefined {
    return chat.posts.find((post) => post.messageId === messageId)
  }

  const chat: FixtureChat = {
    fixture,
    posts: buildPosts(fixture, clock.getTimeMs()),
    topMessageId: fixture.messages.at(-1)?.id ?? 0,
    readMessageId: fixture.readInboxMaxId,
    revision: fixture.messages.length,
    isAvailable: true,
    migratedToChatId: null,
    changes,
    publish(content, options) {
      const message = { id: chat.topMessageId + 1, ageMinutes: 0, text: content.text }
      const post = { ...buildPost(fixture, message, clock.getTimeMs()), ...content }
      chat.posts.push(post)
      chat.topMessageId = post.lastMessageId
      recordChange(null, options)
      return post
    },
    edit(messageId, text, options) {
      const post = findPost(messageId)
      if (!post) throw new Error(`Chat ${chatId} has no post with messageId ${messageId}`)
      Object.assign(post, { text, entities: [] })
      recordChange({ type: 'post.edited', post }, options)
    },
    delete(messageIds, options) {
      chat.posts = chat.posts.filter(
        (post) => !messageIds.includes(post.messageId) || !messageIds.includes(post.lastMessageId)
      )
      recordChange({ type: 'post.deleted', chatId, messageIds }, options)
    },
    markRead(messageId) {
      chat.readMessageId = Math.max(chat.readMessageId, messageId)
      changes.emit(null)
    },
    close(migratedToChatId) {
      chat.isAvailable = false
      chat.migratedToChatId = migratedToChatId ?? null
      changes.emit(null)
    },
    addThumbsUp(messageId) {
      const post = findPost(messageId)
      if (!post) return 'postDeleted'
      if (post.hasOwnThumbsUp) return 'alreadyPresent'
      if (fixture.reactionsAllowed === false) return 'forbidden'
      if (fixture.messages.some(({ id, ownReactions }) => id === messageId && ownReactions)) {
        return 'noFreeSlot'
      }
      post.hasOwnThumbsUp = true
      return 'sent'
    },
  }
  return chat
}

export function countUnread(chat: FixtureChat): number {
  return chat.posts.filter((post) => post.messageId > chat.readMessageId).length
}
