import { useNavigation } from '@react-navigation/native'
import BellOff from 'lucide-react-native/icons/bell-off'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import { Banner, Card, RadioRow, Screen, Section, SegmentedControl, SliderRow } from '@/components'
import { modeSettingsSchema, type ModeSettings } from '@/features/modes/modeSettings'
import { useAccountServices, useServices } from '@/services/ServicesContext'

import { BatchSettings } from './modes/BatchSettings'
import { TelegramSwitches } from './modes/TelegramSwitches'
import { useNotificationPermission } from './modes/useNotificationPermission'
import { useSleepLimit } from './modes/useSleepLimit'

export function ModesScreen(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { modeSettings, platform } = useServices()
  const { isAccountFrozen } = useStore(useAccountServices().outbox.state)
  const activeMode = useStore(modeSettings, (settings) => settings.mode)
  const permission = useNotificationPermission()
  const sleepLimit = useSleepLimit()

  function selectMode(mode: ModeSettings['mode']): void {
    modeSettings.setState({ mode })
    if (mode === 'batch') permission.request()
  }

  function openNotificationSettings(): void {
    platform.notifier.openSettings().catch(platform.crashReporter.reportError)
  }

  return (
    <Screen title={t('modes.title')} onBack={navigation.goBack}>
      <Section title={t('modes.newPosts')}>
        <Card radioGroupLabel={t('modes.newPosts')}>
          {modeSettingsSchema.shape.mode.options.map((mode) => (
            <RadioRow
              key={mode}
              title={t(`modes.${mode}.title`)}
              subtitle={t(`modes.${mode}.description`)}
              isSelected={mode === activeMode}
              onSelect={() => selectMode(mode)}
            />
          ))}
        </Card>
        {activeMode === 'batch' && permission.isRefused && (
          <Banner
            tone="warning"
            icon={BellOff}
            message={t('modes.permissionRefused')}
            action={{ label: t('modes.openSettings'), onPress: openNotificationSettings }}
          />
        )}
        {activeMode === 'batch' && <BatchSettings />}
      </Section>

      <Section title={t('modes.sleep.title')}>
        <SegmentedControl {...sleepLimit.kindControl} />
        {sleepLimit.range && (
          <Card>
            <SliderRow {...sleepLimit.range} />
          </Card>
        )}
      </Section>

      <Section title={t('modes.inTelegram')}>
        {isAccountFrozen && <Banner tone="warning" message={t('modes.accountFrozen')} />}
        <TelegramSwitches />
      </Section>
    </Screen>
  )
}
