import { v4 as createUuid } from 'uuid'
import { z } from 'zod'
import type { StoreApi } from 'zustand/vanilla'

import { ApiError } from '@/api/ApiError'
import { zCodeRequested, zPasswordRequired, zSignedIn } from '@/api/generated/zod.gen'
import { requestJson } from '@/api/http'
import type { AppContext } from '@/services/context'

import { getServerUrl } from './serverUrl'
import {
  getDeadlineKey,
  SIGN_IN_END_CODES,
  type AuthState,
  type SignInOperation,
  type SignInStep,
} from './types'

const replySchema = z.discriminatedUnion('state', [zCodeRequested, zPasswordRequired, zSignedIn])

/** Each request advances the auth state, or rejects with an `ApiError`. */
export interface SignIn {
  /** `phone` is in E.164 format. */
  requestCode(phone: string): Promise<void>
  resendCode(): Promise<void>
  submitCode(code: string): Promise<void>
  submitPassword(password: string): Promise<void>
  /** Returns to the phone step. */
  cancelSignIn(): void
}

export function createSignIn(
  { platform, appSettings }: Pick<AppContext, 'platform' | 'appSettings'>,
  state: StoreApi<AuthState>
): SignIn {
  const { clock } = platform

  async function sendStep(
    operation: SignInOperation,
    { phone, serverUrl }: Pick<SignInStep, 'phone' | 'serverUrl'>,
    path: string,
    body: object
  ): Promise<void> {
    const { step, retryDeadlines } = state.getState()
    const deadlineKey = getDeadlineKey(operation, phone)
    const retryAtMs = retryDeadlines[deadlineKey] ?? 0
    if (retryAtMs > clock.getTimeMs()) throw new ApiError('floodWait', retryAtMs)

    try {
      const reply = await requestJson(platform, { serverUrl, path, body }, replySchema)
      if (reply.state === 'ready') {
        // Telegram has authorised the session, so it is kept even if the step was cancelled.
        state.setState({
          session: { id: createUuid(), account: reply.account, serverUrl },
          sessionToken: reply.sessionToken,
          step: null,
          lastPhone: null,
          retryDeadlines: {},
        })
      } else if (state.getState().step === step) {
        state.setState({ step: { ...reply, phone, serverUrl }, lastPhone: phone })
      }
    } catch (error) {
      if (error instanceof ApiError) {
        if (error.retryAtMs !== null) recordDeadline(deadlineKey, error.retryAtMs, phone)
        const endReason = SIGN_IN_END_CODES.find((code) => code === error.code)
        if (endReason && step && state.getState().step === step) {
          state.setState({ step: null, endReason })
        }
      }
      throw error
    }
  }

  function recordDeadline(deadlineKey: string, retryAtMs: number, phone: string): void {
    const deadlines = Object.entries(state.getState().retryDeadlines).filter(
      ([, deadlineMs]) => deadlineMs > clock.getTimeMs()
    )
    const retryDeadlines = Object.fromEntries(deadlines)
    retryDeadlines[deadlineKey] = Math.max(retryAtMs, retryDeadlines[deadlineKey] ?? 0)
    state.setState({ retryDeadlines, lastPhone: phone })
  }

  async function continueSignIn(
    operation: SignInOperation,
    path: string,
    fields: object
  ): Promise<void> {
    const { step } = state.getState()
    if (!step) throw new ApiError('signInExpired')
    await sendStep(operation, step, path, { ...fields, signInToken: step.signInToken })
  }

  return {
    async requestCode(phone) {
      const serverUrl = getServerUrl(appSettings.getState(), platform.config)
      if (!serverUrl) throw new ApiError('serverUnavailable')
      state.setState({ endReason: null })
      await sendStep('phone', { phone, serverUrl }, '/v1/sign-in/phone', { phone })
    },
    resendCode: () => continueSignIn('phone', '/v1/sign-in/resend', {}),
    submitCode: (code) => continueSignIn('code', '/v1/sign-in/code', { code }),
    submitPassword: (password) => continueSignIn('password', '/v1/sign-in/password', { password }),
    cancelSignIn: () => state.setState({ step: null }),
  }
}
