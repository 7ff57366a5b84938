import type { Segment, TextRange } from '@/features/speech/types'

/** `cloudA` is Google Cloud Text-to-Speech; `cloudB` is Azure AI Speech. */
export const CLOUD_ENGINE_IDS = ['cloudA', 'cloudB'] as const
export type CloudEngineId = (typeof CLOUD_ENGINE_IDS)[number]

export const ENGINE_IDS = ['device', ...CLOUD_ENGINE_IDS] as const
export type EngineId = (typeof ENGINE_IDS)[number]

export interface SpeechRequest {
  /** The whole post, so that a resumed post finds its cached audio. */
  segments: readonly Segment[]
  startIndex: number
  /** Text from a protected chat must not reach a cloud voice. */
  requiresDeviceVoice: boolean
  /** The post has an auto-delete time, so its audio is kept in memory only. */
  isEphemeral?: boolean
}

export type SpeechFailure = 'voiceMissing' | 'engineFailed'

/** No method is called during `speak` or after `stop`. */
export interface SpeechListener {
  /** The engine reports that sound has started. */
  onSegmentStart(index: number, engine: EngineId): void
  /** `range` is in the segment's text. */
  onWord(index: number, range: TextRange): void
  /** The sound of the segment has ended. If an engine failed, the same segment can start again. */
  onSegmentEnd(index: number): void
  /** Every segment was spoken. */
  onFinish(): void
  /** `stopAfterSentence` took effect before the last segment. */
  onStopped(nextIndex: number): void
  /** No engine could speak the current segment. */
  onError(failure: SpeechFailure): void
}

/** Where the listener can go from the current position. */
export interface UpcomingSpeech {
  /** What Play would speak; null while speech is running. */
  play: SpeechRequest | null
  next: SpeechRequest | null
  nextChat: SpeechRequest | null
}

export const NO_UPCOMING_SPEECH: UpcomingSpeech = { play: null, next: null, nextChat: null }

/** Speaks with the active voice profile, and with the device voice when that fails. */
export interface Speaker {
  /** Replaces any speech in progress. */
  speak(request: SpeechRequest, listener: SpeechListener): void
  stop(): void
  stopAfterSentence(): void
  /** 0 to 1; stays in effect for later speech. */
  setVolume(volume: number): void
  /** Lets a cloud voice synthesise the opening of each request in advance. */
  prepare(upcoming: UpcomingSpeech): void
}
