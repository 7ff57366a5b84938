export type CancelTimer = () => void

/** Time and timers for services. JavaScript's own timers stop in Android's background. */
export interface Clock {
  /** Wall-clock time, in milliseconds since the epoch. */
  getTimeMs(): number
  /** For measuring durations: changing the phone's time does not affect it. */
  getMonotonicMs(): number
  setTimer(callback: () => void, delayMs: number): CancelTimer
}

export function sleep(clock: Clock, delayMs: number): Promise<void> {
  return new Promise((resolve) => clock.setTimer(resolve, delayMs))
}
