import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { Avatar, Card, Row, Screen } from '@/components'
import { useAccountServices } from '@/services/ServicesContext'

import { AboutSection } from './settings/AboutSection'
import { AppSection } from './settings/AppSection'
import { ListeningSection } from './settings/ListeningSection'
import { DataSection } from './shared/DataSection'

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation()
  const { userId, name, maskedPhone } = useAccountServices().session.account

  return (
    <Screen title={t('common.tabs.Settings')}>
      <Card>
        <Row
          title={name}
          subtitle={maskedPhone}
          leading={<Avatar id={userId} name={name} size={44} />}
          spokenLabel={t('settings.spokenAccount', {
            name,
            digits: /[\d ]*$/.exec(maskedPhone)?.[0].trim(),
          })}
        />
      </Card>
      <ListeningSection />
      <AppSection />
      <AboutSection />
      <DataSection />
    </Screen>
  )
}
