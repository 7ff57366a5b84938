import { z } from 'zod'

import type { Clock } from '@/platform/clock'
import type { StorageScope } from '@/storage/types'

import { createDuplicateIndex, originalSchema, type DuplicateIndex } from './duplicateIndex'
import { DUPLICATE_WINDOW_MS } from './fingerprint'

const KEY_PREFIX = 'originals:'
const PAGE_SIZE = 50
/** Twice the largest cache. */
const MAX_PAGE_COUNT = 200

const pageSchema = z.object({
  pageNumber: z.int(),
  lastAddedAtMs: z.number(),
  originals: z.array(originalSchema),
})

type Page = z.infer<typeof pageSchema>

export interface StoredDuplicateIndex extends DuplicateIndex {
  /** Writes the pages that changed since the last call. */
  save(): void
}

/** The index is stored apart from the posts, so that it outlives their eviction. */
export async function loadDuplicateIndex(
  storage: StorageScope,
  clock: Clock
): Promise<StoredDuplicateIndex> {
  const index = createDuplicateIndex()
  const pages = await storage.listValues(KEY_PREFIX, pageSchema)
  pages.sort((a, b) => a.pageNumber - b.pageNumber)
  const pagesByPostKey = new Map<string, Page>()
  const changedPages = new Set<Page>()

  function removeExpiredPages(): void {
    const cutoffMs = clock.getTimeMs() - DUPLICATE_WINDOW_MS
    while (pages[0] && (pages[0].lastAddedAtMs < cutoffMs || pages.length > MAX_PAGE_COUNT)) {
      const page = pages[0]
      pages.shift()
      for (const { key } of page.originals) {
        index.remove(key)
        pagesByPostKey.delete(key)
      }
      changedPages.delete(page)
      storage.remove(`${KEY_PREFIX}${page.pageNumber}`)
    }
  }

  function getOpenPage(): Page {
    const lastPage = pages.at(-1)
    if (lastPage && lastPage.originals.length < PAGE_SIZE) return lastPage
    const page = { pageNumber: (lastPage?.pageNumber ?? 0) + 1, lastAddedAtMs: 0, originals: [] }
    pages.push(page)
    return page
  }

  for (const page of pages) {
    for (const original of page.originals) {
      index.add(original)
      pagesByPostKey.set(original.key, page)
    }
  }
  removeExpiredPages()

  return {
    findOriginalKey: index.findOriginalKey,
    add(original) {
      if (pagesByPostKey.has(original.key)) return
      const page = getOpenPage()
      page.originals = [...page.originals, original]
      page.lastAddedAtMs = clock.getTimeMs()
      index.add(original)
      pagesByPostKey.set(original.key, page)
      changedPages.add(page)
    },
    remove(key) {
      const page = pagesByPostKey.get(key)
      if (!page) return
      page.originals = page.originals.filter((original) => original.key !== key)
      index.remove(key)
      pagesByPostKey.delete(key)
      changedPages.add(page)
    },
    save() {
      removeExpiredPages()
      for (const page of changedPages) storage.set(`${KEY_PREFIX}${page.pageNumber}`, { ...page })
      changedPages.clear()
    },
  }
}
