import type { Post } from '@/api/generated'
import type { CachedMessage } from '@/features/posts/types'
import type { Source } from '@/features/sources/types'

import { TEST_START_TIME_MS } from './fakes/virtualClock'

export function buildPost(overrides: Partial<Post> = {}): Post {
  const messageId = overrides.messageId ?? 1
  return {
    chatId: -1001,
    messageId,
    lastMessageId: messageId,
    sender: 'City News',
    sentAt: new Date(TEST_START_TIME_MS).toISOString(),
    expiresAt: null,
    text: 'The bridge reopens on Monday. Buses return to their usual routes.',
    entities: [],
    media: null,
    fileName: null,
    forwardedFrom: null,
    isProtected: false,
    hasOwnThumbsUp: false,
    ...overrides,
  }
}

export function buildCachedMessage(overrides: Partial<CachedMessage> = {}): CachedMessage {
  return {
    ...buildPost(overrides),
    status: 'queued',
    exclusionReason: null,
    originalKey: null,
    reactionSent: false,
    reactionPending: false,
    isTimeSavedRecorded: false,
    ...overrides,
  }
}

export function buildSource(overrides: Partial<Source> = {}): Source {
  return {
    chatId: -1001,
    accessHash: '1',
    title: 'City News',
    kind: 'channel',
    selected: true,
    order: 0,
    lastReadMessageId: 0,
    unread: 0,
    photoId: null,
    isProtected: false,
    isAvailable: true,
    language: null,
    autoReact: null,
    ...overrides,
  }
}
