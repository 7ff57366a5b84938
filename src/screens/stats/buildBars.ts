import type { Formatter } from '@/i18n/createFormatter'
import { getDateKey, parseDateKey } from '@/utils/dateKey'

import type { PeriodStats } from './usePeriodStats'

const HOURS_PER_AXIS_LABEL = 8
const DAYS_PER_AXIS_LABEL = 7

export interface Bar {
  seconds: number
  /** Null for a bar between two labels. */
  axisLabel: string | null
  spokenLabel: string
  /** Whether the bar is today, or in the day view this hour. */
  isCurrent: boolean
}

/** Returns a bar for each hour of a day, or for each day of a week or month. */
export function buildBars(
  { kind, offset, summary, nowMs }: PeriodStats,
  formatter: Formatter
): Bar[] {
  if (kind === 'day') {
    return (summary.days[0]?.secondsByHour ?? []).map((seconds, hour) => {
      return {
        seconds,
        axisLabel: hour % HOURS_PER_AXIS_LABEL === 0 ? formatter.formatHour(hour) : null,
        spokenLabel: formatter.formatTimeOfDay(`${hour}:00`),
        isCurrent: offset === 0 && hour === new Date(nowMs).getHours(),
      }
    })
  }

  return summary.days.map(({ date: dateKey, seconds }, index) => {
    const date = parseDateKey(dateKey)
    const dayOfMonth = index % DAYS_PER_AXIS_LABEL === 0 ? String(index + 1) : null
    return {
      seconds,
      axisLabel: kind === 'week' ? formatter.formatDate(date, { weekday: 'narrow' }) : dayOfMonth,
      spokenLabel: formatter.formatDate(
        date,
        kind === 'week' ? { weekday: 'long' } : { day: 'numeric', month: 'long' }
      ),
      isCurrent: dateKey === getDateKey(nowMs),
    }
  })
}
