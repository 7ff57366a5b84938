import { findPhraseSpans } from './findPhraseSpans'

/** Each character is 0.25 s: `#` of sound, `.` of silence. */
function findSpans(pattern: string, texts: string[]) {
  const samples = Float32Array.from(
    [...pattern].flatMap((mark) => Array<number>(25).fill(mark === '#' ? 0.3 : 0.001))
  )
  const spans = findPhraseSpans({ samples, sampleRate: 100 }, texts)
  return spans.map(({ startSec, endSec }) => [startSec, endSec])
}

test('trims leading and trailing silence', () => {
  expect(findSpans('..####....', ['one'])).toEqual([[0.5, 1.5]])
})

test('keeps the pauses inside a phrase', () => {
  expect(findSpans('##..##', ['one'])).toEqual([[0, 1.5]])
})

test('prefers a sentence’s long pause to a nearer short one', () => {
  expect(findSpans('########.###...#####', ['first', 'other'])).toEqual([
    [0, 3],
    [3.75, 5],
  ])
})

test('divides by text length if the voice does not pause', () => {
  expect(findSpans('############', ['a', 'bb'])).toEqual([
    [0, 1],
    [1, 3],
  ])
})

test('finds nothing in a silent clip', () => {
  expect(findSpans('....', ['one'])).toEqual([])
})
