import type { LucideIcon } from 'lucide-react-native'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { EmptyState } from './EmptyState'
import { useAnnouncement } from './useAnnounce'

type ErrorStateProps = {
  title?: string
  /** Names the cause. */
  message: string
  icon?: LucideIcon
  onRetry(): void
}

export function ErrorState({
  title,
  message,
  icon = CircleAlert,
  onRetry,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation()
  const heading = title ?? t('common.errorTitle')
  useAnnouncement(heading)
  return (
    <EmptyState
      isDanger
      icon={icon}
      title={heading}
      message={message}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  )
}
