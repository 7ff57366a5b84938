import { useEffect, useState } from 'react'

import type { CachedMessage, PostStore } from '@/features/posts/types'
import { useAccountServices } from '@/services/ServicesContext'

function listExcludedPosts(posts: PostStore): CachedMessage[] {
  return posts
    .listAll()
    .filter((post) => post.status === 'excluded')
    .map((post) => ({ post, sentAtMs: Date.parse(post.sentAt) }))
    .sort((first, second) => second.sentAtMs - first.sentAtMs)
    .map(({ post }) => post)
}

/** Returns the posts that the reading rules left out, newest first. */
export function useExcludedPosts(): readonly CachedMessage[] {
  const { posts } = useAccountServices()
  const [excludedPosts, setExcludedPosts] = useState(() => listExcludedPosts(posts))
  useEffect(() => posts.state.subscribe(() => setExcludedPosts(listExcludedPosts(posts))), [posts])
  return excludedPosts
}
