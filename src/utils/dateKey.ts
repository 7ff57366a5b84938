import { lightFormat } from 'date-fns/lightFormat'
import { parseISO } from 'date-fns/parseISO'

/** Returns the local calendar date as `yyyy-MM-dd`. Keys sort in calendar order. */
export function getDateKey(time: number | Date): string {
  return lightFormat(time, 'yyyy-MM-dd')
}

/** Returns the start of the day, in local time. */
export function parseDateKey(dateKey: string): Date {
  return parseISO(dateKey)
}
