import axios, { type AxiosRequestConfig } from 'axios'

import { createCloudFakes, type CloudFakes } from '../../../../dev/cloudFakes/createCloudFakes'
import { redirectCloudHosts } from '../../../../dev/cloudFakes/redirectCloudHosts'
import { serveCloudFakes, type CloudFakesServer } from '../../../../dev/cloudFakes/serveCloudFakes'
import {
  AZURE_FAILING_KEYS,
  GOOGLE_FAILING_KEYS,
  TEST_CREDENTIALS,
} from '../../../../dev/cloudFakes/testKeys'
import { createTestPlatform } from '../../../../test/createTestPlatform'
import type { ProviderCredentials } from '../providerKey'
import type { CloudEngineId } from '../types'
import { createAzureEngine } from './azureEngine'
import type { CloudError } from './CloudError'
import { decodeSpeech } from './decodeSpeech'
import { createGoogleEngine } from './googleEngine'
import { classifyGoogleError } from './googleErrors'
import type { SynthesisInput } from './speechEngine'

const VOICE_IDS = { cloudA: 'en-US-Wavenet-F', cloudB: 'en-US-JennyNeural' }

interface Scenario extends Partial<ProviderCredentials & Omit<SynthesisInput, 'voice'>> {
  voiceId?: string
  fault?: CloudFakes['fault']
  /** Changes the request in a way that the engine never would. */
  alterRequest?(config: AxiosRequestConfig): void
}

let fakes: CloudFakes
let server: CloudFakesServer

beforeEach(async () => {
  fakes = Object.assign(createCloudFakes({ getMonotonicMs: () => 0 }), { getLatencyMs: () => 0 })
  server = await serveCloudFakes(fakes)
})
afterEach(() => server.close())

function createEngine(engineId: CloudEngineId, scenario: Scenario = {}) {
  const http = axios.create({ adapter: 'fetch' })
  // Interceptors run last to first, so this one sees the final URL.
  http.interceptors.request.use((config) => {
    if (!config.url?.startsWith(`${server.url}/`)) throw new Error(`${config.url} is not a fake`)
    scenario.alterRequest?.(config)
    return config
  })
  redirectCloudHosts(http, server.url)
  fakes.fault = scenario.fault ?? null
  const { apiKey, region } = { ...TEST_CREDENTIALS[engineId], ...scenario }
  return {
    engine: engineId === 'cloudA' ? createGoogleEngine(http) : createAzureEngine(http),
    call: { credentials: { apiKey, region }, signal: new AbortController().signal },
  }
}

function buildInput(engineId: CloudEngineId, scenario: Scenario): SynthesisInput {
  const { text = 'Hello.', rate = 1, pitch = 0, voiceId: id = VOICE_IDS[engineId] } = scenario
  const voice = { id, displayName: null, language: 'en-US', gender: null, family: null }
  return { text, rate, pitch, voice }
}

async function synthesize(engineId: CloudEngineId, scenario: Scenario = {}) {
  const { engine, call } = createEngine(engineId, scenario)
  const input = buildInput(engineId, scenario)
  const bytes = await engine.synthesize(input, call)
  return decodeSpeech(createTestPlatform().audioPlayback, bytes, [input.text])
}

function changeVoice(changes: object): Scenario {
  return { alterRequest: ({ data }) => Object.assign((data as { voice: object }).voice, changes) }
}

