import { SaxesParser } from 'saxes'

import { AZURE_FAILING_KEYS, AZURE_TEST_KEY, AZURE_TEST_REGION } from './testKeys'
import {
  buildJsonResponse,
  type FakeRequest,
  type FakeResponse,
  type RenderAudio,
  type Synthesis,
} from './types'

export const AZURE_FREE_REQUESTS_PER_MINUTE = 20
const MAX_USER_AGENT_LENGTH = 254

const VOICES_BY_LOCALE = {
  'de-DE': { Female: ['Katja'], Male: ['Conrad'] },
  'en-GB': { Female: ['Sonia'], Male: ['Ryan'] },
  'en-US': {
    Female: ['Jenny', 'Aria', 'AvaMultilingual', 'Ava:DragonHDLatest'],
    Male: ['Guy'],
    Neutral: ['Blue'],
  },
  'fr-FR': { Female: ['Denise'], Male: ['Henri'] },
  'ja-JP': { Female: ['Nanami'], Male: ['Keita'] },
  'ko-KR': { Female: ['SunHi'], Male: ['InJoon'] },
  'ru-RU': { Female: ['Svetlana'], Male: ['Dmitry'] },
  'vi-VN': { Female: ['HoaiMy'], Male: ['NamMinh'] },
  'zh-CN': { Female: ['Xiaoxiao'], Male: ['Yunyang'] },
}
const VOICES = Object.entries(VOICES_BY_LOCALE).flatMap(([Locale, namesByGender]) =>
  Object.entries(namesByGender).flatMap(([Gender, names]) =>
    names.map((name) => ({
      ShortName: `${Locale}-${name}Neural`,
      DisplayName: name,
      LocalName: name.replace('Multi', ' Multi'),
      Gender,
      Locale,
      SampleRateHertz: '24000',
      VoiceType: 'Neural',
      Status: Gender === 'Neutral' ? 'Preview' : 'GA',
    }))
  )
)

/** Every voice reads Latin letters and digits; these languages' voices also read their script. */
const LATIN_OR_DIGIT = /[\p{Script=Latin}\d]/u
const SCRIPTS_BY_LANGUAGE: Record<string, RegExp> = {
  ja: /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}]/u,
  ko: /\p{Script=Hangul}/u,
  ru: /\p{Script=Cyrillic}/u,
  zh: /\p{Script=Han}/u,
}

const THROTTLED: FakeResponse = {
  status: 429,
  headers: { 'retry-after': '30' },
  body: 'Downstream Service Throttled',
}
const KEY_ERRORS: Record<string, FakeResponse> = {
  [AZURE_FAILING_KEYS.disabled]: { status: 403 },
  [AZURE_FAILING_KEYS.throttled]: THROTTLED,
  [AZURE_FAILING_KEYS.quotaSpent]: { status: 429, body: 'Quota Exceeded' },
}

/** Returns null unless `ssml` is well-formed, with its text in `speak > voice [> prosody]`. */
function parseSsml(ssml: string): Synthesis | null {
  const synthesis: Synthesis = { text: '', voiceName: '', rate: 1, pitch: null }
  const tagNames: string[] = []
  const parser = new SaxesParser()
  parser.on('text', (text) => (synthesis.text += text))
  parser.on('opentag', ({ name, attributes }) => {
    tagNames.push(name)
    synthesis.voiceName = attributes.name ?? synthesis.voiceName
    synthesis.rate = Number(attributes.rate ?? synthesis.rate)
    synthesis.pitch = attributes.pitch ?? synthesis.pitch
  })
  try {
    parser.write(ssml).close()
  } catch {
    return null
  }
  const isValid = /^speak,voice(,prosody)?$/.test(tagNames.join()) && synthesis.rate > 0
  return isValid ? synthesis : null
}

export function handleAzureRequest(
  { method, url, headers, body }: FakeRequest,
  renderAudio: RenderAudio,
  isOverRateLimit: boolean
): FakeResponse {
  const apiKey = headers['ocp-apim-subscription-key'] ?? ''
  if (apiKey !== AZURE_TEST_KEY || !url.hostname.startsWith(`${AZURE_TEST_REGION}.`)) {
    return KEY_ERRORS[apiKey] ?? { status: 401 }
  }

  const route = `${method} ${url.pathname}`
  if (route === 'GET /cognitiveservices/voices/list') return buildJsonResponse(200, VOICES)
  if (route !== 'POST /cognitiveservices/v1') return { status: 404 }
  if (isOverRateLimit) return THROTTLED
  if (headers['content-type'] !== 'application/ssml+xml') return { status: 415 }
  const userAgent = headers['user-agent']
  if (!userAgent || userAgent.length > MAX_USER_AGENT_LENGTH) return { status: 502 }
  if (!headers['x-microsoft-outputformat']) return { status: 400 }

  const synthesis = parseSsml(body)
  const voice = VOICES.find(({ ShortName }) => ShortName === synthesis?.voiceName)
  if (!synthesis || !voice) return { status: 400 }

  const script = voice.ShortName.includes('Multilingual')
    ? /\p{L}/u
    : SCRIPTS_BY_LANGUAGE[voice.Locale.slice(0, 2)]
  const isSpeakable = LATIN_OR_DIGIT.test(synthesis.text) || script?.test(synthesis.text)
  return {
    status: 200,
    headers: { 'content-type': 'audio/x-wav' },
    body: isSpeakable ? renderAudio(synthesis) : '',
    synthesis,
  }
}
