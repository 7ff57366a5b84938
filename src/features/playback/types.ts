import type { Post } from '@/api/generated'
import type { PostId } from '@/features/posts/types'
import type { Segment, TextRange } from '@/features/speech/types'
import type { Subscribable } from '@/utils/emitter'
import type { ReadonlyStore } from '@/utils/store'

/**
 * - `idle`: the app holds no media session. A post can be loaded.
 * - `preparing`: speech was requested and the engine has not reported sound yet.
 * - `waiting`: the queue is empty and the next new post will be spoken when it arrives.
 */
export type PlayerStatus = 'idle' | 'preparing' | 'playing' | 'paused' | 'waiting'

/** Why the last request to speak failed. */
export type PlayerError = 'focusRefused' | 'speechFailed'

export interface PlaylistState {
  /** The loaded post. */
  post: Post | null
  /** The whole script of `post`. */
  segments: readonly Segment[]
  /** How many leading segments will be spoken; fewer than all for a headline. */
  spokenSegmentCount: number
  segmentIndex: number
  /** Whether `post` comes from outside the queue: it is heard, skipped or excluded. */
  isReplay: boolean
  /** The post at which the play order starts; null starts it at the first source. */
  anchor: PostId | null
  /** How many posts of the anchor's chat have finished since playback entered that chat. */
  finishedCount: number
}

export interface PlayerState extends PlaylistState {
  status: PlayerStatus
  /** Whether a transient loss of audio focus caused the silence, so that focus gain resumes. */
  isInterrupted: boolean
  error: PlayerError | null
}

export interface WordState {
  /** The word being spoken, in `Post.text`. */
  range: TextRange | null
}

/** `playRequested` is the user's Play, not an automatic resumption. */
export type PlayerEvent = 'playRequested' | 'postHeard'

export interface Player {
  state: ReadonlyStore<PlayerState>
  /** Separate from `state`, because it changes several times a second. */
  word: ReadonlyStore<WordState>
  /** Synchronous: a listener that pauses on `postHeard` keeps the next post silent. */
  events: Subscribable<PlayerEvent>
  play(): void
  pause(): void
  toggle(): void
  /** Pauses and gives up the media session. */
  stop(): void
  next(): void
  previous(): void
  skipChannel(): void
  /** Speaks a queued, excluded or already heard post now, then continues with the queue. */
  playPost(post: Post): void
  /** Marks a queued post as skipped, whether or not it is loaded. */
  skipPost(post: Post): void
  playFromSegment(segmentIndex: number): void
  /** Speaks all of the loaded post although Headlines is on. */
  playFullPost(): void
  /**
   * Pauses when the current sentence ends, or at once if none is sounding. Returns a function that
   * withdraws the request.
   */
  pauseAfterSentence(): () => void
  /** Pauses until `resumeAfterInterruption`. */
  interrupt(): void
  /**
   * Silences the post until `resumeAfterInterruption`, while the button still offers Pause.
   * TalkBack causes this each time it reads a control, including that button.
   */
  holdSpeech(): void
  resumeAfterInterruption(): void
  dismissError(): void
}

/** Whether speech is sounding or about to, so that the transport button offers Pause. */
export function isSpeechActive(status: PlayerStatus): boolean {
  return status === 'preparing' || status === 'playing'
}

/** Whether Headlines leaves part of the loaded post unspoken. */
export function isHeadline({ segments, spokenSegmentCount }: PlaylistState): boolean {
  return spokenSegmentCount < segments.length
}
