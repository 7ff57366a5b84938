import type { CancelTimer } from '@/platform/clock'

export interface Timer {
  dueMs: number
  callback: () => void
}

export interface TimerQueue {
  add(timer: Timer): CancelTimer
  /** Removes and returns the earliest timer that is due at `timeMs`. */
  takeDue(timeMs: number): Timer | undefined
  getNextDueMs(): number | undefined
  clear(): void
}

/** Timers in order of their due time; equal times keep their order of creation. */
export function createTimerQueue(): TimerQueue {
  let timers: Timer[] = []
  return {
    add(timer) {
      const index = timers.findIndex(({ dueMs }) => dueMs > timer.dueMs)
      timers.splice(index === -1 ? timers.length : index, 0, timer)
      return () => {
        timers = timers.filter((other) => other !== timer)
      }
    },
    takeDue: (timeMs) => (timers[0] && timers[0].dueMs <= timeMs ? timers.shift() : undefined),
    getNextDueMs: () => timers[0]?.dueMs,
    clear() {
      timers = []
    },
  }
}
