import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useStore } from 'zustand'

import { getPeriod, type Period, type PeriodQuery } from '@/features/stats/period'
import type { StatsSummary } from '@/features/stats/summary'
import { useStatsRevision } from '@/features/stats/useStatsRevision'
import { getWeekStart } from '@/features/stats/weekStart'
import { useAccountServices, useServices } from '@/services/ServicesContext'

export type PeriodSelection = Pick<PeriodQuery, 'kind' | 'offset'>

export interface PeriodStats extends PeriodSelection {
  period: Period
  summary: StatsSummary
  nowMs: number
}

/** Follows the recorded stats while the screen is on view, and does no work while it is not. */
export function usePeriodStats({ kind, offset }: PeriodSelection): UseQueryResult<PeriodStats> {
  const { appSettings, platform } = useServices()
  const { stats } = useAccountServices()
  const revision = useStatsRevision()
  const locale = useStore(appSettings, (settings) => settings.locale)
  const weekStartsOn = getWeekStart(locale, platform.deviceLocale)

  return useQuery({
    queryKey: ['periodStats', kind, offset, weekStartsOn, revision],
    async queryFn() {
      const nowMs = platform.clock.getTimeMs()
      const period = getPeriod({ kind, offset, nowMs, weekStartsOn })
      return { kind, offset, period, nowMs, summary: await stats.readSummary(period.dateKeys) }
    },
    enabled: revision !== null,
    placeholderData: keepPreviousData,
    gcTime: 0,
  })
}
