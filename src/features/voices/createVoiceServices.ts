import type { AccountContext } from '@/services/context'

import { createSampleSpeaker, type SampleSpeaker } from './createSampleSpeaker'
import { createSpeaker } from './createSpeaker'
import { loadVoiceCatalog, type VoiceCatalog } from './loadVoiceCatalog'
import type { VoiceSettings } from './loadVoiceSettings'
import type { Speaker } from './types'

export interface VoiceServices {
  speaker: Speaker
  sampleSpeaker: SampleSpeaker
  voiceCatalog: VoiceCatalog
}

export async function createVoiceServices(
  context: AccountContext & VoiceSettings
): Promise<VoiceServices> {
  const voiceCatalog = await loadVoiceCatalog(context)
  const sampleSpeaker = createSampleSpeaker({ ...context, voiceCatalog })
  const postSpeaker = createSpeaker({ ...context, voiceCatalog })

  const speaker: Speaker = {
    ...postSpeaker,
    speak(request, listener) {
      sampleSpeaker.stop()
      postSpeaker.speak(request, listener)
    },
  }
  return { speaker, sampleSpeaker, voiceCatalog }
}
