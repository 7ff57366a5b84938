import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download'
import Languages from 'lucide-react-native/icons/languages'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import SunMoon from 'lucide-react-native/icons/sun-moon'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import { Card, OptionSheet, Row, Section } from '@/components'
import { FETCH_INTERVALS_MINUTES, THEME_PREFERENCES } from '@/features/settings/appSettings'
import { LOCALE_NAMES } from '@/i18n/locale'
import { LanguageSheet } from '@/screens/shared/LanguageSheet'
import { useServices } from '@/services/ServicesContext'

import { CacheLimitSheet } from './CacheLimitSheet'

type SheetName = 'language' | 'theme' | 'fetchInterval' | 'cacheLimit'

export function AppSection(): ReactElement {
  const { t } = useTranslation()
  const { appSettings } = useServices()
  const { locale, theme, fetchMinutes, cacheLimit } = useStore(appSettings)
  const [visibleSheet, setVisibleSheet] = useState<SheetName | null>(null)
  const closeSheet = (): void => setVisibleSheet(null)

  return (
    <Section title={t('settings.sections.app')}>
      <Card>
        <Row
          icon={Languages}
          title={t('common.language')}
          value={LOCALE_NAMES[locale]}
          hasChevron
          onPress={() => setVisibleSheet('language')}
        />
        <Row
          icon={SunMoon}
          title={t('settings.theme.title')}
          value={t(`settings.theme.${theme}`)}
          hasChevron
          onPress={() => setVisibleSheet('theme')}
        />
        <Row
          icon={RefreshCw}
          title={t('settings.fetchInterval.title')}
          value={t('settings.fetchInterval.short', { minutes: fetchMinutes })}
          spokenLabel={`${t('settings.fetchInterval.title')}, ${t('settings.fetchInterval.long', { minutes: fetchMinutes })}`}
          hasChevron
          onPress={() => setVisibleSheet('fetchInterval')}
        />
        <Row
          icon={HardDriveDownload}
          title={t('settings.cacheLimit.title')}
          value={t('common.postCount', { count: cacheLimit })}
          hasChevron
          onPress={() => setVisibleSheet('cacheLimit')}
        />
      </Card>
      <LanguageSheet isVisible={visibleSheet === 'language'} onClose={closeSheet} />
      <OptionSheet
        isVisible={visibleSheet === 'theme'}
        title={t('settings.theme.title')}
        options={THEME_PREFERENCES.map((value) => ({ value, label: t(`settings.theme.${value}`) }))}
        value={theme}
        onSelect={(value) => appSettings.setState({ theme: value })}
        onClose={closeSheet}
      />
      <OptionSheet
        isVisible={visibleSheet === 'fetchInterval'}
        title={t('settings.fetchInterval.title')}
        note={t('settings.fetchInterval.note')}
        options={FETCH_INTERVALS_MINUTES.map((minutes) => ({
          value: minutes,
          label: t('settings.fetchInterval.long', { minutes }),
        }))}
        value={fetchMinutes}
        onSelect={(value) => appSettings.setState({ fetchMinutes: value })}
        onClose={closeSheet}
      />
      <CacheLimitSheet isVisible={visibleSheet === 'cacheLimit'} onClose={closeSheet} />
    </Section>
  )
}
