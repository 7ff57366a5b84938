import { Linking, Platform } from 'react-native'
import Tts, { type TtsEvent, type Voice } from 'react-native-tts'

import { createTaskQueue } from '@/utils/taskQueue'

import type { DeviceSpeech, DeviceVoice, Utterance, UtteranceListener } from '../deviceSpeech'

const IOS_NORMAL_RATE = 0.5
/** AVSpeechUtterance speaks about four times as fast at 1 as at its normal rate. */
const IOS_MULTIPLIER_PER_RATE_UNIT = 6
const SEMITONES_PER_OCTAVE = 12

interface ActiveUtterance {
  id: string
  listener: UtteranceListener
}

export function createDeviceSpeech(): DeviceSpeech {
  const runTask = createTaskQueue()
  let active: ActiveUtterance | null = null
  let utteranceCount = 0
  let appliedSettingsKey: string | null = null

  /** Engines report on an utterance after `stop`, and iOS can even report it as finished. */
  function getListener({ utteranceId }: TtsEvent): UtteranceListener | undefined {
    return active?.id === utteranceId ? active.listener : undefined
  }

  function handleFinish(event: TtsEvent): void {
    const listener = getListener(event)
    if (!listener) return
    active = null
    listener.onFinish()
  }

  function handleFailure(event: TtsEvent): void {
    const listener = getListener(event)
    if (!listener) return
    active = null
    appliedSettingsKey = null
    listener.onError()
  }

  Tts.addEventListener('tts-start', (event) => getListener(event)?.onStart())
  Tts.addEventListener('tts-progress', (event) => {
    if ('start' in event) getListener(event)?.onWord(event.start, event.end)
    else getListener(event)?.onWord(event.location, event.location + event.length)
  })
  Tts.addEventListener('tts-finish', handleFinish)
  Tts.addEventListener('tts-cancel', handleFailure)
  // The iOS module raises an error for a subscription to an event that it does not have.
  if (Platform.OS === 'android') Tts.addEventListener('tts-error', handleFailure)

  /** Skips unchanged settings: on Android, each voice selection lists every voice of the engine. */
  async function applySettings({ voiceId, language, rate, pitch }: Utterance): Promise<void> {
    const settingsKey = JSON.stringify([voiceId, language, rate, pitch])
    if (settingsKey === appliedSettingsKey) return
    appliedSettingsKey = null
    await Tts.getInitStatus()
    await Promise.all([
      selectVoice(voiceId, language),
      Tts.setDefaultRate(convertRate(rate), true),
      Tts.setDefaultPitch(2 ** (pitch / SEMITONES_PER_OCTAVE)),
    ])
    appliedSettingsKey = settingsKey
  }

  function stop(): void {
    if (!active) return
    active = null
    // Android rejects only when no engine is running, so nothing is being spoken.
    Tts.stop().catch(() => undefined)
  }

  function speak(utterance: Utterance, listener: UtteranceListener): void {
    stop()
    utteranceCount += 1
    const utteranceId = String(utteranceCount)
    active = { id: utteranceId, listener }

    runTask(async () => {
      await applySettings(utterance)
      if (active?.id !== utteranceId) return
      await Tts.speak(utterance.text, {
        utteranceId,
        volume: utterance.volume,
        androidParams: {
          utteranceId,
          KEY_PARAM_VOLUME: utterance.volume,
          KEY_PARAM_STREAM: 'STREAM_MUSIC',
        },
      })
    }).catch(() => handleFailure({ utteranceId }))
  }

  return { listVoices, speak, stop, openVoiceInstaller }
}

async function selectVoice(voiceId: string | null, language: string): Promise<void> {
  if (voiceId === null) await Tts.setDefaultLanguage(language)
  // The user can uninstall a voice that a profile names.
  else await Tts.setDefaultVoice(voiceId).catch(() => Tts.setDefaultLanguage(language))
}

function convertRate(multiplier: number): number {
  if (Platform.OS === 'android') return multiplier
  if (multiplier <= 1) return IOS_NORMAL_RATE * multiplier
  return IOS_NORMAL_RATE + (multiplier - 1) / IOS_MULTIPLIER_PER_RATE_UNIT
}

async function listVoices(): Promise<DeviceVoice[]> {
  try {
    await Tts.getInitStatus()
  } catch {
    // The phone has no speech engine.
    return []
  }
  const voices = await Tts.voices()
  return voices.filter((voice) => !voice.notInstalled).map(convertVoice)
}

function convertVoice(voice: Voice): DeviceVoice {
  return {
    id: voice.id,
    name: voice.name,
    language: voice.language,
    gender: voice.gender ?? null,
    quality: voice.quality,
    requiresNetwork: voice.networkConnectionRequired ?? false,
  }
}

async function openVoiceInstaller(): Promise<void> {
  // iOS has no public link to its voice settings.
  if (Platform.OS === 'ios') await Linking.openSettings()
  else await Tts.requestInstallData().catch(() => Tts.requestInstallEngine())
}
