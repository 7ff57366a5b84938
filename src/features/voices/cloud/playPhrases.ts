import type { ClipPlayback } from '@/platform/audioPlayback'
import type { Clock } from '@/platform/clock'

import type { Sound, SoundListener } from '../sound'
import { CLAUSE_PAUSE_MS } from '../speechTiming'
import type { CloudSoundFailure } from './CloudError'
import type { ChunkScheduler } from './createChunkScheduler'
import { SYNTHESIS_TIMEOUT_MS } from './createCloudClient'
import type { SpeechAudio } from './decodeSpeech'
import type { Phrase } from './planChunks'
import { playSpan } from './playSpan'

interface Options {
  clock: Clock
  scheduler: ChunkScheduler
  /** The phrases of one segment. */
  phrases: readonly Phrase[]
  volume: number
  listener: SoundListener<CloudSoundFailure>
  onPhraseStart(phrase: Phrase): void
}

/** Plays a segment's phrases in turn, and waits for each one's audio up to the timeout. */
export function playPhrases(options: Options): Sound {
  const { clock, scheduler, phrases, listener } = options
  let { volume } = options
  let playback: ClipPlayback | null = null
  let cancelWait = (): void => {}

  function stop(): void {
    cancelWait()
    playback?.stop()
    playback = null
  }

  function fail(failure: CloudSoundFailure): void {
    stop()
    listener.onError(failure)
  }

  function playPhrase(phrase: Phrase, { clip, spans }: SpeechAudio): void {
    const nextPhrase = phrases[phrases.indexOf(phrase) + 1]
    cancelWait()
    options.onPhraseStart(phrase)
    playback = playSpan(clock, clip, spans[phrase.indexInChunk]!, volume, {
      onFinish() {
        playback = null
        if (!nextPhrase) return listener.onFinish()
        const pauseMs = CLAUSE_PAUSE_MS / phrase.chunk.rate
        cancelWait = clock.setTimer(() => waitForAudio(nextPhrase), pauseMs)
      },
      onError: () => fail('playbackFailed'),
    })
    if (!playback) fail('playbackFailed')
    else if (phrase === phrases[0]) listener.onStart()
  }

  function waitForAudio(phrase: Phrase): void {
    let isWaiting = true
    const cancelTimeout = clock.setTimer(() => fail('timeout'), SYNTHESIS_TIMEOUT_MS)
    const unsubscribe = scheduler.changes.subscribe(checkAudio)
    cancelWait = () => {
      isWaiting = false
      cancelTimeout()
      unsubscribe()
    }

    function checkAudio(): void {
      if (!isWaiting) return
      const audio = scheduler.getAudio(phrase.chunk)
      const failure = scheduler.findFailure(phrase.chunk)
      if (audio) playPhrase(phrase, audio)
      else if (failure) fail(failure)
      else if (scheduler.isRateLimited(phrase.chunk)) fail('rateLimited')
    }
    queueMicrotask(checkAudio)
  }

  if (phrases[0]) waitForAudio(phrases[0])

  return {
    stop,
    setVolume(newVolume) {
      volume = newVolume
      playback?.setVolume(volume)
    },
  }
}
