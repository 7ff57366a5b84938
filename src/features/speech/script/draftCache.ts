import { shallow } from 'zustand/vanilla/shallow'

import type { Post } from '@/api/generated'
import { getPostKey } from '@/features/posts/types'

import type { ScriptDraft } from './buildScript'

/** The loaded post, the two that can follow it, and the previous one. */
const MAX_DRAFT_COUNT = 4

export interface DraftCache {
  /** `settings` holds everything besides `post` that `createDraft` reads. */
  getDraft(post: Post, settings: object, createDraft: () => ScriptDraft): ScriptDraft
  removeDrafts(post: Post): void
}

/** The player asks for the same few scripts at each change of its status or of the queue. */
export function createDraftCache(): DraftCache {
  let entries: { postKey: string; inputs: object; draft: ScriptDraft }[] = []

  return {
    getDraft(post, settings, createDraft) {
      // A change of status replaces the post's record, so the key is its content.
      const { text, entities, sender, forwardedFrom, media, fileName } = post
      const inputs = { ...settings, text, entities, sender, forwardedFrom, media, fileName }
      const entry = entries.find((cached) => shallow(cached.inputs, inputs)) ?? {
        postKey: getPostKey(post),
        inputs,
        draft: createDraft(),
      }
      entries = [entry, ...entries.filter((other) => other !== entry)].slice(0, MAX_DRAFT_COUNT)
      return entry.draft
    },
    removeDrafts(post) {
      entries = entries.filter(({ postKey }) => postKey !== getPostKey(post))
    },
  }
}
