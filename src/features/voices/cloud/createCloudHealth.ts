import type { AccountContext } from '@/services/context'
import { getBackoffDelayMs, type BackoffPolicy } from '@/utils/backoff'
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/utils/duration'
import { createEmitter, type Subscribable } from '@/utils/emitter'

import type { VoiceSettings } from '../loadVoiceSettings'
import type { CloudEngineId } from '../types'
import { FAILURE_CLASSES, toCloudError, type CloudError, type CloudFailure } from './CloudError'
import type { CloudClient } from './createCloudClient'
import type { Chunk } from './planChunks'

const BACKOFF_POLICIES: Record<'transient' | 'quota', BackoffPolicy> = {
  transient: { initialDelayMs: 4 * SECOND_MS, maxDelayMs: 2 * MINUTE_MS },
  quota: { initialDelayMs: 10 * MINUTE_MS, maxDelayMs: HOUR_MS },
}
/** Every voice can speak a digit, and it costs one character. */
const PROBE_TEXT = '1'

type Target = Pick<Chunk, 'engine' | 'voice'>

interface Outage extends Target {
  failure: CloudFailure
  retryAtMs: number
}

/**
 * A circuit breaker for the active profile's provider. After a failure, posts use the device voice
 * without waiting, until a probe in the background succeeds.
 */
export interface CloudHealth {
  changes: Subscribable<void>
  /** Returns the reason why a request must not be sent now, if there is one. */
  findFailure(target: Target): CloudFailure | null
  recordFailure(target: Target, error: CloudError): void
  recordSuccess(): void
  probeIfDue(): void
}

export function createCloudHealth(
  context: AccountContext & VoiceSettings & { cloudClient: CloudClient }
): CloudHealth {
  const { platform, profiles, providerKeys, cloudClient } = context
  const { clock, network } = platform
  const changes = createEmitter<void>()
  const rejectedVoiceIds = new Set<string>()
  /** Keeps the detail of a refusal, which the stored key's `valid` flag does not. */
  const refusals = new Map<CloudEngineId, CloudFailure>()
  let outage: Outage | null = null
  let failureCount = 0

  function recordFailure({ engine, voice }: Target, { failure, retryAfterMs }: CloudError): void {
    const failureClass = FAILURE_CLASSES[failure]
    if (failureClass === 'refused') refusals.set(engine, failure)
    if (failureClass === 'profile') rejectedVoiceIds.add(voice.id)
    if (failureClass === 'transient' || failureClass === 'quota') {
      const backoffMs = getBackoffDelayMs(++failureCount, BACKOFF_POLICIES[failureClass])
      const retryAtMs = clock.getMonotonicMs() + Math.max(backoffMs, retryAfterMs ?? 0)
      outage = { engine, voice, failure, retryAtMs }
    }
  }

  async function probeProvider(probedOutage: Outage): Promise<void> {
    const { engine, voice } = probedOutage
    probedOutage.retryAtMs = Infinity
    const error = await cloudClient
      .synthesize(engine, { text: PROBE_TEXT, voice, rate: 1, pitch: 0 })
      .then(() => null, toCloudError)
    if (outage !== probedOutage) return
    outage = null
    if (error) recordFailure(probedOutage, error)
    changes.emit()
  }

  function reset(): void {
    outage = null
    failureCount = 0
    rejectedVoiceIds.clear()
    refusals.clear()
    changes.emit()
  }

  context.onClose(providerKeys.state.subscribe(reset))
  context.onClose(profiles.onVoiceChange(reset))
  context.onClose(
    network.status.subscribe(({ isOnline }) => {
      if (isOnline && outage?.failure === 'unreachable') outage = null
      changes.emit()
    })
  )

  return {
    changes,
    findFailure({ engine, voice }) {
      const key = providerKeys.state.getState()[engine]
      if (!key) return 'keyMissing'
      if (!key.valid) return refusals.get(engine) ?? 'keyRefused'
      if (!network.status.getState().isOnline) return 'unreachable'
      if (rejectedVoiceIds.has(voice.id)) return 'voiceRejected'
      return outage?.engine === engine ? outage.failure : null
    },
    recordFailure,
    recordSuccess() {
      if (!outage) failureCount = 0
    },
    probeIfDue() {
      const { isOnline } = network.status.getState()
      if (isOnline && outage && outage.retryAtMs <= clock.getMonotonicMs())
        void probeProvider(outage)
    },
  }
}
