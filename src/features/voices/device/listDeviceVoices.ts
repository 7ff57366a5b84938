import type { DeviceSpeech, DeviceVoice } from '@/platform/deviceSpeech'

import type { Voice } from '../voice'
import { findAndroidVoiceGender } from './androidVoiceGenders'

/** iOS lists its robotic and novelty voices with the same quality as its ordinary ones. */
const ROBOTIC_VOICE_ID = /^com\.apple\.(eloquence|speech\.synthesis)\./

function getRank(voice: DeviceVoice): number {
  return ROBOTIC_VOICE_ID.test(voice.id) ? 0 : voice.quality
}

/**
 * Resolves to the installed voices, best first. Network voices are left out: they fail offline,
 * and would send the text of protected chats off the phone.
 */
export async function listDeviceVoices(deviceSpeech: DeviceSpeech): Promise<Voice[]> {
  return (await deviceSpeech.listVoices())
    .filter((voice) => !voice.requiresNetwork)
    .sort((first, second) => getRank(second) - getRank(first) || (first.id < second.id ? -1 : 1))
    .map(({ id, name, language, gender }) => ({
      id,
      displayName: name === id ? null : name,
      language,
      gender: gender ?? findAndroidVoiceGender(id),
      family: null,
    }))
}
