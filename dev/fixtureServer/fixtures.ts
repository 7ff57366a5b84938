import { z } from 'zod'

import type { Post } from '@/api/generated'
import { zTextEntity } from '@/api/generated/zod.gen'
import { MINUTE_MS } from '@/utils/duration'

import accountsJson from '../fixtures/accounts.json'
import chatsJson from '../fixtures/chats.json'

const messageSchema = z.object({
  id: z.int(),
  ageMinutes: z.number(),
  sender: z.string().optional(),
  text: z.string(),
  entities: z.array(zTextEntity.extend({ url: z.string().nullable().default(null) })).optional(),
  media: z.enum(['photo', 'video']).optional(),
  groupedId: z.string().optional(),
  forwardedFrom: z.string().optional(),
  poll: z.object({ question: z.string(), answers: z.array(z.string()) }).optional(),
  ownReactions: z.array(z.string()).optional(),
})

const chatSchema = z.object({
  chatId: z.int(),
  title: z.string(),
  type: z.enum(['channel', 'supergroup', 'basicGroup']),
  readInboxMaxId: z.int(),
  avatar: z.string().optional(),
  reactionsAllowed: z.boolean().optional(),
  isProtected: z.boolean().optional(),
  sponsored: z
    .object({
      title: z.string(),
      text: z.string(),
      url: z.string(),
      buttonText: z.string(),
      sponsorInfo: z.string(),
    })
    .optional(),
  messages: z.array(messageSchema),
})

const accountSchema = z.object({
  name: z.string(),
  phone: z.string(),
  userId: z.int(),
  firstName: z.string(),
  chatIds: z.array(z.int()),
  password: z.string().optional(),
  passwordHint: z.string().optional(),
  signInError: z.string().optional(),
  generated: z
    .object({
      chatCount: z.int(),
      messageCount: z.int(),
      firstChatId: z.int(),
      title: z.string(),
      text: z.string(),
    })
    .optional(),
})

export type MessageFixture = z.infer<typeof messageSchema>
export type ChatFixture = z.infer<typeof chatSchema>
export type AccountFixture = z.infer<typeof accountSchema>

export const LOGIN_CODE = accountsJson.loginCode
export const ACCOUNT_FIXTURES = z.array(accountSchema).parse(accountsJson.accounts)
const CHAT_FIXTURES = z.array(chatSchema).parse(chatsJson)

export function listChatFixtures({ chatIds, generated }: AccountFixture): ChatFixture[] {
  if (!generated) return CHAT_FIXTURES.filter(({ chatId }) => chatIds.includes(chatId))
  const { chatCount, messageCount, firstChatId, title, text } = generated
  return Array.from({ length: chatCount }, (_, chatIndex) => ({
    chatId: firstChatId - chatIndex,
    title: title.replace('{n}', String(chatIndex + 1)),
    type: 'channel',
    readInboxMaxId: 0,
    messages: Array.from({ length: messageCount }, (_, index) => ({
      id: index + 1,
      ageMinutes: messageCount - index,
      text: text.replace('{n}', String(index + 1)).replace('{chat}', String(chatIndex + 1)),
    })),
  }))
}

export function buildPost(chat: ChatFixture, message: MessageFixture, nowMs: number): Post {
  const { poll } = message
  return {
    chatId: chat.chatId,
    messageId: message.id,
    lastMessageId: message.id,
    sender: message.sender ?? chat.title,
    sentAt: new Date(nowMs - message.ageMinutes * MINUTE_MS).toISOString(),
    expiresAt: null,
    text: poll ? [poll.question, ...poll.answers].join('\n') : message.text,
    entities: message.entities ?? [],
    media: poll ? 'poll' : (message.media ?? null),
    fileName: null,
    forwardedFrom: message.forwardedFrom ?? null,
    isProtected: chat.isProtected ?? false,
    hasOwnThumbsUp: message.ownReactions?.includes('👍') ?? false,
  }
}

/** Merges each album into the post of its first member. */
export function buildPosts(chat: ChatFixture, nowMs: number): Post[] {
  const posts = new Map<string | number, Post>()
  for (const message of chat.messages) {
    const key = message.groupedId ?? message.id
    const post = posts.get(key) ?? buildPost(chat, message, nowMs)
    posts.set(key, { ...post, lastMessageId: message.id })
  }
  return [...posts.values()]
}
