import type { PostStore } from '@/features/posts/types'
import type { SourceStore } from '@/features/sources/types'
import type { StatsRecorder } from '@/features/stats/types'
import type { VoiceSettings } from '@/features/voices/loadVoiceSettings'
import type { AccountContext } from '@/services/context'

import { loadChatModels } from './chats/loadChatModels'
import { createPipeline } from './createPipeline'
import { applyExclusions } from './exclusions/applyExclusions'
import { loadDuplicateIndex } from './exclusions/loadDuplicateIndex'
import { recordTimeSaved } from './exclusions/recordTimeSaved'
import { findDisplayedRange } from './script/buildScript'
import { estimateDurationSec, estimateHeadlineSec } from './script/duration'
import type { ScriptBuilder } from './types'

type Dependencies = AccountContext &
  Pick<VoiceSettings, 'profiles'> & {
    posts: PostStore
    sources: Pick<SourceStore, 'state' | 'get'>
    stats: Pick<StatsRecorder, 'addTimeSaved'>
  }

/** Applies the reading rules to the cached posts from now on, and builds their speech text. */
export async function createSpeechServices(
  dependencies: Dependencies
): Promise<{ scriptBuilder: ScriptBuilder }> {
  const { platform, storage, posts, readingRules, profiles, sources } = dependencies
  const selectedChatIds = sources.state.getState().selected.map((source) => source.chatId)
  const [chatModels, duplicateIndex] = await Promise.all([
    loadChatModels(storage, selectedChatIds),
    loadDuplicateIndex(storage, platform.clock),
  ])
  const pipeline = createPipeline({
    chatModels,
    duplicateIndex,
    getRules: readingRules.getState,
    getProfileLanguage: () => profiles.getActive().language,
    getFixedLanguage: (chatId) => sources.get(chatId)?.language ?? null,
    getTimeMs: () => platform.clock.getTimeMs(),
  })

  posts.changes.subscribe((change) => {
    if (change.type !== 'removed') return
    // Previous can return to an evicted post, but no later change reports that post's expiry.
    for (const post of change.posts) {
      if (change.cause !== 'evicted' || post.expiresAt !== null) pipeline.removeScript(post)
    }
  })
  recordTimeSaved({ ...dependencies, pipeline, getRate: () => profiles.getActive().rate })
  await applyExclusions({ ...dependencies, pipeline, duplicateIndex })

  return {
    scriptBuilder: {
      buildScript: pipeline.buildScript,
      prepareScript: pipeline.prepareScript,
      findDisplayedRange,
      estimateDurationSec,
      estimateHeadlineSec,
    },
  }
}
