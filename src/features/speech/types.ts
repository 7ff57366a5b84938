import type { Post } from '@/api/generated'

/** UTF-16 offsets; `end` is exclusive. */
export interface TextRange {
  start: number
  end: number
}

/** One sentence of speech. It always contains a letter or a digit. */
export interface Segment {
  text: string
  /** BCP-47 tag. */
  language: string
  /** Its range in `Post.text`; null for words that are only spoken, such as the sender. */
  range: TextRange | null
}

export interface SpeechScript {
  /** The sender, if included, then the post. Empty if the post has nothing to say. */
  segments: readonly Segment[]
  /** How many leading segments make up the headline reading. */
  headlineSegmentCount: number
}

/** Turns posts into speech text under the reading rules. */
export interface ScriptBuilder {
  buildScript(post: Post, options: { includesSender: boolean }): SpeechScript
  /** Does a short part of the work of `buildScript` in advance. Returns true if none remains. */
  prepareScript(post: Post): boolean
  /** Maps `wordRange` in a segment from `buildScript` to its range in `Post.text`, if displayed. */
  findDisplayedRange(segment: Segment, wordRange: TextRange): TextRange | null
  /** Estimates the speech time at rate 1 without building a script; cheap enough for a queue. */
  estimateDurationSec(post: Post): number
  /** The same for the headline reading. */
  estimateHeadlineSec(post: Post): number
}
