import type { Post } from '@/api/generated'
import type { FinishedPost, HistoryRecorder } from '@/features/history/types'
import { getPostKey, isQueued, type PostStore } from '@/features/posts/types'
import type { Outbox } from '@/features/reactions/types'
import type { SourceStore } from '@/features/sources/types'
import type { ScriptBuilder } from '@/features/speech/types'
import type { StatsRecorder } from '@/features/stats/types'
import type { Profiles } from '@/features/voices/loadProfiles'
import type { EngineId } from '@/features/voices/types'
import { SECOND_MS } from '@/utils/duration'

import { getChatTitle } from './chatTitle'

export interface PostRecorderDependencies {
  posts: PostStore
  sources: SourceStore
  outbox: Outbox
  history: HistoryRecorder
  stats: StatsRecorder
  scriptBuilder: ScriptBuilder
  profiles: Profiles
}

export interface Playback {
  post: Post
  listenedMs: number
  engine: EngineId
}

/** Each method is synchronous, so the status, history, stats and outbox share one transaction. */
export interface PostRecorder {
  /** `omittedShare` is the part of the post, from 0 to 1, that Headlines left unspoken. */
  recordHeard(playback: Playback, omittedShare: number): void
  recordSkipped(playback: Playback): void
}

export function createPostRecorder(dependencies: PostRecorderDependencies): PostRecorder {
  const { posts, sources, outbox, history, stats, scriptBuilder, profiles } = dependencies

  function addHistoryEntry(
    { post, listenedMs, engine }: Playback,
    outcome: Pick<FinishedPost, 'status' | 'isReactionPending'>
  ): void {
    const chatTitle = getChatTitle(sources, post)
    const durationSec = Math.round(listenedMs / SECOND_MS)
    history.addEntry({ post, chatTitle, durationSec, engine, ...outcome })
  }

  return {
    recordHeard(playback, omittedShare) {
      const { post } = playback
      const key = getPostKey(post)
      const status = posts.get(key)?.status
      if (status === undefined || status === 'heard') return

      posts.batch(() => {
        posts.update(key, { status: 'heard', exclusionReason: null, originalKey: null })
        const isReactionPending =
          status !== 'excluded' && omittedShare === 0 && outbox.enqueueReaction(post)
        addHistoryEntry(playback, { status: 'heard', isReactionPending })
      })
      stats.addHeardPost(post.chatId)
      if (omittedShare > 0) {
        const fullDurationSec = scriptBuilder.estimateDurationSec(post) / profiles.getActive().rate
        stats.addTimeSaved(fullDurationSec * omittedShare)
      }
    },
    recordSkipped(playback) {
      const key = getPostKey(playback.post)
      if (!isQueued(posts.get(key))) return
      posts.update(key, { status: 'skipped' })
      addHistoryEntry(playback, { status: 'skipped', isReactionPending: false })
    },
  }
}
