import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import { Card, SwitchRow } from '@/components'
import { useServices } from '@/services/ServicesContext'

/** Telegram's terms require consent before the app acts in the user's name. */
export function ConsentSwitches(): ReactElement {
  const { t } = useTranslation()
  const { modeSettings } = useServices()
  const { autoReact, markRead } = useStore(modeSettings)

  return (
    <Card>
      <SwitchRow
        title={t('sources.consent.autoReact')}
        subtitle={t('sources.consent.autoReactNote')}
        isOn={autoReact}
        onChange={(isOn) => modeSettings.setState({ autoReact: isOn })}
      />
      <SwitchRow
        title={t('sources.consent.markRead')}
        isOn={markRead}
        onChange={(isOn) => modeSettings.setState({ markRead: isOn })}
      />
    </Card>
  )
}