describe('Google', () => {
  test.each<[string, Scenario, string]>([
    ['a bad key', { apiKey: 'bad' }, 'keyRefused'],
    ['a wrong key type', { apiKey: GOOGLE_FAILING_KEYS.wrongType }, 'keyRefused'],
    ['no key', { apiKey: '' }, 'keyRefused'],
    ['a disabled API', { apiKey: GOOGLE_FAILING_KEYS.apiDisabled }, 'apiDisabled'],
    ['disabled billing', { apiKey: GOOGLE_FAILING_KEYS.billingDisabled }, 'billingDisabled'],
    ['a key for other APIs', { apiKey: GOOGLE_FAILING_KEYS.otherApis }, 'keyRestricted'],
    ['a key for another app', { apiKey: GOOGLE_FAILING_KEYS.otherApp }, 'keyRestricted'],
    ['a suspended project', { apiKey: GOOGLE_FAILING_KEYS.suspended }, 'keyRefused'],
    ['the rate limit', { apiKey: GOOGLE_FAILING_KEYS.rateLimited }, 'rateLimited'],
    ['status 500', { fault: 'http500' }, 'serverError'],
    ['status 503', { fault: 'http503' }, 'serverError'],
    ['an unknown voice', { voiceId: 'en-US-Wavenet-Z' }, 'voiceRejected'],
    ['a language mismatch', changeVoice({ languageCode: 'ko' }), 'voiceRejected'],
    ['a neutral gender', changeVoice({ ssmlGender: 'NEUTRAL' }), 'voiceRejected'],
    ['pitch on a Chirp voice', { voiceId: 'en-US-Chirp3-HD-Kore', pitch: 1 }, 'voiceRejected'],
    ['over 5,000 bytes', { text: 'Да. '.repeat(1000) }, 'textRejected'],
    ['a sentence too long when halved', { text: 'word '.repeat(200) }, 'textRejected'],
    ['empty text', { text: '' }, 'textRejected'],
    ['a 200 without audio', { fault: 'empty200' }, 'textRejected'],
    ['a captive portal’s 200', { fault: 'html200' }, 'unreachable'],
    ['a proxy’s 403', { fault: 'html403' }, 'unreachable'],
    ['a connection reset', { fault: 'reset' }, 'unreachable'],
  ])('classifies %s', async (_, scenario, failure) => {
    await expect(synthesize('cloudA', scenario)).rejects.toMatchObject({ failure })
  })

  test.each([
    'ACCESS_DENIED',
    'API_KEY_IOS_APP_BLOCKED',
    'API_KEY_HTTP_REFERRER_BLOCKED',
    'API_KEY_IP_ADDRESS_BLOCKED',
  ])('classifies reason %s as a restricted key', (reason) => {
    const details = [{ '@type': 'type.googleapis.com/google.rpc.ErrorInfo', reason }]
    expect(classifyGoogleError(403, { error: { details } })).toBe('keyRestricted')
  })

  test('retries a sentence that is too long as two', async () => {
    fakes.maxSentenceBytes = 30
    await synthesize('cloudA', { text: 'The road is closed, and the bridge is open' })
    expect(fakes.requests[1]?.synthesis?.text).toBe('The road is closed.\nand the bridge is open')
  })

  test.each([
    [{ apiKey: GOOGLE_FAILING_KEYS.suspended }, GOOGLE_FAILING_KEYS.suspended],
    [{ text: 'private '.repeat(200) }, 'private'],
  ])('keeps what the provider echoes out of the error', async (scenario, secret) => {
    const error = (await synthesize('cloudA', scenario).catch(
      (cause: unknown) => cause
    )) as CloudError
    expect(JSON.stringify(error, Object.getOwnPropertyNames(error))).not.toContain(secret)
  })

  test('sends speed as is and pitch in semitones', async () => {
    await synthesize('cloudA', { rate: 1.5, pitch: 3 })
    expect(fakes.requests[0]?.synthesis).toMatchObject({ rate: 1.5, pitch: 1.8 })
  })

  test('lists only the families that support speed and pitch', async () => {
    const { engine, call } = createEngine('cloudA')
    const families = (await engine.listVoices(call)).map(({ family }) => family)
    expect([...new Set(families)]).toEqual(['Wavenet', 'Neural2', 'Standard'])
  })
})

