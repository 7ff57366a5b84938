import type { SessionCredentials } from '@/api/connection'
import type { AppContext } from '@/services/context'
import type { ReadonlyStore } from '@/utils/store'

import { loadAuthState } from './loadAuthState'
import { createSignIn, type SignIn } from './signIn'
import { startSignOutSender } from './signOutSender'
import { SIGNED_OUT_STATE, type ActiveSession, type AuthState } from './types'

export interface Auth extends SignIn {
  state: ReadonlyStore<AuthState>
  /** The credentials stop having an effect once `session` has ended. */
  getCredentials(session: ActiveSession): SessionCredentials
  /** Ends the session on the phone. The Telegram log-out follows when the network allows. */
  signOut(): Promise<void>
}

export async function createAuth(
  context: Pick<AppContext, 'platform' | 'storage' | 'appSettings'>
): Promise<Auth> {
  const state = await loadAuthState(context)
  startSignOutSender(context.platform, state)

  function endSession(endReason: AuthState['endReason']): void {
    const { session, sessionToken, pendingSignOuts } = state.getState()
    // An expired token's session is still authorised at Telegram, so it is logged out too.
    const needsLogOut = endReason === null || endReason === 'sessionExpired'
    const newSignOuts =
      session && sessionToken && needsLogOut
        ? [{ serverUrl: session.serverUrl, token: sessionToken }]
        : []
    state.setState({
      ...SIGNED_OUT_STATE,
      endReason,
      pendingSignOuts: [...pendingSignOuts, ...newSignOuts],
    })
  }

  return {
    ...createSignIn(context, state),
    state,
    getCredentials(session) {
      const isCurrent = (): boolean => state.getState().session?.id === session.id
      return {
        getToken: () => (isCurrent() ? (state.getState().sessionToken ?? '') : ''),
        renewToken(sessionToken) {
          if (isCurrent()) state.setState({ sessionToken })
        },
        endSession(code) {
          if (isCurrent()) endSession(code)
        },
      }
    },
    async signOut() {
      endSession(null)
      await context.storage.flush()
    },
  }
}
