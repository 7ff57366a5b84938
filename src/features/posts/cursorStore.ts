import { z } from 'zod'
import { shallow } from 'zustand/vanilla/shallow'

import type { StorageScope } from '@/storage/types'

const KEY_PREFIX = 'cursor:'

const chatPositionSchema = z.object({
  chatId: z.int(),
  cursor: z.int(),
  /** The chat's newest message, as last reported. */
  topMessageId: z.int(),
  /** The read marker up to which the cache has been reconciled, or which this app has sent. */
  readMessageId: z.int(),
  /** The `getEditRevision` at which the cached posts were last known to be current. */
  editRevision: z.int().nullable(),
  /** Set while the cursor is behind posts that were already fetched; see `rewind.ts`. */
  rewind: z
    .object({
      fetchedRanges: z.array(z.object({ afterCursor: z.int(), cursor: z.int() })),
      unplayedIds: z.array(z.int()),
    })
    .optional(),
  /** The skipped posts that an undo has yet to restore; see `backlog.ts`. */
  unrestoredIds: z.array(z.int()).optional(),
})

export type ChatPosition = z.infer<typeof chatPositionSchema>

/** How far each chat has been fetched. A change joins the caller's storage transaction. */
export interface CursorStore {
  get(chatId: number): ChatPosition
  listAll(): ChatPosition[]
  update(chatId: number, changes: Partial<ChatPosition>): void
}

export async function loadCursorStore({
  storage,
}: {
  storage: StorageScope
}): Promise<CursorStore> {
  const records = await storage.listValues(KEY_PREFIX, chatPositionSchema)
  const positions = new Map(records.map((position) => [position.chatId, position]))

  function get(chatId: number): ChatPosition {
    return (
      positions.get(chatId) ?? {
        chatId,
        cursor: 0,
        topMessageId: 0,
        readMessageId: 0,
        editRevision: null,
      }
    )
  }

  return {
    get,
    listAll: () => [...positions.values()],
    update(chatId, changes) {
      const position = { ...get(chatId), ...changes }
      if (shallow(position, get(chatId))) return
      positions.set(chatId, position)
      storage.set(KEY_PREFIX + chatId, position)
    },
  }
}
