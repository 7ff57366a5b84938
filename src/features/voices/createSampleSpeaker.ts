import { createStore } from 'zustand/vanilla'

import type { AccountContext } from '@/services/context'
import type { ReadonlyStore } from '@/utils/store'

import type { CloudSoundFailure } from './cloud/CloudError'
import type { CloudClient } from './cloud/createCloudClient'
import { speakCloudSample } from './cloud/speakCloudSample'
import { buildUtterance } from './device/buildUtterance'
import { speakUtterance } from './device/speakUtterance'
import type { VoiceSettings } from './loadVoiceSettings'
import type { Sound } from './sound'
import { selectVoice } from './voice'
import type { VoiceOptions } from './voiceProfile'

export interface Sample {
  text: string
  /** Defaults to the profile's language. */
  language?: string
  /** Defaults to the active profile. */
  profile?: VoiceOptions
}

export type SampleFailure = CloudSoundFailure | 'audioBusy'
export type SampleOutcome = 'finished' | 'stopped' | SampleFailure

/** The player owns the media session, so a sample acquires it through the player. */
export interface SampleAudioSession {
  /** Pauses the player and activates the media session. Resolves to false if the system refuses. */
  acquire(): Promise<boolean>
  release(): void
}

interface SampleState {
  status: 'idle' | 'preparing' | 'speaking'
}

/** Speaks the short phrases of Test buttons. It never falls back, so a failure is noticed. */
export interface SampleSpeaker {
  state: ReadonlyStore<SampleState>
  /** Replaces any sample in progress. Never rejects. */
  speak(sample: Sample): Promise<SampleOutcome>
  stop(): void
  setAudioSession(session: SampleAudioSession): void
}

interface ActiveSample {
  sound: Sound | null
  resolve(outcome: SampleOutcome): void
}

type Dependencies = AccountContext & VoiceSettings & { cloudClient: CloudClient }

export function createSampleSpeaker(dependencies: Dependencies): SampleSpeaker {
  const { platform, profiles, voiceCatalog } = dependencies
  const state = createStore<SampleState>(() => ({ status: 'idle' }))
  let audioSession: SampleAudioSession | null = null
  let current: ActiveSample | null = null

  function finishSample(outcome: SampleOutcome): void {
    if (!current) return
    const { sound, resolve } = current
    current = null
    sound?.stop()
    audioSession?.release()
    state.setState({ status: 'idle' })
    resolve(outcome)
  }

  function startSound(sample: Sample): Sound {
    const { text, profile = profiles.getActive(), language = profile.language } = sample
    const { engine, rate, pitch } = profile
    const voices = voiceCatalog.state.getState()
    const listener = {
      onStart: () => state.setState({ status: 'speaking' }),
      onWord: () => {},
      onFinish: () => finishSample('finished'),
      onError: finishSample,
    }

    // As with a post, the device speaks a language that the provider lacks.
    const voice = selectVoice(voices[engine], profile, language)
    if (engine !== 'device' && voice) {
      return speakCloudSample(dependencies, engine, { text, voice, rate, pitch }, listener)
    }
    const utterance = buildUtterance({ text, language }, voices.device, profile, 1)
    return speakUtterance(platform, utterance, {
      ...listener,
      onError: () => finishSample('playbackFailed'),
    })
  }

  async function startSample(sample: Sample, activeSample: ActiveSample): Promise<void> {
    const isGranted = await audioSession?.acquire().catch(() => false)
    if (current !== activeSample) return
    if (isGranted) activeSample.sound = startSound(sample)
    else finishSample('audioBusy')
  }

  const stop = (): void => finishSample('stopped')
  dependencies.onClose(stop)
  dependencies.onClose(
    platform.mediaSession.subscribe(({ type }) => {
      if (type === 'focusLost' || type === 'headphonesRemoved') stop()
    })
  )

  return {
    state,
    speak(sample) {
      stop()
      return new Promise((resolve) => {
        current = { sound: null, resolve }
        state.setState({ status: 'preparing' })
        void startSample(sample, current)
      })
    },
    stop,
    setAudioSession(session) {
      audioSession = session
    },
  }
}
