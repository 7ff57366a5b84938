import type { AudioClip } from '@/platform/audioPlayback'

import { estimateSpeechMs } from '../speechTiming'

/** -48 dBFS: below the softest consonant, above MP3's noise in a pause. */
const SILENCE_AMPLITUDE = 0.004
/** Enough to tell sound from silence. Hermes has no JIT compiler, so reading all is slow. */
const SAMPLES_READ_PER_SEC = 4000
const MIN_PAUSE_SEC = 0.12
const MAX_BOUNDARY_ERROR_SEC = 2
/** A pause must be this much longer to be preferred to one that is a second nearer the estimate. */
const PAUSE_SEC_PER_ERROR_SEC = 0.2

export interface TimeSpan {
  startSec: number
  endSec: number
}

type Samples = Pick<AudioClip, 'samples' | 'sampleRate'>

/** Returns the stretches of sound, which pauses of at least `MIN_PAUSE_SEC` separate. */
function findSounds({ samples, sampleRate }: Samples): TimeSpan[] {
  const stride = Math.ceil(sampleRate / SAMPLES_READ_PER_SEC)
  const sounds: TimeSpan[] = []
  let sound: TimeSpan | undefined

  for (let index = 0; index < samples.length; index += stride) {
    if (Math.abs(samples[index] ?? 0) < SILENCE_AMPLITUDE) continue
    const timeSec = index / sampleRate
    if (!sound || timeSec - sound.endSec >= MIN_PAUSE_SEC) {
      sound = { startSec: timeSec, endSec: timeSec }
      sounds.push(sound)
    }
    sound.endSec = Math.min(index + stride, samples.length) / sampleRate
  }
  return sounds
}

/** Returns the pause that best fits a boundary, or an empty span if there is none nearby. */
function selectPause(pauses: readonly TimeSpan[], estimateSec: number): TimeSpan {
  const getErrorSec = ({ startSec, endSec }: TimeSpan): number =>
    Math.abs((startSec + endSec) / 2 - estimateSec)
  const getScore = (pause: TimeSpan): number =>
    pause.endSec - pause.startSec - PAUSE_SEC_PER_ERROR_SEC * getErrorSec(pause)

  const [pause] = pauses
    .filter((candidate) => getErrorSec(candidate) <= MAX_BOUNDARY_ERROR_SEC)
    .sort((first, second) => getScore(second) - getScore(first))
  return pause ?? { startSec: estimateSec, endSec: estimateSec }
}

/**
 * Returns the span of each of `texts` in the clip, without the silence around it, or an empty list
 * if the clip is silent. Neither provider reports timings, so each boundary is estimated from the
 * texts' lengths and moved to a pause. A wrong boundary shifts the highlight and loses no sound.
 */
export function findPhraseSpans(clip: Samples, texts: readonly string[]): TimeSpan[] {
  const sounds = findSounds(clip)
  const endSec = sounds.at(-1)?.endSec
  let startSec = sounds[0]?.startSec
  if (startSec === undefined || endSec === undefined) return []

  const pauses = sounds
    .slice(1)
    .map((sound, index) => ({ startSec: sounds[index]!.endSec, endSec: sound.startSec }))
  const weights = texts.map((text) => estimateSpeechMs(text, 1))
  let remainingWeight = weights.reduce((sum, weight) => sum + weight, 0)
  const spans: TimeSpan[] = []

  for (const weight of weights.slice(0, -1)) {
    const phraseStartSec: number = startSec
    const estimateSec = phraseStartSec + ((endSec - phraseStartSec) * weight) / remainingWeight
    const laterPauses = pauses.filter((pause) => pause.startSec > phraseStartSec)
    const pause = selectPause(laterPauses, estimateSec)
    spans.push({ startSec: phraseStartSec, endSec: pause.startSec })
    startSec = pause.endSec
    remainingWeight -= weight
  }
  return [...spans, { startSec, endSec }]
}
