import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import type { Post } from '@/api/generated'
import { useFormatter } from '@/i18n/useFormatter'
import { useAccountServices } from '@/services/ServicesContext'

/** Returns "24 posts · about 18 min", and the same with the units spelled out. */
export function useQueueSummary(posts: readonly Post[]): { text: string; spokenText: string } {
  const { t } = useTranslation()
  const { formatDuration, formatSpokenDuration } = useFormatter()
  const { estimatePlayTimeSec } = useAccountServices()
  const durationSec = useMemo(() => estimatePlayTimeSec(posts), [estimatePlayTimeSec, posts])
  const count = posts.length
  return {
    text: t('upNext.summary', { count, duration: formatDuration(durationSec) }),
    spokenText: t('upNext.summary', { count, duration: formatSpokenDuration(durationSec) }),
  }
}
