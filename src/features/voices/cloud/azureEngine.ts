import type { AxiosInstance, AxiosRequestConfig, AxiosResponse } from 'axios'
import { z } from 'zod'

import { AZURE_REGION_PATTERN } from '../providerKey'
import { parseGender, type Voice } from '../voice'
import { CloudError, type CloudFailure } from './CloudError'
import { getRetryAfterMs, sendRequest, type EngineCall, type SpeechEngine } from './speechEngine'
import { buildSsml, buildVoiceContent } from './ssml'

/** The free tier allows 20. The margin covers requests that arrive closer than they were sent. */
export const AZURE_REQUESTS_PER_MINUTE = 18

const listedVoiceSchema = z.object({
  ShortName: z.string(),
  LocalName: z.string(),
  Locale: z.string(),
  Gender: z.string(),
  Status: z.string().optional(),
})

export function toAzureVoice(voice: z.infer<typeof listedVoiceSchema>): Voice {
  return {
    id: voice.ShortName,
    displayName: voice.LocalName,
    language: voice.Locale,
    gender: parseGender(voice.Gender),
    family: null,
  }
}

function getApiUrl(region: string | null): string {
  if (!region || !AZURE_REGION_PATTERN.test(region)) throw new CloudError('keyRefused')
  let domain = 'microsoft.com'
  if (region.startsWith('china')) domain = 'azure.cn'
  if (region.startsWith('usgov')) domain = 'azure.us'
  return `https://${region}.tts.speech.${domain}/cognitiveservices`
}

function decodeBody(response: AxiosResponse<ArrayBuffer>): string {
  return new TextDecoder().decode(response.data)
}

function findFailure(response: AxiosResponse<ArrayBuffer>): CloudFailure | null {
  const { status } = response
  if (status === 401) return 'keyRefused'
  if (status === 429) {
    const isQuota = getRetryAfterMs(response) === null && /quota/i.test(decodeBody(response))
    return isQuota ? 'quotaSpent' : 'rateLimited'
  }
  // The SSML is always well-formed, so a 400 means that the region lacks the voice.
  if (status === 400) return 'voiceRejected'
  if (status !== 200 && status !== 403) return 'serverError'
  // A proxy or a captive portal answers with a page.
  if (String(response.headers['content-type']).includes('html')) return 'unreachable'
  return status === 403 ? 'keyRefused' : null
}

export function createAzureEngine(http: AxiosInstance): SpeechEngine {
  // Azure also requires a User-Agent, which both phones' HTTP stacks add.
  async function callApi(
    path: string,
    { credentials, signal }: EngineCall,
    config: AxiosRequestConfig = {}
  ): Promise<AxiosResponse<ArrayBuffer>> {
    const response = await sendRequest<ArrayBuffer>(http, {
      ...config,
      url: getApiUrl(credentials.region) + path,
      headers: { ...config.headers, 'Ocp-Apim-Subscription-Key': credentials.apiKey },
      responseType: 'arraybuffer',
      signal,
    })
    const failure = findFailure(response)
    if (failure) throw new CloudError(failure, getRetryAfterMs(response))
    return response
  }

  return {
    requestsPerMinute: AZURE_REQUESTS_PER_MINUTE,
    async listVoices(call) {
      const body: unknown = JSON.parse(decodeBody(await callApi('/voices/list', call)))
      const voices = z.array(listedVoiceSchema).parse(body)
      // The HD families, which have a colon in their names, do not support speed or pitch.
      return voices
        .filter(({ Status, ShortName }) => Status === 'GA' && !ShortName.includes(':'))
        .map(toAzureVoice)
    },
    async synthesize(input, call) {
      const response = await callApi('/v1', call, {
        method: 'POST',
        headers: {
          'Content-Type': 'application/ssml+xml',
          'X-Microsoft-OutputFormat': 'audio-24khz-48kbitrate-mono-mp3',
        },
        data: buildSsml(input),
      })
      return new Uint8Array(response.data)
    },
    countBilledCharacters(input) {
      // Each Han character is billed as two.
      const hanCount = input.text.match(/\p{Script=Han}/gu)?.length ?? 0
      return [...buildVoiceContent(input)].length + hanCount
    },
  }
}
