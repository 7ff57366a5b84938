import { z } from 'zod'
import { createStore } from 'zustand/vanilla'

import { getPostKey } from '@/features/posts/types'
import type { Outbox, ReactionSettlement } from '@/features/reactions/types'
import type { AccountContext } from '@/services/context'
import { loadDailyRecords } from '@/storage/dailyRecords'
import type { ReadonlyStore } from '@/utils/store'

import { loadEntryLog } from './entryLog'
import { buildHistoryEntry } from './historyEntry'
import { openHistoryFeed, type HistoryFeed, type HistoryFilter } from './historyFeed'
import { startPreviewExpiry } from './previewExpiry'
import type { HistoryRecorder } from './types'

const CHATS_KEY = 'history/chats'

const chatsSchema = z.array(z.object({ chatId: z.int(), title: z.string() }))
const dayTotalSchema = z.object({ entryCount: z.int() })

export interface HistoryState {
  /** Every chat that has an entry, in order of first appearance. */
  chats: z.infer<typeof chatsSchema>
}

export interface History extends HistoryRecorder {
  state: ReadonlyStore<HistoryState>
  openFeed(filter: HistoryFilter): HistoryFeed
  readEntryCount(dateKey: string): Promise<number>
  eraseExpiredPreviews(): Promise<void>
  clear(): void
}

/** The record under this key names the page whose entry awaits the post's reaction. */
function getPendingReactionKey(postKey: string): string {
  return `history/pendingReactions/${postKey}`
}

export async function loadHistory(
  context: AccountContext & { outbox: Pick<Outbox, 'settlements'> }
): Promise<History> {
  const { storage, outbox, i18n } = context
  const { clock, crashReporter } = context.platform
  const [log, dayTotals, chats = []] = await Promise.all([
    loadEntryLog(storage),
    loadDailyRecords(context, 'history/days/', dayTotalSchema),
    storage.get(CHATS_KEY, chatsSchema),
  ])
  const { eraseExpiredPreviews } = await startPreviewExpiry(context, log)
  const state = createStore<HistoryState>(() => ({ chats }))

  function recordChat(chatId: number, title: string): void {
    const chatsById = new Map(state.getState().chats.map((chat) => [chat.chatId, chat]))
    if (chatsById.get(chatId)?.title === title) return
    state.setState({ chats: [...chatsById.set(chatId, { chatId, title }).values()] })
    storage.set(CHATS_KEY, state.getState().chats)
  }

  async function recordReaction({ postKey, isSent }: ReactionSettlement): Promise<void> {
    const pageIndex = await storage.get(getPendingReactionKey(postKey), z.int())
    if (pageIndex === undefined) return
    await log.updatePage(pageIndex, (entry) =>
      entry.reaction === 'pending' && getPostKey(entry) === postKey
        ? { ...entry, reaction: isSent ? 'sent' : 'none' }
        : entry
    )
    storage.remove(getPendingReactionKey(postKey))
  }

  outbox.settlements.subscribe((settlement) => {
    recordReaction(settlement).catch(crashReporter.reportError)
  })

  return {
    state,
    addEntry(finishedPost) {
      const entry = buildHistoryEntry(finishedPost, clock.getTimeMs(), i18n.language)
      recordChat(entry.chatId, entry.chatTitle)
      dayTotals.update(entry.dateKey, (total) => ({ entryCount: (total?.entryCount ?? 0) + 1 }))
      const pageIndex = log.append(entry)
      if (entry.reaction === 'pending') {
        storage.set(getPendingReactionKey(getPostKey(entry)), pageIndex)
      }
    },
    openFeed: (filter) => openHistoryFeed(log, clock, filter),
    readEntryCount: async (dateKey) =>
      (await dayTotals.read([dateKey])).get(dateKey)?.entryCount ?? 0,
    eraseExpiredPreviews,
    clear() {
      log.clear()
      dayTotals.clear()
      storage.remove(CHATS_KEY)
      state.setState({ chats: [] })
    },
  }
}
