import { createStore } from 'zustand/vanilla'

import { sleep, type Clock } from '@/platform/clock'
import { foldText } from '@/utils/foldText'
import type { ReadonlyStore } from '@/utils/store'

import type { EntryLog } from './entryLog'
import { getSearchText, isExpired, type HistoryEntry } from './historyEntry'

/** `loadMore` stops once it has found this many entries. */
const RESULT_BATCH_SIZE = 40
/** Each read is one task; playback and rendering run between them. */
const PAGES_PER_READ = 3
const SIGNATURES_PER_READ = 32

export interface HistoryFilter {
  query: string
  chatId: number | null
}

export interface HistoryFeedState {
  filter: HistoryFilter
  /** Newest first. */
  entries: readonly HistoryEntry[]
  status: 'idle' | 'loading' | 'failed' | 'complete'
}

/** The entries that match a filter, loaded on demand and kept current. */
export interface HistoryFeed {
  state: ReadonlyStore<HistoryFeedState>
  /** Reads older pages, publishing matches as it finds them. Also retries after a failure. */
  loadMore(): Promise<void>
  close(): void
}

export function openHistoryFeed(log: EntryLog, clock: Clock, filter: HistoryFilter): HistoryFeed {
  const { chatId } = filter
  const terms = foldText(filter.query).split(' ').filter(Boolean)
  const signatureTerms = chatId === null ? terms : [...terms, String(chatId)]
  const state = createStore<HistoryFeedState>(() => ({ filter, entries: [], status: 'idle' }))
  /** An entry added after opening also appears in the first page that is read. */
  const addedIds = new Set<string>()
  let nextPageIndex = log.getLastPageIndex()
  /** The unread pages above `nextPageIndex` that can hold a match, newest first. */
  let selectedIndexes: readonly number[] = []
  let isClosed = false

  const unsubscribe = log.changes.subscribe((change) => {
    const { entries } = state.getState()
    if (change.type === 'cleared') {
      nextPageIndex = -1
      state.setState({ entries: [], status: 'complete' })
    } else if (change.type === 'updated') {
      const { entry } = change
      state.setState({ entries: entries.map((other) => (other.id === entry.id ? entry : other)) })
    } else if (isMatch(change.entry)) {
      addedIds.add(change.entry.id)
      state.setState({ entries: [change.entry, ...entries] })
    }
  })

  const isLoading = (): boolean => !isClosed && state.getState().status === 'loading'

  function isMatch(entry: HistoryEntry): boolean {
    if (chatId !== null && entry.chatId !== chatId) return false
    if (terms.length === 0) return true
    const text = getSearchText(entry)
    return terms.every((term) => text.includes(term))
  }

  async function selectOlderPages(): Promise<void> {
    const pageCount = Math.min(SIGNATURES_PER_READ, nextPageIndex + 1)
    const pageIndexes = Array.from({ length: pageCount }, (_, offset) => nextPageIndex - offset)
    selectedIndexes = await log.selectPages(pageIndexes, signatureTerms)
    nextPageIndex -= pageCount
  }

  async function readMatches(): Promise<HistoryEntry[]> {
    if (selectedIndexes.length === 0) await selectOlderPages()
    const entries = await log.readPages(selectedIndexes.slice(0, PAGES_PER_READ).reverse())
    selectedIndexes = selectedIndexes.slice(PAGES_PER_READ)
    const nowMs = clock.getTimeMs()
    return entries
      .reverse()
      .map((entry) => (isExpired(entry, nowMs) ? { ...entry, preview: '' } : entry))
      .filter((entry) => !addedIds.has(entry.id) && isMatch(entry))
  }

  async function loadBatch(): Promise<void> {
    let matchCount = 0
    for (let readCount = 0; isLoading(); readCount++) {
      const matches = await readMatches()
      if (!isLoading()) return
      matchCount += matches.length
      // The first read is published even if it is empty, to replace a previous filter's entries.
      if (matches.length > 0 || readCount === 0) {
        state.setState({ entries: [...state.getState().entries, ...matches] })
      }

      if (nextPageIndex < 0 && selectedIndexes.length === 0) state.setState({ status: 'complete' })
      else if (matchCount >= RESULT_BATCH_SIZE) state.setState({ status: 'idle' })
      else await sleep(clock, 0)
    }
  }

  return {
    state,
    async loadMore() {
      const { status } = state.getState()
      if (status === 'loading' || status === 'complete') return
      state.setState({ status: 'loading' })
      await loadBatch().catch(() => state.setState({ status: 'failed' }))
    },
    close() {
      isClosed = true
      unsubscribe()
    },
  }
}
