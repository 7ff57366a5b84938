import type { Segment } from '@/features/speech/types'

import { buildPost } from '../../../test/builders'
import { buildTextBlocks, findDisplayedSegmentIndex, maskSpoilers } from './textBlocks'

const SENDER: Segment = { text: 'Ana', language: 'en', range: null }

function buildSegments(text: string, sentences: string[]): Segment[] {
  return sentences.map((sentence) => {
    const start = text.indexOf(sentence)
    return { text: sentence, language: 'en', range: { start, end: start + sentence.length } }
  })
}

function listSpans(text: string, segments: Segment[]) {
  return buildTextBlocks(text, segments).map(({ spans }) =>
    spans.map(({ start, end, segmentIndex }) => [text.slice(start, end), segmentIndex])
  )
}

test('makes a block of each line, and keeps the text that is not spoken', () => {
  const text = '🎉 One. Two.\n\nThree.\nSubscribe'
  expect(listSpans(text, [SENDER, ...buildSegments(text, ['One.', 'Two.', 'Three.'])])).toEqual([
    [
      ['🎉 ', null],
      ['One.', 1],
      [' ', null],
      ['Two.', 2],
    ],
    [['Three.', 3]],
    [['Subscribe', null]],
  ])
})

test('divides a segment that covers several lines among their blocks', () => {
  const text = 'let a\nlet b'
  expect(listSpans(text, buildSegments(text, [text]))).toEqual([[['let a', 0]], [['let b', 0]]])
})

test('splits a 30,000-character line between sentences, losing nothing', () => {
  const sentences = Array.from({ length: 1200 }, (_, index) => `This is sentence no ${index}.`)
  const text = sentences.join(' ')
  const blockTexts = buildTextBlocks(text, buildSegments(text, sentences)).map(({ start, end }) =>
    text.slice(start, end)
  )
  expect(blockTexts.join('')).toBe(text)
  expect(blockTexts.filter((block) => block.length > 601 || !block.startsWith('This'))).toEqual([])
})

test('shows the first sentence as current while the sender is spoken', () => {
  expect(findDisplayedSegmentIndex([SENDER, ...buildSegments('One.', ['One.'])], 0)).toBe(1)
})

test('masks a spoiler without moving the text after it', () => {
  const entities = [{ type: 'spoiler', offset: 7, length: 6, url: null } as const]
  expect(maskSpoilers(buildPost({ text: 'It was the 🐈!', entities }))).toBe('It was ••• ••!')
})
