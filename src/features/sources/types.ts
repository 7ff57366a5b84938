import { z } from 'zod'

import type { SourceRef, SourceStatus } from '@/api/generated'
import type { ReadonlyStore } from '@/utils/store'

export const sourceSchema = z.object({
  chatId: z.int(),
  accessHash: z.string().nullable(),
  title: z.string(),
  kind: z.enum(['group', 'channel']),
  selected: z.boolean(),
  order: z.int(),
  lastReadMessageId: z.int(),
  unread: z.int(),
  photoId: z.string().nullable(),
  isProtected: z.boolean(),
  isAvailable: z.boolean(),
  /** A BCP-47 tag that replaces language detection. */
  language: z.string().nullable(),
  /** Overrides `ModeSettings.autoReact`. */
  autoReact: z.boolean().nullable(),
  /** Set on a group that became a supergroup. It stays selected until its queue is empty. */
  isMigrated: z.boolean().optional(),
})

export type Source = z.infer<typeof sourceSchema>

export function getSourceRef({ chatId, accessHash }: SourceRef): SourceRef {
  return { chatId, accessHash }
}

export interface SourcesState {
  /** In play order. */
  selected: readonly Source[]
  /** False until the first Save, which also records consent to reactions and read markers. */
  hasSaved: boolean
}

export interface SourceStore {
  state: ReadonlyStore<SourcesState>
  /** Also finds a source that is no longer selected. */
  get(chatId: number): Source | undefined
  update(chatId: number, changes: Partial<Source>): void
}

export type SourceChoice = Pick<Source, 'chatId' | 'language' | 'autoReact'>

/** The store with the operations that the Sources screen and the sync need. */
export interface SourceCatalog extends SourceStore {
  /** Every chat of the latest listing, in Telegram's order, and the selected ones that it lacks. */
  listing: ReadonlyStore<{ sources: readonly Source[] }>
  /** Lists the account's chats again. Rejects with an `ApiError`. */
  refresh(): Promise<void>
  /** Refreshes the listing if its access hashes belong to an earlier sign-in. */
  ensureAccessHashes(): Promise<void>
  /** Resolves to a reference whose access hash is valid. Rejects if the chat is out of reach. */
  resolveRef(chatId: number): Promise<SourceRef>
  applyStatuses(statuses: readonly SourceStatus[]): void
  /** Replaces the selection; `choices` is in play order. */
  save(choices: readonly SourceChoice[]): void
}

export interface AvatarCache {
  /** Downloads the photo if needed. Resolves to null if there is none or it is out of reach. */
  getUri(source: Source): Promise<string | null>
}
