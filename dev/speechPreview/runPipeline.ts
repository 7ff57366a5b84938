import type { Post } from '@/api/generated'
import { EMPTY_CHAT_MODEL, type ChatModel } from '@/features/speech/chats/chatModel'
import {
  createPipeline,
  type Classification,
  type Pipeline,
} from '@/features/speech/createPipeline'
import { createDuplicateIndex } from '@/features/speech/exclusions/duplicateIndex'
import { DEFAULT_READING_RULES, type ReadingRules } from '@/features/speech/readingRules'
import type { SpeechScript } from '@/features/speech/types'

export interface PipelineResult extends SpeechScript {
  post: Post
  exclusionReason: Classification['exclusionReason']
}

/** The app's pipeline with an English profile and nothing stored. */
export function createMemoryPipeline(rules: Partial<ReadingRules> = {}): Pipeline {
  const models = new Map<number, ChatModel>()
  const readingRules = { ...DEFAULT_READING_RULES, ...rules }
  return createPipeline({
    chatModels: {
      get: (chatId) => models.get(chatId) ?? EMPTY_CHAT_MODEL,
      set: (chatId, model) => models.set(chatId, model),
    },
    duplicateIndex: createDuplicateIndex(),
    getRules: () => readingRules,
    getProfileLanguage: () => 'en',
    getFixedLanguage: () => null,
    getTimeMs: Date.now,
  })
}

/** Treats each post as spoken when it arrives, before the next one. An excluded one has no speech. */
export function runPipeline(
  posts: readonly Post[],
  { includesSender = false } = {}
): PipelineResult[] {
  const pipeline = createMemoryPipeline()
  return posts.map((post) => {
    const exclusionReason = pipeline.addPosts([post])[0]?.exclusionReason ?? null
    const script = exclusionReason
      ? { segments: [], headlineSegmentCount: 0 }
      : pipeline.buildScript(post, { includesSender })
    return { post, exclusionReason, ...script }
  })
}
