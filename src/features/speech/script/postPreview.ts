import type { Post } from '@/api/generated'

import { getSpokenWords } from '../language/spokenWords'
import { cleanText } from '../text/cleanText'
import { replaceMatches } from '../text/mappedText'
import { expandPlaceholders } from './lineSpeech'

const PREVIEW_SOURCE_LENGTH = 240
/** A line after the first that holds only a link placeholder. */
const LINK_LINE = /\n *\uE000 *$/gm

/** Returns the opening of a post on one line, with its spoilers hidden. It can be empty. */
export function getPostPreview(
  post: Post,
  language: string,
  maxSourceLength = PREVIEW_SOURCE_LENGTH
): string {
  const cleanOpening = cleanText(post.text.slice(0, maxSourceLength), post.entities)
  const opening = replaceMatches(cleanOpening, LINK_LINE, '')
  const text = expandPlaceholders(opening, language).text.replace(/\s+/g, ' ').trim()
  const label = post.media && post.media !== 'other' && getSpokenWords(language).words[post.media]
  return [label, text || post.fileName].filter(Boolean).join(' · ')
}
