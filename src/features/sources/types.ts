import { z } from 'zod'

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
})

export type Source = z.infer<typeof sourceSchema>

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

export interface AvatarCache {
  /** Downloads the photo if needed. Resolves to null if there is none or it is out of reach. */
  getUri(source: Source): Promise<string | null>
}
