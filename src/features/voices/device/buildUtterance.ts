import type { Segment } from '@/features/speech/types'
import type { Utterance } from '@/platform/deviceSpeech'

import { selectVoice, type Voice } from '../voice'
import type { VoiceOptions } from '../voiceProfile'

export function buildUtterance(
  { text, language }: Pick<Segment, 'text' | 'language'>,
  voices: readonly Voice[],
  options: VoiceOptions,
  volume: number
): Utterance {
  const voice = selectVoice(voices, options, language)
  // Unless the profile asks for this voice or its gender, the system's default voice is used.
  const isRequested = voice?.id === options.voiceName || voice?.gender === options.gender
  return {
    text,
    language: voice?.language ?? language,
    voiceId: voice && isRequested ? voice.id : null,
    rate: options.rate,
    pitch: options.pitch,
    volume,
  }
}
