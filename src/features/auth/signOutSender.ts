import type { StoreApi } from 'zustand/vanilla'

import { getErrorCode, getRetryDelayMs } from '@/api/ApiError'
import { openStream } from '@/api/stream'
import type { CancelTimer } from '@/platform/clock'
import type { Platform } from '@/platform/platform'
import { getBackoffDelayMs } from '@/utils/backoff'
import { HOUR_MS, SECOND_MS } from '@/utils/duration'

import type { AuthState } from './types'

const RETRY_BACKOFF = { initialDelayMs: 5 * SECOND_MS, maxDelayMs: HOUR_MS }

type PendingSignOut = AuthState['pendingSignOuts'][number]

/** Sends each pending sign-out to the server that issued its token, until that acknowledges it. */
export function startSignOutSender(platform: Platform, state: StoreApi<AuthState>): void {
  const { clock, network, system } = platform
  const signOutsInFlight = new Set<PendingSignOut>()
  let cancelRetry: CancelTimer | undefined
  let failureCount = 0

  function sendPendingSignOuts(): void {
    if (!network.status.getState().isOnline) return
    for (const signOut of state.getState().pendingSignOuts) {
      if (!signOutsInFlight.has(signOut)) void sendSignOut(signOut)
    }
  }

  async function sendSignOut(signOut: PendingSignOut): Promise<void> {
    signOutsInFlight.add(signOut)
    const stream = openStream(platform, signOut.serverUrl)
    try {
      await stream.request({ type: 'signout', token: signOut.token })
      removeSignOut(signOut)
    } catch (error) {
      const code = getErrorCode(error)
      // After these refusals the token can no longer log anything out.
      if (code === 'tokenInvalid' || code === 'sessionRevoked') removeSignOut(signOut)
      else scheduleRetry(error)
    } finally {
      stream.close()
      signOutsInFlight.delete(signOut)
    }
  }

  function removeSignOut(signOut: PendingSignOut): void {
    failureCount = 0
    state.setState(({ pendingSignOuts }) => ({
      pendingSignOuts: pendingSignOuts.filter((other) => other !== signOut),
    }))
  }

  function scheduleRetry(error: unknown): void {
    cancelRetry?.()
    const backoffDelayMs = getBackoffDelayMs(++failureCount, RETRY_BACKOFF)
    cancelRetry = clock.setTimer(
      sendPendingSignOuts,
      Math.max(backoffDelayMs, getRetryDelayMs(error, clock))
    )
  }

  state.subscribe(({ pendingSignOuts }, previous) => {
    if (pendingSignOuts.length > previous.pendingSignOuts.length) sendPendingSignOuts()
  })
  network.status.subscribe(sendPendingSignOuts)
  system.appState.subscribe(({ isForeground }) => isForeground && sendPendingSignOuts())
  sendPendingSignOuts()
}
