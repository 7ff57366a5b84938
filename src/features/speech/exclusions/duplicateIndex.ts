import { z } from 'zod'

import type { Post } from '@/api/generated'
import { getPostKey } from '@/features/posts/types'

import type { Fingerprint } from './fingerprint'

/** A post that is queued or was heard, and that later posts can therefore repeat. */
export const originalSchema = z.object({
  key: z.string(),
  chatId: z.int(),
  sentAtMs: z.number(),
  hashes: z.array(z.number()),
})

export type Original = z.infer<typeof originalSchema>

export interface DuplicateIndex {
  /** Does nothing if the index has `original.key`. */
  add(original: Original): void
  remove(key: string): void
  /** Returns the key of a post that `post` repeats and that entered the index before it. */
  findOriginalKey(post: Post, fingerprint: Fingerprint): string | null
}

export function createDuplicateIndex(): DuplicateIndex {
  const originalsByKey = new Map<string, Original>()
  /** Each list is in the order of addition. */
  const originalsByHash = new Map<number, Original[]>()

  function findOriginalKey(post: Post, fingerprint: Fingerprint): string | null {
    const key = getPostKey(post)
    const sentAtMs = Date.parse(post.sentAt)
    for (const hash of new Set([fingerprint.bodyHash, fingerprint.uncreditedHash])) {
      for (const original of originalsByHash.get(hash) ?? []) {
        if (original.key === key) break
        const isInWindow = Math.abs(original.sentAtMs - sentAtMs) <= fingerprint.windowMs
        const isSameText = hash === fingerprint.bodyHash
        if (isInWindow && (isSameText || original.chatId !== post.chatId)) return original.key
      }
    }
    return null
  }

  return {
    add(original) {
      if (originalsByKey.has(original.key)) return
      originalsByKey.set(original.key, original)
      for (const hash of original.hashes) {
        const originals = originalsByHash.get(hash)
        if (originals) originals.push(original)
        else originalsByHash.set(hash, [original])
      }
    },
    remove(key) {
      for (const hash of originalsByKey.get(key)?.hashes ?? []) {
        const others = originalsByHash.get(hash)?.filter((original) => original.key !== key) ?? []
        if (others.length > 0) originalsByHash.set(hash, others)
        else originalsByHash.delete(hash)
      }
      originalsByKey.delete(key)
    },
    findOriginalKey,
  }
}
