import { buildCachedMessage, buildSource } from '../../../test/builders'
import { listQueueItems } from './listItems'

function buildChatQueue(firstMessageId: number, postCount: number) {
  const posts = Array.from({ length: postCount }, (_, index) =>
    buildCachedMessage({ messageId: firstMessageId + index })
  )
  return { source: buildSource(), posts }
}

test('a long backlog is collapsed to its first posts', () => {
  const items = listQueueItems([buildChatQueue(1, 100)], [], new Map())
  expect(items.at(-1)).toMatchObject({ type: 'more', hiddenCount: 95 })
})

test('an expanded backlog lists every post', () => {
  const items = listQueueItems([buildChatQueue(1, 100)], [buildSource().chatId], new Map())
  expect(items.filter(({ type }) => type === 'post')).toHaveLength(100)
})

test('a chat that appears twice has distinct keys', () => {
  const items = listQueueItems([buildChatQueue(50, 20), buildChatQueue(1, 20)], [], new Map())
  expect(new Set(items.map(({ key }) => key)).size).toBe(items.length)
})
