import type { ZodType } from 'zod'

import type { Platform } from '@/platform/platform'
import { getDateKey } from '@/utils/dateKey'
import { DAY_MS } from '@/utils/duration'

import type { StorageScope } from './types'

/** One record for each local calendar day, keyed by `getDateKey`. */
export interface DailyRecords<Value> {
  read(dateKeys: readonly string[]): Promise<Map<string, Value>>
  /** Synchronous for the days around today, so the change joins the caller's transaction. */
  update(dateKey: string, getValue: (previous: Value | undefined) => Value): void
  getEarliestDateKey(): string | null
  clear(): void
}

export async function loadDailyRecords<Value>(
  { platform, storage }: { platform: Platform; storage: StorageScope },
  prefix: string,
  schema: ZodType<Value>
): Promise<DailyRecords<Value>> {
  const storedKeys = await storage.listKeys(prefix)
  const storedDateKeys = new Set(storedKeys.map((key) => key.slice(prefix.length)).sort())
  let [earliestDateKey = null] = storedDateKeys

  async function read(dateKeys: readonly string[]): Promise<Map<string, Value>> {
    const keys = dateKeys.filter((date) => storedDateKeys.has(date)).map((date) => prefix + date)
    const records = await storage.getMany(keys, schema)
    return new Map([...records].map(([key, value]) => [key.slice(prefix.length), value]))
  }

  // A change of time zone can move the date by up to two days in either direction.
  const nowMs = platform.clock.getTimeMs()
  const loadedValues: Map<string, Value | undefined> = await read(
    [-2, -1, 0, 1, 2].map((dayOffset) => getDateKey(nowMs + dayOffset * DAY_MS))
  )

  async function loadDay(dateKey: string): Promise<void> {
    const value = await storage.get(prefix + dateKey, schema)
    if (!loadedValues.has(dateKey)) loadedValues.set(dateKey, value)
  }

  const update: DailyRecords<Value>['update'] = (dateKey, getValue) => {
    if (storedDateKeys.has(dateKey) && !loadedValues.has(dateKey)) {
      // The phone's date was set back to an earlier day, whose record must not be overwritten.
      loadDay(dateKey).then(() => update(dateKey, getValue), platform.crashReporter.reportError)
      return
    }
    const value = getValue(loadedValues.get(dateKey))
    loadedValues.set(dateKey, value)
    storedDateKeys.add(dateKey)
    if (earliestDateKey === null || dateKey < earliestDateKey) earliestDateKey = dateKey
    storage.set(prefix + dateKey, value)
  }

  return {
    read,
    update,
    getEarliestDateKey: () => earliestDateKey,
    clear() {
      for (const dateKey of storedDateKeys) storage.remove(prefix + dateKey)
      storedDateKeys.clear()
      loadedValues.clear()
      earliestDateKey = null
    },
  }
}
