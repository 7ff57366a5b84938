import { createTestPlatform } from '../../../../test/createTestPlatform'
import type { VoiceOptions } from '../voiceProfile'
import { buildUtterance } from './buildUtterance'
import { listDeviceVoices } from './listDeviceVoices'

const ANDROID_VOICES = {
  'cmn-cn-x-ccd-local': 'cmn-CN',
  'en-au-x-aub-local': 'en-AU',
  'en-gb-x-gbb-local': 'en-GB',
  'en-us-x-iob-network': 'en-US',
  'en-us-x-iom-local': 'en-US',
  'en-us-x-tpf-local': 'en-US',
  'fr-FR-SMTf00': 'fr-FR',
  'fr-FR-SMTm00': 'fr-FR',
  'ru-ru-x-dfc#female_1-local': 'ru-RU',
  'ru-ru-x-dfc#male_1-local': 'ru-RU',
  'unknown-voice': 'nb-NO',
}

test.each<[string, Partial<VoiceOptions>, string, string | null]>([
  ['a Google voice by gender', { gender: 'male' }, 'en', 'en-us-x-iom-local'],
  ['no network voice', { gender: 'female' }, 'en', 'en-us-x-tpf-local'],
  ['the profile’s region', { gender: 'male', language: 'en-GB' }, 'en', 'en-gb-x-gbb-local'],
  ['the main region otherwise', { gender: 'male', language: 'en-VN' }, 'en', 'en-us-x-iom-local'],
  ['a Samsung voice by gender', { gender: 'male' }, 'fr', 'fr-FR-SMTm00'],
  ['an older Google voice by gender', { gender: 'male' }, 'ru', 'ru-ru-x-dfc#male_1-local'],
  ['the voice chosen by ear', { voiceName: 'unknown-voice' }, 'no', 'unknown-voice'],
  ['a Mandarin voice for Chinese', { gender: 'male' }, 'zh', 'cmn-cn-x-ccd-local'],
  ['the default if the gender is unknown', { gender: 'male' }, 'nb', null],
  ['the default without a preference', {}, 'en', null],
  [
    'by gender if the voice was uninstalled',
    { gender: 'female', voiceName: 'gone' },
    'fr',
    'fr-FR-SMTf00',
  ],
])('on Android, selects %s', async (_, changes, language, expectedVoiceId) => {
  const { deviceSpeech } = createTestPlatform()
  deviceSpeech.voices = Object.entries(ANDROID_VOICES).map(([id, voiceLanguage]) => ({
    id,
    name: id,
    language: voiceLanguage,
    gender: null,
    quality: 400,
    requiresNetwork: id.endsWith('network'),
  }))
  const options: VoiceOptions = {
    engine: 'device',
    language: 'en-US',
    voiceName: '',
    gender: 'neutral',
    rate: 1,
    pitch: 0,
    ...changes,
  }

  const voices = await listDeviceVoices(deviceSpeech)
  expect(buildUtterance({ text: '1', language }, voices, options, 1).voiceId).toBe(expectedVoiceId)
})
