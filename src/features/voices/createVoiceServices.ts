import type { AccountContext } from '@/services/context'

import { createCloudClient, type CloudClient } from './cloud/createCloudClient'
import { createCloudVoice } from './cloud/createCloudVoice'
import { loadAudioCache } from './cloud/loadAudioCache'
import { createSampleSpeaker, type SampleSpeaker } from './createSampleSpeaker'
import { createSpeaker } from './createSpeaker'
import { createVoiceNotices, type VoiceNotices } from './createVoiceNotices'
import type { VoiceSettings } from './loadVoiceSettings'
import type { Speaker } from './types'

export interface VoiceServices {
  speaker: Speaker
  sampleSpeaker: SampleSpeaker
  cloudClient: CloudClient
  voiceNotices: VoiceNotices
}

export async function createVoiceServices(
  context: AccountContext & VoiceSettings
): Promise<VoiceServices> {
  const cache = await loadAudioCache(context.platform)
  const cloudClient = createCloudClient(context)
  const sampleSpeaker = createSampleSpeaker({ ...context, cloudClient })
  // These two must see a change of profile before the speaker restarts its sentence.
  const cloudVoice = createCloudVoice({ ...context, cloudClient, cache })
  const voiceNotices = createVoiceNotices(context)
  const postSpeaker = createSpeaker({ ...context, cloudVoice, voiceNotices })

  const speaker: Speaker = {
    ...postSpeaker,
    speak(request, listener) {
      sampleSpeaker.stop()
      postSpeaker.speak(request, listener)
    },
  }
  return { speaker, sampleSpeaker, cloudClient, voiceNotices }
}
