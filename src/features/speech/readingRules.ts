import { z } from 'zod'

export const readingRulesSchema = z.object({
  omitsFooters: z.boolean(),
  excludesDuplicates: z.boolean(),
  muteWords: z.array(z.string()),
  pronunciations: z.array(z.object({ written: z.string(), spoken: z.string() })),
  senderMode: z.enum(['always', 'onChange']),
  maxPostAgeHours: z.int().positive().nullable(),
  isHeadlinesOnly: z.boolean(),
})

export type ReadingRules = z.infer<typeof readingRulesSchema>

export const DEFAULT_READING_RULES: ReadingRules = {
  omitsFooters: true,
  excludesDuplicates: true,
  muteWords: [],
  pronunciations: [],
  senderMode: 'always',
  maxPostAgeHours: null,
  isHeadlinesOnly: false,
}
