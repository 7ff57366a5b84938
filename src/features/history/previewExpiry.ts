import { z } from 'zod'

import type { AccountDataContext } from '@/services/context'
import { createDeadlineTimer } from '@/services/deadlineTimer'

import type { EntryLog } from './entryLog'
import { isExpired, type HistoryEntry } from './historyEntry'

const EXPIRIES_KEY = 'history/expiries'

/** The earliest auto-delete time among each page's previews, by page index. */
const expiriesSchema = z.record(z.string(), z.number())

function getEarliestExpiryMs(page: readonly HistoryEntry[]): number {
  return Math.min(...page.map((entry) => (entry.preview ? entry.expiresAtMs : null) ?? Infinity))
}

export interface PreviewExpiry {
  eraseExpiredPreviews(): Promise<void>
  /** Whether a stored preview has an auto-delete time. */
  hasExpiringPreviews(): boolean
}

/** Erases each preview when its post's auto-delete time passes. */
export async function startPreviewExpiry(
  context: AccountDataContext,
  log: EntryLog
): Promise<PreviewExpiry> {
  const { platform, storage } = context
  const { clock, crashReporter } = platform
  let expiries = (await storage.get(EXPIRIES_KEY, expiriesSchema)) ?? {}
  const timer = createDeadlineTimer(context, () => {
    eraseExpiredPreviews().catch(crashReporter.reportError)
  })

  function setPageExpiry(pageIndex: number, expiryMs: number): void {
    if (expiryMs === Infinity) delete expiries[pageIndex]
    else expiries[pageIndex] = expiryMs
    storage.set(EXPIRIES_KEY, expiries)
  }

  function scheduleErasure(): void {
    timer.set(Math.min(...Object.values(expiries)))
  }

  async function eraseExpiredPreviews(): Promise<void> {
    const nowMs = clock.getTimeMs()
    for (const [pageIndex, expiryMs] of Object.entries(expiries)) {
      if (expiryMs > nowMs) continue
      const page = await log.updatePage(Number(pageIndex), (entry) =>
        entry.preview && isExpired(entry, nowMs) ? { ...entry, preview: '' } : entry
      )
      setPageExpiry(Number(pageIndex), getEarliestExpiryMs(page))
    }
    scheduleErasure()
  }

  log.changes.subscribe((change) => {
    if (change.type === 'cleared') {
      expiries = {}
      storage.remove(EXPIRIES_KEY)
    } else if (change.type === 'added') {
      const pageIndex = log.getLastPageIndex()
      const expiryMs = getEarliestExpiryMs([change.entry])
      if (expiryMs >= (expiries[pageIndex] ?? Infinity)) return
      setPageExpiry(pageIndex, expiryMs)
      timer.setIfEarlier(expiryMs)
    }
  })
  scheduleErasure()

  return { eraseExpiredPreviews, hasExpiringPreviews: () => Object.keys(expiries).length > 0 }
}
