import type { TFunction } from 'i18next'

type Unit = 'hours' | 'minutes' | 'seconds'
type DurationPart = [unit: Unit, value: number]

function splitDuration(durationSec: number): Record<Unit, number> {
  const totalSec = Math.max(0, Math.round(durationSec))
  return {
    hours: Math.floor(totalSec / 3600),
    minutes: Math.floor(totalSec / 60) % 60,
    seconds: totalSec % 60,
  }
}

/** Returns the non-zero parts, largest first; zero is "0 minutes". */
function listParts(durationSec: number): DurationPart[] {
  const parts = Object.entries(splitDuration(durationSec)) as DurationPart[]
  const nonZeroParts = parts.filter(([, value]) => value > 0)
  return nonZeroParts.length > 0 ? nonZeroParts : [['minutes', 0]]
}

function roundToMinutes(durationSec: number): number {
  return durationSec < 60 ? durationSec : Math.round(durationSec / 60) * 60
}

function joinParts(t: TFunction, parts: string[]): string {
  return parts.reduce((first, second) => t('common.duration.pair', { first, second }))
}

/** "3 h 12 min". Seconds appear only under a minute. */
export function formatDuration(t: TFunction, durationSec: number): string {
  const parts = listParts(roundToMinutes(durationSec))
  return joinParts(
    t,
    parts.map(([unit, value]) => t(`common.duration.short.${unit}`, { value }))
  )
}

/** "4 minutes 32 seconds": `formatTimer`, spelled out. */
export function formatSpokenTimer(t: TFunction, durationSec: number): string {
  const parts = listParts(durationSec)
  return joinParts(
    t,
    parts.map(([unit, count]) => t(`common.duration.long.${unit}`, { count }))
  )
}

/** "3 hours 12 minutes": `formatDuration`, spelled out. */
export function formatSpokenDuration(t: TFunction, durationSec: number): string {
  return formatSpokenTimer(t, roundToMinutes(durationSec))
}

/** "4:32", or "1:04:32" from one hour. */
export function formatTimer(durationSec: number): string {
  const { hours, minutes, seconds } = splitDuration(durationSec)
  const parts = hours > 0 ? [hours, minutes, seconds] : [minutes, seconds]
  return parts.map((value, index) => String(value).padStart(index === 0 ? 1 : 2, '0')).join(':')
}
