import { useContext, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import { ScreenFocusContext } from '@/components'
import { useFormatter } from '@/i18n/useFormatter'
import { useAccountServices, useServices } from '@/services/ServicesContext'
import { SECOND_MS } from '@/utils/duration'

export interface SleepRemainder {
  /** False until Play starts the countdown; the remainder is then the whole limit. */
  isRunning: boolean
  /** Fits under an icon: `24:10` or `3`. */
  shortText: string
  text: string
  spokenText: string
}

function useSecondsUntil(deadlineMs: number | null): number | null {
  const { clock } = useServices().platform
  const isFocused = useContext(ScreenFocusContext)
  const [, setTickCount] = useState(0)

  useEffect(() => {
    if (deadlineMs === null || !isFocused) return
    const timer = setInterval(() => setTickCount((tickCount) => tickCount + 1), SECOND_MS)
    return () => clearInterval(timer)
  }, [deadlineMs, isFocused])

  return deadlineMs === null ? null : (deadlineMs - clock.getMonotonicMs()) / SECOND_MS
}

/** Returns null while the sleep timer is off. */
export function useSleepRemainder(): SleepRemainder | null {
  const { t } = useTranslation()
  const { formatNumber, formatTimer, formatSpokenTimer } = useFormatter()
  const { sleepKind, sleepValue } = useStore(useServices().modeSettings)
  const { deadlineMs, remainingPostCount } = useStore(useAccountServices().sleepTimer.state)
  const remainingSec = useSecondsUntil(deadlineMs) ?? sleepValue * 60
  const isRunning = deadlineMs !== null || remainingPostCount !== null

  if (sleepKind === 'off') return null
  if (sleepKind === 'count') {
    const count = remainingPostCount ?? sleepValue
    const text = t('common.postCount', { count })
    return { isRunning, shortText: formatNumber(count), text, spokenText: text }
  }
  const text = formatTimer(remainingSec)
  // A label that changed each second would make the screen reader repeat it endlessly.
  const spokenText = formatSpokenTimer(Math.ceil(remainingSec / 60) * 60)
  return { isRunning, shortText: text, text, spokenText }
}
