import { addDays } from 'date-fns/addDays'

import { parseTimeOfDay } from '@/utils/timeOfDay'

import type { ModeSettings } from './modeSettings'

export type QuietHours = Pick<ModeSettings, 'hasQuietHours' | 'quietStart' | 'quietEnd'>

/** Returns when the quiet hours that contain `timeMs` end, or null if `timeMs` is outside them. */
export function getQuietHoursEndMs(quietHours: QuietHours, timeMs: number): number | null {
  if (!quietHours.hasQuietHours) return null
  const now = new Date(timeMs)
  const start = parseTimeOfDay(quietHours.quietStart, now)
  const end = parseTimeOfDay(quietHours.quietEnd, now)
  const crossesMidnight = quietHours.quietEnd < quietHours.quietStart

  if (now < end && (crossesMidnight || now >= start)) return end.getTime()
  if (crossesMidnight && now >= start) {
    return parseTimeOfDay(quietHours.quietEnd, addDays(now, 1)).getTime()
  }
  return null
}
