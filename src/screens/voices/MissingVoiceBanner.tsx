import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Banner, useSnackbar } from '@/components'
import { formatLanguage } from '@/i18n/formatLanguage'
import { getBaseLanguage } from '@/i18n/locale'
import { useServices } from '@/services/ServicesContext'

type MissingVoiceBannerProps = { language: string; onDismiss?(): void }

export function MissingVoiceBanner({ language, onDismiss }: MissingVoiceBannerProps): ReactElement {
  const { t } = useTranslation()
  const showSnackbar = useSnackbar()
  const { deviceSpeech, system } = useServices().platform
  const message = t('voices.deviceVoiceMissing', {
    language: formatLanguage(t, getBaseLanguage(language)),
  })

  function openInstaller(): void {
    deviceSpeech
      .openVoiceInstaller()
      .catch(() => showSnackbar({ message: t('voices.installerUnavailable') }))
  }

  return (
    <Banner
      tone="warning"
      // iOS lets an app open only its own page of Settings, so the message gives the path to the voices.
      message={system.os === 'ios' ? t('voices.installOnIos', { problem: message }) : message}
      action={{ label: t('voices.installVoice'), onPress: openInstaller }}
      onDismiss={onDismiss}
    />
  )
}
