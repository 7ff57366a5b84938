import { z } from 'zod'

import { GOOGLE_FAILING_KEYS, GOOGLE_TEST_KEY } from './testKeys'
import { buildJsonResponse, type FakeRequest, type FakeResponse, type RenderAudio } from './types'

const MAX_TEXT_BYTES = 5000
const VOICES_BY_LANGUAGE = {
  'cmn-CN': { FEMALE: ['Wavenet-A'], MALE: ['Wavenet-B'] },
  'de-DE': { FEMALE: ['Wavenet-G'], MALE: ['Wavenet-H'] },
  'en-GB': { FEMALE: ['Neural2-A', 'Wavenet-A'], MALE: ['Neural2-B', 'Wavenet-B'] },
  'en-US': {
    FEMALE: ['Chirp3-HD-Kore', 'Neural2-F', 'Standard-C', 'Studio-O', 'Wavenet-F'],
    MALE: ['Chirp3-HD-Charon', 'Neural2-D', 'Standard-B', 'Wavenet-D'],
  },
  'fr-FR': { FEMALE: ['Neural2-F', 'Wavenet-F'], MALE: ['Neural2-G', 'Wavenet-G'] },
  'ja-JP': { FEMALE: ['Neural2-B', 'Wavenet-A'], MALE: ['Neural2-C', 'Wavenet-C'] },
  'ko-KR': { FEMALE: ['Neural2-A', 'Wavenet-A'], MALE: ['Neural2-C', 'Wavenet-C'] },
  'ru-RU': { FEMALE: ['Standard-A', 'Wavenet-A'], MALE: ['Standard-B', 'Wavenet-B'] },
  'vi-VN': { FEMALE: ['Neural2-A', 'Wavenet-A'], MALE: ['Neural2-D', 'Wavenet-B'] },
}
const VOICES = Object.entries(VOICES_BY_LANGUAGE).flatMap(([languageCode, namesByGender]) =>
  Object.entries(namesByGender).flatMap(([ssmlGender, names]) =>
    names.map((name) => ({
      name: `${languageCode}-${name}`,
      languageCodes: [languageCode],
      ssmlGender,
      naturalSampleRateHertz: 24000,
    }))
  )
)

const STATUS_NAMES: Record<number, string> = {
  400: 'INVALID_ARGUMENT',
  401: 'UNAUTHENTICATED',
  403: 'PERMISSION_DENIED',
  404: 'NOT_FOUND',
  429: 'RESOURCE_EXHAUSTED',
}

type KeyError = [status: number, message: string, reason?: string]
const KEY_ERRORS: Record<string, KeyError> = {
  '': [403, "Method doesn't allow unregistered callers."],
  [GOOGLE_FAILING_KEYS.wrongType]: [
    401,
    'API keys are not supported by this API.',
    'CREDENTIALS_MISSING',
  ],
  [GOOGLE_FAILING_KEYS.apiDisabled]: [
    403,
    'Cloud Text-to-Speech API has not been used in project 1 before or it is disabled.',
    'SERVICE_DISABLED',
  ],
  [GOOGLE_FAILING_KEYS.billingDisabled]: [
    403,
    'This API method requires billing to be enabled.',
    'BILLING_DISABLED',
  ],
  [GOOGLE_FAILING_KEYS.otherApis]: [
    403,
    'Requests to this API texttospeech.googleapis.com method SynthesizeSpeech are blocked.',
    'API_KEY_SERVICE_BLOCKED',
  ],
  [GOOGLE_FAILING_KEYS.otherApp]: [403, 'Requests are blocked.', 'API_KEY_ANDROID_APP_BLOCKED'],
  [GOOGLE_FAILING_KEYS.suspended]: [
    403,
    `Permission denied: Consumer 'api_key:${GOOGLE_FAILING_KEYS.suspended}' has been suspended.`,
    'CONSUMER_SUSPENDED',
  ],
  [GOOGLE_FAILING_KEYS.rateLimited]: [429, 'Resource has been exhausted', 'RATE_LIMIT_EXCEEDED'],
}
const UNKNOWN_KEY_ERROR: KeyError = [400, 'API key not valid.', 'API_KEY_INVALID']

const synthesisSchema = z.object({
  input: z.object({ text: z.string().min(1) }),
  voice: z.object({
    languageCode: z.string(),
    name: z.string(),
    ssmlGender: z.string().optional(),
  }),
  audioConfig: z.object({
    audioEncoding: z.enum(['MP3', 'OGG_OPUS', 'LINEAR16']),
    speakingRate: z.number().min(0.25).max(2).optional(),
    pitch: z.number().min(-20).max(20).optional(),
  }),
})

function buildError(code: number, message: string, reason?: string): FakeResponse {
  const details = reason && [
    { '@type': 'type.googleapis.com/google.rpc.Help', links: [] },
    { '@type': 'type.googleapis.com/google.rpc.ErrorInfo', reason, domain: 'googleapis.com' },
  ]
  return buildJsonResponse(code, { error: { code, message, status: STATUS_NAMES[code], details } })
}

function findInvalidArgument(
  { input, voice, audioConfig }: z.infer<typeof synthesisSchema>,
  maxSentenceBytes: number
): string | null {
  const listedVoice = VOICES.find(({ name }) => name === voice.name)
  if (!listedVoice) return `Voice '${voice.name}' does not exist. Is it misspelled?`
  if (!listedVoice.languageCodes.includes(voice.languageCode)) {
    return `Requested language code '${voice.languageCode}' doesn't match the voice.`
  }
  if (voice.ssmlGender === 'NEUTRAL') return 'Gender neutral voices are not supported.'
  if (voice.name.includes('Chirp') && audioConfig.pitch !== undefined) {
    return 'This voice does not support pitch parameters at this time.'
  }
  if (Buffer.byteLength(input.text) > MAX_TEXT_BYTES) {
    return 'Either `input.text` or `input.ssml` is longer than the limit of 5000 bytes.'
  }
  const longSentence = input.text
    .split(/(?<=[.!?。！？])/)
    .find((sentence) => Buffer.byteLength(sentence) > maxSentenceBytes)
  return longSentence
    ? `This request contains sentences that are too long. Sentence starting with: "${longSentence.slice(0, 20)}" is too long.`
    : null
}

export function handleGoogleRequest(
  request: FakeRequest,
  renderAudio: RenderAudio,
  maxSentenceBytes: number
): FakeResponse {
  const apiKey = request.headers['x-goog-api-key'] ?? ''
  if (apiKey !== GOOGLE_TEST_KEY) return buildError(...(KEY_ERRORS[apiKey] ?? UNKNOWN_KEY_ERROR))

  const route = `${request.method} ${request.url.pathname}`
  if (route === 'GET /v1/voices') return buildJsonResponse(200, { voices: VOICES })
  if (route !== 'POST /v1/text:synthesize') return buildError(404, 'Method not found.')

  const isJson = request.headers['content-type']?.startsWith('application/json')
  const body = isJson ? synthesisSchema.safeParse(JSON.parse(request.body)).data : undefined
  if (!body) return buildError(400, 'Invalid JSON payload received.')
  const invalidArgument = findInvalidArgument(body, maxSentenceBytes)
  if (invalidArgument) return buildError(400, invalidArgument)

  const synthesis = {
    text: body.input.text,
    voiceName: body.voice.name,
    rate: body.audioConfig.speakingRate ?? 1,
    pitch: body.audioConfig.pitch ?? null,
  }
  const audioContent = Buffer.from(renderAudio(synthesis)).toString('base64')
  return { ...buildJsonResponse(200, { audioContent }), synthesis }
}
