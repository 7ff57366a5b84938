import { z } from 'zod'

import { getPostPreview } from '@/features/speech/script/postPreview'
import { ENGINE_IDS } from '@/features/voices/types'
import { getDateKey } from '@/utils/dateKey'
import { foldText } from '@/utils/foldText'

import type { FinishedPost } from './types'

/** Search covers the preview only. */
const PREVIEW_MAX_LENGTH = 400

export const historyEntrySchema = z.object({
  id: z.string(),
  chatId: z.int(),
  messageId: z.int(),
  lastMessageId: z.int(),
  chatTitle: z.string(),
  sender: z.string(),
  /** The start of the post's text; empty once the post's auto-delete time has passed. */
  preview: z.string(),
  expiresAtMs: z.number().nullable(),
  status: z.enum(['heard', 'skipped']),
  reaction: z.enum(['none', 'pending', 'sent']),
  heardAt: z.string(),
  /** The local date at `heardAt`, which a later change of time zone does not move. */
  dateKey: z.string(),
  durationSec: z.number().nonnegative(),
  engine: z.enum(ENGINE_IDS),
})

export type HistoryEntry = z.infer<typeof historyEntrySchema>

export function buildHistoryEntry(
  { post, isReactionPending, ...details }: FinishedPost,
  nowMs: number,
  language: string
): Omit<HistoryEntry, 'id'> {
  return {
    ...details,
    chatId: post.chatId,
    messageId: post.messageId,
    lastMessageId: post.lastMessageId,
    sender: post.sender,
    preview: getPostPreview(post, language, PREVIEW_MAX_LENGTH),
    expiresAtMs: post.expiresAt === null ? null : Date.parse(post.expiresAt),
    reaction: isReactionPending ? 'pending' : 'none',
    heardAt: new Date(nowMs).toISOString(),
    dateKey: getDateKey(nowMs),
  }
}

export function getSearchText({ chatTitle, sender, preview }: HistoryEntry): string {
  return foldText(`${chatTitle} ${sender} ${preview}`)
}

export function isExpired({ expiresAtMs }: HistoryEntry, nowMs: number): boolean {
  return expiresAtMs !== null && expiresAtMs <= nowMs
}
