import type { Clock } from '@/platform/clock'

import { createTimerQueue } from '../platform/timerQueue'

const OFFSET_KEY = 'clockOffsetMs'
const MAX_BROWSER_DELAY_MS = 2 ** 31 - 1

export interface AdjustableClock extends Clock {
  /** Jumps ahead, firing the timers on the way in order. The offset survives a reload. */
  advance(durationMs: number): Promise<void>
}

/** Unlike a nested `setTimeout`, a message is not delayed by 4 ms. */
function runInNewTask(callback: () => void): void {
  const { port1, port2 } = new MessageChannel()
  port1.onmessage = callback
  port2.postMessage(null)
}

/** Real time plus an offset. */
export function createAdjustableClock(): AdjustableClock {
  const timers = createTimerQueue()
  let offsetMs = Number(sessionStorage.getItem(OFFSET_KEY))
  let timeoutId: number | undefined

  const getMonotonicMs = (): number => performance.now() + offsetMs

  function runNextTimer(): void {
    try {
      timers.takeDue(getMonotonicMs())?.callback()
    } finally {
      scheduleNextTimer()
    }
  }

  function scheduleNextTimer(): void {
    clearTimeout(timeoutId)
    const delayMs = (timers.getNextDueMs() ?? Infinity) - getMonotonicMs()
    if (delayMs <= 0) runInNewTask(runNextTimer)
    else timeoutId = window.setTimeout(runNextTimer, Math.min(delayMs, MAX_BROWSER_DELAY_MS))
  }

  return {
    getTimeMs: () => Date.now() + Math.round(offsetMs),
    getMonotonicMs,
    setTimer(callback, delayMs) {
      const cancelTimer = timers.add({ dueMs: getMonotonicMs() + delayMs, callback })
      scheduleNextTimer()
      return cancelTimer
    },
    async advance(durationMs) {
      const endMs = getMonotonicMs() + durationMs
      while (getMonotonicMs() < endMs) {
        const nextMs = Math.min(endMs, timers.getNextDueMs() ?? endMs)
        offsetMs += Math.max(0, nextMs - getMonotonicMs())
        runNextTimer()
        await new Promise<void>(runInNewTask)
      }
      sessionStorage.setItem(OFFSET_KEY, String(offsetMs))
    },
  }
}
