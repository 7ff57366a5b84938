import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios'
import { createStore } from 'zustand/vanilla'

import type { ClientFrame, ErrorCode, ServerFrame } from '@/api/generated'
import { zClientFrame, zServerFrame } from '@/api/generated/zod.gen'
import type { Clock } from '@/platform/clock'
import type { Network, Socket, SocketListener } from '@/platform/network'

import { createAccountRegistry, Refusal, type AccountRegistry } from './accounts'
import { createHttpRoutes } from './httpRoutes'
import { createStreamHandler } from './streamHandler'

/** A frame type, such as `reaction.send`, or an HTTP path, such as `/v1/sign-in/code`. */
export type Operation = ClientFrame['type'] | `/${string}`

/** Replace the hook at any time to inject faults. */
export interface FaultHooks {
  /**
   * Returns a delay in milliseconds for each delivery of a frame, in either direction: `[0]`
   * delivers it at once, `[]` drops it, `[0, 0]` repeats it, and `[500]` lets others overtake it.
   */
  getDelays(frame: ClientFrame | ServerFrame): number[]
}

export interface FixtureServer extends Pick<AccountRegistry, 'getAccount'> {
  network: Network
  faults: FaultHooks
  /** Every frame that reached the server. */
  requests: ClientFrame[]
  /** The URL of every HTTP request and socket. */
  urls: string[]
  /** False refuses every connection, although the phone is online. */
  isReachable: boolean
  /** Airplane mode. */
  setOnline(isOnline: boolean): void
  refuseNext(operation: Operation, error: ErrorCode, retryAfter?: number): void
  dropConnections(): void
  getConnectionCount(): number
}

/**
 * The server in process, replaying `dev/fixtures`. Undelayed frames travel in microtasks, so the
 * clock has to advance only for the app's own timers.
 */
export function createFixtureServer(clock: Clock): FixtureServer {
  const registry = createAccountRegistry(clock)
  const routes = createHttpRoutes(registry)
  const status = createStore(() => ({ isOnline: true }))
  const queuedRefusals: { operation: Operation; refusal: Refusal }[] = []
  const socketDroppers = new Set<() => void>()

  function canConnect(): boolean {
    return server.isReachable && status.getState().isOnline
  }

  function runHandler<Reply>(operation: Operation, handler: () => Reply): Reply | Refusal {
    const index = queuedRefusals.findIndex((entry) => entry.operation === operation)
    const [queued] = index === -1 ? [] : queuedRefusals.splice(index, 1)
    if (queued) return queued.refusal
    try {
      return handler()
    } catch (error) {
      if (error instanceof Refusal) return error
      throw error
    }
  }

  function transmit(frame: ClientFrame | ServerFrame, deliver: () => void): void {
    for (const delayMs of server.faults.getDelays(frame)) {
      if (delayMs > 0) clock.setTimer(deliver, delayMs)
      else void Promise.resolve().then(deliver)
    }
  }

  async function sendHttpRequest(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    await Promise.resolve()
    const url = config.url ?? ''
    server.urls.push(url)
    const path = `/${url.slice(url.indexOf('/v1/') + 1)}` as const
    const route = routes[path]
    if (!route || !canConnect()) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK)

    const body: unknown = typeof config.data === 'string' ? JSON.parse(config.data) : null
    const reply = runHandler(path, () => route(body))
    const [statusCode, data] = reply instanceof Refusal ? [400, reply.response] : [200, reply]
    const response = { status: statusCode, statusText: '', headers: {}, config, data }
    if (config.validateStatus?.(statusCode) ?? true) return response
    throw new AxiosError('Bad Request', AxiosError.ERR_BAD_REQUEST, config, null, response)
  }

  function openSocket(url: string, listener: SocketListener): Socket {
    server.urls.push(url)
    const isOpen = (): boolean => socketDroppers.has(drop)
    const handler = createStreamHandler(registry, clock, {
      send,
      close: () => void Promise.resolve().then(drop),
    })

    function close(): void {
      socketDroppers.delete(drop)
      handler.stop()
    }

    function drop(): void {
      if (!isOpen()) return
      close()
      listener.onClose()
    }

    function send(frame: ServerFrame): void {
      const text = JSON.stringify(zServerFrame.parse(frame))
      transmit(frame, () => isOpen() && listener.onMessage(text))
    }

    function receive(text: string): void {
      if (!isOpen()) return
      // The handler gets its own copy, because the watcher changes the cursors in it.
      const frame = zClientFrame.parse(JSON.parse(text))
      server.requests.push(zClientFrame.parse(frame))
      const reply = runHandler(frame.type, () => handler.answer(frame))
      send(reply instanceof Refusal ? { type: 'error', id: frame.id, ...reply.response } : reply)
    }

    socketDroppers.add(drop)
    void Promise.resolve().then(() => (canConnect() ? isOpen() && listener.onOpen() : drop()))
    return {
      send: (text) => transmit(zClientFrame.parse(JSON.parse(text)), () => receive(text)),
      close,
    }
  }

  const server: FixtureServer = {
    network: { status, http: axios.create({ adapter: sendHttpRequest }), openSocket },
    faults: { getDelays: () => [0] },
    requests: [],
    urls: [],
    isReachable: true,
    getAccount: registry.getAccount,
    setOnline(isOnline) {
      status.setState({ isOnline })
      if (!isOnline) server.dropConnections()
    },
    refuseNext(operation, error, retryAfter) {
      queuedRefusals.push({ operation, refusal: new Refusal(error, retryAfter) })
    },
    dropConnections: () => [...socketDroppers].forEach((drop) => drop()),
    getConnectionCount: () => socketDroppers.size,
  }
  return server
}
