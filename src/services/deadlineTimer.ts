import type { CancelTimer } from '@/platform/clock'
import { MINUTE_MS } from '@/utils/duration'

import type { AccountDataContext } from './context'

const CHECK_INTERVAL_MS = MINUTE_MS

export interface DeadlineTimer {
  /** Replaces the deadline, which is a wall-clock time. `Infinity` clears it. */
  set(deadlineMs: number): void
  /** Sets the deadline if it precedes the current one. */
  setIfEarlier(deadlineMs: number): void
}

/**
 * Calls `onDue` when the wall clock reaches the deadline. A plain timer would fire late, because it
 * counts neither the time that the phone sleeps nor a change of the phone's time.
 */
export function createDeadlineTimer(
  { platform, onClose }: Pick<AccountDataContext, 'platform' | 'onClose'>,
  onDue: () => void
): DeadlineTimer {
  const { clock, mediaSession, system } = platform
  let currentDeadlineMs = Infinity
  let cancelTimer: CancelTimer | undefined

  function set(deadlineMs: number): void {
    currentDeadlineMs = deadlineMs
    cancelTimer?.()
    if (deadlineMs === Infinity) return
    const remainingMs = Math.max(0, deadlineMs - clock.getTimeMs())
    cancelTimer = clock.setTimer(checkDeadline, Math.min(remainingMs, CHECK_INTERVAL_MS))
  }

  function checkDeadline(): void {
    if (clock.getTimeMs() < currentDeadlineMs) return set(currentDeadlineMs)
    set(Infinity)
    onDue()
  }

  // The user's first action after the phone wakes is to open the app or to press a media key.
  onClose(system.appState.subscribe(checkDeadline))
  onClose(mediaSession.subscribe(checkDeadline))

  return {
    set,
    setIfEarlier(deadlineMs) {
      if (deadlineMs < currentDeadlineMs) set(deadlineMs)
    },
  }
}
