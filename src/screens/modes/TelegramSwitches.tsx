import CheckCheck from 'lucide-react-native/icons/check-check'
import ThumbsUp from 'lucide-react-native/icons/thumbs-up'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import { Card, SwitchRow } from '@/components'
import { useServices } from '@/services/ServicesContext'

/** What the app may do in Telegram on the user's behalf. */
export function TelegramSwitches(): ReactElement {
  const { t } = useTranslation()
  const { modeSettings } = useServices()
  const settings = useStore(modeSettings)

  return (
    <Card>
      <SwitchRow
        icon={ThumbsUp}
        title={t('modes.autoReact')}
        subtitle={t('modes.autoReactNote')}
        isOn={settings.autoReact}
        onChange={(autoReact) => modeSettings.setState({ autoReact })}
      />
      <SwitchRow
        icon={CheckCheck}
        title={t('modes.markRead')}
        subtitle={t('modes.markReadNote')}
        isOn={settings.markRead}
        onChange={(markRead) => modeSettings.setState({ markRead })}
      />
    </Card>
  )
}
