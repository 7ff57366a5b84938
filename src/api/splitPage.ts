import type { Post, PostBatchFrame, PostNewFrame } from './generated'

export const MAX_PART_POST_COUNT = 10
const MAX_PART_TEXT_LENGTH = 8000

function groupPosts(posts: readonly Post[]): Post[][] {
  const groups: Post[][] = []
  let group: Post[] = []
  let textLength = 0
  let lastMessageId = 0
  for (const post of posts) {
    const isFull =
      group.length >= MAX_PART_POST_COUNT || textLength + post.text.length > MAX_PART_TEXT_LENGTH
    // A cursor must not lie inside an album, whose members can interleave with other posts.
    if (isFull && group.length > 0 && post.messageId > lastMessageId) {
      groups.push(group)
      group = []
      textLength = 0
    }
    group.push(post)
    textLength += post.text.length
    lastMessageId = Math.max(lastMessageId, post.lastMessageId)
  }
  return [...groups, group]
}

/** Divides `page` into consecutive pages, each small enough to be stored in one short task. */
export function splitPage<Page extends PostBatchFrame | PostNewFrame>(page: Page): Page[] {
  const groups = groupPosts(page.posts)
  const cursors = groups.slice(1).map(([firstPost]) => (firstPost?.messageId ?? 0) - 1)
  return groups.map((posts, index) => ({
    ...page,
    posts,
    afterCursor: cursors[index - 1] ?? page.afterCursor,
    cursor: cursors[index] ?? page.cursor,
    hasMore: page.hasMore || index < cursors.length,
  }))
}
