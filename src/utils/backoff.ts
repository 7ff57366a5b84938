export interface BackoffPolicy {
  initialDelayMs: number
  maxDelayMs: number
}

/** Returns an exponential delay with jitter, between half and all of the nominal value. */
export function getBackoffDelayMs(failureCount: number, policy: BackoffPolicy): number {
  const nominalDelayMs = Math.min(
    policy.maxDelayMs,
    policy.initialDelayMs * 2 ** (failureCount - 1)
  )
  return Math.round(nominalDelayMs * (0.5 + Math.random() / 2))
}
