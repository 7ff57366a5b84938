import type { AxiosInstance, AxiosResponse } from 'axios'
import { toByteArray } from 'base64-js'
import { z } from 'zod'

import { parseGender, type Voice } from '../voice'
import { CloudError } from './CloudError'
import { classifyGoogleError, isLongSentenceError } from './googleErrors'
import {
  getRetryAfterMs,
  sendRequest,
  toSemitones,
  type EngineCall,
  type SpeechEngine,
  type SynthesisInput,
} from './speechEngine'
import { joinSentences, splitInHalf } from './splitText'

const API_URL = 'https://texttospeech.googleapis.com/v1'
/** The families that accept both speed and pitch. WaveNet is the best at the lowest price. */
const FAMILIES = ['Wavenet', 'Neural2', 'Standard']

const listedVoiceSchema = z.object({ name: z.string(), ssmlGender: z.string().default('') })
const voiceListSchema = z.object({ voices: z.array(listedVoiceSchema).default([]) })
const synthesisSchema = z.object({ audioContent: z.string().default('') })

/** A name is `<language>-<region>-<family>-<variant>`. */
function parseVoiceName(name: string): { languageCode: string; family: string; variant: string } {
  const [language, region, family = '', variant = ''] = name.split('-')
  return { languageCode: `${language}-${region}`, family, variant }
}

export function toGoogleVoice({ name, ssmlGender }: z.infer<typeof listedVoiceSchema>): Voice {
  const { languageCode, family, variant } = parseVoiceName(name)
  return {
    id: name,
    displayName: `${family.replace('Wavenet', 'WaveNet')} ${variant}`,
    language: languageCode.replace(/^cmn-/, 'zh-'),
    gender: parseGender(ssmlGender),
    family,
  }
}

function parseResponse<Body>(response: AxiosResponse<unknown>, schema: z.ZodType<Body>): Body {
  const body = response.status === 200 ? schema.safeParse(response.data).data : undefined
  if (body) return body
  throw new CloudError(
    classifyGoogleError(response.status, response.data),
    getRetryAfterMs(response)
  )
}

export function createGoogleEngine(http: AxiosInstance): SpeechEngine {
  function callApi(path: string, call: EngineCall, body?: object): Promise<AxiosResponse<unknown>> {
    return sendRequest(http, {
      method: body ? 'POST' : 'GET',
      url: API_URL + path,
      headers: { 'x-goog-api-key': call.credentials.apiKey },
      data: body,
      signal: call.signal,
    })
  }

  function requestSynthesis(
    { text, voice, rate, pitch }: SynthesisInput,
    call: EngineCall
  ): Promise<AxiosResponse<unknown>> {
    return callApi('/text:synthesize', call, {
      input: { text },
      voice: { languageCode: parseVoiceName(voice.id).languageCode, name: voice.id },
      audioConfig: {
        audioEncoding: 'MP3',
        speakingRate: rate === 1 ? undefined : rate,
        pitch: pitch === 0 ? undefined : toSemitones(pitch),
      },
    })
  }

  return {
    requestsPerMinute: 1000,
    async listVoices(call) {
      const listed = parseResponse(await callApi('/voices', call), voiceListSchema)
      const voices = listed.voices.map(toGoogleVoice)
      return FAMILIES.flatMap((family) => voices.filter((voice) => voice.family === family))
    },
    async synthesize(input, call) {
      let response = await requestSynthesis(input, call)
      if (isLongSentenceError(response.data)) {
        // The limit is undocumented, so retry once with each line as two sentences.
        const text = joinSentences(input.text.split('\n').flatMap(splitInHalf))
        response = await requestSynthesis({ ...input, text }, call)
      }
      return toByteArray(parseResponse(response, synthesisSchema).audioContent)
    },
    countBilledCharacters: ({ text }) => [...text].length,
  }
}
