import { buildPost } from '../../test/builders'
import type { Post, PostNewFrame } from './generated'
import { MAX_PART_POST_COUNT, splitPage } from './splitPage'

function buildPosts(count: number, overrides: Partial<Post> = {}): Post[] {
  return Array.from({ length: count }, (_, index) =>
    buildPost({ messageId: 101 + index, ...overrides })
  )
}

function buildPage(posts: Post[]): PostNewFrame {
  return { type: 'post.new', chatId: -1, afterCursor: 90, cursor: 300, hasMore: false, posts }
}

test.each([0, MAX_PART_POST_COUNT])('a page of %i posts stays whole', (count) => {
  const page = buildPage(buildPosts(count))
  expect(splitPage(page)).toEqual([page])
})

test('the parts hold every post, in order', () => {
  const posts = buildPosts(100)
  expect(splitPage(buildPage(posts)).flatMap((part) => part.posts)).toEqual(posts)
})

test('each part continues from the cursor of the previous one', () => {
  const cursor = 100 + MAX_PART_POST_COUNT
  expect(splitPage(buildPage(buildPosts(MAX_PART_POST_COUNT + 1)))).toMatchObject([
    { afterCursor: 90, cursor, hasMore: true },
    { afterCursor: cursor, cursor: 300, hasMore: false },
  ])
})

test('a very long post gets a part of its own', () => {
  const parts = splitPage(buildPage(buildPosts(3, { text: 'a'.repeat(30_000) })))
  expect(parts.map((part) => part.posts.length)).toEqual([1, 1, 1])
})

test('no part ends inside an album', () => {
  const posts = buildPosts(MAX_PART_POST_COUNT + 5)
  const albumEndId = 100 + MAX_PART_POST_COUNT + 2
  posts[0] = buildPost({ messageId: 101, lastMessageId: albumEndId })
  expect(splitPage(buildPage(posts))[0]?.cursor).toBe(albumEndId)
})
