import { createStore } from 'zustand/vanilla'

import type { AccountContext } from '@/services/context'
import { loadDailyRecords } from '@/storage/dailyRecords'
import { getDateKey } from '@/utils/dateKey'
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/utils/duration'
import type { ReadonlyStore } from '@/utils/store'

import { createEmptyStat, dailyStatSchema, type DailyStat } from './dailyStat'
import { summarizeDays, type StatsSummary } from './summary'
import type { StatsRecorder } from './types'

export interface StatsState {
  /** Changes with every record; a screen reads its summary again when it does. */
  revision: number
  /** The first day with a record. */
  earliestDateKey: string | null
}

export interface Stats extends StatsRecorder {
  state: ReadonlyStore<StatsState>
  readSummary(dateKeys: readonly string[]): Promise<StatsSummary>
}

/** Some time zones are offset by a fraction of an hour, so the local clock decides. */
function getNextHourMs(timeMs: number): number {
  const localTimeMs = timeMs - new Date(timeMs).getTimezoneOffset() * MINUTE_MS
  return timeMs + HOUR_MS - (localTimeMs % HOUR_MS)
}

export async function loadStats(context: AccountContext): Promise<Stats> {
  const { clock } = context.platform
  const days = await loadDailyRecords(context, 'stats/', dailyStatSchema)
  const state = createStore<StatsState>(() => ({
    revision: 0,
    earliestDateKey: days.getEarliestDateKey(),
  }))

  function updateDay(timeMs: number, getChanges: (stat: DailyStat) => Partial<DailyStat>): void {
    const dateKey = getDateKey(timeMs)
    days.update(dateKey, (stat = createEmptyStat(dateKey)) => ({ ...stat, ...getChanges(stat) }))
    state.setState(({ revision }) => ({
      revision: revision + 1,
      earliestDateKey: days.getEarliestDateKey(),
    }))
  }

  function addSpeechWithinHour(startMs: number, endMs: number): void {
    const addedSeconds = (endMs - startMs) / SECOND_MS
    const startHour = new Date(startMs).getHours()
    updateDay(startMs, ({ seconds, secondsByHour }) => ({
      seconds: seconds + addedSeconds,
      secondsByHour: secondsByHour.map((hourSeconds, hour) =>
        hour === startHour ? hourSeconds + addedSeconds : hourSeconds
      ),
    }))
  }

  return {
    state,
    addListeningTime(durationMs) {
      const endMs = clock.getTimeMs()
      for (let startMs = endMs - durationMs; startMs < endMs; startMs = getNextHourMs(startMs)) {
        addSpeechWithinHour(startMs, Math.min(endMs, getNextHourMs(startMs)))
      }
    },
    addHeardPost(chatId) {
      updateDay(clock.getTimeMs(), ({ posts, byChat }) => ({
        posts: posts + 1,
        byChat: { ...byChat, [chatId]: (byChat[chatId] ?? 0) + 1 },
      }))
    },
    addTimeSaved(durationSec) {
      if (durationSec <= 0) return
      updateDay(clock.getTimeMs(), (stat) => ({ savedSeconds: stat.savedSeconds + durationSec }))
    },
    async readSummary(dateKeys) {
      const stats = await days.read(dateKeys)
      return summarizeDays(dateKeys.map((date) => stats.get(date) ?? createEmptyStat(date)))
    },
  }
}
