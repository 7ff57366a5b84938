import type { ClientFrame, ServerFrame } from '@/api/generated'
import type { Clock } from '@/platform/clock'
import type { Unsubscribe } from '@/utils/emitter'

import { answerRequest } from './accountRequests'
import { Refusal, type AccountRegistry, type FixtureSession } from './accounts'
import { createWatcher, type Watcher } from './watcher'

export interface StreamHandler {
  /** Returns the final reply, or throws a `Refusal`. */
  answer(frame: ClientFrame): ServerFrame
  stop(): void
}

/** The server's side of one socket. */
export function createStreamHandler(
  registry: AccountRegistry,
  clock: Clock,
  socket: { send(frame: ServerFrame): void; close(): void }
): StreamHandler {
  let active: { session: FixtureSession; watcher: Watcher; unsubscribe: Unsubscribe } | null = null

  function stop(): void {
    active?.watcher.stop()
    active?.unsubscribe()
    active = null
  }

  function authenticate(id: number, session: FixtureSession): ServerFrame {
    if (session.state !== 'active') throw new Refusal('sessionRevoked')
    session.interruptions.emit('connectionReplaced')
    const unsubscribe = session.interruptions.subscribe((error) => {
      socket.send({ type: 'error', id: null, error })
      socket.close()
    })
    active = { session, unsubscribe, watcher: createWatcher(session, socket.send) }
    const sessionToken = registry.issueToken(session)
    return { type: 'auth.result', id, sessionToken, account: session.account.profile }
  }

  function answer(frame: ClientFrame): ServerFrame {
    const { id } = frame
    if (frame.type === 'ping') return { type: 'ack', id }
    if (frame.type === 'auth') return authenticate(id, registry.getSession(frame.token))
    if (frame.type === 'signout') {
      registry.getSession(frame.token).state = 'signedOut'
      return { type: 'ack', id }
    }
    if (!active) throw new Refusal('unauthenticated')
    if (frame.type === 'posts.fetch') {
      return { type: 'posts.fetched', id, statuses: active.watcher.watch(id, frame.sources) }
    }
    return answerRequest(active.session, frame, clock.getTimeMs())
  }

  return { answer, stop }
}
