import { createStore } from 'zustand/vanilla'

import type { ScriptBuilder } from '@/features/speech/types'
import type { StatsRecorder } from '@/features/stats/types'
import type { EngineId, Speaker, SpeechListener } from '@/features/voices/types'
import type { AccountContext } from '@/services/context'
import type { ReadonlyStore } from '@/utils/store'

import type { Playlist } from './playlist'
import type { WordState } from './types'

export type SpeechDriverDependencies = AccountContext & {
  speaker: Speaker
  scriptBuilder: ScriptBuilder
  stats: StatsRecorder
}

export interface SpeechDriverListener extends Pick<SpeechListener, 'onFinish' | 'onError'> {
  onSegmentStart(): void
  onStopped(): void
}

/** Drives the speaker, and turns its reports into progress, listening time and the spoken word. */
export interface SpeechDriver {
  word: ReadonlyStore<WordState>
  /** The engine that spoke last. */
  getEngine(): EngineId
  isSpeaking(): boolean
  speakTrack(listener: SpeechDriverListener): void
  /** Speaks an interface message, which does not count as listening time. */
  speakMessage(text: string, listener: SpeechDriverListener): void
  stop(): void
}

export function createSpeechDriver(
  dependencies: SpeechDriverDependencies,
  playlist: Playlist
): SpeechDriver {
  const { platform, i18n, speaker, scriptBuilder, stats } = dependencies
  const word = createStore<WordState>(() => ({ range: null }))
  let engine: EngineId = 'device'
  let segmentStartMs: number | null = null
  let isSpeaking = false

  function endSegment(): void {
    if (segmentStartMs === null) return
    const durationMs = platform.clock.getMonotonicMs() - segmentStartMs
    segmentStartMs = null
    word.setState({ range: null })
    stats.addListeningTime(durationMs)
    playlist.updateTrack({ listenedMs: (playlist.getTrack()?.listenedMs ?? 0) + durationMs })
  }

  function endSpeech(notify: () => void): void {
    isSpeaking = false
    endSegment()
    notify()
  }

  function adaptListener(listener: SpeechDriverListener): SpeechListener {
    return {
      onSegmentStart: listener.onSegmentStart,
      onWord: () => undefined,
      onSegmentEnd: endSegment,
      onFinish: () => endSpeech(listener.onFinish),
      onError: (failure) => endSpeech(() => listener.onError(failure)),
      onStopped(nextIndex) {
        playlist.updateTrack({ segmentIndex: nextIndex })
        endSpeech(listener.onStopped)
      },
    }
  }

  return {
    word,
    getEngine: () => engine,
    isSpeaking: () => isSpeaking,
    speakTrack(listener) {
      const track = playlist.getTrack()
      const request = playlist.getSpeechRequest()
      if (!track || !request) return
      isSpeaking = true
      speaker.speak(request, {
        ...adaptListener(listener),
        onSegmentStart(segmentIndex, segmentEngine) {
          endSegment()
          segmentStartMs = platform.clock.getMonotonicMs()
          engine = segmentEngine
          playlist.updateTrack({ segmentIndex })
          playlist.markPlaying()
          listener.onSegmentStart()
        },
        onWord(segmentIndex, range) {
          const segment = track.segments[segmentIndex]
          if (!segment) return
          word.setState({ range: scriptBuilder.findDisplayedRange(segment, range) })
        },
      })
    },
    speakMessage(text, listener) {
      const segments = [{ text, language: i18n.language, range: null }]
      isSpeaking = true
      speaker.speak(
        { segments, startIndex: 0, requiresDeviceVoice: false },
        adaptListener(listener)
      )
    },
    stop() {
      if (isSpeaking) endSpeech(speaker.stop)
    },
  }
}
