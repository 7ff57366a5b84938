import type { Post } from '@/api/generated'

import { cleanText } from './cleanText'
import {
  forEachMatch,
  getFullSourceRange,
  sliceTrimmed,
  splitAtOffsets,
  type MappedText,
} from './mappedText'
import { isSpeakable, PLACEHOLDERS } from './placeholders'
import { findSentenceOffsets, UNKNOWN_LANGUAGE } from './sentences'

type PostText = Pick<Post, 'text' | 'entities'>

const LINE_BREAK = /\n+/g
const MENTION = /(?<!\w)@[A-Za-z]/
const MAX_SIGNATURE_LENGTH = 60

/** Whether `line` has a link, written out or on text, or a mention. */
export function hasLink({ entities }: PostText, line: MappedText): boolean {
  if (line.text.includes(PLACEHOLDERS.link) || MENTION.test(line.text)) return true
  const { start, end } = getFullSourceRange(line)
  return entities.some(
    ({ type, offset, length }) => type === 'textUrl' && offset < end && offset + length > start
  )
}

/** Some chats put their footer on the last line of the news: `Rates fell. @citybank`. */
function splitSignature(post: PostText, line: MappedText): MappedText[] {
  const end = line.text.length
  const start = Math.max(0, end - MAX_SIGNATURE_LENGTH)
  if (!hasLink(post, sliceTrimmed(line, { start, end }))) return [line]
  const offset = findSentenceOffsets(line.text, UNKNOWN_LANGUAGE).at(-1) ?? 0
  const isSignature = offset > start && hasLink(post, sliceTrimmed(line, { start: offset, end }))
  return isSignature ? splitAtOffsets(line, [offset]) : [line]
}

/** Returns the cleaned lines of a post that have something to say. */
export function parseLines(post: PostText): MappedText[] {
  const cleanedText = cleanText(post.text, post.entities)
  const offsets: number[] = []
  forEachMatch(cleanedText.text, LINE_BREAK, (_match, { end }) => offsets.push(end))
  const lines = splitAtOffsets(cleanedText, offsets).filter((line) => isSpeakable(line.text))
  const lastLine = lines.pop()
  const lastLines = lastLine ? splitSignature(post, lastLine) : []
  return [...lines, ...lastLines.filter((line) => isSpeakable(line.text))]
}

export function joinLines(lines: readonly MappedText[]): string {
  return lines.map((line) => line.text).join('\n')
}
