import type { Segment } from '@/features/speech/types'
import type { AccountContext } from '@/services/context'
import { SECOND_MS } from '@/utils/duration'

import type { VoiceSettings } from '../loadVoiceSettings'
import type { Sound, SoundListener } from '../sound'
import { estimateSpeechMs } from '../speechTiming'
import { NO_UPCOMING_SPEECH, type SpeechRequest, type UpcomingSpeech } from '../types'
import type { CloudFailure, CloudSoundFailure } from './CloudError'
import { createChunkScheduler, type ChunkDemand } from './createChunkScheduler'
import { SYNTHESIS_TIMEOUT_MS, type CloudClient } from './createCloudClient'
import { createCloudHealth } from './createCloudHealth'
import type { AudioCache } from './loadAudioCache'
import { planChunks, type Phrase } from './planChunks'
import { playPhrases } from './playPhrases'

/** A request ends within the timeout, so an earlier one would only risk unheard characters. */
const LOOKAHEAD_MS = SYNTHESIS_TIMEOUT_MS
/** The less likely the listener is to need an opening, the more of the rate limit it leaves. */
const RESERVE_COUNTS: Record<keyof UpcomingSpeech, number> = { play: 0, next: 1, nextChat: 4 }
const OPENING_ORDER = ['play', 'next', 'nextChat'] as const

/** The part of a post that remains to be spoken by the cloud voice. */
interface RemainingSpeech {
  phrases: readonly Phrase[]
  /** The monotonic time at which the first of `phrases` starts. */
  startMs: number
}

/** Speaks with the active profile's provider, and decides which audio to have ready. */
export interface CloudVoice {
  /** Returns the reason why some part of `request` cannot be loaded at present, if there is one. */
  findFailure(request: SpeechRequest): CloudFailure | null
  /** Announces the speech that starts after `delayMs`, or null if it needs no cloud audio. */
  expectSpeech(request: SpeechRequest | null, delayMs: number): void
  /** Speaks the segment at `startIndex`. Returns null if the provider lacks its language. */
  speakSegment(
    request: SpeechRequest,
    volume: number,
    listener: SoundListener<CloudSoundFailure>
  ): Sound | null
  prepare(upcoming: UpcomingSpeech): void
}

export function createCloudVoice(
  context: AccountContext & VoiceSettings & { cloudClient: CloudClient; cache: AudioCache }
): CloudVoice {
  const { profiles, voiceCatalog } = context
  const { clock } = context.platform
  const health = createCloudHealth(context)
  const scheduler = createChunkScheduler({ ...context, health })
  let plans = new WeakMap<readonly Segment[], Phrase[]>()
  let upcoming = NO_UPCOMING_SPEECH
  let remainingSpeech: RemainingSpeech = { phrases: [], startMs: 0 }
  let isUpdatePending = false
  let isClosed = false

  /** Returns the phrases from `startIndex` on. This is the only way for text to reach a provider. */
  function listPhrases(request: SpeechRequest | null): Phrase[] {
    const profile = profiles.getActive()
    const { engine } = profile
    if (!request || request.requiresDeviceVoice || engine === 'device') return []
    const plan =
      plans.get(request.segments) ??
      planChunks(request, { ...profile, engine }, voiceCatalog.state.getState()[engine])
    plans.set(request.segments, plan)
    return plan.filter(({ segmentIndex }) => segmentIndex >= request.startIndex)
  }

  function getDurationMs({ chunk, indexInChunk, text }: Phrase): number {
    const span = scheduler.getAudio(chunk)?.spans[indexInChunk]
    return span ? (span.endSec - span.startSec) * SECOND_MS : estimateSpeechMs(text, chunk.rate)
  }

  function listDemands({ phrases, startMs }: RemainingSpeech, reserveCount: number): ChunkDemand[] {
    const demands: ChunkDemand[] = []
    let loadAtMs = startMs - LOOKAHEAD_MS
    for (const phrase of phrases) {
      const { chunk } = phrase
      if (demands.at(-1)?.chunk !== chunk) demands.push({ chunk, loadAtMs, reserveCount })
      loadAtMs += getDurationMs(phrase)
    }
    return demands
  }

  function listOpeningDemands(): ChunkDemand[] {
    const nowMs = clock.getMonotonicMs()
    return OPENING_ORDER.flatMap((name) =>
      listDemands({ phrases: listPhrases(upcoming[name]), startMs: nowMs }, RESERVE_COUNTS[name])
    ).filter(({ loadAtMs }) => loadAtMs <= nowMs)
  }

  function updateDemands(): void {
    isUpdatePending = false
    if (isClosed) return
    health.probeIfDue()
    scheduler.setDemands([...listDemands(remainingSpeech, 0), ...listOpeningDemands()])
  }

  /** Deferred, because the player stops, speaks and prepares in one synchronous run. */
  function requestUpdate(): void {
    if (!isUpdatePending) queueMicrotask(updateDemands)
    isUpdatePending = true
  }

  function setRemainingSpeech(phrases: readonly Phrase[], delayMs: number): void {
    remainingSpeech = { phrases, startMs: clock.getMonotonicMs() + delayMs }
    requestUpdate()
  }

  function discardPlans(): void {
    plans = new WeakMap()
    requestUpdate()
  }

  context.onClose(profiles.onVoiceChange(discardPlans))
  context.onClose(() => (isClosed = true))

  return {
    findFailure: (request) =>
      listPhrases(request)
        .map(({ chunk }) => scheduler.findFailure(chunk))
        .find((failure) => failure !== null) ?? null,
    expectSpeech: (request, delayMs) => setRemainingSpeech(listPhrases(request), delayMs),
    speakSegment(request, volume, listener) {
      const remaining = listPhrases(request)
      const phrases = remaining.filter(({ segmentIndex }) => segmentIndex === request.startIndex)
      if (phrases.length === 0) return null
      const onPhraseStart = (phrase: Phrase): void =>
        setRemainingSpeech(remaining.slice(remaining.indexOf(phrase)), 0)
      return playPhrases({ clock, scheduler, phrases, volume, listener, onPhraseStart })
    },
    prepare(newUpcoming) {
      upcoming = newUpcoming
      requestUpdate()
    },
  }
}
