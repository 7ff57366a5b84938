import type { Account } from '@/api/generated'

export interface ActiveSession {
  /** Differs for each sign-in. Access hashes are valid for one `id` only. */
  id: string
  account: Account
  serverUrl: string
}
