import { z } from 'zod'

import { isFinalRefusal } from '@/api/ApiError'
import { createConnectedTask } from '@/api/connectedTask'
import type { SyncContext } from '@/features/posts/syncContext'
import { sleep, type CancelTimer } from '@/platform/clock'
import { SECOND_MS } from '@/utils/duration'

const READ_MARKER_DEBOUNCE_MS = 3 * SECOND_MS
const KEY_PREFIX = 'readMarker:'

/** The newest message of a chat that the user has heard or skipped. */
const finishedSchema = z.object({ chatId: z.int(), messageId: z.int() })

/** Marks finished posts as read in Telegram. */
export interface ReadMarkers {
  start(): void
  /** For messages that never reach the cache; cached posts are followed through their status. */
  recordFinished(chatId: number, messageId: number): void
  /** Sends no marker for the chat during the next `delayMs`. */
  postpone(chatId: number, delayMs: number): void
  waitUntilIdle(): Promise<void>
}

export async function loadReadMarkers(context: SyncContext): Promise<ReadMarkers> {
  const { connection, cursors, modeSettings, platform, posts, sources, storage } = context
  const records = await storage.listValues(KEY_PREFIX, finishedSchema)
  const finishedIds = new Map(records.map((record) => [record.chatId, record.messageId]))
  const postponements = new Map<number, CancelTimer>()
  const task = createConnectedTask(context, sendMarkers)

  function recordFinished(chatId: number, messageId: number): void {
    if (!modeSettings.getState().markRead) return
    if (messageId > (finishedIds.get(chatId) ?? 0)) {
      finishedIds.set(chatId, messageId)
      storage.set(KEY_PREFIX + chatId, { chatId, messageId })
    }
    task.trigger()
  }

  function removeRecord(chatId: number): void {
    finishedIds.delete(chatId)
    storage.remove(KEY_PREFIX + chatId)
  }

  /** The marker is cumulative, so it stays below every post that is queued or not yet fetched. */
  function getDueMarker(chatId: number): number | null {
    if (postponements.has(chatId)) return null
    const oldestQueuedId = posts.state.getState().queues.get(chatId)?.[0]?.messageId ?? Infinity
    const finishedId = finishedIds.get(chatId) ?? 0
    const marker = Math.min(finishedId, oldestQueuedId - 1, cursors.get(chatId).cursor)
    return marker > (sources.get(chatId)?.lastReadMessageId ?? Infinity) ? marker : null
  }

  async function sendMarker(chatId: number): Promise<void> {
    const durableMarker = getDueMarker(chatId)
    if (durableMarker === null) return
    const source = await sources.resolveRef(chatId)
    await storage.flush()
    const currentMarker = getDueMarker(chatId)
    if (currentMarker === null) return
    const maxMessageId = Math.min(durableMarker, currentMarker)
    // Telegram reports this marker back, and that must not count as reading elsewhere.
    const readMessageId = Math.max(maxMessageId, cursors.get(chatId).readMessageId)
    cursors.update(chatId, { readMessageId })
    await connection.request({ type: 'read.mark', source, maxMessageId })
    const lastReadMessageId = Math.max(maxMessageId, sources.get(chatId)?.lastReadMessageId ?? 0)
    sources.update(chatId, { lastReadMessageId })
  }

  async function sendMarkers(): Promise<void> {
    if ([...finishedIds.keys()].every((chatId) => getDueMarker(chatId) === null)) return
    await sleep(platform.clock, READ_MARKER_DEBOUNCE_MS)
    for (const chatId of finishedIds.keys()) {
      await sendMarker(chatId).catch((error: unknown) => {
        if (!isFinalRefusal(error)) throw error
        removeRecord(chatId)
      })
      const lastReadMessageId = sources.get(chatId)?.lastReadMessageId ?? Infinity
      if (lastReadMessageId >= (finishedIds.get(chatId) ?? Infinity)) removeRecord(chatId)
    }
  }

  posts.changes.subscribe((change) => {
    if (change.type !== 'updated' || change.post.status === change.previous.status) return
    const { chatId, lastMessageId, status } = change.post
    if (status === 'heard' || status === 'skipped') recordFinished(chatId, lastMessageId)
  })
  context.onClose(
    modeSettings.subscribe(({ markRead }) => {
      if (!markRead) [...finishedIds.keys()].forEach(removeRecord)
    })
  )

  return {
    start: task.trigger,
    recordFinished,
    waitUntilIdle: task.waitUntilIdle,
    postpone(chatId, delayMs) {
      postponements.get(chatId)?.()
      const cancelTimer = platform.clock.setTimer(() => {
        postponements.delete(chatId)
        task.trigger()
      }, delayMs)
      postponements.set(chatId, cancelTimer)
    },
  }
}
