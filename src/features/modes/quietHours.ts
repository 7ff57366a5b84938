import { addDays } from 'date-fns/addDays'
import { set } from 'date-fns/set'

import type { ModeSettings } from './modeSettings'

export type QuietHours = Pick<ModeSettings, 'hasQuietHours' | 'quietStart' | 'quietEnd'>

/** Returns the local `time`, given as `HH:mm`, on the day of `date`. */
function getTimeOnDay(time: string, date: Date): Date {
  const [hours, minutes] = time.split(':').map(Number)
  return set(date, { hours, minutes, seconds: 0, milliseconds: 0 })
}

/** Returns when the quiet hours that contain `timeMs` end, or null if `timeMs` is outside them. */
export function getQuietHoursEndMs(quietHours: QuietHours, timeMs: number): number | null {
  if (!quietHours.hasQuietHours) return null
  const now = new Date(timeMs)
  const start = getTimeOnDay(quietHours.quietStart, now)
  const end = getTimeOnDay(quietHours.quietEnd, now)
  const crossesMidnight = quietHours.quietEnd < quietHours.quietStart

  if (now < end && (crossesMidnight || now >= start)) return end.getTime()
  if (crossesMidnight && now >= start) {
    return getTimeOnDay(quietHours.quietEnd, addDays(now, 1)).getTime()
  }
  return null
}
