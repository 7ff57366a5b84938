import { readFileSync } from 'node:fs'
import { resolve } from 'node:path'
import { runInThisContext } from 'node:vm'

import { transformSync } from '@babel/core'

const NGRAMS_PATH = resolve('node_modules/eld/src/ngrams/extrasmall.js')
const ATTRIBUTES_PATH = resolve('node_modules/@sentry/conventions/dist/attributes.mjs')
const REMOVE_EXPORT_PATH = resolve('scripts/babel/removeExport.js')

test("eld's packed table has every n-gram and score of the published table", () => {
  const source = readFileSync(NGRAMS_PATH, 'utf8').replace('export const', 'const')
  const publishedData: unknown = runInThisContext(`{ ${source}; ngramsData }`)

  const { ngramsData } = jest.requireActual<{ ngramsData: unknown }>(NGRAMS_PATH)

  expect(ngramsData).toEqual(publishedData)
})

test("eld's n-grams with equal scores share one object", () => {
  const { ngramsData } = jest.requireActual<{ ngramsData: { ngrams: object } }>(NGRAMS_PATH)
  const scoreObjects: unknown[] = Object.values(ngramsData.ngrams)

  const distinctScores = new Set(scoreObjects.map((scores) => JSON.stringify(scores)))

  expect(new Set(scoreObjects).size).toBe(distinctScores.size)
})

test("Sentry's attributes keep every export except the metadata", () => {
  const { ATTRIBUTE_METADATA, ...expectedExports } = jest.requireActual<Record<string, unknown>>(
    ATTRIBUTES_PATH.replace(/mjs$/, 'cjs')
  )

  expect({ ...jest.requireActual<object>(ATTRIBUTES_PATH) }).toEqual(expectedExports)
})

test.each([
  ['is missing', 'const other = 1; export { other }'],
  ['has another reference', 'const value = 1; const other = value; export { value, other }'],
])('removeExport throws when the export %s', (_name, source) => {
  const plugins = [[REMOVE_EXPORT_PATH, { exportName: 'value' }]]

  expect(() => transformSync(source, { configFile: false, plugins })).toThrow(
    'value must be exported and have no other reference'
  )
})
