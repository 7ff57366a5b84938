import { renderHook } from '@testing-library/react-native'
import { useLayoutEffect } from 'react'

import { useIncrementalRows } from './useIncrementalRows'

const LONG_LIST = 'abcdefghijklmnopqrstuvwxyz0123456789'

/** Each character of `keys` is a row. */
async function renderRows(keys: string) {
  const buildProps = (rowKeys: string, query: string) => ({
    rows: [...rowKeys].map((key) => ({ key })),
    query,
  })
  const commits: string[] = []
  const { rerender } = await renderHook(
    ({ rows, query }: ReturnType<typeof buildProps>) => {
      const { renderedRows } = useIncrementalRows(rows, query)
      useLayoutEffect(() => void commits.push(renderedRows.map(({ key }) => key).join('')))
    },
    { initialProps: buildProps(keys, '') }
  )
  async function changeRows(rowKeys: string, query: string) {
    commits.length = 0
    await rerender(buildProps(rowKeys, query))
  }
  return { commits, changeRows }
}

test('opens with a screen of rows, and adds a few in each commit', async () => {
  const { commits } = await renderRows('abcdefghijk')
  expect(commits).toEqual(['abcdefgh', 'abcdefghij', 'abcdefghijk'])
})

test('keeps every row when the list changes under the same filter', async () => {
  const { commits, changeRows } = await renderRows(LONG_LIST)
  await changeRows(`N${LONG_LIST}`, '')
  expect(commits).toEqual([`N${LONG_LIST}`])
})

test('replaces the rows that a new filter changes, from the top', async () => {
  const { commits, changeRows } = await renderRows('abcdefgh')
  await changeRows('aBCDE', 'ferry')
  expect(commits).toEqual(['aBCdef', 'aBCDE'])
})

test('removes the rows a few at a time when nothing matches', async () => {
  const { commits, changeRows } = await renderRows('abcdefghij')
  await changeRows('', 'ferry')
  expect(commits).toEqual(['cdefgh', 'ef', ''])
})

test('never renders a row twice', async () => {
  const { commits, changeRows } = await renderRows('abcdefgh')
  await changeRows('eh', 'ferry')
  expect(commits).toEqual(['ehcdf', 'eh'])
})
