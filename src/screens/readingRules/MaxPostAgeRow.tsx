import Clock from 'lucide-react-native/icons/clock'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import { OptionSheet, Row } from '@/components'
import { MAX_POST_AGE_OPTIONS_HOURS } from '@/features/speech/editRules'
import { useServices } from '@/services/ServicesContext'

const HOURS_PER_DAY = 24

export function MaxPostAgeRow(): ReactElement {
  const { t } = useTranslation()
  const { readingRules } = useServices()
  const maxPostAgeHours = useStore(readingRules, (rules) => rules.maxPostAgeHours)
  const [isChoosing, setIsChoosing] = useState(false)

  function formatAge(hours: number | null): string {
    if (hours === null) return t('common.off')
    return hours % HOURS_PER_DAY === 0
      ? t('rules.maxAge.days', { count: hours / HOURS_PER_DAY })
      : t('common.duration.long.hours', { count: hours })
  }

  return (
    <>
      <Row
        title={t('rules.maxAge.title')}
        icon={Clock}
        value={formatAge(maxPostAgeHours)}
        hasChevron
        onPress={() => setIsChoosing(true)}
      />
      <OptionSheet
        isVisible={isChoosing}
        title={t('rules.maxAge.title')}
        note={t('rules.maxAge.note')}
        options={[null, ...MAX_POST_AGE_OPTIONS_HOURS].map((value) => ({
          value,
          label: formatAge(value),
        }))}
        value={maxPostAgeHours}
        onSelect={(hours) => readingRules.setState({ maxPostAgeHours: hours })}
        onClose={() => setIsChoosing(false)}
      />
    </>
  )
}
