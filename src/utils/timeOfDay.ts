import { set } from 'date-fns/set'

/** A day with no daylight-saving change, on which every time of day exists. */
const REFERENCE_DAY = '2001-01-15T12:00'

/** Returns the local `time`, given as `HH:mm`, on `day`. Omit `day` if only the time matters. */
export function parseTimeOfDay(time: string, day = new Date(REFERENCE_DAY)): Date {
  const [hours, minutes] = time.split(':').map(Number)
  return set(day, { hours, minutes, seconds: 0, milliseconds: 0 })
}
