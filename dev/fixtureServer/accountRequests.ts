import { readFileSync } from 'node:fs'
import path from 'node:path'

import type { ClientFrame, ServerFrame, SourceInfo, SourceRef } from '@/api/generated'

import { findAccessibleChat, getChatRef, Refusal, type FixtureSession } from './accounts'
import { countUnread, type FixtureChat } from './chat'

const AVATAR_DIRECTORY = path.join(__dirname, '../fixtures/avatars')

type AccountRequest = Exclude<ClientFrame, { type: 'auth' | 'signout' | 'ping' | 'posts.fetch' }>

/** Returns the reply to a request that needs a session and leaves the socket's state as it is. */
export function answerRequest(
  session: FixtureSession,
  frame: AccountRequest,
  nowMs: number
): ServerFrame {
  const { id } = frame
  switch (frame.type) {
    case 'sources.list':
      return { type: 'sources.result', id, sources: listSources(session) }
    case 'posts.get': {
      const posts = getChat(session, frame.source).posts.filter((post) =>
        frame.messageIds.some((other) => other >= post.messageId && other <= post.lastMessageId)
      )
      return { type: 'posts.result', id, posts }
    }
    case 'cursor.find': {
      const { posts, topMessageId } = getChat(session, frame.source)
      const firstPost = posts.find((post) => Date.parse(post.sentAt) >= Date.parse(frame.since))
      const cursor = firstPost ? firstPost.messageId - 1 : topMessageId
      return { type: 'cursor.result', id, cursor }
    }
    case 'reaction.send': {
      const { source, messageId } = frame
      const outcome = getChat(session, source).addThumbsUp(messageId)
      if (outcome === 'sent') {
        session.account.reactions.push({ chatId: source.chatId, messageId, timeMs: nowMs })
      }
      return { type: 'reaction.result', id, outcome }
    }
    case 'read.mark':
      getChat(session, frame.source).markRead(frame.maxMessageId)
      return { type: 'ack', id }
    case 'avatar.get': {
      const { avatar } = getChat(session, frame.source).fixture
      const jpegBase64 = avatar ? readFileSync(path.join(AVATAR_DIRECTORY, avatar), 'base64') : null
      return { type: 'avatar.result', id, jpegBase64 }
    }
    case 'sponsored.get': {
      const { sponsored } = getChat(session, frame.source).fixture
      const details = { randomId: '01', isRecommended: false, additionalInfo: null }
      const messages = sponsored ? [{ ...sponsored, ...details }] : []
      return { type: 'sponsored.result', id, messages }
    }
    case 'sponsored.view':
    case 'sponsored.click':
      return { type: 'ack', id }
  }
}

function getChat(session: FixtureSession, ref: SourceRef): FixtureChat {
  const chat = findAccessibleChat(session, ref)
  if (!chat) throw new Refusal('sourceUnavailable')
  return chat
}

function listSources(session: FixtureSession): SourceInfo[] {
  const chats = [...session.account.chats.values()]
  const predecessorIds = new Map(chats.map((chat) => [chat.migratedToChatId, chat.fixture.chatId]))
  return chats
    .filter((chat) => chat.isAvailable)
    .map((chat) => {
      const { chatId, title, type, avatar, isProtected = false } = chat.fixture
      return {
        ...getChatRef(session, chat),
        title,
        kind: type === 'channel' ? 'channel' : 'group',
        unread: countUnread(chat),
        readMessageId: chat.readMessageId,
        topMessageId: chat.topMessageId,
        photoId: avatar ? String(-chatId) : null,
        isProtected,
        migratedFromChatId: predecessorIds.get(chatId) ?? null,
      }
    })
}
