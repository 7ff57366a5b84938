import type { Segment } from '@/features/speech/types'
import type { AccountContext } from '@/services/context'

import type { CloudSoundFailure } from './cloud/CloudError'
import type { CloudVoice } from './cloud/createCloudVoice'
import type { VoiceNotices } from './createVoiceNotices'
import { buildUtterance } from './device/buildUtterance'
import { findSubstituteLanguage } from './device/findSubstituteLanguage'
import { speakUtterance } from './device/speakUtterance'
import type { VoiceSettings } from './loadVoiceSettings'
import type { Sound, SoundListener } from './sound'
import { POST_PAUSE_MS, SENTENCE_PAUSE_MS } from './speechTiming'
import type { EngineId, Speaker, SpeechFailure, SpeechListener, SpeechRequest } from './types'
import { hasVoiceFor } from './voice'

interface Speech {
  /** `startIndex` advances to the current segment. */
  request: SpeechRequest
  listener: SpeechListener
  /** The current sentence, or the pause before it. */
  sound: Sound | null
  isAudible: boolean
  /** Holds for the rest of the post, so that the voice does not change back and forth. */
  hasFallenBack: boolean
  stopsAfterSentence: boolean
}

type Dependencies = AccountContext &
  VoiceSettings & { cloudVoice: CloudVoice; voiceNotices: VoiceNotices }

export function createSpeaker(dependencies: Dependencies): Speaker {
  const { platform, profiles, voiceCatalog, cloudVoice, voiceNotices } = dependencies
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
    cloudVoice.expectSpeech(null, 0)
  }

  function fallBack(speech: Speech, failure: CloudSoundFailure): void {
    const { engine } = profiles.getActive()
    speech.hasFallenBack = true
    if (engine === 'device' || failure === 'playbackFailed') return
    voiceNotices.raise({ type: 'fallback', engine, failure })
  }

  /** Starts with the profile's engine, unless it is known to be unable to finish the post. */
  function beginSpeech(speech: Speech, pauseMs: number): void {
    const failure = cloudVoice.findFailure(speech.request)
    speech.hasFallenBack = false
    if (failure) fallBack(speech, failure)
    scheduleSegment(speech, pauseMs)
  }

  /** Starts the current segment after `pauseMs`, and never synchronously. */
  function scheduleSegment(speech: Speech, pauseMs: number): void {
    speech.sound?.stop()
    cloudVoice.expectSpeech(speech.hasFallenBack ? null : speech.request, pauseMs)
    if (pauseMs > 0) {
      speech.sound = { stop: clock.setTimer(() => startSegment(speech), pauseMs) }
      return
    }
    const pause = { stop: () => (speech.sound = null) }
    speech.sound = pause
    queueMicrotask(() => speech.sound === pause && startSegment(speech))
  }

  function startSegment(speech: Speech): void {
    const { segments, startIndex } = speech.request
    const segment = segments[startIndex]
    if (!segment) {
      stop()
      postPauseEndMs = clock.getMonotonicMs() + scalePause(POST_PAUSE_MS)
      speech.listener.onFinish()
    } else if (speech.stopsAfterSentence) {
      stop()
      speech.listener.onStopped(startIndex)
    } else {
      speech.sound = speakInCloud(speech) ?? speakOnDevice(speech, segment)
    }
  }

  /** Returns false if the listener stopped or replaced the speech in response. */
  function reportSilence(speech: Speech): boolean {
    if (speech.isAudible) {
      speech.isAudible = false
      speech.listener.onSegmentEnd(speech.request.startIndex)
    }
    return current === speech
  }

  function advanceSegment(speech: Speech): void {
    const startIndex = speech.request.startIndex + 1
    speech.request = { ...speech.request, startIndex }
    const isFinished = startIndex === speech.request.segments.length
    if (isFinished || speech.stopsAfterSentence) startSegment(speech)
    else scheduleSegment(speech, scalePause(SENTENCE_PAUSE_MS))
  }

  function reportError(speech: Speech, failure: SpeechFailure): void {
    stop()
    speech.listener.onError(failure)
  }

  function createSoundListener(speech: Speech, engine: EngineId): Omit<SoundListener, 'onError'> {
    const { startIndex } = speech.request
    return {
      onStart() {
        speech.isAudible = true
        if (engine !== 'device') voiceNotices.reportRecovery()
        speech.listener.onSegmentStart(startIndex, engine)
      },
      onWord: (start, end) => speech.listener.onWord(startIndex, { start, end }),
      onFinish() {
        if (reportSilence(speech)) advanceSegment(speech)
      },
    }
  }

  function speakInCloud(speech: Speech): Sound | null {
    if (speech.hasFallenBack) return null
    return cloudVoice.speakSegment(speech.request, volume, {
      ...createSoundListener(speech, profiles.getActive().engine),
      onError(failure) {
        if (!reportSilence(speech)) return
        fallBack(speech, failure)
        scheduleSegment(speech, 0)
      },
    })
  }

  function speakOnDevice(speech: Speech, segment: Segment): Sound {
    const { language } = segment
    const voices = voiceCatalog.state.getState().device
    const isVoiceMissing = voices.length > 0 && !hasVoiceFor(voices, language)
    // The engine is still asked: it can have a voice that it does not list.
    if (isVoiceMissing) voiceNotices.raise({ type: 'deviceVoiceMissing', language })
    return speakUtterance(platform, buildUtterance(segment, voices, profiles.getActive(), volume), {
      ...createSoundListener(speech, 'device'),
      onError() {
        if (!reportSilence(speech)) return
        if (isVoiceMissing) handleMissingVoice(speech, segment)
        else reportError(speech, 'engineFailed')
      },
    })
  }

  /** Only added words, such as the sender, may be omitted: a finished post counts as heard. */
  function handleMissingVoice(speech: Speech, segment: Segment): void {
    const voices = voiceCatalog.state.getState().device
    const language = findSubstituteLanguage(segment.text, voices, profiles.getActive().language)
    const isAddedToText = !segment.range && speech.request.segments.some(({ range }) => range)
    if (language) speech.sound = speakOnDevice(speech, { ...segment, language })
    else if (isAddedToText) advanceSegment(speech)
    else reportError(speech, 'voiceMissing')
  }

  function restartSentence(): void {
    const speech = current
    speech?.sound?.stop()
    if (speech && reportSilence(speech)) beginSpeech(speech, 0)
  }

  dependencies.onClose(profiles.onVoiceChange(restartSentence))
  dependencies.onClose(stop)

  return {
    speak(request, listener) {
      stop()
      current = {
        request,
        listener,
        sound: null,
        isAudible: false,
        hasFallenBack: false,
        stopsAfterSentence: false,
      }
      beginSpeech(current, Math.max(0, postPauseEndMs - clock.getMonotonicMs()))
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
    prepare: cloudVoice.prepare,
  }
}
