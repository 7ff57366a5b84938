import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import type { RangeProps } from '@/components/StepButtons'
import { SLEEP_VALUE_RANGES, type ModeSettings } from '@/features/modes/modeSettings'
import { useFormatter } from '@/i18n/useFormatter'
import { useServices } from '@/services/ServicesContext'

type SleepKind = ModeSettings['sleepKind']

const LIMITS = {
  minutes: { defaultValue: 30, step: 5, presets: [15, 30, 45, 60] },
  count: { defaultValue: 10, step: 1, presets: [1, 3, 10, 20] },
}

export interface SleepLimit {
  kindControl: {
    label: string
    options: { value: SleepKind; label: string }[]
    value: SleepKind
    onChange(kind: SleepKind): void
  }
  /** Null while the timer is off. */
  range: Required<RangeProps> | null
  presets: number[]
}

/** The sleep timer's setting, as the props of its controls. */
export function useSleepLimit(): SleepLimit {
  const { t } = useTranslation()
  const { formatDuration, formatSpokenDuration } = useFormatter()
  const { modeSettings } = useServices()
  const { sleepKind, sleepValue } = useStore(modeSettings)

  function changeKind(kind: SleepKind): void {
    if (kind === sleepKind) return
    const value = kind === 'off' ? sleepValue : LIMITS[kind].defaultValue
    modeSettings.setState({ sleepKind: kind, sleepValue: value })
  }

  const kindControl: SleepLimit['kindControl'] = {
    label: t('modes.sleep.title'),
    options: [
      { value: 'off', label: t('common.off') },
      { value: 'minutes', label: t('modes.sleep.minutes') },
      { value: 'count', label: t('modes.sleep.count') },
    ],
    value: sleepKind,
    onChange: changeKind,
  }
  if (sleepKind === 'off') return { kindControl, range: null, presets: [] }

  const formatLimit = (value: number, formatSeconds: (durationSec: number) => string): string =>
    sleepKind === 'count' ? t('common.postCount', { count: value }) : formatSeconds(value * 60)

  return {
    kindControl,
    presets: LIMITS[sleepKind].presets,
    range: {
      ...SLEEP_VALUE_RANGES[sleepKind],
      label: t('modes.sleep.limit'),
      value: sleepValue,
      step: LIMITS[sleepKind].step,
      formatValue: (value) => formatLimit(value, formatDuration),
      formatSpokenValue: (value) => formatLimit(value, formatSpokenDuration),
      onChange: (value) => modeSettings.setState({ sleepValue: value }),
    },
  }
}
