import type { AppContext } from '@/services/context'

import { loadCharacterUsage, type CharacterUsage } from './loadCharacterUsage'
import { loadProfiles, type Profiles } from './loadProfiles'
import { loadProviderKeys, type ProviderKeys } from './loadProviderKeys'
import { CLOUD_ENGINE_IDS } from './types'

/** The voice data that survives a sign-out. */
export interface VoiceSettings {
  profiles: Profiles
  providerKeys: ProviderKeys
  characterUsage: CharacterUsage
  resetVoiceSettings(): Promise<void>
}

export async function loadVoiceSettings(context: AppContext): Promise<VoiceSettings> {
  const [profiles, providerKeys, characterUsage] = await Promise.all([
    loadProfiles(context),
    loadProviderKeys(context),
    loadCharacterUsage(context),
  ])

  async function resetVoiceSettings(): Promise<void> {
    profiles.reset()
    characterUsage.reset()
    await Promise.all(CLOUD_ENGINE_IDS.map(providerKeys.remove))
  }

  return { profiles, providerKeys, characterUsage, resetVoiceSettings }
}
