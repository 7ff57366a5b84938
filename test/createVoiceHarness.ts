import { createStore } from 'zustand/vanilla'

import { createVoiceServices } from '@/features/voices/createVoiceServices'
import { loadVoiceSettings } from '@/features/voices/loadVoiceSettings'
import type { CloudEngineId, SpeechRequest } from '@/features/voices/types'
import type { ProfileForm } from '@/features/voices/voiceProfile'

import { createCloudFakes } from '../dev/cloudFakes/createCloudFakes'
import { createInProcessHttp } from '../dev/cloudFakes/createInProcessHttp'
import { TEST_CREDENTIALS } from '../dev/cloudFakes/testKeys'
import { createTestContext } from './createTestContext'
import { createTestPlatform } from './createTestPlatform'

/** A text is an English segment; a pair gives its language too. */
export function buildSpeechRequest(
  texts: (string | [text: string, language: string])[],
  overrides: Partial<SpeechRequest> = {}
): SpeechRequest {
  const segments = texts.map((entry) => {
    const [text, language] = typeof entry === 'string' ? [entry, 'en'] : entry
    return { text, language, range: null }
  })
  return { segments, startIndex: 0, requiresDeviceVoice: false, ...overrides }
}

/** The voice services on the cloud fakes, with a working key if `profile` names a provider. */
export async function createVoiceHarness(
  profile: Partial<ProfileForm> = {},
  platform = createTestPlatform()
) {
  const { clock } = platform
  const fakes = createCloudFakes(clock)
  const networkStatus = createStore(() => ({ isOnline: true }))
  platform.network.status = networkStatus
  platform.network.http = createInProcessHttp(fakes, clock)

  const { context, appContext, close } = await createTestContext(platform)
  const settings = await loadVoiceSettings(appContext)
  const setProfile = (changes: Partial<ProfileForm>) =>
    settings.profiles.update(settings.profiles.getActive().id, changes)
  const setKey = (engine: CloudEngineId, apiKey = TEST_CREDENTIALS[engine].apiKey) =>
    settings.providerKeys.save(engine, { ...TEST_CREDENTIALS[engine], apiKey, valid: true })
  setProfile(profile)
  if (profile.engine && profile.engine !== 'device') await setKey(profile.engine)
  const services = await createVoiceServices({ ...context, ...settings })

  /** Starts `request` and returns its log, such as `['start 0 device', 'end 0', 'finish']`. */
  function startSpeech(request: SpeechRequest) {
    const events: string[] = []
    const timesMs: number[] = []
    const record = (event: string) => {
      events.push(event)
      timesMs.push(clock.getMonotonicMs())
    }
    services.speaker.speak(request, {
      onSegmentStart: (index, engine) => record(`start ${index} ${engine}`),
      onWord() {},
      onSegmentEnd: (index) => record(`end ${index}`),
      onFinish: () => record('finish'),
      onStopped: (nextIndex) => record(`stopped ${nextIndex}`),
      onError: () => record('error'),
    })
    return {
      events,
      timesMs,
      getEngines: () => events.flatMap((event) => event.split(' ')[2] ?? []),
      waitForEvent: (pattern: RegExp) =>
        clock.advanceUntil(() => events.some((event) => pattern.test(event))),
    }
  }

  return {
    ...settings,
    ...services,
    platform,
    clock,
    fakes,
    networkStatus,
    close,
    setProfile,
    setKey,
    startSpeech,
    async speakToEnd(request: SpeechRequest) {
      const speech = startSpeech(request)
      await speech.waitForEvent(/finish|error/)
      return speech
    },
    listSynthesizedTexts: () => fakes.requests.flatMap(({ synthesis }) => synthesis?.text ?? []),
    getNotice: () => services.voiceNotices.state.getState().notice,
  }
}
