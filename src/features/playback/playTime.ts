import type { Post } from '@/api/generated'
import type { ScriptBuilder } from '@/features/speech/types'
import type { Profiles } from '@/features/voices/loadProfiles'
import type { AccountContext } from '@/services/context'

/** A sender and an opening sentence of about 100 characters, at rate 1. */
const TYPICAL_HEADLINE_DURATION_SEC = 7

export type PlayTimeDependencies = Pick<AccountContext, 'readingRules'> & {
  scriptBuilder: ScriptBuilder
  profiles: Profiles
}

/** Estimates how long `posts` take at the active profile's speed, with Headlines if it is on. */
export function estimatePlayTimeSec(
  { readingRules, scriptBuilder, profiles }: PlayTimeDependencies,
  posts: readonly Post[]
): number {
  const limitSec = readingRules.getState().isHeadlinesOnly
    ? TYPICAL_HEADLINE_DURATION_SEC
    : Infinity
  const durationSec = posts.reduce(
    (totalSec, post) => totalSec + Math.min(limitSec, scriptBuilder.estimateDurationSec(post)),
    0
  )
  return durationSec / profiles.getActive().rate
}
