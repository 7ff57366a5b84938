import { formatResult } from './formatResult'
import { parsePosts } from './readPostsFile'
import { runPipeline } from './runPipeline'

const POST = {
  chatId: -1001,
  chatTitle: 'City News',
  messageId: 7,
  sender: 'City News',
  sentAt: '2024-12-03T18:52:27+00:00',
  text: 'Road closed. Map',
  entities: [{ type: 'textUrl', offset: 13, length: 3, url: 'https://example.org' }],
}

function previewPost(post: object, isHeadlinesOnly = false): unknown {
  const [result] = runPipeline(parsePosts(JSON.stringify(post), 'posts.jsonl'))
  return JSON.parse(formatResult(result!, isHeadlinesOnly))
}

test('prints the segments of a post without its sender', () => {
  expect(previewPost(POST)).toEqual({
    chatId: -1001,
    messageId: 7,
    exclusionReason: null,
    segments: [
      { text: 'Road closed.', language: 'en' },
      { text: 'Map', language: 'en' },
    ],
  })
})

test('prints only the opening sentence for headlines', () => {
  expect(previewPost(POST, true)).toMatchObject({ segments: [{ text: 'Road closed.' }] })
})

test('ignores entities that only style text', () => {
  const entities = [{ type: 'bold', offset: 1, length: 2 }]
  expect(previewPost({ ...POST, entities })).toEqual(previewPost(POST))
})

test('accepts a time with a space and an offset without a colon', () => {
  const line = JSON.stringify({ ...POST, sentAt: '2024-12-03 18:52:27+0300' })
  expect(parsePosts(line, 'posts.jsonl')).toMatchObject([{ sentAt: '2024-12-03T18:52:27+03:00' }])
})

test.each([
  ['{"chatId":', 'posts.jsonl, line 3: expected one JSON object a line'],
  [JSON.stringify({ ...POST, text: 5 }), 'posts.jsonl, line 3: text: '],
  [JSON.stringify({ ...POST, sentAt: '03/12/2024' }), 'line 3: sentAt: expected an ISO 8601 time'],
])('names the line and the cause for %s', (line, message) => {
  expect(() => parsePosts(`${JSON.stringify(POST)}\r\n\r\n${line}`, 'posts.jsonl')).toThrow(message)
})
