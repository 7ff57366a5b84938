import { getErrorCode, type ApiErrorCode } from '@/api/ApiError'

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
