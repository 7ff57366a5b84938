import { z } from 'zod'

import {
  getPostKey,
  isQueued,
  isUnplayed,
  type CachedMessage,
  type PostChange,
  type PostStore,
} from '@/features/posts/types'
import type { AccountContext } from '@/services/context'

import type { Classification, Pipeline } from '../createPipeline'
import type { ReadingRules } from '../readingRules'
import type { StoredDuplicateIndex } from './loadDuplicateIndex'

const APPLIED_RULES_KEY = 'appliedReadingRules'
/** Posts classified in one task, so that a full cache does not block the interface. */
const TASK_POST_COUNT = 20

type Dependencies = AccountContext & {
  posts: PostStore
  pipeline: Pipeline
  duplicateIndex: StoredDuplicateIndex
}

/** Returns a value that changes when a rule that can exclude a post does. */
function serializeExclusionRules(rules: ReadingRules): string {
  const { omitsFooters, excludesDuplicates, muteWords, maxPostAgeHours } = rules
  return JSON.stringify([omitsFooters, excludesDuplicates, muteWords, maxPostAgeHours])
}

/** Keeps the `excluded` status of the cached posts in line with the reading rules. */
export async function applyExclusions(dependencies: Dependencies): Promise<void> {
  const { platform, storage, readingRules, posts, pipeline, duplicateIndex } = dependencies
  const duplicateKeysByOriginal = new Map<string, Set<string>>()
  const pendingKeys = new Set<string>()
  let isTaskScheduled = false
  let appliedRules = await storage.get(APPLIED_RULES_KEY, z.string())
  let targetRules = appliedRules

  function trackDuplicate(key: string, originalKey: string | null): void {
    if (originalKey === null) return
    const keys = duplicateKeysByOriginal.get(originalKey) ?? new Set()
    duplicateKeysByOriginal.set(originalKey, keys.add(key))
  }

  function setClassification(post: CachedMessage, classification: Classification): void {
    const key = getPostKey(post)
    const { exclusionReason, originalKey } = classification
    const status = exclusionReason === null ? 'queued' : 'excluded'
    if (
      status === post.status &&
      exclusionReason === post.exclusionReason &&
      originalKey === post.originalKey
    ) {
      return
    }
    trackDuplicate(key, originalKey)
    posts.update(key, { status, exclusionReason, originalKey })
    if (status === 'excluded') releaseDuplicates(key)
  }

  function reclassify(key: string): void {
    const post = posts.get(key)
    if (post && isUnplayed(post)) setClassification(post, pipeline.classifyPost(post))
  }

  /** The first duplicate returns to the queue, and the others become duplicates of that one. */
  function releaseDuplicates(originalKey: string): void {
    duplicateIndex.remove(originalKey)
    const keys = duplicateKeysByOriginal.get(originalKey) ?? []
    duplicateKeysByOriginal.delete(originalKey)
    for (const key of keys) reclassify(key)
  }

  function processPendingKeys(): void {
    posts.batch(() => {
      let count = 0
      for (const key of pendingKeys) {
        pendingKeys.delete(key)
        reclassify(key)
        count += 1
        if (count === TASK_POST_COUNT) break
      }
    })
    duplicateIndex.save()
    if (pendingKeys.size > 0) scheduleTask()
    else if (appliedRules !== targetRules) {
      // Written last, so that the next start repeats a pass that was interrupted.
      appliedRules = targetRules
      storage.set(APPLIED_RULES_KEY, appliedRules)
    }
  }

  function scheduleTask(): void {
    if (isTaskScheduled) return
    isTaskScheduled = true
    platform.clock.setTimer(() => {
      isTaskScheduled = false
      processPendingKeys()
    }, 0)
  }

  function applyRules(): void {
    const rules = serializeExclusionRules(readingRules.getState())
    if (rules === targetRules) return
    targetRules = rules
    appliedRules = undefined
    storage.remove(APPLIED_RULES_KEY)
    for (const post of posts.listAll().filter(isUnplayed)) pendingKeys.add(getPostKey(post))
    processPendingKeys()
  }

  function excludeOldPosts(): void {
    if (isTaskScheduled) return
    for (const queue of posts.state.getState().queues.values()) {
      for (const post of queue) {
        if (!pipeline.isTooOld(post)) break
        pendingKeys.add(getPostKey(post))
      }
    }
    if (pendingKeys.size > 0) processPendingKeys()
  }

  function handleUpdate(post: CachedMessage, previous: CachedMessage): void {
    const key = getPostKey(post)
    const isEdited = post.text !== previous.text || post.media !== previous.media
    if (isEdited && isUnplayed(post)) {
      duplicateIndex.remove(key)
      reclassify(key)
      for (const duplicateKey of [...(duplicateKeysByOriginal.get(key) ?? [])]) {
        reclassify(duplicateKey)
      }
    } else if (previous.status === 'queued' && post.status === 'skipped') {
      releaseDuplicates(key)
    } else if (previous.status === 'skipped' && post.status === 'queued') {
      pendingKeys.add(key)
      scheduleTask()
    } else if (previous.status === 'playing' && post.status !== 'playing') {
      // The rules may have changed while the post was loaded.
      if (post.status === 'queued') reclassify(key)
      excludeOldPosts()
    }
  }

  function handleChange(change: PostChange): void {
    if (change.type === 'added') {
      const queuedPosts = change.posts.filter((post) => post.status === 'queued')
      pipeline.addPosts(queuedPosts).forEach((classification, index) => {
        const post = queuedPosts[index]
        if (post) setClassification(post, classification)
      })
      excludeOldPosts()
    } else if (change.type === 'updated') {
      handleUpdate(change.post, change.previous)
    } else {
      for (const post of change.posts) {
        const key = getPostKey(post)
        if (post.originalKey) duplicateKeysByOriginal.get(post.originalKey)?.delete(key)
        if (isQueued(post)) releaseDuplicates(key)
        else duplicateKeysByOriginal.delete(key)
      }
    }
  }

  for (const post of posts.listAll()) trackDuplicate(getPostKey(post), post.originalKey)
  posts.changes.subscribe(handleChange)
  // The state is published once after a batch of changes, in the same storage transaction.
  posts.state.subscribe(duplicateIndex.save)
  dependencies.onClose(readingRules.subscribe(applyRules))
  dependencies.onClose(platform.system.appState.subscribe(excludeOldPosts))
  applyRules()
  excludeOldPosts()
}
