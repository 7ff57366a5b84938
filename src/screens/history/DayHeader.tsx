import { keepPreviousData, useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { SectionHeader } from '@/components'
import { useStatsRevision } from '@/features/stats/useStatsRevision'
import { useFormatter } from '@/i18n/useFormatter'
import { useAccountServices } from '@/services/ServicesContext'
import { parseDateKey } from '@/utils/dateKey'

type DayHeaderProps = {
  dateKey: string
  /** Changes when the day gains an entry. */
  revision: string
  /** False under a filter, where the whole day's total would not match the rows. */
  hasTotal: boolean
}

/** The time is Stats' own, so it includes replays and unfinished posts, which have no entry. */
export function DayHeader({ dateKey, revision, hasTotal }: DayHeaderProps): ReactElement {
  const { t } = useTranslation()
  const { formatDay, formatDuration, formatSpokenDuration } = useFormatter()
  const { history, stats } = useAccountServices()
  const statsRevision = useStatsRevision()
  const { data: total } = useQuery({
    queryKey: ['historyDayTotal', dateKey, revision, statsRevision],
    async queryFn() {
      const [entryCount, { seconds }] = await Promise.all([
        history.readEntryCount(dateKey),
        stats.readSummary([dateKey]),
      ])
      return { dateKey, entryCount, seconds }
    },
    placeholderData: keepPreviousData,
    enabled: hasTotal && statsRevision !== null,
    gcTime: 0,
  })

  const day = formatDay(parseDateKey(dateKey))
  // The list recycles this component, so the previous total can be another day's.
  if (!hasTotal || total?.dateKey !== dateKey) return <SectionHeader title={day} />

  const postCount = t('common.postCount', { count: total.entryCount })
  return (
    <SectionHeader
      title={`${day} · ${formatDuration(total.seconds)}`}
      detail={postCount}
      spokenTitle={[day, formatSpokenDuration(total.seconds), postCount].join(', ')}
    />
  )
}
