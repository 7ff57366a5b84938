import type { Post } from '@/api/generated'
import type { SourceStore } from '@/features/sources/types'

/** A replay can come from a chat that the account has since left, which has no source. */
export function getChatTitle(sources: Pick<SourceStore, 'get'>, post: Post): string {
  return sources.get(post.chatId)?.title ?? post.sender
}
