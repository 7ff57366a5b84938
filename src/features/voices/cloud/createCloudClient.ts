import type { AppContext } from '@/services/context'
import { SECOND_MS } from '@/utils/duration'

import type { VoiceSettings } from '../loadVoiceSettings'
import type { ProviderCredentials } from '../providerKey'
import type { CloudEngineId } from '../types'
import { selectVoice, type Voice } from '../voice'
import { createAzureEngine } from './azureEngine'
import { CloudError, FAILURE_CLASSES, toCloudError } from './CloudError'
import { createRateLimiter } from './createRateLimiter'
import { decodeSpeech } from './decodeSpeech'
import { createGoogleEngine } from './googleEngine'
import type { SynthesisInput } from './speechEngine'

export const SYNTHESIS_TIMEOUT_MS = 5 * SECOND_MS
const VOICE_LIST_TIMEOUT_MS = 15 * SECOND_MS
const KEY_CHECK_VOICE = { language: 'en-US', voiceName: '', gender: 'neutral' } as const
const KEY_CHECK_TEXT = 'Hello'

/** Calls the providers with the stored keys, within their limits. Rejects with `CloudError`. */
export interface CloudClient {
  synthesize(
    engine: CloudEngineId,
    input: SynthesisInput,
    signal?: AbortSignal
  ): Promise<Uint8Array>
  /** Returns the time until the rate limit allows a request, with `reserveCount` to spare. */
  getWaitMs(engine: CloudEngineId, reserveCount: number): number
  refreshVoices(engine: CloudEngineId): Promise<void>
  /**
   * Checks a key with a short synthesis and stores it. A refused key is stored as invalid, so that
   * it can be checked again after a fix in the provider's console, but never over a working key.
   */
  checkKey(engine: CloudEngineId, credentials: ProviderCredentials): Promise<void>
}

export function createCloudClient(context: AppContext & VoiceSettings): CloudClient {
  const { platform, providerKeys, characterUsage, voiceCatalog } = context
  const { clock, network } = platform
  const engines = {
    cloudA: createGoogleEngine(network.http),
    cloudB: createAzureEngine(network.http),
  }
  const limiters = {
    cloudA: createRateLimiter(clock, engines.cloudA.requestsPerMinute),
    cloudB: createRateLimiter(clock, engines.cloudB.requestsPerMinute),
  }

  /** The timeout covers the whole response, so it also ends one that stalls after its headers. */
  async function runWithTimeout<Result>(
    timeoutMs: number,
    sendRequest: (signal: AbortSignal) => Promise<Result>,
    callerSignal?: AbortSignal
  ): Promise<Result> {
    const controller = new AbortController()
    const cancelTimer = clock.setTimer(() => controller.abort(), timeoutMs)
    callerSignal?.addEventListener('abort', () => controller.abort())
    try {
      return await sendRequest(controller.signal)
    } catch (error) {
      throw controller.signal.aborted ? new CloudError('timeout') : toCloudError(error)
    } finally {
      cancelTimer()
    }
  }

  async function runWithStoredKey<Result>(
    engine: CloudEngineId,
    sendRequest: (credentials: ProviderCredentials) => Promise<Result>
  ): Promise<Result> {
    const key = providerKeys.state.getState()[engine]
    if (!key?.valid) throw new CloudError(key ? 'keyRefused' : 'keyMissing')
    try {
      return await sendRequest(key)
    } catch (error) {
      if (isRefusal(error)) providerKeys.markRefused(engine, key)
      throw error
    }
  }

  async function synthesize(
    engine: CloudEngineId,
    input: SynthesisInput,
    credentials: ProviderCredentials,
    callerSignal?: AbortSignal
  ): Promise<Uint8Array> {
    const waitMs = limiters[engine].getWaitMs(0)
    if (waitMs > 0) throw new CloudError('rateLimited', waitMs)
    limiters[engine].recordRequest()

    const recordUsage = (): void =>
      characterUsage.add(engine, engines[engine].countBilledCharacters(input))
    try {
      const bytes = await runWithTimeout(
        SYNTHESIS_TIMEOUT_MS,
        (signal) => engines[engine].synthesize(input, { credentials, signal }),
        callerSignal
      )
      recordUsage()
      return bytes
    } catch (error) {
      // The provider can still finish and bill a request that was aborted.
      if (toCloudError(error).failure === 'timeout') recordUsage()
      throw error
    }
  }

  async function fetchVoices(
    engine: CloudEngineId,
    credentials: ProviderCredentials
  ): Promise<Voice[]> {
    const voices = await runWithTimeout(VOICE_LIST_TIMEOUT_MS, (signal) =>
      engines[engine].listVoices({ credentials, signal })
    )
    if (voices.length === 0) throw new CloudError('serverError')
    return voices
  }

  async function verifyKey(engine: CloudEngineId, credentials: ProviderCredentials): Promise<void> {
    const voices = await fetchVoices(engine, credentials)
    const voice = selectVoice(voices, KEY_CHECK_VOICE, KEY_CHECK_VOICE.language)
    if (!voice) throw new CloudError('serverError')
    const input = { text: KEY_CHECK_TEXT, voice, rate: 1, pitch: 0 }
    const bytes = await synthesize(engine, input, credentials)
    await decodeSpeech(platform.audioPlayback, bytes, [KEY_CHECK_TEXT])
    voiceCatalog.saveCloudVoices(engine, voices)
  }

  function isOtherKeyWorking(
    engine: CloudEngineId,
    { apiKey, region }: ProviderCredentials
  ): boolean {
    const key = providerKeys.state.getState()[engine]
    return key !== null && key.valid && (key.apiKey !== apiKey || key.region !== region)
  }

  return {
    synthesize: (engine, input, signal) =>
      runWithStoredKey(engine, (key) => synthesize(engine, input, key, signal)),
    getWaitMs: (engine, reserveCount) => limiters[engine].getWaitMs(reserveCount),
    async refreshVoices(engine) {
      const voices = await runWithStoredKey(engine, (key) => fetchVoices(engine, key))
      voiceCatalog.saveCloudVoices(engine, voices)
    },
    async checkKey(engine, credentials) {
      try {
        await verifyKey(engine, credentials)
      } catch (error) {
        if (isRefusal(error) && !isOtherKeyWorking(engine, credentials)) {
          await providerKeys.save(engine, { ...credentials, valid: false })
        }
        throw error
      }
      await providerKeys.save(engine, { ...credentials, valid: true })
    },
  }
}

function isRefusal(error: unknown): boolean {
  return FAILURE_CLASSES[toCloudError(error).failure] === 'refused'
}
