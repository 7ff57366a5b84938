import type { HistoryEntry } from '@/features/history/historyEntry'

export type HistoryItem =
  | { type: 'day'; key: string; dateKey: string }
  | { type: 'entry'; key: string; entry: HistoryEntry; isFirst: boolean; isLast: boolean }

/** Puts a header before each run of entries from one day. */
export function groupByDay(entries: readonly HistoryEntry[]): HistoryItem[] {
  const items: HistoryItem[] = []
  entries.forEach((entry, index) => {
    const isFirst = entries[index - 1]?.dateKey !== entry.dateKey
    const isLast = entries[index + 1]?.dateKey !== entry.dateKey
    // After a change of time zone one date can have two runs, so the date alone is no key.
    if (isFirst) items.push({ type: 'day', key: `day:${entry.id}`, dateKey: entry.dateKey })
    items.push({ type: 'entry', key: entry.id, entry, isFirst, isLast })
  })
  return items
}
