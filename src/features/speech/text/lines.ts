import type { Post } from '@/api/generated'

import { cleanText } from './cleanText'
import { forEachMatch, splitAtOffsets, type MappedText } from './mappedText'
import { isSpeakable } from './placeholders'

const LINE_BREAK = /\n+/g

/** Returns the cleaned lines of a post that have something to say. */
export function parseLines({ text, entities }: Pick<Post, 'text' | 'entities'>): MappedText[] {
  const cleanedText = cleanText(text, entities)
  const offsets: number[] = []
  forEachMatch(cleanedText.text, LINE_BREAK, (_match, { end }) => offsets.push(end))
  return splitAtOffsets(cleanedText, offsets).filter((line) => isSpeakable(line.text))
}

export function joinLines(lines: readonly MappedText[]): string {
  return lines.map((line) => line.text).join('\n')
}
