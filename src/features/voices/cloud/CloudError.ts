/**
 * What to do after each failure. All of them fall back to the device voice.
 *
 * - `refused`: send nothing until a key check passes.
 * - `transient`: retry after a short backoff. `quota`: retry after a long one.
 * - `profile`: stop using this voice. `input`: only this text is affected.
 */
export const FAILURE_CLASSES = {
  keyMissing: 'refused',
  keyRefused: 'refused',
  keyRestricted: 'refused',
  apiDisabled: 'refused',
  billingDisabled: 'refused',
  unreachable: 'transient',
  timeout: 'transient',
  rateLimited: 'transient',
  serverError: 'transient',
  quotaSpent: 'quota',
  voiceRejected: 'profile',
  textRejected: 'input',
} as const

export type CloudFailure = keyof typeof FAILURE_CLASSES

/** Why a cloud voice did not sound: its request failed, or the audio output did. */
export type CloudSoundFailure = CloudFailure | 'playbackFailed'

/**
 * The only error that leaves an engine. It has no `cause`, because providers' messages and axios
 * errors can contain the API key and the post's text.
 */
export class CloudError extends Error {
  readonly failure: CloudFailure
  readonly retryAfterMs: number | null

  constructor(failure: CloudFailure, retryAfterMs: number | null = null) {
    super(`Cloud voice request failed: ${failure}`)
    this.name = 'CloudError'
    this.failure = failure
    this.retryAfterMs = retryAfterMs
  }
}

/** An error of another type comes from a response that no engine expects. */
export function toCloudError(error: unknown): CloudError {
  return error instanceof CloudError ? error : new CloudError('serverError')
}
