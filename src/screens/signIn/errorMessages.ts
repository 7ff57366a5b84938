import type { TFunction } from 'i18next'

import type { ApiErrorCode } from '@/api/ApiError'

/** The errors that concern what the user typed. They are shown beside the field. */
const FIELD_ERROR_CODES = [
  'phoneInvalid',
  'phoneBanned',
  'phoneNotAllowed',
  'codeInvalid',
  'passwordInvalid',
] as const

const BANNER_ERROR_CODES = [
  'phoneUnregistered',
  'codeExpired',
  'signInExpired',
  'emailSetupRequired',
  'resendUnavailable',
  'tooManyAttempts',
  'sessionRevoked',
  'sessionExpired',
  'tokenInvalid',
  'network',
  'serverUnavailable',
  'serverMisconfigured',
  'telegramUnavailable',
  'invalidResponse',
] as const

export function getFieldError(t: TFunction, errorCode: ApiErrorCode | null): string | null {
  const code = FIELD_ERROR_CODES.find((fieldCode) => fieldCode === errorCode)
  return code ? t(`signIn.errors.${code}`) : null
}

export function getBannerError(t: TFunction, errorCode: ApiErrorCode | null): string | null {
  if (errorCode === null || getFieldError(t, errorCode)) return null
  const code = BANNER_ERROR_CODES.find((bannerCode) => bannerCode === errorCode)
  return t(`signIn.errors.${code ?? 'unknown'}`)
}
