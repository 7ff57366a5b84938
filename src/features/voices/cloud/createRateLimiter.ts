import type { Clock } from '@/platform/clock'
import { MINUTE_MS } from '@/utils/duration'

export interface RateLimiter {
  /** Returns the time until a request can start and leave `reserveCount` requests unused. */
  getWaitMs(reserveCount: number): number
  recordRequest(): void
}

/** Limits requests in a sliding window of one minute. */
export function createRateLimiter(clock: Clock, requestsPerMinute: number): RateLimiter {
  const startTimesMs: number[] = []
  return {
    getWaitMs(reserveCount) {
      const blockingStartMs = startTimesMs.at(reserveCount - requestsPerMinute) ?? -Infinity
      return Math.max(0, Math.floor(blockingStartMs + MINUTE_MS - clock.getMonotonicMs()) + 1)
    },
    recordRequest() {
      startTimesMs.push(clock.getMonotonicMs())
      if (startTimesMs.length > requestsPerMinute) startTimesMs.shift()
    },
  }
}
