import type { CancelTimer, Clock } from '@/platform/clock'
import type { DeviceSpeech, DeviceVoice, Utterance } from '@/platform/deviceSpeech'
import { SECOND_MS } from '@/utils/duration'

export const CHARACTERS_PER_SECOND = 15
const START_DELAY_MS = 20

const VOICE_NAMES_BY_LANGUAGE = {
  'en-US': ['Samantha', 'Aaron'],
  'en-GB': ['Martha', 'Daniel'],
  'vi-VN': ['Linh', 'Minh'],
  'zh-CN': ['Tingting', 'Limu'],
  'ja-JP': ['Kyoko', 'Otoya'],
  'ko-KR': ['Yuna', 'Minsu'],
  'ru-RU': ['Milena', 'Yuri'],
  'fr-FR': ['Marie', 'Thomas'],
}

const DEFAULT_VOICES = Object.entries(VOICE_NAMES_BY_LANGUAGE).flatMap(([language, names]) =>
  names.map((name, index): DeviceVoice => ({
    id: `${language}.${name}`,
    name,
    language,
    gender: index === 0 ? 'female' : 'male',
    quality: 300,
    requiresNetwork: false,
  }))
)

export interface PacedSpeech extends DeviceSpeech {
  voices: DeviceVoice[]
  /** Every utterance requested so far. */
  utterances: Utterance[]
  /** `hang` starts and never finishes; `silent` reports nothing at all. */
  behavior: 'speak' | 'fail' | 'hang' | 'silent'
  installerOpenCount: number
  isSpeaking(): boolean
}

/** A device voice with no sound, which reports its progress at speaking pace. */
export function createPacedSpeech(clock: Clock): PacedSpeech {
  let timers: CancelTimer[] = []
  let isSpeaking = false

  function stop(): void {
    for (const cancelTimer of timers) cancelTimer()
    timers = []
    isSpeaking = false
  }

  const speech: PacedSpeech = {
    voices: DEFAULT_VOICES,
    utterances: [],
    behavior: 'speak',
    installerOpenCount: 0,
    isSpeaking: () => isSpeaking,
    listVoices: () => Promise.resolve(speech.voices),
    stop,
    speak(utterance, listener) {
      stop()
      speech.utterances.push(utterance)
      const msPerCharacter = SECOND_MS / (CHARACTERS_PER_SECOND * utterance.rate)
      const scheduleAt = (characterOffset: number, callback: () => void): void => {
        const delayMs = START_DELAY_MS + Math.round(characterOffset * msPerCharacter)
        timers.push(clock.setTimer(callback, delayMs))
      }

      if (speech.behavior === 'silent') return
      if (speech.behavior === 'fail') return scheduleAt(0, listener.onError)
      scheduleAt(0, () => {
        isSpeaking = true
        listener.onStart()
      })
      if (speech.behavior === 'hang') return
      for (const { 0: word, index } of utterance.text.matchAll(/[\p{L}\p{N}\p{M}]{1,20}/gu)) {
        scheduleAt(index, () => listener.onWord(index, index + word.length))
      }
      scheduleAt(utterance.text.length, () => {
        stop()
        listener.onFinish()
      })
    },
    openVoiceInstaller() {
      speech.installerOpenCount++
      return Promise.resolve()
    },
  }
  return speech
}
