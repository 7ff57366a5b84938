import type { CancelTimer } from '@/platform/clock'
import type { Platform } from '@/platform/platform'
import { getBackoffDelayMs } from '@/utils/backoff'
import { MINUTE_MS, SECOND_MS } from '@/utils/duration'

import { ApiError, getRetryDelayMs } from './ApiError'
import type { Connection } from './connection'

const RETRY_BACKOFF = { initialDelayMs: 2 * SECOND_MS, maxDelayMs: 5 * MINUTE_MS }

export interface ConnectedTask {
  /** Runs the task now, or after the current run, the retry delay or the next connection. */
  trigger(): void
  /** Resolves when no run is in progress. */
  waitUntilIdle(): Promise<void>
}

/**
 * Runs `run` on each connection and on demand, one run at a time, retaining the connection
 * meanwhile. A run that rejects is repeated with backoff, and never before the error's deadline.
 */
export function createConnectedTask(
  { platform, connection }: { platform: Platform; connection: Connection },
  run: () => Promise<void>
): ConnectedTask {
  const { clock, crashReporter } = platform
  let currentRuns: Promise<void> | null = null
  let isRequested = false
  let cancelRetry: CancelTimer | null = null
  let failureCount = 0
  let lastFailure: unknown = null

  function canRun(): boolean {
    return isRequested && !cancelRetry && connection.state.getState().status === 'connected'
  }

  function trigger(): void {
    isRequested = true
    if (currentRuns || !canRun()) return
    const release = connection.retain()
    // Starting in a microtask lets the caller finish its own changes first.
    currentRuns = Promise.resolve().then(runWhileRequested).finally(release)
  }

  async function runWhileRequested(): Promise<void> {
    while (canRun()) {
      isRequested = false
      try {
        await run()
        failureCount = 0
      } catch (error) {
        if (!(error instanceof ApiError)) crashReporter.reportError(error)
        lastFailure = error
        scheduleRetry(getBackoffDelayMs(++failureCount, RETRY_BACKOFF))
      }
    }
    currentRuns = null
  }

  function scheduleRetry(backoffDelayMs: number): void {
    cancelRetry?.()
    cancelRetry = null
    const delayMs = Math.max(backoffDelayMs, getRetryDelayMs(lastFailure, clock))
    if (delayMs === 0) return trigger()
    cancelRetry = clock.setTimer(() => {
      cancelRetry = null
      trigger()
    }, delayMs)
  }

  connection.state.subscribe(({ status }) => {
    if (status === 'connected') scheduleRetry(0)
  })

  return { trigger, waitUntilIdle: () => currentRuns ?? Promise.resolve() }
}
