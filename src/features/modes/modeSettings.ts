import { z } from 'zod'

export const BATCH_SIZE_RANGE = { min: 5, max: 100 }
export const SLEEP_VALUE_RANGES = {
  minutes: { min: 5, max: 180 },
  count: { min: 1, max: 200 },
}

/** Local time of day as `HH:mm`. */
const timeSchema = z.iso.time({ precision: -1 })

export const modeSettingsSchema = z.object({
  mode: z.enum(['continuous', 'batch']),
  batchSize: z.int().min(BATCH_SIZE_RANGE.min).max(BATCH_SIZE_RANGE.max),
  hasQuietHours: z.boolean(),
  quietStart: timeSchema,
  quietEnd: timeSchema,
  sleepKind: z.enum(['off', 'minutes', 'count']),
  sleepValue: z.int().positive(),
  autoReact: z.boolean(),
  markRead: z.boolean(),
})

export type ModeSettings = z.infer<typeof modeSettingsSchema>

export const DEFAULT_MODE_SETTINGS: ModeSettings = {
  mode: 'continuous',
  batchSize: 20,
  hasQuietHours: true,
  quietStart: '22:00',
  quietEnd: '07:00',
  sleepKind: 'off',
  sleepValue: 30,
  autoReact: true,
  markRead: true,
}