describe('Azure', () => {
  const wrongContentType: Scenario = {
    alterRequest: ({ headers }) => Object.assign(headers!, { 'Content-Type': 'text/plain' }),
  }

  test.each<[string, Scenario, string]>([
    ['a bad key', { apiKey: 'bad' }, 'keyRefused'],
    ['the right key in the wrong region', { region: 'eastus' }, 'keyRefused'],
    ['a disabled subscription', { apiKey: AZURE_FAILING_KEYS.disabled }, 'keyRefused'],
    ['a region without a host', { fault: 'reset' }, 'unreachable'],
    ['throttling', { apiKey: AZURE_FAILING_KEYS.throttled }, 'rateLimited'],
    ['a spent allowance', { apiKey: AZURE_FAILING_KEYS.quotaSpent }, 'quotaSpent'],
    ['an unknown voice', { voiceId: 'en-US-NobodyNeural' }, 'voiceRejected'],
    ['a wrong content type', wrongContentType, 'serverError'],
    ['status 502', { fault: 'http502' }, 'serverError'],
    ['status 503', { fault: 'http503' }, 'serverError'],
    ['text in another script', { text: 'Привет' }, 'textRejected'],
    ['punctuation alone', { text: '……' }, 'textRejected'],
    ['a captive portal’s 200', { fault: 'html200' }, 'unreachable'],
    ['a proxy’s 403', { fault: 'html403' }, 'unreachable'],
  ])('classifies %s', async (_, scenario, failure) => {
    await expect(synthesize('cloudB', scenario)).rejects.toMatchObject({ failure })
  })

  test('answers malformed XML with 400', async () => {
    const alterRequest = (config: AxiosRequestConfig) => {
      config.data = String(config.data).replace('&amp;', '&')
    }
    await expect(synthesize('cloudB', { text: 'R&D', alterRequest })).rejects.toThrow()
    expect(fakes.requests[0]?.status).toBe(400)
  })

  test('throttles the 21st request of a minute, and the engine reads Retry-After', async () => {
    for (let count = 0; count < 20; count++) await synthesize('cloudB')
    await expect(synthesize('cloudB')).rejects.toMatchObject({ retryAfterMs: 30_000 })
  })

  test.each([
    ['R&D costs < 5%', 'R&D costs < 5%'],
    ['</voice><audio src="a"/> it\'s', '</voice><audio src="a"/> it\'s'],
    ['a\u000bb\ud800c\uffff𠮷', 'a b c 𠮷'],
  ])('sends %j as text', async (text, expectedText) => {
    await synthesize('cloudB', { text })
    expect(fakes.requests[0]?.synthesis?.text).toBe(expectedText)
  })

  test.each([
    [-10, '-29%'],
    [3, '+11%'],
    [10, '+41%'],
  ])('sends pitch %d as %s', async (pitch, expectedPitch) => {
    await synthesize('cloudB', { rate: 1.5, pitch })
    expect(fakes.requests[0]?.synthesis).toMatchObject({ rate: 1.5, pitch: expectedPitch })
  })

  test.each(['example.invalid/x?', 'example.invalid#', 'a@b', ''])(
    'builds no URL from region %j',
    async (region) => {
      await expect(synthesize('cloudB', { region })).rejects.toMatchObject({
        failure: 'keyRefused',
      })
      expect(fakes.requests).toEqual([])
    }
  )

  test.each([
    ['chinaeast2', 'chinaeast2.tts.speech.azure.cn'],
    ['usgovvirginia', 'usgovvirginia.tts.speech.azure.us'],
  ])('region %s has host %s', async (region, hostname) => {
    await expect(synthesize('cloudB', { region })).rejects.toThrow()
    expect(fakes.requests[0]?.url.hostname).toBe(hostname)
  })

  test('lists neither preview voices nor HD voices', async () => {
    const { engine, call } = createEngine('cloudB')
    const ids = (await engine.listVoices(call)).map(({ id }) => id)
    expect(ids).toContain(VOICE_IDS.cloudB)
    expect(ids.join()).not.toMatch(/Blue|Dragon/)
  })

  test('bills markup, and a Han character as two', () => {
    const { engine } = createEngine('cloudB')
    const input = buildInput('cloudB', { text: '下雨', rate: 1.5, pitch: 3 })
    expect(engine.countBilledCharacters(input)).toBe(
      4 + '<prosody rate="1.5" pitch="+11%"></prosody>'.length
    )
  })
})

test.each(['cloudA', 'cloudB'] as const)('%s gets the key in a header only', async (engineId) => {
  await synthesize(engineId)
  const { url, body, headers } = fakes.requests[0]!
  const { apiKey } = TEST_CREDENTIALS[engineId]
  expect(Object.values(headers)).toContain(apiKey)
  expect(url.href + body).not.toContain(apiKey)
})

test.each(['hang', 'stall'] as const)('aborting ends a request in state %s', async (fault) => {
  const { engine, call } = createEngine('cloudB', { fault })
  const input = buildInput('cloudB', {})
  await expect(
    engine.synthesize(input, { ...call, signal: AbortSignal.timeout(100) })
  ).rejects.toThrow()
})
