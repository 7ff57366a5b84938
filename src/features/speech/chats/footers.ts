import { z } from 'zod'

import type { Post } from '@/api/generated'

import { hashWording } from '../text/hash'
import { hasLink, joinLines } from '../text/lines'
import type { MappedText } from '../text/mappedText'
import { countWords, hasLetterOrDigit } from '../text/words'

/** It holds hashes only, so no text outlives its post. They ignore links, which can vary. */
export const footerModelSchema = z.object({
  /** The latest posts of more than one line, oldest first. */
  recentPosts: z.array(z.object({ textHash: z.number(), lineHashes: z.array(z.number()) })),
  /** Least recently seen first. */
  footerHashes: z.array(z.number()),
})

export type FooterModel = z.infer<typeof footerModelSchema>

export const EMPTY_FOOTER_MODEL: FooterModel = { recentPosts: [], footerHashes: [] }

const MAX_FOOTER_LINE_COUNT = 8
const MAX_RECENT_POST_COUNT = 40
const MAX_FOOTER_COUNT = 60
const MIN_OCCURRENCE_COUNT = 3
/** News repeats too ("No one was hurt"), so a line without a link must close many posts. */
const MIN_UNLINKED_SHARE = 0.25
/** After a shorter text ("Line 4"), a repeated line without a link is the news itself. */
const MIN_BODY_WORD_COUNT = 4

const TAG = /[#@]\S+/g
const BODY_SAMPLE_LENGTH = 200

function isTagLine({ text }: MappedText): boolean {
  return !hasLetterOrDigit(text.replace(TAG, ''))
}

export function learnFooters(
  model: FooterModel,
  post: Post,
  lines: readonly MappedText[]
): FooterModel {
  const closingLines = lines.slice(1).slice(-MAX_FOOTER_LINE_COUNT).reverse()
  if (closingLines.length === 0) return model
  const textHash = hashWording(joinLines(lines))
  // A post that is published again says nothing about how other posts end.
  if (model.recentPosts.some((recentPost) => recentPost.textHash === textHash)) return model

  const lineHashes = closingLines.map((line) => hashWording(line.text))
  const recentPosts = [...model.recentPosts, { textHash, lineHashes }].slice(-MAX_RECENT_POST_COUNT)
  const footerHashes = new Set(model.footerHashes)
  for (const line of closingLines) {
    const hash = hashWording(line.text)
    const count = recentPosts.filter((recentPost) => recentPost.lineHashes.includes(hash)).length
    const isFooter =
      footerHashes.delete(hash) ||
      (count >= MIN_OCCURRENCE_COUNT &&
        (count >= recentPosts.length * MIN_UNLINKED_SHARE || hasLink(post, line)))
    if (isFooter) footerHashes.add(hash)
    // A repeated line above news is a heading. Hashtags that vary can follow a footer.
    else if (!isTagLine(line)) break
  }
  return { recentPosts, footerHashes: [...footerHashes].slice(-MAX_FOOTER_COUNT) }
}

/** Returns `lines` without the footers that `model` has learned. */
export function omitFooters(
  model: FooterModel,
  post: Post,
  lines: readonly MappedText[]
): readonly MappedText[] {
  if (model.footerHashes.length === 0) return lines
  const footerLines = lines
    .slice(-MAX_FOOTER_LINE_COUNT)
    .filter((line) => model.footerHashes.includes(hashWording(line.text)))
  if (footerLines.length === 0) return lines

  const bodyLines = lines.filter((line) => !footerLines.includes(line))
  if (countWords(joinLines(bodyLines).slice(0, BODY_SAMPLE_LENGTH)) >= MIN_BODY_WORD_COUNT) {
    return bodyLines
  }
  // A post that is only a link is still read as "link".
  if (lines.every(isTagLine)) return lines
  return lines.filter((line) => !(footerLines.includes(line) && hasLink(post, line)))
}
