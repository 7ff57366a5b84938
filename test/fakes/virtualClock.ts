import { setImmediate } from 'node:timers/promises'

import type { Clock } from '@/platform/clock'

import { createTimerQueue } from '../../dev/platform/timerQueue'

/** Noon, local time, on a Wednesday. */
export const TEST_START_TIME_MS = new Date(2027, 0, 6, 12).getTime()

export interface VirtualClock extends Clock {
  /** Fires the timers that fall due, in order, and settles promises after each. */
  advance(durationMs: number): Promise<void>
  /** Advances until `condition` holds; throws after `timeoutMs` of virtual time. */
  advanceUntil(condition: () => boolean, timeoutMs?: number): Promise<void>
  /** Advances until `promise` settles, and returns its result. */
  waitFor<Result>(promise: Promise<Result>): Promise<Result>
  /** Changes the wall clock only, as the user or the network can. */
  setTimeMs(timeMs: number): void
}

export function createVirtualClock(startTimeMs = TEST_START_TIME_MS): VirtualClock {
  const timers = createTimerQueue()
  let monotonicMs = 0
  let wallClockOffsetMs = startTimeMs

  async function runTimers(endMs: number, isDone: () => boolean): Promise<void> {
    await setImmediate()
    while (!isDone()) {
      const timer = timers.takeDue(endMs)
      monotonicMs = Math.max(monotonicMs, timer?.dueMs ?? endMs)
      if (!timer) return
      timer.callback()
      await setImmediate()
    }
  }

  async function advanceUntil(condition: () => boolean, timeoutMs = 600_000): Promise<void> {
    await runTimers(monotonicMs + timeoutMs, condition)
    if (!condition()) throw new Error(`Condition not met within ${timeoutMs} ms of virtual time`)
  }

  return {
    getTimeMs: () => wallClockOffsetMs + monotonicMs,
    getMonotonicMs: () => monotonicMs,
    setTimer: (callback, delayMs) => timers.add({ dueMs: monotonicMs + delayMs, callback }),
    advance: (durationMs) => runTimers(monotonicMs + durationMs, () => false),
    advanceUntil,
    async waitFor(promise) {
      let isSettled = false
      void Promise.allSettled([promise]).then(() => (isSettled = true))
      await advanceUntil(() => isSettled)
      return promise
    },
    setTimeMs(timeMs) {
      wallClockOffsetMs = timeMs - monotonicMs
    },
  }
}
