import BellOff from 'lucide-react-native/icons/bell-off'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import { Card, Row, SliderRow, SwitchRow } from '@/components'
import { BATCH_SIZE_RANGE } from '@/features/modes/modeSettings'
import { useFormatter } from '@/i18n/useFormatter'
import { useServices } from '@/services/ServicesContext'
import { useTheme } from '@/theme'

const TIME_FIELDS = ['quietStart', 'quietEnd'] as const
type TimeField = (typeof TIME_FIELDS)[number]

export function BatchSettings(): ReactElement {
  const { t } = useTranslation()
  const { isDark } = useTheme()
  const { formatTimeOfDay, languageTag } = useFormatter()
  const { modeSettings, platform } = useServices()
  const settings = useStore(modeSettings)
  const [editedField, setEditedField] = useState<TimeField>('quietStart')
  const [isPickerVisible, setIsPickerVisible] = useState(false)
  const isWindowEmpty = settings.hasQuietHours && settings.quietStart === settings.quietEnd

  function editTime(field: TimeField): void {
    setEditedField(field)
    setIsPickerVisible(true)
  }

  function saveTime(time: string): void {
    setIsPickerVisible(false)
    modeSettings.setState({ [editedField]: time })
  }

  return (
    <>
      <Card>
        <SliderRow
          {...BATCH_SIZE_RANGE}
          label={t('modes.batchSize')}
          value={settings.batchSize}
          step={1}
          formatValue={(count) => t('common.postCount', { count })}
          onChange={(batchSize) => modeSettings.setState({ batchSize })}
        />
        <SwitchRow
          icon={BellOff}
          title={t('modes.quietHours')}
          subtitle={t(isWindowEmpty ? 'modes.quietHoursEmpty' : 'modes.quietHoursNote')}
          isOn={settings.hasQuietHours}
          onChange={(hasQuietHours) => modeSettings.setState({ hasQuietHours })}
        />
        {settings.hasQuietHours &&
          TIME_FIELDS.map((field) => (
            <Row
              key={field}
              title={t(`modes.${field}`)}
              value={formatTimeOfDay(settings[field])}
              hasChevron
              onPress={() => editTime(field)}
            />
          ))}
      </Card>
      <platform.TimePicker
        isVisible={isPickerVisible}
        time={settings[editedField]}
        title={t(`modes.${editedField}`)}
        confirmLabel={t('common.done')}
        cancelLabel={t('common.cancel')}
        locale={languageTag}
        isDark={isDark}
        onConfirm={saveTime}
        onCancel={() => setIsPickerVisible(false)}
      />
    </>
  )
}
