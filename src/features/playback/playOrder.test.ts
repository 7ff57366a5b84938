import { buildCachedMessage, buildSource } from '../../../test/builders'
import {
  countPostsInFirstChat,
  findPostOutsideChat,
  getPostAt,
  listPlayOrder,
  type Queue,
} from './playOrder'

const MESSAGE_IDS_BY_CHAT: [number, number[]][] = [
  [1, [11, 12, 13]],
  [2, []],
  [3, [31]],
  [4, [41, 42]],
]

function buildQueue(anchor: Queue['anchor']): Queue {
  return {
    anchor,
    selected: MESSAGE_IDS_BY_CHAT.map(([chatId]) => buildSource({ chatId })),
    queues: new Map(
      MESSAGE_IDS_BY_CHAT.map(([chatId, messageIds]) => [
        chatId,
        messageIds.map((messageId) => buildCachedMessage({ chatId, messageId })),
      ])
    ),
  }
}

function listMessageIds(queue: Queue) {
  return listPlayOrder(queue).map(({ posts }) => posts.map((post) => post.messageId))
}

test.each([
  ['no anchor', null, [[11, 12, 13], [31], [41, 42]]],
  ['an anchor in a later chat', { chatId: 3, messageId: 31 }, [[31], [41, 42], [11, 12, 13]]],
  ['an anchor inside a chat', { chatId: 1, messageId: 12 }, [[12, 13], [31], [41, 42], [11]]],
  ['an anchor in an emptied chat', { chatId: 2, messageId: 21 }, [[31], [41, 42], [11, 12, 13]]],
  ['an anchor in a deselected chat', { chatId: 9, messageId: 1 }, [[11, 12, 13], [31], [41, 42]]],
])('lists the play order with %s', (_name, anchor, expectedIds) => {
  expect(listMessageIds(buildQueue(anchor))).toEqual(expectedIds)
})

test('getPostAt agrees with the listed order, and returns null past its end', () => {
  const queue = buildQueue({ chatId: 1, messageId: 12 })
  const messageIds = [0, 1, 2, 3, 4, 5, 6].map((index) => getPostAt(queue, index)?.messageId)
  expect(messageIds).toEqual([...listMessageIds(queue).flat(), undefined])
})

test('findPostOutsideChat wraps around to the first source', () => {
  expect(findPostOutsideChat(buildQueue({ chatId: 4, messageId: 41 }), 4)?.messageId).toBe(11)
})

test('countPostsInFirstChat counts from the anchor', () => {
  expect(countPostsInFirstChat(buildQueue({ chatId: 1, messageId: 12 }))).toBe(2)
})
