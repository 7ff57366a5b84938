import { createStore } from 'zustand/vanilla'

import type { CancelTimer } from '@/platform/clock'
import type { AccountContext } from '@/services/context'
import { getBackoffDelayMs } from '@/utils/backoff'
import { MINUTE_MS, SECOND_MS } from '@/utils/duration'
import { createEmitter, type Subscribable } from '@/utils/emitter'
import type { ReadonlyStore } from '@/utils/store'

import { ApiError, getErrorCode, getRetryDelayMs } from './ApiError'
import type { PushFrame, SendRequest } from './frames'
import { openStream, type Stream } from './stream'

const RECONNECT_BACKOFF = { initialDelayMs: SECOND_MS, maxDelayMs: MINUTE_MS }
export const PING_INTERVAL_MS = 25 * SECOND_MS
/** Without this delay, two sockets of one device would replace each other indefinitely. */
const REPLACED_DELAY_MS = 30 * SECOND_MS

export const SESSION_END_CODES = ['tokenInvalid', 'sessionExpired', 'sessionRevoked'] as const
export type SessionEndCode = (typeof SESSION_END_CODES)[number]

export interface SessionCredentials {
  getToken(): string
  renewToken(token: string): void
  endSession(code: SessionEndCode): void
}

export interface ConnectionState {
  /** `idle`: nothing needs the connection. `offline` lasts through the retries. */
  status: 'idle' | 'connecting' | 'connected' | 'offline'
}

/** The authenticated socket. It is open while the app is in the foreground or it is retained. */
export interface Connection {
  state: ReadonlyStore<ConnectionState>
  pushes: Subscribable<PushFrame>
  /** Waits for a connection attempt in progress, and rejects at once between attempts. */
  request: SendRequest
  /** Keeps the connection open until the returned function is called. */
  retain(): () => void
  /** Ends the backoff delay. Resolves to whether the connection is then open. */
  reconnect(): Promise<boolean>
}

interface Attempt {
  stream: Stream
  authentication: Promise<unknown>
}

export function createConnection(
  { platform, session, onClose }: Pick<AccountContext, 'platform' | 'session' | 'onClose'>,
  credentials: SessionCredentials
): Connection {
  const { clock, network, system } = platform
  const state = createStore<ConnectionState>(() => ({ status: 'idle' }))
  const pushes = createEmitter<PushFrame>()
  let attempt: Attempt | null = null
  /** Cancels the next ping while connected, and the next attempt while offline. */
  let cancelTimer: CancelTimer | undefined
  let failureCount = 0
  let lastFailure: unknown = new ApiError('network')
  let retainCount = 0
  let isClosed = false

  function setStatus(status: ConnectionState['status']): void {
    if (status !== state.getState().status) state.setState({ status })
  }

  function isNeeded(): boolean {
    return !isClosed && (retainCount > 0 || system.appState.getState().isForeground)
  }

  function closeStream(): void {
    cancelTimer?.()
    attempt?.stream.close()
    attempt = null
  }

  function connect(): void {
    closeStream()
    const stream: Stream = openStream(platform, session.serverUrl, {
      onPush: pushes.emit,
      onFailure: (error) => handleFailure(stream, error),
    })
    const authentication = stream
      .request({ type: 'auth', token: credentials.getToken(), platform: system.os })
      .then(({ sessionToken }) => {
        if (attempt?.stream !== stream) return
        credentials.renewToken(sessionToken)
        schedulePing(stream)
        setStatus('connected')
      })
    authentication.catch((error: unknown) => handleFailure(stream, error))
    attempt = { stream, authentication }
    if (state.getState().status === 'idle') setStatus('connecting')
  }

  function schedulePing(stream: Stream): void {
    cancelTimer = clock.setTimer(() => {
      stream.request({ type: 'ping' }).then(
        () => {
          // A connection that fails soon after `auth` keeps backing off.
          failureCount = 0
          if (attempt?.stream === stream) schedulePing(stream)
        },
        (error: unknown) => handleFailure(stream, error)
      )
    }, PING_INTERVAL_MS)
  }

  function handleFailure(stream: Stream, error: unknown): void {
    if (attempt?.stream !== stream) return
    lastFailure = error
    const endCode = findSessionEndCode(error)
    if (endCode) {
      close()
      return credentials.endSession(endCode)
    }
    closeStream()
    const delayMs = Math.max(
      getBackoffDelayMs(++failureCount, RECONNECT_BACKOFF),
      getRetryDelayMs(error, clock),
      getErrorCode(error) === 'connectionReplaced' ? REPLACED_DELAY_MS : 0
    )
    cancelTimer = clock.setTimer(connect, delayMs)
    setStatus('offline')
  }

  /** Opens or closes the stream to match the need for it and the network. */
  function updateConnection(): void {
    if (isNeeded() && network.status.getState().isOnline) {
      if (!attempt) connect()
      return
    }
    closeStream()
    failureCount = 0
    if (!isClosed) lastFailure = new ApiError('network')
    setStatus(isNeeded() ? 'offline' : 'idle')
  }

  function retain(): () => void {
    let isReleased = false
    retainCount += 1
    if (state.getState().status === 'idle') updateConnection()
    return () => {
      if (isReleased) return
      isReleased = true
      retainCount -= 1
      if (!isNeeded()) updateConnection()
    }
  }

  const request: SendRequest = async (frame) => {
    const release = retain()
    const currentAttempt = attempt
    try {
      if (!currentAttempt) throw lastFailure
      await currentAttempt.authentication
      return await currentAttempt.stream.request(frame)
    } catch (error) {
      if (currentAttempt && findSessionEndCode(error)) handleFailure(currentAttempt.stream, error)
      throw error
    } finally {
      release()
    }
  }

  async function reconnect(): Promise<boolean> {
    updateConnection()
    await attempt?.authentication.catch(() => undefined)
    return state.getState().status === 'connected'
  }

  function close(): void {
    isClosed = true
    updateConnection()
  }

  onClose(network.status.subscribe(updateConnection))
  onClose(system.appState.subscribe(updateConnection))
  onClose(close)
  updateConnection()

  return { state, pushes, request, retain, reconnect }
}

function findSessionEndCode(error: unknown): SessionEndCode | undefined {
  return SESSION_END_CODES.find((code) => code === getErrorCode(error))
}
