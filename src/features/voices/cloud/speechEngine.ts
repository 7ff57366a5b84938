import type { AxiosInstance, AxiosRequestConfig, AxiosResponse } from 'axios'

import { SECOND_MS } from '@/utils/duration'

import type { ProviderCredentials } from '../providerKey'
import type { Voice } from '../voice'
import { CloudError } from './CloudError'

export interface SynthesisInput {
  text: string
  voice: Voice
  rate: number
  /** -10 to 10. */
  pitch: number
}

export interface EngineCall {
  credentials: ProviderCredentials
  signal: AbortSignal
}

/** A cloud provider. Its methods reject with `CloudError`. */
export interface SpeechEngine {
  /** The most synthesis requests that may start in any 60 s. */
  requestsPerMinute: number
  /** Resolves to the voices that support speed and pitch, in order of preference. */
  listVoices(call: EngineCall): Promise<Voice[]>
  /** Resolves to MP3 bytes. */
  synthesize(input: SynthesisInput, call: EngineCall): Promise<Uint8Array>
  countBilledCharacters(input: SynthesisInput): number
}

/** Maps the pitch scale to ±6 semitones, which is within both providers' ranges. */
export function toSemitones(pitch: number): number {
  return (pitch * 6) / 10
}

/** Resolves to the response, whatever its status. */
export async function sendRequest<Body>(
  http: AxiosInstance,
  config: AxiosRequestConfig
): Promise<AxiosResponse<Body>> {
  try {
    return await http.request<Body>({ ...config, validateStatus: null })
  } catch {
    throw new CloudError('unreachable')
  }
}

export function getRetryAfterMs(response: AxiosResponse): number | null {
  const delaySec = Number(response.headers['retry-after'])
  return delaySec > 0 ? delaySec * SECOND_MS : null
}
