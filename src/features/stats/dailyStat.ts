import { z } from 'zod'

const HOURS_PER_DAY = 24

export const dailyStatSchema = z.object({
  date: z.iso.date(),
  seconds: z.number().nonnegative(),
  /** `seconds`, by local hour. */
  secondsByHour: z.array(z.number().nonnegative()).length(HOURS_PER_DAY),
  savedSeconds: z.number().nonnegative(),
  posts: z.int().nonnegative(),
  /** Heard posts by chat id. */
  byChat: z.record(z.string(), z.int().positive()),
})

export type DailyStat = z.infer<typeof dailyStatSchema>

export function createEmptyStat(date: string): DailyStat {
  const secondsByHour = new Array<number>(HOURS_PER_DAY).fill(0)
  return { date, seconds: 0, secondsByHour, savedSeconds: 0, posts: 0, byChat: {} }
}
