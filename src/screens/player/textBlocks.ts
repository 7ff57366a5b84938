import type { Post } from '@/api/generated'
import type { Segment, TextRange } from '@/features/speech/types'

/** Bounds the text that the system lays out again for each spoken word. */
const MAX_BLOCK_LENGTH = 600

export interface TextSpan extends TextRange {
  /** Null for text that is not spoken, such as an emoji or a footer. */
  segmentIndex: number | null
}

/** One line of a post, or several whole sentences of a long line. */
export interface TextBlock extends TextRange {
  spans: TextSpan[]
}

/** Replaces the spoilers in `post.text` with dots, keeping every offset. */
export function maskSpoilers({ text, entities }: Post): string {
  return entities
    .filter(({ type }) => type === 'spoiler')
    .reduce((maskedText, { offset, length }) => {
      const mask = maskedText.slice(offset, offset + length).replace(/\S/g, '•')
      return maskedText.slice(0, offset) + mask + maskedText.slice(offset + length)
    }, text)
}

/** Covers the whole text with consecutive spans. */
function listSpans(textLength: number, segments: readonly Segment[]): TextSpan[] {
  const spans: TextSpan[] = []
  let offset = 0
  segments.forEach(({ range }, segmentIndex) => {
    if (!range || range.end <= offset) return
    if (range.start > offset) spans.push({ start: offset, end: range.start, segmentIndex: null })
    spans.push({ start: Math.max(offset, range.start), end: range.end, segmentIndex })
    offset = range.end
  })
  return [...spans, { start: offset, end: textLength, segmentIndex: null }]
}

export function buildTextBlocks(text: string, segments: readonly Segment[]): TextBlock[] {
  const blocks: TextBlock[] = []
  for (const { start, end, segmentIndex } of listSpans(text.length, segments)) {
    for (const match of text.slice(start, end).matchAll(/[^\n]+/g)) {
      const spanStart = start + match.index
      const span = { start: spanStart, end: spanStart + match[0].length, segmentIndex }
      const block = blocks.at(-1)
      const isSameLine = block?.end === span.start
      if (isSameLine && (segmentIndex === null || span.end - block.start <= MAX_BLOCK_LENGTH)) {
        block.spans.push(span)
        block.end = span.end
      } else if (match[0].trim() !== '') {
        blocks.push({ start: span.start, end: span.end, spans: [span] })
      }
    }
  }
  return blocks
}

/** Returns the sentence to show as current: the next one while, say, the sender is spoken. */
export function findDisplayedSegmentIndex(
  segments: readonly Segment[],
  segmentIndex: number
): number {
  return segments.findIndex(({ range }, index) => index >= segmentIndex && range !== null)
}
