import { shallow } from 'zustand/vanilla/shallow'

import type { Post } from '@/api/generated'

import type { ScriptDraft } from './buildScript'

/** The loaded post, the two that can follow it, and the previous one. */
const MAX_DRAFT_COUNT = 4

/** `settings` holds everything besides `post` that `createDraft` reads. */
type GetDraft = (post: Post, settings: object, createDraft: () => ScriptDraft) => ScriptDraft

/** The player asks for the same few scripts at each change of its status or of the queue. */
export function createDraftCache(): GetDraft {
  let entries: { inputs: object; draft: ScriptDraft }[] = []

  return (post, settings, createDraft) => {
    // A change of status replaces the post's record, so the key is its content.
    const { text, entities, sender, forwardedFrom, media, fileName } = post
    const inputs = { ...settings, text, entities, sender, forwardedFrom, media, fileName }
    const entry = entries.find((cached) => shallow(cached.inputs, inputs)) ?? {
      inputs,
      draft: createDraft(),
    }
    entries = [entry, ...entries.filter((other) => other !== entry)].slice(0, MAX_DRAFT_COUNT)
    return entry.draft
  }
}
