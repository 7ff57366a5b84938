import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { SectionHeader } from '@/components'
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

export function DayHeader({ dateKey, revision, hasTotal }: DayHeaderProps): ReactElement {
  const { t } = useTranslation()
  const { formatDay, formatDuration, formatSpokenDuration } = useFormatter()
  const { history } = useAccountServices()
  const { data: totals } = useQuery({
    queryKey: ['historyDayTotal', dateKey, revision],
    queryFn: () => history.readDayTotals([dateKey]),
    placeholderData: (previousTotals) => previousTotals,
    enabled: hasTotal,
    gcTime: 0,
  })

  const day = formatDay(parseDateKey(dateKey))
  const total = hasTotal ? totals?.get(dateKey) : undefined
  if (!total) return <SectionHeader title={day} />

  const postCount = t('common.postCount', { count: total.entryCount })
  return (
    <SectionHeader
      title={`${day} · ${formatDuration(total.seconds)}`}
      detail={postCount}
      spokenTitle={[day, formatSpokenDuration(total.seconds), postCount].join(', ')}
    />
  )
}
