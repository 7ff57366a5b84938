import { z } from 'zod'

import type { StorageScope } from '@/storage/types'
import { createEmitter, type Subscribable } from '@/utils/emitter'
import { createTaskQueue } from '@/utils/taskQueue'

import { historyEntrySchema, type HistoryEntry } from './historyEntry'
import { buildSignature, canContainTerms, signatureSchema, TRIGRAM_LENGTH } from './pageSignature'

/** Adding an entry rewrites its page, so this bounds the cost of finishing a post. */
export const PAGE_SIZE = 25
const LAST_PAGE_INDEX_KEY = 'history/lastPageIndex'

const pageSchema = z.array(historyEntrySchema)

export type EntryChange =
  | { type: 'added'; entry: HistoryEntry }
  | { type: 'updated'; entry: HistoryEntry }
  | { type: 'cleared' }

/** History entries in pages, oldest first. Only the last page is held in memory. */
export interface EntryLog {
  changes: Subscribable<EntryChange>
  getLastPageIndex(): number
  /** Returns the index of the page that holds the new entry. */
  append(entry: Omit<HistoryEntry, 'id'>): number
  /** Resolves to the entries of the pages, in the order of `pageIndexes`. */
  readPages(pageIndexes: readonly number[]): Promise<HistoryEntry[]>
  /** Resolves to those of `pageIndexes` whose page can hold all the folded `terms`. */
  selectPages(pageIndexes: readonly number[], terms: readonly string[]): Promise<readonly number[]>
  /** Replaces each entry with the result of `updateEntry`, and resolves to the page. */
  updatePage(
    pageIndex: number,
    updateEntry: (entry: HistoryEntry) => HistoryEntry
  ): Promise<HistoryEntry[]>
  clear(): void
}

function getPageKey(pageIndex: number): string {
  return `history/pages/${pageIndex}`
}

function getSignatureKey(pageIndex: number): string {
  return `history/signatures/${pageIndex}`
}

/** Recovers the index from the pages if its record is invalid, so that none is overwritten. */
async function loadLastPageIndex(storage: StorageScope): Promise<number> {
  const storedIndex = await storage.get(LAST_PAGE_INDEX_KEY, z.int().nonnegative())
  if (storedIndex !== undefined) return storedIndex
  const pageKeys = await storage.listKeys('history/pages/')
  return pageKeys.reduce((maxIndex, key) => Math.max(maxIndex, Number(key.split('/').pop())), 0)
}

export async function loadEntryLog(storage: StorageScope): Promise<EntryLog> {
  const changes = createEmitter<EntryChange>()
  const runTask = createTaskQueue()
  let lastPageIndex = await loadLastPageIndex(storage)
  let lastPage = (await storage.get(getPageKey(lastPageIndex), pageSchema)) ?? []

  async function readPages(pageIndexes: readonly number[]): Promise<HistoryEntry[]> {
    const pages = await storage.getMany(pageIndexes.map(getPageKey), pageSchema)
    return [...pages.values()].flat()
  }

  function writePage(pageIndex: number, page: readonly HistoryEntry[]): void {
    storage.set(getPageKey(pageIndex), page)
    if (page.length === PAGE_SIZE) storage.set(getSignatureKey(pageIndex), buildSignature(page))
  }

  async function selectPages(
    pageIndexes: readonly number[],
    terms: readonly string[]
  ): Promise<readonly number[]> {
    if (terms.every((term) => term.length < TRIGRAM_LENGTH)) return pageIndexes
    // The last page starts again if its record is invalid, and its signature is then out of date.
    const signatureKeys = pageIndexes.filter((index) => index < lastPageIndex).map(getSignatureKey)
    const signatures = await storage.getMany(signatureKeys, signatureSchema)
    return pageIndexes.filter((index) => {
      const signature = signatures.get(getSignatureKey(index))
      return signature === undefined || canContainTerms(signature, terms)
    })
  }

  return {
    changes,
    getLastPageIndex: () => lastPageIndex,
    readPages,
    selectPages,
    append(newEntry) {
      if (lastPage.length === PAGE_SIZE) {
        lastPageIndex++
        lastPage = []
      }
      const entry = { ...newEntry, id: `${lastPageIndex}.${lastPage.length}` }
      lastPage = [...lastPage, entry]
      writePage(lastPageIndex, lastPage)
      storage.set(LAST_PAGE_INDEX_KEY, lastPageIndex)
      changes.emit({ type: 'added', entry })
      return lastPageIndex
    },
    updatePage: (pageIndex, updateEntry) =>
      runTask(async () => {
        const storedPage = pageIndex === lastPageIndex ? null : await readPages([pageIndex])
        // The history can be cleared during the read.
        if (pageIndex > lastPageIndex) return []
        const page = pageIndex === lastPageIndex ? lastPage : (storedPage ?? [])
        const updatedPage = page.map(updateEntry)
        const updatedEntries = updatedPage.filter((entry, index) => entry !== page[index])
        if (updatedEntries.length === 0) return page

        if (pageIndex === lastPageIndex) lastPage = updatedPage
        writePage(pageIndex, updatedPage)
        for (const entry of updatedEntries) changes.emit({ type: 'updated', entry })
        return updatedPage
      }),
    clear() {
      for (let index = 0; index <= lastPageIndex; index++) {
        storage.remove(getPageKey(index))
        storage.remove(getSignatureKey(index))
      }
      storage.remove(LAST_PAGE_INDEX_KEY)
      lastPageIndex = 0
      lastPage = []
      changes.emit({ type: 'cleared' })
    },
  }
}
