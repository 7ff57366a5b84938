import type { CancelTimer } from '@/platform/clock'
import type { Platform } from '@/platform/platform'
import { createCallbackQueue } from '@/utils/callbackQueue'
import { SECOND_MS } from '@/utils/duration'

import { ApiError, createRefusalError } from './ApiError'
import { REPLY_TYPES, type PushFrame, type RequestFrame, type SendRequest } from './frames'
import type { ServerFrame } from './generated'
import { zServerFrame } from './generated/zod.gen'
import { splitPage } from './splitPage'

export const SILENCE_TIMEOUT_MS = 10 * SECOND_MS
// Both stay below the server's limits, which are 32 requests and 30 frames a second.
const MAX_REQUESTS_IN_FLIGHT = 12
const MAX_REQUESTS_PER_SECOND = 25

export interface StreamListener {
  onPush?(frame: PushFrame): void
  /** The socket failed, timed out or was refused. Not called after `close`. */
  onFailure?(error: ApiError): void
}

export interface Stream {
  request: SendRequest
  /** Rejects the unanswered requests. */
  close(): void
}

interface PendingRequest {
  frame: RequestFrame
  resolve(reply: ServerFrame): void
  reject(error: ApiError): void
  cancelTimeout?: CancelTimer
}

/** Opens one socket to the server and matches replies to requests. It never reconnects. */
export function openStream(
  { clock, crashReporter, network }: Pick<Platform, 'clock' | 'crashReporter' | 'network'>,
  serverUrl: string,
  listener: StreamListener = {}
): Stream {
  const unsentRequests: PendingRequest[] = []
  const sentRequests = new Map<number, PendingRequest>()
  /** Keeps the socket's events in order while a page is delivered in parts. */
  const inbox = createCallbackQueue((task) => clock.setTimer(task, 0))
  let nextRequestId = 1
  let recentRequestCount = 0
  let isOpen = false
  let closeError: ApiError | null = null

  const cancelOpenTimeout = startSilenceTimeout()
  const socket = network.openSocket(`${serverUrl.replace(/^http/, 'ws')}/v1/stream`, {
    onOpen() {
      cancelOpenTimeout()
      isOpen = true
      sendRequests()
    },
    onMessage(text) {
      const frame = closeError ? null : parseFrame(text)
      if (frame) receiveFrame(frame)
    },
    onClose: () => inbox.run(() => fail(new ApiError('network'))),
  })

  /** The frame that ends the silence can be waiting in the inbox, so the timeout queues behind it. */
  function startSilenceTimeout(): CancelTimer {
    let isCancelled = false
    function failUnlessCancelled(): void {
      if (!isCancelled) fail(new ApiError('timeout'))
    }
    const cancelTimer = clock.setTimer(() => inbox.run(failUnlessCancelled), SILENCE_TIMEOUT_MS)
    return () => {
      isCancelled = true
      cancelTimer()
    }
  }

  function restartTimeout(request: PendingRequest | undefined): void {
    if (!request) return
    request.cancelTimeout?.()
    request.cancelTimeout = startSilenceTimeout()
  }

  function sendRequests(): void {
    while (
      isOpen &&
      sentRequests.size < MAX_REQUESTS_IN_FLIGHT &&
      recentRequestCount < MAX_REQUESTS_PER_SECOND
    ) {
      const request = unsentRequests.shift()
      if (!request) return
      if (recentRequestCount++ === 0) clock.setTimer(resetRateLimit, SECOND_MS)
      const id = nextRequestId++
      sentRequests.set(id, request)
      restartTimeout(request)
      socket.send(JSON.stringify({ ...request.frame, id }))
    }
  }

  function resetRateLimit(): void {
    recentRequestCount = 0
    sendRequests()
  }

  function parseFrame(text: string): ServerFrame | null {
    try {
      return zServerFrame.parse(JSON.parse(text))
    } catch (error) {
      crashReporter.reportError(error)
      return null
    }
  }

  /** Storing a full page in one task would stall playback and the interface. */
  function receiveFrame(frame: ServerFrame): void {
    const isPage = frame.type === 'post.batch' || frame.type === 'post.new'
    const parts = isPage ? splitPage(frame) : [frame]
    if (parts.length === 1) return inbox.run(() => handleFrame(frame))
    for (const part of parts) inbox.defer(() => handleFrame(part))
  }

  function handleFrame(frame: ServerFrame): void {
    if (!('id' in frame)) return listener.onPush?.(frame)
    if (frame.type === 'progress') return restartTimeout(sentRequests.get(frame.id))
    if (frame.type === 'post.batch') {
      restartTimeout(sentRequests.get(frame.id))
      return listener.onPush?.(frame)
    }
    if (frame.id !== null) return settleRequest(frame.id, frame)
    if (frame.type === 'error') fail(createRefusalError(frame, clock))
  }

  function settleRequest(id: number, reply: ServerFrame): void {
    const request = sentRequests.get(id)
    if (!request) return
    sentRequests.delete(id)
    request.cancelTimeout?.()
    if (reply.type === REPLY_TYPES[request.frame.type]) request.resolve(reply)
    else if (reply.type === 'error') request.reject(createRefusalError(reply, clock))
    else request.reject(new ApiError('invalidResponse'))
    sendRequests()
  }

  function closeWithError(error: ApiError): void {
    if (closeError) return
    closeError = error
    isOpen = false
    cancelOpenTimeout()
    inbox.clear()
    socket.close()
    for (const request of [...sentRequests.values(), ...unsentRequests]) {
      request.cancelTimeout?.()
      request.reject(error)
    }
  }

  function fail(error: ApiError): void {
    if (closeError) return
    closeWithError(error)
    listener.onFailure?.(error)
  }

  function request(frame: RequestFrame): Promise<ServerFrame> {
    return new Promise((resolve, reject) => {
      if (closeError) return reject(closeError)
      unsentRequests.push({ frame, resolve, reject })
      sendRequests()
    })
  }

  return {
    // `settleRequest` checks the reply's type against `REPLY_TYPES`.
    request: request as SendRequest,
    close: () => closeWithError(new ApiError('network')),
  }
}
