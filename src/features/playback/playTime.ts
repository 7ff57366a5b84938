import type { Post } from '@/api/generated'
import type { ScriptBuilder } from '@/features/speech/types'
import type { Profiles } from '@/features/voices/loadProfiles'
import type { AccountContext } from '@/services/context'

export type PlayTimeDependencies = Pick<AccountContext, 'readingRules'> & {
  scriptBuilder: ScriptBuilder
  profiles: Profiles
}

/** Estimates how long `posts` take at the active profile's speed, with Headlines if it is on. */
export function estimatePlayTimeSec(
  { readingRules, scriptBuilder, profiles }: PlayTimeDependencies,
  posts: readonly Post[]
): number {
  const estimateSec = readingRules.getState().isHeadlinesOnly
    ? scriptBuilder.estimateHeadlineSec
    : scriptBuilder.estimateDurationSec
  const durationSec = posts.reduce((totalSec, post) => totalSec + estimateSec(post), 0)
  return durationSec / profiles.getActive().rate
}
