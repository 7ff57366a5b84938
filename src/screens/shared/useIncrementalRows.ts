import { startTransition, useEffect, useMemo, useState } from 'react'

export const ROWS_PER_COMMIT = 2
/** About a screen, so that a list opens full. */
const INITIAL_ROW_COUNT = 8
/** More rows than a list mounts at its top. Virtualisation bounds the cost of the rest. */
const MAX_INCREMENTAL_COUNT = 24

interface KeyedRow {
  key: string
}

interface Progress<Row> {
  rows: readonly Row[]
  filterKey: unknown
  /** How many of `rows` are rendered. */
  rowCount: number
  /** Rows of the previous filter, which stand below those until they are replaced. */
  staleRows: readonly Row[]
}

function hasAllRows({ rows, rowCount }: Progress<KeyedRow>): boolean {
  return rowCount >= Math.min(rows.length, MAX_INCREMENTAL_COUNT)
}

function listRenderedRows<Row extends KeyedRow>(progress: Progress<Row>): readonly Row[] {
  const { rows, rowCount, staleRows } = progress
  if (rowCount >= MAX_INCREMENTAL_COUNT) return rows
  const currentRows = rows.slice(0, rowCount)
  const currentKeys = new Set(currentRows.map(({ key }) => key))
  return [...currentRows, ...staleRows.filter(({ key }) => !currentKeys.has(key))]
}

/** New rows replace the first stale ones, and the last stale ones are dropped. */
function advanceProgress<Row>(progress: Progress<Row>): Progress<Row> {
  return {
    ...progress,
    rowCount: progress.rowCount + ROWS_PER_COMMIT,
    staleRows: progress.staleRows.slice(ROWS_PER_COMMIT, -ROWS_PER_COMMIT),
  }
}

function changeRows<Row extends KeyedRow>(
  previous: Progress<Row>,
  rows: readonly Row[],
  filterKey: unknown
): Progress<Row> {
  // Without a new filter the list can be scrolled, and fewer rows would lose the position.
  if (filterKey === previous.filterKey) {
    const rowCount = Math.min(previous.rowCount, previous.rows.length)
    return advanceProgress({ ...previous, rows, rowCount })
  }
  const renderedRows = listRenderedRows(previous).slice(0, MAX_INCREMENTAL_COUNT)
  const changedIndex = renderedRows.findIndex(({ key }, index) => key !== rows[index]?.key)
  const rowCount = changedIndex === -1 ? renderedRows.length : changedIndex
  return advanceProgress({ rows, filterKey, rowCount, staleRows: renderedRows.slice(rowCount) })
}

/**
 * Returns the rows to render on the way to the memoised `rows`. A commit cannot be interrupted, and
 * mounting or unmounting a screen of rows blocks typing, so each commit changes only a few.
 */
export function useIncrementalRows<Row extends KeyedRow>(
  rows: readonly Row[],
  filterKey: unknown
): { renderedRows: readonly Row[]; isComplete: boolean } {
  const [progress, setProgress] = useState<Progress<Row>>({
    rows,
    filterKey,
    rowCount: INITIAL_ROW_COUNT,
    staleRows: [],
  })
  if (rows !== progress.rows) setProgress(changeRows(progress, rows, filterKey))
  const isComplete = hasAllRows(progress) && progress.staleRows.length === 0

  useEffect(() => {
    if (!isComplete) startTransition(() => setProgress(advanceProgress))
  }, [isComplete, progress])

  return { renderedRows: useMemo(() => listRenderedRows(progress), [progress]), isComplete }
}
