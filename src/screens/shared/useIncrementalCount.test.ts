import { renderHook } from '@testing-library/react-native'
import { useLayoutEffect } from 'react'

import { ROWS_PER_COMMIT, useIncrementalCount } from './useIncrementalCount'

const ROW_KEYS = Array.from({ length: 100 }, (_, index) => `row${index}`)

async function renderRows(initialKeys: string[]) {
  const committedCounts: number[] = []
  const { rerender } = await renderHook(
    ({ rowKeys, query }: { rowKeys: string[]; query: string }) => {
      const rowCount = useIncrementalCount(rowKeys, query)
      useLayoutEffect(() => void committedCounts.push(rowCount))
    },
    { initialProps: { rowKeys: initialKeys, query: '' } }
  )
  async function changeRows(rowKeys: string[], query: string) {
    committedCounts.length = 0
    await rerender({ rowKeys, query })
  }
  return { committedCounts, changeRows }
}

test('adds a few rows in each commit', async () => {
  const { committedCounts } = await renderRows(ROW_KEYS.slice(0, 2 * ROWS_PER_COMMIT + 1))
  expect(committedCounts).toEqual([ROWS_PER_COMMIT, 2 * ROWS_PER_COMMIT, 2 * ROWS_PER_COMMIT + 1])
})

test('keeps every row when the list changes under the same filter', async () => {
  const { committedCounts, changeRows } = await renderRows(ROW_KEYS)
  await changeRows(['new', ...ROW_KEYS], '')
  expect(committedCounts).toEqual([101])
})

test('keeps the leading rows that a new filter does not change', async () => {
  const { committedCounts, changeRows } = await renderRows(ROW_KEYS)
  await changeRows([...ROW_KEYS.slice(0, 5), ...ROW_KEYS.slice(50)], 'ferry')
  expect(committedCounts[0]).toBe(5 + ROWS_PER_COMMIT)
})
