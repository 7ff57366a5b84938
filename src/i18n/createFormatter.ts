import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import type { TFunction } from 'i18next'

import type { Platform } from '@/platform/platform'
import { parseTimeOfDay } from '@/utils/timeOfDay'

import {
  formatDuration,
  formatSpokenDuration,
  formatSpokenTimer,
  formatTimer,
} from './formatDuration'
import { formatLanguage } from './formatLanguage'
import { getBaseLanguage } from './locale'

/** Milliseconds since the epoch, an ISO 8601 timestamp, or a date. */
type DateInput = number | string | Date

export interface Formatter {
  /** The interface language with the phone's region, if the phone uses that language: `en-GB`. */
  languageTag: string
  formatNumber(value: number, options?: Intl.NumberFormatOptions): string
  /** "3 h 12 min" */
  formatDuration(durationSec: number): string
  /** "3 hours 12 minutes" */
  formatSpokenDuration(durationSec: number): string
  /** "4:32" */
  formatTimer(durationSec: number): string
  /** "4 minutes 32 seconds" */
  formatSpokenTimer(durationSec: number): string
  formatDate(date: DateInput, options: Intl.DateTimeFormatOptions): string
  /** "08:14" or "8:14 AM", as the phone's 24-hour setting has it. */
  formatTime(date: DateInput): string
  /** "18" or "6 PM" */
  formatHour(hour: number): string
  /** Formats an `HH:mm` setting like `formatTime`. */
  formatTimeOfDay(time: string): string
  /** "Today", "Yesterday", "Mon, 4 Jan", or with the year if it is not the current one. */
  formatDay(date: DateInput): string
  /** "Today 08:14" */
  formatDayAndTime(date: DateInput): string
  /** "English (US)" */
  formatLanguage(languageTag: string): string
}

export function createFormatter(
  t: TFunction,
  locale: string,
  { clock, deviceLocale }: Pick<Platform, 'clock' | 'deviceLocale'>
): Formatter {
  const languageTag =
    deviceLocale.getLanguageTags().find((tag) => getBaseLanguage(tag) === locale) ?? locale
  // Constructing an Intl formatter is slow on Hermes, and lists format a date for each row.
  const dateFormats = new Map<string, Intl.DateTimeFormat>()

  function formatDate(input: DateInput, options: Intl.DateTimeFormatOptions): string {
    const date = new Date(input)
    // A formatter keeps the time zone that it was constructed in.
    const cacheKey = `${date.getTimezoneOffset()}${JSON.stringify(options)}`
    const dateFormat = dateFormats.get(cacheKey) ?? new Intl.DateTimeFormat(languageTag, options)
    dateFormats.set(cacheKey, dateFormat)
    return dateFormat.format(date)
  }

  function formatTime(date: DateInput): string {
    return deviceLocale.uses24HourClock()
      ? formatDate(date, { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' })
      : formatDate(date, { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' })
  }

  function formatDay(input: DateInput): string {
    const date = new Date(input)
    const now = new Date(clock.getTimeMs())
    const ageDays = differenceInCalendarDays(now, date)
    if (ageDays === 0) return t('common.date.today')
    if (ageDays === 1) return t('common.date.yesterday')
    return date.getFullYear() === now.getFullYear()
      ? formatDate(date, { weekday: 'short', day: 'numeric', month: 'short' })
      : formatDate(date, { day: 'numeric', month: 'short', year: 'numeric' })
  }

  return {
    languageTag,
    formatNumber: (value, options) => value.toLocaleString(languageTag, options),
    formatDuration: (durationSec) => formatDuration(t, durationSec),
    formatSpokenDuration: (durationSec) => formatSpokenDuration(t, durationSec),
    formatTimer,
    formatSpokenTimer: (durationSec) => formatSpokenTimer(t, durationSec),
    formatDate,
    formatTime,
    formatHour: (hour) =>
      formatDate(parseTimeOfDay(`${hour}:00`), {
        hour: 'numeric',
        hourCycle: deviceLocale.uses24HourClock() ? 'h23' : 'h12',
      }),
    formatTimeOfDay: (time) => formatTime(parseTimeOfDay(time)),
    formatDay,
    formatDayAndTime: (date) =>
      t('common.date.dayAndTime', { day: formatDay(date), time: formatTime(date) }),
    formatLanguage: (tag) => formatLanguage(t, tag),
  }
}
