import type { TFunction } from 'i18next'

import type { ApiErrorCode } from '@/api/ApiError'

export function getRequestError(t: TFunction, errorCode: ApiErrorCode): string {
  switch (errorCode) {
    case 'floodWait':
    case 'rateLimited':
      return t('sources.errors.floodWait')
    case 'telegramUnavailable':
      return t('sources.errors.telegram')
    case 'network':
    case 'timeout':
      return t('sources.errors.offline')
    default:
      return t('sources.errors.server')
  }
}
