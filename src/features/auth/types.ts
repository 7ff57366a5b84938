import { z } from 'zod'

import { SESSION_END_CODES } from '@/api/connection'
import type { Account } from '@/api/generated'
import { zAccount, zCodeRequested, zPasswordRequired } from '@/api/generated/zod.gen'

export interface ActiveSession {
  /** Differs for each sign-in. Access hashes are valid for one `id` only. */
  id: string
  account: Account
  serverUrl: string
}

/** The refusals after which a sign-in must start again from the phone number. */
export const SIGN_IN_END_CODES = ['codeExpired', 'signInExpired', 'phoneUnregistered'] as const

const signInFields = { phone: z.string(), serverUrl: z.string() }

/** Everything here is stored encrypted. */
export const authStateSchema = z.object({
  session: z.object({ id: z.string(), account: zAccount, serverUrl: z.string() }).nullable(),
  sessionToken: z.string().nullable(),
  /** The sign-in in progress; null at the phone step. */
  step: z
    .discriminatedUnion('state', [
      zCodeRequested.extend(signInFields),
      zPasswordRequired.extend(signInFields),
    ])
    .nullable(),
  /** The number of the latest unfinished sign-in, in E.164 format. */
  lastPhone: z.string().nullable(),
  /** Why the user is back at the phone step. */
  endReason: z.enum([...SESSION_END_CODES, ...SIGN_IN_END_CODES]).nullable(),
  /** Flood-wait deadlines in wall-clock milliseconds, by `getDeadlineKey`. */
  retryDeadlines: z.record(z.string(), z.number()),
  /** Sessions that Telegram has not yet confirmed as logged out. */
  pendingSignOuts: z.array(z.object({ serverUrl: z.string(), token: z.string() })),
})

export type AuthState = z.infer<typeof authStateSchema>
export type SignInStep = NonNullable<AuthState['step']>
export type SignInOperation = 'phone' | 'code' | 'password'

export const SIGNED_OUT_STATE: AuthState = {
  session: null,
  sessionToken: null,
  step: null,
  lastPhone: null,
  endReason: null,
  retryDeadlines: {},
  pendingSignOuts: [],
}

export function getDeadlineKey(operation: SignInOperation, phone: string): string {
  return `${operation}:${phone}`
}
