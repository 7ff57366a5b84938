import { splitAtOffsets, type MappedText } from './mappedText'

/**
 * In UTF-16 units, and so at most three times as many UTF-8 bytes. It is far below every engine's
 * limit, because a pause repeats the whole segment.
 */
export const MAX_SEGMENT_LENGTH = 400
const MIN_PART_LENGTH = MAX_SEGMENT_LENGTH / 4

/** Each matches up to the last break of its kind; the best kind is first. */
const BREAKS = [
  /^.*(?:[.!?…;:] |；)/s,
  /^.*(?:[,،] | [—–] |[，、])/s,
  /^.* /s,
  // Between any two characters, except inside a surrogate pair or before a combining mark.
  new RegExp(String.raw`^.*(?=[^\p{M}\p{Cs}])`, 'su'),
]

function findPartLength(text: string): number {
  for (const pattern of BREAKS) {
    const length = pattern.exec(text)?.[0].length ?? 0
    if (length >= MIN_PART_LENGTH) return length
  }
  return text.length
}

/** Splits a sentence that exceeds `MAX_SEGMENT_LENGTH`, between clauses where it can. */
export function splitLongSentence(sentence: MappedText): MappedText[] {
  const offsets: number[] = []
  let offset = 0
  while (sentence.text.length - offset > MAX_SEGMENT_LENGTH) {
    offset += findPartLength(sentence.text.slice(offset, offset + MAX_SEGMENT_LENGTH))
    offsets.push(offset)
  }
  return splitAtOffsets(sentence, offsets)
}
