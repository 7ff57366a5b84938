import { startTransition, useEffect, useState } from 'react'

export const ROWS_PER_COMMIT = 2
/** More rows than a list mounts at its top. Virtualisation bounds the cost of the rest. */
const MAX_INCREMENTAL_COUNT = 24

interface Progress {
  rowKeys: readonly string[]
  filterKey: unknown
  rowCount: number
}

/** Counts the leading rows that are already rendered, and stay so. */
function countRetainedRows(previous: Progress, rowKeys: readonly string[]): number {
  const renderedKeys = previous.rowKeys.slice(0, previous.rowCount)
  const changedIndex = renderedKeys.findIndex((key, index) => key !== rowKeys[index])
  return changedIndex === -1 ? renderedKeys.length : changedIndex
}

/**
 * Returns how many of a list's rows to render. A commit cannot be interrupted, and laying out a
 * screen of new rows blocks typing, so the count rises by a few rows a commit. It falls only when
 * `filterKey` changes, because a shorter list loses its scroll position. Memoise `rowKeys`.
 */
export function useIncrementalCount(rowKeys: readonly string[], filterKey: unknown): number {
  const [progress, setProgress] = useState({ rowKeys, filterKey, rowCount: ROWS_PER_COMMIT })
  if (rowKeys !== progress.rowKeys) {
    const retainedCount =
      filterKey === progress.filterKey
        ? Math.min(progress.rowCount, progress.rowKeys.length)
        : countRetainedRows(progress, rowKeys)
    setProgress({ rowKeys, filterKey, rowCount: retainedCount + ROWS_PER_COMMIT })
  }
  const isComplete = progress.rowCount >= Math.min(rowKeys.length, MAX_INCREMENTAL_COUNT)

  useEffect(() => {
    if (isComplete) return
    startTransition(() =>
      setProgress((current) => ({ ...current, rowCount: current.rowCount + ROWS_PER_COMMIT }))
    )
  }, [isComplete, progress])

  return isComplete ? rowKeys.length : progress.rowCount
}
