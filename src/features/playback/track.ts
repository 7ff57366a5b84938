import type { Post } from '@/api/generated'
import type { Segment, SpeechScript } from '@/features/speech/types'

import type { PlaylistState } from './types'

/** A post with its script and the progress of its playback. */
export interface Track extends SpeechScript {
  post: Post
  includesSender: boolean
  isReplay: boolean
  /** Whether the user asked for all of the post although Headlines is on. */
  isFullPost: boolean
  segmentIndex: number
  listenedMs: number
}

/** A track that has already passed its headline is spoken to its end. */
export function getSpokenSegmentCount(track: Track, isHeadlinesOnly: boolean): number {
  const isHeadline =
    isHeadlinesOnly && !track.isFullPost && track.segmentIndex < track.headlineSegmentCount
  return isHeadline ? track.headlineSegmentCount : track.segments.length
}

/**
 * Returns the offset in `Post.text` of the current sentence, or null before the first one.
 * Unlike an index, it stays valid when the sender or a footer enters or leaves the script.
 */
export function getTextOffset({ segments, segmentIndex }: Track): number | null {
  for (let index = segmentIndex; index >= 0; index -= 1) {
    const range = segments[index]?.range
    if (range) return range.start
  }
  return null
}

/** Returns the index of the segment at `textOffset`, or 0 if the text ends before it. */
export function findSegmentIndex(segments: readonly Segment[], textOffset: number | null): number {
  if (textOffset === null) return 0
  return Math.max(
    0,
    segments.findIndex(({ range }) => range !== null && range.end > textOffset)
  )
}

/** Finds the current sentence of `track` in `segments`, a rebuilt script of the same post. */
export function remapSegmentIndex(track: Track, segments: readonly Segment[]): number {
  const text = track.segments[track.segmentIndex]?.text
  if (segments[track.segmentIndex]?.text === text) return track.segmentIndex
  const movedIndex = segments.findIndex((segment) => segment.text === text)
  return movedIndex === -1 ? findSegmentIndex(segments, getTextOffset(track)) : movedIndex
}

/** Returns the share of the text of `segments` that precedes `segmentIndex`, from 0 to 1. */
export function getTextShareBefore(segments: readonly Segment[], segmentIndex: number): number {
  const totalLength = sumTextLengths(segments)
  return totalLength === 0 ? 0 : sumTextLengths(segments.slice(0, segmentIndex)) / totalLength
}

function sumTextLengths(segments: readonly Segment[]): number {
  return segments.reduce((length, segment) => length + segment.text.length, 0)
}

/** Returns how much of what will be spoken of the loaded post has been, from 0 to 1. */
export function getPostProgress(state: PlaylistState): number {
  return getTextShareBefore(state.segments.slice(0, state.spokenSegmentCount), state.segmentIndex)
}
