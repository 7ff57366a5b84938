import type { TextRange } from '../types'

/** Text that was derived from a source text and can map its ranges back to it. */
export interface MappedText {
  text: string
  getSourceRange(range: TextRange): TextRange
}

export interface Replacement extends TextRange {
  text: string
}

interface Edit {
  input: TextRange
  output: TextRange
}

export function createMappedText(text: string): MappedText {
  return { text, getSourceRange: (range) => range }
}

export function getFullSourceRange(input: MappedText): TextRange {
  return input.getSourceRange({ start: 0, end: input.text.length })
}

/** Returns the part of `input` in `range`, without the whitespace around it. */
export function sliceTrimmed(input: MappedText, range: TextRange): MappedText {
  const slice = input.text.slice(range.start, range.end)
  const offset = range.end - slice.trimStart().length
  return {
    text: slice.trim(),
    getSourceRange: ({ start, end }) =>
      input.getSourceRange({ start: start + offset, end: end + offset }),
  }
}

/** Returns the last of the sorted `edits` whose output starts at or before `offset`. */
function findEdit(edits: readonly Edit[], offset: number): Edit | undefined {
  let low = 0
  let high = edits.length
  while (low < high) {
    const middle = (low + high) >> 1
    if ((edits[middle]?.output.start ?? Infinity) <= offset) low = middle + 1
    else high = middle
  }
  return edits[low - 1]
}

/** Returns the input range that produced the output character at `offset`. */
function mapCharacter(edits: readonly Edit[], offset: number): TextRange {
  const edit = findEdit(edits, offset)
  if (edit && offset < edit.output.end) return edit.input
  const start = edit ? edit.input.end + offset - edit.output.end : offset
  return { start, end: start + 1 }
}

/** `replacements` are sorted by `start`. One that overlaps an earlier one is ignored. */
export function replaceRanges(input: MappedText, replacements: readonly Replacement[]): MappedText {
  if (replacements.length === 0) return input
  const edits: Edit[] = []
  let text = ''
  let inputOffset = 0
  for (const replacement of replacements) {
    if (replacement.start < inputOffset) continue
    text += input.text.slice(inputOffset, replacement.start)
    const output = { start: text.length, end: text.length + replacement.text.length }
    edits.push({ input: replacement, output })
    text += replacement.text
    inputOffset = replacement.end
  }
  return {
    text: text + input.text.slice(inputOffset),
    getSourceRange: ({ start, end }) =>
      input.getSourceRange({
        start: mapCharacter(edits, start).start,
        end: mapCharacter(edits, end - 1).end,
      }),
  }
}

/**
 * Calls `visit` for each match of the global `pattern`, which must not match an empty string.
 * Unlike `matchAll`, it does not copy the pattern, which Hermes would compile again.
 */
export function forEachMatch(
  text: string,
  pattern: RegExp,
  visit: (match: RegExpExecArray, range: TextRange) => void
): void {
  pattern.lastIndex = 0
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    visit(match, { start: match.index, end: pattern.lastIndex })
  }
}

export function replaceMatches(
  input: MappedText,
  pattern: RegExp,
  replacement: string | ((match: RegExpExecArray) => string)
): MappedText {
  const replacements: Replacement[] = []
  forEachMatch(input.text, pattern, (match, { start, end }) => {
    const text = typeof replacement === 'string' ? replacement : replacement(match)
    if (text !== match[0]) replacements.push({ start, end, text })
  })
  return replaceRanges(input, replacements)
}

/** Returns the trimmed parts of `input` between the ascending `offsets`. */
export function splitAtOffsets(input: MappedText, offsets: readonly number[]): MappedText[] {
  return [...offsets, input.text.length].map((end, index) =>
    sliceTrimmed(input, { start: offsets[index - 1] ?? 0, end })
  )
}
