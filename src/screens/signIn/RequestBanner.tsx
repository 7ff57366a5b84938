import Timer from 'lucide-react-native/icons/timer'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { ApiErrorCode } from '@/api/ApiError'
import { Banner, ScrollIntoView } from '@/components'
import { useFormatter } from '@/i18n/useFormatter'

import { getBannerError } from './errorMessages'

type RequestBannerProps = { errorCode: ApiErrorCode | null; waitSec: number }

/** Shows a flood wait's countdown, or an error that does not concern the field. */
export function RequestBanner({ errorCode, waitSec }: RequestBannerProps): ReactElement | null {
  const { t } = useTranslation()
  const { formatTimer } = useFormatter()

  if (waitSec > 0) {
    return (
      <ScrollIntoView>
        <Banner
          tone="warning"
          icon={Timer}
          message={t('signIn.floodWait', { time: formatTimer(waitSec) })}
          announcement={t('signIn.floodWaitAnnouncement')}
        />
      </ScrollIntoView>
    )
  }
  const message = getBannerError(t, errorCode)
  if (!message) return null
  return (
    <ScrollIntoView>
      {errorCode === 'network' ? (
        <Banner tone="warning" icon={WifiOff} message={message} />
      ) : (
        <Banner tone="danger" message={message} />
      )}
    </ScrollIntoView>
  )
}
