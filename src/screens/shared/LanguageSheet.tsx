import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import { OptionSheet, type SheetProps } from '@/components'
import { LOCALE_NAMES, LOCALES } from '@/i18n/locale'
import { useFormatter } from '@/i18n/useFormatter'
import { useServices } from '@/services/ServicesContext'

/** Picks the interface language. */
export function LanguageSheet(sheetProps: Omit<SheetProps, 'title'>): ReactElement {
  const { t } = useTranslation()
  const { formatLanguage } = useFormatter()
  const { appSettings } = useServices()
  const currentLocale = useStore(appSettings, (settings) => settings.locale)

  return (
    <OptionSheet
      {...sheetProps}
      title={t('common.language')}
      options={LOCALES.map((locale) => ({
        value: locale,
        label: LOCALE_NAMES[locale],
        detail: locale === currentLocale ? undefined : formatLanguage(locale),
      }))}
      value={currentLocale}
      onSelect={(locale) => appSettings.setState({ locale })}
    />
  )
}
