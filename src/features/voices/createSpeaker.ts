import type { Segment } from '@/features/speech/types'
import type { AccountContext } from '@/services/context'

import { buildUtterance } from './device/buildUtterance'
import { speakUtterance } from './device/speakUtterance'
import type { Profiles } from './loadProfiles'
import type { Sound, SoundListener } from './sound'
import { POST_PAUSE_MS, SENTENCE_PAUSE_MS } from './speechTiming'
import type { EngineId, Speaker, SpeechListener, SpeechRequest } from './types'
import type { VoiceCatalog } from './loadVoiceCatalog'

interface Speech {
  request: SpeechRequest
  listener: SpeechListener
  segmentIndex: number
  /** The current sentence, or the pause before it. */
  sound: Sound | null
  isAudible: boolean
  stopsAfterSentence: boolean
}

type Dependencies = AccountContext & { profiles: Profiles; voiceCatalog: VoiceCatalog }

export function createSpeaker(dependencies: Dependencies): Speaker {
  const { platform, profiles, voiceCatalog } = dependencies
  const { clock } = platform
  let current: Speech | null = null
  let volume = 1
  let postPauseEndMs = 0

  function scalePause(pauseMs: number): number {
    return pauseMs / profiles.getActive().rate
  }

  function stop(): void {
    current?.sound?.stop()
    current = null
  }

  /** Starts the current segment after `pauseMs`, and never synchronously. */
  function scheduleSegment(speech: Speech, pauseMs: number): void {
    speech.sound?.stop()
    if (pauseMs > 0) {
      speech.sound = { stop: clock.setTimer(() => startSegment(speech), pauseMs) }
      return
    }
    const pause = { stop: () => (speech.sound = null) }
    speech.sound = pause
    queueMicrotask(() => speech.sound === pause && startSegment(speech))
  }

  function startSegment(speech: Speech): void {
    const segment = speech.request.segments[speech.segmentIndex]
    if (!segment) {
      current = null
      postPauseEndMs = clock.getMonotonicMs() + scalePause(POST_PAUSE_MS)
      speech.listener.onFinish()
    } else if (speech.stopsAfterSentence) {
      current = null
      speech.listener.onStopped(speech.segmentIndex)
    } else {
      speakOnDevice(speech, segment)
    }
  }

  /** Returns false if the listener stopped or replaced the speech in response. */
  function reportSilence(speech: Speech): boolean {
    if (speech.isAudible) {
      speech.isAudible = false
      speech.listener.onSegmentEnd(speech.segmentIndex)
    }
    return current === speech
  }

  function followSound(speech: Speech, engine: EngineId): Omit<SoundListener, 'onError'> {
    return {
      onStart() {
        speech.isAudible = true
        speech.listener.onSegmentStart(speech.segmentIndex, engine)
      },
      onWord: (start, end) => speech.listener.onWord(speech.segmentIndex, { start, end }),
      onFinish() {
        if (!reportSilence(speech)) return
        speech.segmentIndex++
        const hasEnded = speech.segmentIndex === speech.request.segments.length
        if (hasEnded || speech.stopsAfterSentence) startSegment(speech)
        else scheduleSegment(speech, scalePause(SENTENCE_PAUSE_MS))
      },
    }
  }

  function speakOnDevice(speech: Speech, segment: Segment): void {
    const voices = voiceCatalog.state.getState().device
    const utterance = buildUtterance(segment, voices, profiles.getActive(), volume)
    speech.sound = speakUtterance(platform, utterance, {
      ...followSound(speech, 'device'),
      onError() {
        if (!reportSilence(speech)) return
        current = null
        speech.listener.onError()
      },
    })
  }

  function restartSentence(): void {
    const speech = current
    speech?.sound?.stop()
    if (speech && reportSilence(speech)) scheduleSegment(speech, 0)
  }

  dependencies.onClose(profiles.onVoiceChange(restartSentence))
  dependencies.onClose(stop)

  return {
    speak(request, listener) {
      stop()
      current = {
        request,
        listener,
        segmentIndex: request.startIndex,
        sound: null,
        isAudible: false,
        stopsAfterSentence: false,
      }
      scheduleSegment(current, postPauseEndMs - clock.getMonotonicMs())
      postPauseEndMs = 0
    },
    stop,
    stopAfterSentence() {
      if (!current) return
      current.stopsAfterSentence = true
      if (!current.isAudible) scheduleSegment(current, 0)
    },
    setVolume(newVolume) {
      volume = newVolume
      current?.sound?.setVolume?.(volume)
    },
    prepare() {},
  }
}
