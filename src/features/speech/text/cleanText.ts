import type { TextEntity } from '@/api/generated'

import { mergeLinkRuns, replaceLinks } from './links'
import {
  createMappedText,
  replaceMatches,
  replaceRanges,
  type MappedText,
  type Replacement,
} from './mappedText'
import { PLACEHOLDERS } from './placeholders'
import { unstyleText } from './styledText'

/** Control and private-use characters, unpaired surrogates, and blanks that `\s` does not match. */
const BLANK = /[^\P{Cc}\n]|[\p{Co}\p{Cs}\u115F\u1160\u2800\u3164\uFFA0\uFFFC\uFFFD]/gu
/** Soft hyphens, zero-width spaces, direction marks, Arabic tatweel and strike-through overlays. */
const INVISIBLE =
  /[\u0332-\u0338]|[\u00AD\u061C\u0640\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g

const PICTOGRAPH = [
  '[#*]\\uFE0F?\\u20E3',
  // Without a variation selector, these three are text with a meaning.
  '[©®™]\\uFE0F',
  '(?![©®™])\\p{Extended_Pictographic}',
  // The tags of subdivision flags.
  '[\\u{E0020}-\\u{E007F}]',
  // Shapes, stars, dingbats, flags and skin tones, but not the musical sharp and flat.
  '[\\u2500-\\u266C\\u2670-\\u27BF\\u2B00-\\u2BFF\\u{1F000}-\\u{1FAFF}]',
].join('|')
const EMOJI = new RegExp(`(?:${PICTOGRAPH})(?:\\u200D|\\uFE0E|\\uFE0F)*`, 'gu')
/** What a keycap leaves around its digit, and joiners that follow no letter. */
const EMOJI_REMAINDER = new RegExp(
  String.raw`[\uFE00-\uFE0F]|\u20E3|[\u200C\u200D](?<![\p{L}\p{M}].)`,
  'gu'
)
/** Rules such as `-----`, and Markdown emphasis that was never rendered. */
const DECORATION = /[-–—―_=*~•·#+]{3,}|(?<!\d)\*\*|__|~~|`/g
const EXTRA_SPACE = /[^\S\n]{2,}|[^\S\n ]/g
const SPACE_BEFORE_PUNCTUATION = /(?<=[^\s.]) (?=[,.](?:$|\s(?!\.)))/g

/** Channels also use a `pre` entity to frame ordinary prose, which has none of these. */
const CODE_SYNTAX = /[{}=\\`]|\w\(|<\/|;$|^ *[$#>] |\s--?[a-z]|\w_\w/m

function getEntityReplacement({ type }: TextEntity, entityText: string): string | null {
  if (type === 'url') return PLACEHOLDERS.link
  if (type === 'spoiler') return PLACEHOLDERS.spoiler
  if (type === 'pre' && CODE_SYNTAX.test(entityText)) return PLACEHOLDERS.codeBlock
  return null
}

function listEntityReplacements(text: string, entities: readonly TextEntity[]): Replacement[] {
  return entities
    .flatMap((entity) => {
      const start = Math.max(0, entity.offset)
      const end = Math.min(text.length, entity.offset + entity.length)
      const replacement = getEntityReplacement(entity, text.slice(start, end))
      return replacement && start < end ? [{ start, end, text: replacement }] : []
    })
    .sort((first, second) => first.start - second.start || second.end - first.end)
}

/**
 * Removes what an engine must not receive, and replaces links, code blocks and spoilers with
 * placeholders. Line breaks stay.
 */
export function cleanText(text: string, entities: readonly TextEntity[] = []): MappedText {
  // The length is unchanged, so the offsets of `entities` still apply.
  const source = text.replace(BLANK, (character) => ' '.repeat(character.length))
  let result = replaceRanges(createMappedText(source), listEntityReplacements(source, entities))
  result = replaceMatches(result, INVISIBLE, '')
  result = unstyleText(result)
  result = replaceMatches(result, EMOJI, ' ')
  result = replaceMatches(result, EMOJI_REMAINDER, '')
  result = replaceLinks(result)
  result = replaceMatches(result, DECORATION, ' ')
  result = replaceMatches(result, EXTRA_SPACE, ' ')
  result = replaceMatches(result, SPACE_BEFORE_PUNCTUATION, '')
  return mergeLinkRuns(result)
}
