import type { Day } from 'date-fns'
import { addDays } from 'date-fns/addDays'
import { addMonths } from 'date-fns/addMonths'
import { addWeeks } from 'date-fns/addWeeks'
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval'
import { endOfMonth } from 'date-fns/endOfMonth'
import { startOfDay } from 'date-fns/startOfDay'
import { startOfMonth } from 'date-fns/startOfMonth'
import { startOfWeek } from 'date-fns/startOfWeek'

import { getDateKey } from '@/utils/dateKey'

export const PERIOD_KINDS = ['day', 'week', 'month'] as const
export type PeriodKind = (typeof PERIOD_KINDS)[number]

export interface PeriodQuery {
  kind: PeriodKind
  /** 0 is the period that contains `nowMs`, and -1 the one before it. */
  offset: number
  nowMs: number
  weekStartsOn: Day
}

export interface Period {
  /** A time in the first day. */
  start: Date
  /** A time in the last day. */
  end: Date
  dateKeys: string[]
}

function getBounds({ kind, offset, nowMs, weekStartsOn }: PeriodQuery): Omit<Period, 'dateKeys'> {
  switch (kind) {
    case 'day': {
      const start = addDays(startOfDay(nowMs), offset)
      return { start, end: start }
    }
    case 'week': {
      const start = addWeeks(startOfWeek(nowMs, { weekStartsOn }), offset)
      return { start, end: addDays(start, 6) }
    }
    case 'month': {
      const start = addMonths(startOfMonth(nowMs), offset)
      return { start, end: endOfMonth(start) }
    }
  }
}

export function getPeriod(query: PeriodQuery): Period {
  const bounds = getBounds(query)
  return { ...bounds, dateKeys: eachDayOfInterval(bounds).map(getDateKey) }
}
