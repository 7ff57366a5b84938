import type { Post } from '@/api/generated'

import { buildPost } from '../../../../test/builders'
import { getPostPreview } from './postPreview'

test.each<[Partial<Post>, string]>([
  [{ text: '🔥 Road closed\n\nMap: https://example.org' }, 'Road closed Map: link'],
  [{ text: 'Road closed\n\nhttps://example.org/map\nUntil noon' }, 'Road closed Until noon'],
  [{ text: 'https://example.org/map' }, 'link'],
  [{ text: 'The new bridge', media: 'photo' }, 'Photo · The new bridge'],
  [{ text: '', media: 'file', fileName: 'plan.pdf' }, 'File · plan.pdf'],
  [
    {
      text: `It was ${'the butler '.repeat(50)}`,
      entities: [{ type: 'spoiler', offset: 7, length: 550, url: null }],
    },
    'It was spoiler',
  ],
])('case %# is previewed on one line', (fields, expected) => {
  expect(getPostPreview(buildPost(fields), 'en')).toBe(expected)
})
