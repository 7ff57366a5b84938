import { createHash } from 'node:crypto'

import fc from 'fast-check'

import { getSearchText, type HistoryEntry } from './historyEntry'
import { buildSignature, canContainTerms } from './pageSignature'

function buildEntry(preview: string) {
  return { chatId: -1, chatTitle: 'City News', sender: 'City News', preview } as HistoryEntry
}

test('a signature admits every part of its text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), fc.nat(40), fc.nat(10), (text, start, length) => {
      const entry = buildEntry(text)
      const term = getSearchText(entry).slice(start, start + length)
      expect(canContainTerms(buildSignature([entry]), [term])).toBe(true)
    }),
    { seed: 1 }
  )
})

test('a signature rules out a word that its text lacks', () => {
  expect(canContainTerms(buildSignature([buildEntry('Ferry strike')]), ['tram'])).toBe(false)
})

test('the stored form of a signature does not change', () => {
  const signature = buildSignature([buildEntry('Tàu điện, ёлка, Straße, 地铁三号线')])
  expect(createHash('sha256').update(signature).digest('hex')).toBe(
    '20b11ef4c283cd755e3cdb37a4fe7a7b1fd26d7b5b76b40d3453802993a203d7'
  )
})
