import type { Clock } from '@/platform/clock'
import { SECOND_MS } from '@/utils/duration'

import type { ErrorCode, ErrorResponse } from './generated'

/** The server's refusals, and the failures that leave a request without a valid reply. */
export type ApiErrorCode = ErrorCode | 'network' | 'timeout' | 'invalidResponse'

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    /** The wall-clock time before which a retry would be refused. */
    readonly retryAtMs: number | null = null
  ) {
    super(`Request failed with code ${code}`)
    this.name = 'ApiError'
  }
}

export function createRefusalError({ error, retryAfter }: ErrorResponse, clock: Clock): ApiError {
  return new ApiError(error, retryAfter ? clock.getTimeMs() + retryAfter * SECOND_MS : null)
}

export function getErrorCode(error: unknown): ApiErrorCode {
  return error instanceof ApiError ? error.code : 'internalError'
}

const FINAL_CODES: readonly ApiErrorCode[] = [
  'accountFrozen',
  'invalidRequest',
  'notFound',
  'sourceUnavailable',
]

/** Whether sending the same operation again would be refused again. */
export function isFinalRefusal(error: unknown): boolean {
  return FINAL_CODES.includes(getErrorCode(error))
}

/** Returns the time until `error` allows a retry, or 0 if it sets no deadline. */
export function getRetryDelayMs(error: unknown, clock: Clock): number {
  const retryAtMs = error instanceof ApiError ? error.retryAtMs : null
  return retryAtMs === null ? 0 : Math.max(0, retryAtMs - clock.getTimeMs())
}
