import type { CancelTimer } from '@/platform/clock'
import type { AccountContext } from '@/services/context'
import { SECOND_MS } from '@/utils/duration'
import { createEmitter, type Subscribable } from '@/utils/emitter'

import { toCloudError, type CloudFailure } from './CloudError'
import type { CloudClient } from './createCloudClient'
import type { CloudHealth } from './createCloudHealth'
import { decodeSpeech, type SpeechAudio } from './decodeSpeech'
import type { AudioCache } from './loadAudioCache'
import type { Chunk } from './planChunks'

/** Azure has throttled three parallel requests. */
const MAX_PARALLEL_REQUESTS = 2
/** Decoded audio takes about 200 kB a second, so few clips outlive their demand. */
const MAX_DECODED_CLIPS = 8
/** If the rate limit would delay a chunk by more, the device voice is the better choice. */
const MAX_RATE_LIMIT_WAIT_MS = 2 * SECOND_MS

export interface ChunkDemand {
  chunk: Chunk
  /** The monotonic time from which the chunk should be loaded. */
  loadAtMs: number
  /** How many requests of the rate limit to leave for more urgent chunks. */
  reserveCount: number
}

/** Loads chunks from the cache or the provider, each when it is due. */
export interface ChunkScheduler {
  /** Emits when `getAudio` or `findFailure` may have a new result. */
  changes: Subscribable<void>
  /** Replaces the demands, which are in order of priority. */
  setDemands(demands: readonly ChunkDemand[]): void
  getAudio(chunk: Chunk): SpeechAudio | undefined
  /** Returns the reason why the chunk cannot be loaded at present, if there is one. */
  findFailure(chunk: Chunk): CloudFailure | null
  /** Whether the chunk needs a request that the rate limit will not allow soon. */
  isRateLimited(chunk: Chunk): boolean
}

type Dependencies = AccountContext & {
  cloudClient: CloudClient
  health: CloudHealth
  cache: AudioCache
}

export function createChunkScheduler(dependencies: Dependencies): ChunkScheduler {
  const { cloudClient, health, cache } = dependencies
  const { clock, audioPlayback } = dependencies.platform
  const changes = createEmitter<void>()
  /** Oldest first. Null marks a text that the provider rejected. */
  const results = new Map<string, SpeechAudio | null>()
  const requests = new Map<string, AbortController>()
  const cacheReads = new Set<string>()
  let demands: readonly ChunkDemand[] = []
  let cancelTimer: CancelTimer | null = null

  function isDemanded(key: string): boolean {
    return demands.some(({ chunk }) => chunk.key === key)
  }

  function needsRequest({ key }: Chunk): boolean {
    return !results.has(key) && !requests.has(key) && !cache.has(key)
  }

  function publishChange(): void {
    for (const key of results.keys()) {
      if (results.size > MAX_DECODED_CLIPS && !isDemanded(key)) results.delete(key)
    }
    startDueLoads()
    changes.emit()
  }

  async function readFromCache({ key, phraseTexts }: Chunk): Promise<void> {
    cacheReads.add(key)
    const bytes = await cache.read(key)
    const audio = bytes && (await decodeSpeech(audioPlayback, bytes, phraseTexts).catch(() => null))
    if (audio) results.set(key, audio)
    else cache.remove(key)
    cacheReads.delete(key)
    publishChange()
  }

  async function requestFromProvider(chunk: Chunk): Promise<void> {
    const controller = new AbortController()
    requests.set(chunk.key, controller)
    try {
      const bytes = await cloudClient.synthesize(chunk.engine, chunk, controller.signal)
      results.set(chunk.key, await decodeSpeech(audioPlayback, bytes, chunk.phraseTexts))
      health.recordSuccess()
      if (!chunk.isEphemeral) void cache.write(chunk.key, bytes)
    } catch (error) {
      if (controller.signal.aborted) return
      const cloudError = toCloudError(error)
      if (cloudError.failure === 'textRejected') results.set(chunk.key, null)
      else health.recordFailure(chunk, cloudError)
    }
    requests.delete(chunk.key)
    publishChange()
  }

  /** A request that has lost its demand is already paid for, so it yields only when it must. */
  function freeRequestSlot(): boolean {
    if (requests.size < MAX_PARALLEL_REQUESTS) return true
    const staleKey = [...requests.keys()].find((key) => !isDemanded(key))
    if (staleKey === undefined) return false
    requests.get(staleKey)?.abort()
    return requests.delete(staleKey)
  }

  /** Starts the load if it can, and otherwise returns the time after which to try again. */
  function startLoad({ chunk, loadAtMs, reserveCount }: ChunkDemand): number {
    const { key } = chunk
    if (results.has(key) || requests.has(key) || cacheReads.has(key)) return Infinity
    const dueInMs = Math.ceil(loadAtMs - clock.getMonotonicMs())
    if (dueInMs > 0) return dueInMs

    if (cache.has(key)) {
      void readFromCache(chunk)
    } else if (!health.findFailure(chunk)) {
      const waitMs = cloudClient.getWaitMs(chunk.engine, reserveCount)
      if (waitMs > 0) return waitMs
      if (freeRequestSlot()) void requestFromProvider(chunk)
    }
    return Infinity
  }

  function startDueLoads(): void {
    cancelTimer?.()
    const delayMs = Math.min(...demands.map(startLoad))
    cancelTimer = delayMs === Infinity ? null : clock.setTimer(startDueLoads, delayMs)
  }

  health.changes.subscribe(publishChange)
  dependencies.onClose(() => {
    demands = []
    for (const controller of requests.values()) controller.abort()
  })

  return {
    changes,
    setDemands(newDemands) {
      demands = newDemands
      startDueLoads()
    },
    getAudio: ({ key }) => results.get(key) ?? undefined,
    findFailure(chunk) {
      if (results.get(chunk.key) === null) return 'textRejected'
      return needsRequest(chunk) ? health.findFailure(chunk) : null
    },
    isRateLimited: (chunk) =>
      needsRequest(chunk) && cloudClient.getWaitMs(chunk.engine, 0) > MAX_RATE_LIMIT_WAIT_MS,
  }
}
