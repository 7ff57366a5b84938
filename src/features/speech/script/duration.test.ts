import { buildPost } from '../../../../test/builders'
import { estimateDurationSec, estimateHeadlineSec } from './duration'

test('a Chinese character takes longer to say than a letter', () => {
  expect(estimateDurationSec(buildPost({ text: '雨'.repeat(100) }))).toBeGreaterThan(
    2 * estimateDurationSec(buildPost({ text: 'a'.repeat(100) }))
  )
})

test('a written-out link adds no time', () => {
  const url = `https://example.org/${'a'.repeat(200)}`
  const entities = [{ type: 'url', offset: 4, length: url.length, url: null } as const]
  expect(estimateDurationSec(buildPost({ text: `See ${url}`, entities }))).toBe(
    estimateDurationSec(buildPost({ text: 'See ' }))
  )
})

test('a headline takes as long as the opening sentence', () => {
  const opening = 'The bridge reopens on Monday. '
  expect(estimateHeadlineSec(buildPost({ text: opening.repeat(20) }))).toBe(
    estimateDurationSec(buildPost({ text: opening }))
  )
})
