import type { AppContext } from '@/services/context'

import { loadCharacterUsage, type CharacterUsage } from './loadCharacterUsage'
import { loadProfiles, type Profiles } from './loadProfiles'
import { loadProviderKeys, type ProviderKeys } from './loadProviderKeys'
import { loadVoiceCatalog, type VoiceCatalog } from './loadVoiceCatalog'
import { CLOUD_ENGINE_IDS } from './types'

/** The voice data that survives a sign-out. */
export interface VoiceSettings {
  profiles: Profiles
  providerKeys: ProviderKeys
  characterUsage: CharacterUsage
  voiceCatalog: VoiceCatalog
  resetVoiceSettings(): Promise<void>
}

export async function loadVoiceSettings(context: AppContext): Promise<VoiceSettings> {
  const [profiles, providerKeys, characterUsage, voiceCatalog] = await Promise.all([
    loadProfiles(context),
    loadProviderKeys(context),
    loadCharacterUsage(context),
    loadVoiceCatalog(context),
  ])

  async function resetVoiceSettings(): Promise<void> {
    profiles.reset()
    characterUsage.reset()
    voiceCatalog.reset()
    await Promise.all(CLOUD_ENGINE_IDS.map(providerKeys.remove))
  }

  return { profiles, providerKeys, characterUsage, voiceCatalog, resetVoiceSettings }
}
