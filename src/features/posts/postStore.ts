import { createStore } from 'zustand/vanilla'

import type { Post } from '@/api/generated'
import type { StorageScope } from '@/storage/types'
import { createEmitter } from '@/utils/emitter'

import { createPostIndex } from './postIndex'
import {
  cachedMessageSchema,
  getPostKey,
  type CachedMessage,
  type PostChange,
  type RemovalCause,
  type WritablePostStore,
} from './types'

const KEY_PREFIX = 'post:'

export async function loadPostStore({
  storage,
}: {
  storage: StorageScope
}): Promise<WritablePostStore> {
  const records = await storage.listValues(KEY_PREFIX, cachedMessageSchema)
  const index = createPostIndex(records)
  const state = createStore(index.buildState)
  const changes = createEmitter<PostChange>()
  const undeliveredChanges: PostChange[] = []
  let batchDepth = 0
  let isDelivering = false
  let isStateStale = false

  function batch(applyChanges: () => void): void {
    batchDepth += 1
    try {
      applyChanges()
    } finally {
      batchDepth -= 1
      if (batchDepth === 0 && isStateStale) {
        isStateStale = false
        state.setState(index.buildState())
      }
    }
  }

  /** A change made by a listener is delivered after the current one, so all see the same order. */
  function emitChange(change: PostChange): void {
    isStateStale = true
    undeliveredChanges.push(change)
    if (isDelivering) return
    batch(() => {
      isDelivering = true
      try {
        // The iteration also visits the changes that listeners append.
        for (const nextChange of undeliveredChanges) changes.emit(nextChange)
      } finally {
        undeliveredChanges.length = 0
        isDelivering = false
      }
    })
  }

  function putPost(post: CachedMessage): void {
    index.put(post)
    storage.set(KEY_PREFIX + getPostKey(post), post)
  }

  function remove(keys: readonly string[], cause: RemovalCause): void {
    const posts = keys.flatMap((key) => index.get(key) ?? [])
    if (posts.length === 0) return
    posts.forEach(index.remove)
    // An immediate removal would cancel the unwritten change that finished the post.
    if (cause === 'evicted') void storage.flush().then(() => removeRecords(keys))
    else removeRecords(keys)
    emitChange({ type: 'removed', posts, cause })
  }

  function removeRecords(keys: readonly string[]): void {
    for (const key of keys) {
      if (!index.get(key)) storage.remove(KEY_PREFIX + key)
    }
  }

  return {
    state,
    changes,
    batch,
    remove,
    get: index.get,
    listAll: index.listAll,
    listByChat: index.listByChat,
    add(fetchedPosts) {
      const posts = fetchedPosts.filter((post) => !index.get(getPostKey(post))).map(toQueuedPost)
      posts.forEach(putPost)
      if (posts.length > 0) emitChange({ type: 'added', posts })
    },
    update(key, postChanges) {
      const previous = index.get(key)
      if (!previous) return
      const post = { ...previous, ...postChanges }
      putPost(post)
      emitChange({ type: 'updated', post, previous })
    },
    evict: (cacheLimit) => remove(index.listEvictableKeys(cacheLimit), 'evicted'),
  }
}

function toQueuedPost(post: Post): CachedMessage {
  return {
    ...post,
    status: 'queued',
    exclusionReason: null,
    originalKey: null,
    reactionSent: false,
    reactionPending: false,
    isTimeSavedRecorded: false,
  }
}
