import fc from 'fast-check'

import type { Post, TextEntity } from '@/api/generated'

import { createMemoryPipeline } from '../../../../dev/speechPreview/runPipeline'
import { buildPost } from '../../../../test/builders'
import type { ReadingRules } from '../readingRules'
import { MAX_SEGMENT_LENGTH } from '../text/clauses'
import { findDisplayedRange } from './buildScript'

function buildScript(
  post: Partial<Post>,
  rules: Partial<ReadingRules> = {},
  includesSender = false
) {
  return createMemoryPipeline(rules).buildScript(buildPost(post), { includesSender })
}

function getTexts(text: string, post: Partial<Post> = {}, rules: Partial<ReadingRules> = {}) {
  return buildScript({ text, ...post }, rules).segments.map((segment) => segment.text)
}

function buildEntity(type: TextEntity['type'], text: string, part: string): TextEntity {
  return { type, offset: text.indexOf(part), length: part.length, url: null }
}

describe('text that stays as it is', () => {
  test.each([
    'Dr. A. B. Lind met Mr. Ortiz in St. Paul.',
    'The parcel weighs 2.75 kg',
    'Lunch is $8 and dinner is $15.',
    'R&D costs < 5%',
    'No.',
    'C# and C++ rank #1 and #2 at -5 °C, © 2026, 3 × 4 = 12',
    'Node.js reads config.json and main.py',
    'Write to jane.doe@example.com today',
    'The FBI and NASA met in the US',
    'می‌خواهم کتاب‌ها را بخوانم',
  ])('%s', (text) => {
    expect(getTexts(text)).toEqual([text])
  })
})

describe('cleaning', () => {
  test.each([
    ['#city_news', 'city news'],
    ['Thanks @maya_okafor', 'Thanks maya okafor'],
    ['𝗨𝗽𝗱𝗮𝘁𝗲', 'Update'],
    ['ʙɪɢ ɴᴇᴡꜱ', 'big news'],
    ['➖5 more days at ➖7 degrees‼️', '5 more days at −7 degrees!'],
    ['AIRPORT CLOSED UNTIL NOON, NATO SAYS', 'Airport closed until noon, NATO says'],
    ['СРОЧНО: мост закрыт', 'Срочно: мост закрыт'],
    ['Family 👨‍👩‍👧‍👦 day 👍🏽 in 🇫🇷 and 🏴󠁧󠁢󠁳󠁣󠁴󠁿 ❤️‍🔥.', 'Family day in and.'],
    ['1️⃣ Pack a bag #️⃣', '1 Pack a bag'],
    ['▪️ First • second', 'First • second'],
    ['un\u200Bbreak\u00ADable', 'unbreakable'],
    ['Vie\u0323\u0302t Nam', 'Việt Nam'],
    ['**Road closed** today', 'Road closed today'],
    ['Private \uE000 use', 'Private use'],
  ])('%s becomes %s', (text, expected) => {
    expect(getTexts(text)).toEqual([expected])
  })

  test('a line of punctuation alone reaches no engine', () => {
    expect(getTexts('First\n……\n———\n\u3164\nSecond')).toEqual(['First', 'Second'])
  })

  test('an entity that starts inside a word leaves the word whole', () => {
    const text = 'unbelievable'
    expect(getTexts(text, { entities: [buildEntity('textUrl', text, 'lievable')] })).toEqual([text])
  })
})

describe('links', () => {
  test.each([
    ['See https://example.org/a_b?c=1.', 'See link.'],
    ['See www.example.org, then go', 'See link, then go'],
    ['See EXAMPLE.COM/NEWS', 'See link'],
    ['See bit.ly/abc (or example.com)', 'See link (or link)'],
    ['Sources: https://a.org https://b.org,\nt.me/c', 'Sources: link'],
    ['详情见https://example.cn/a，欢迎转发', '详情见 链接，欢迎转发'],
    ['Подробности на сайте мвд.рф сегодня', 'Подробности на сайте ссылка сегодня'],
    ['Докладніше читайте тут: https://example.ua', 'Докладніше читайте тут: посилання'],
  ])('%s becomes %s', (text, expected) => {
    expect(getTexts(text)).toEqual([expected])
  })

  test('a url entity is a link whatever its domain', () => {
    const text = 'Visit example.museum today'
    const entities = [buildEntity('url', text, 'example.museum')]
    expect(getTexts(text, { entities })).toEqual(['Visit link today'])
  })
})

describe('sentences', () => {
  test.each([
    ['今天气温是21.5度。|明天下雨。', ''],
    ['「終わりました。」と彼は言った。|次は？', ''],
    ['Bridge reopens|Buses return on Monday|- Line 4|- Line 9', '\n'],
    ['I live in the U.S.|How about you?', ' '],
    ['1) Pack a bag|2) Lock the door', ' '],
    ['Дом на ул. Ленина построен в 2007 г.|Затем его снесли.', ' '],
    ['Die Brücke wird am 3. Oktober wieder geöffnet.|Die Busse fahren wie üblich.', ' '],
    ['هل أغلق الطريق؟|نعم، حتى المساء.', ' '],
    ['आज बारिश होगी।|कल धूप निकलेगी।', ' '],
    ['Mưa lớn ở TP. Hồ Chí Minh.|Nhiều đường bị ngập.', ' '],
    ['El presidente de EE. UU. llegó ayer.|¿Qué dijo?', ' '],
    ['ხვალ წვიმაა.|ზეგ მზე იქნება.', ' '],
    ['กรมอุตุนิยมวิทยาเตือนว่า พรุ่งนี้กรุงเทพมหานครจะมีฝนตกหนักตลอดวัน|ประชาชนควรพกร่ม', ' '],
    ['비가 옵니다.|우산을 챙기세요.', ' '],
  ])('%s', (sentences, separator) => {
    const expected = sentences.split('|')
    expect(getTexts(expected.join(separator))).toEqual(expected)
  })

  test('a long sentence is split between clauses and loses nothing', () => {
    const text = `${'the council met again on a rainy day, '.repeat(16)}and agreed.`
    const texts = getTexts(text)
    expect(texts.map((part) => part.at(-1))).toEqual([',', '.'])
    expect(texts.join(' ')).toBe(text)
  })

  test.each(['가', 'a', '𠮷', 'a.', 'a-'])('a text of 15,000 times "%s" is split', (unit) => {
    const text = unit.repeat(15_000)
    const texts = getTexts(text)
    expect(Math.max(...texts.map((part) => part.length))).toBeLessThanOrEqual(MAX_SEGMENT_LENGTH)
    expect(texts.filter((part) => /\p{Cs}/u.test(part))).toEqual([])
    expect(texts.join('')).toBe(text)
  })
})

describe('special content', () => {
  test.each<[Partial<Post>, string[]]>([
    [{ media: 'photo', text: 'The new bridge' }, ['Photo', 'The new bridge']],
    [
      { media: 'video', text: 'Le nouveau pont est ouvert' },
      ['Vidéo', 'Le nouveau pont est ouvert'],
    ],
    [{ media: 'photo', text: '' }, []],
    [{ media: 'voice', text: '' }, ['Voice message']],
    [{ media: 'file', fileName: 'annual_report.pdf', text: '' }, ['File: annual report']],
    [
      { media: 'poll', text: 'Which day?\nMonday\nFriday' },
      ['Poll', 'Which day?', 'Monday', 'Friday'],
    ],
    [{ forwardedFrom: 'Metro 🚇', text: 'Line closed' }, ['Forwarded from Metro', 'Line closed']],
  ])('%j', (post, expected) => {
    expect(getTexts('', post)).toEqual(expected)
  })

  test('a spoiler is named and not revealed', () => {
    const text = 'The thief is the butler, of course'
    const entities = [buildEntity('spoiler', text, 'the butler')]
    expect(getTexts(text, { entities })).toEqual(['The thief is spoiler, of course'])
  })

  test('a code block is named and not read', () => {
    const code = 'const a = 1;\nrun(a)'
    const text = `Try this\n${code}`
    const entities = [buildEntity('pre', text, code)]
    expect(getTexts(text, { entities })).toEqual(['Try this', 'code block'])
  })

  test('prose in a code block is read', () => {
    const text = 'The school is closed today.'
    expect(getTexts(text, { entities: [buildEntity('pre', text, text)] })).toEqual([text])
  })
})

describe('sender', () => {
  test('is spoken first and has no displayed range', () => {
    const { segments } = buildScript({ sender: 'Maya 🌻', text: 'Agreed' }, {}, true)
    expect(segments).toMatchObject([{ text: 'Maya', range: null }, { text: 'Agreed' }])
  })

  test('is not spoken alone', () => {
    expect(buildScript({ text: '🎉🎉' }, {}, true).segments).toEqual([])
  })
})

describe('headline', () => {
  test.each([
    ['The bridge reopens. Buses return.', 2],
    ['Breaking\nThe bridge reopens. Buses return.', 3],
    ['#city #roads\nThe bridge reopens. Buses return.', 3],
    ['The mayor:\nThe bridge reopens. Buses return.', 3],
    ['Agreed', 2],
  ])('of %j ends after segment %i, the sender included', (text, expectedCount) => {
    expect(buildScript({ text }, {}, true).headlineSegmentCount).toBe(expectedCount)
  })
})

describe('pronunciations', () => {
  test.each([
    ['nginx', 'engine x', 'NGINX and nginxes', 'engine x and nginxes'],
    ['C++', 'C plus plus', 'We use C++.', 'We use C plus plus.'],
    ['重庆', '崇庆', '我在重庆工作', '我在崇庆工作'],
    ['a', '$& a', 'a b', '$& a b'],
  ])('%s is said as %s', (written, spoken, text, expected) => {
    expect(getTexts(text, {}, { pronunciations: [{ written, spoken }] })).toEqual([expected])
  })

  test('the longest term wins', () => {
    const pronunciations = [
      { written: 'NY', spoken: 'New York' },
      { written: 'NY Fed', spoken: 'the bank' },
    ]
    expect(getTexts('NY Fed in NY', {}, { pronunciations })).toEqual(['the bank in New York'])
  })
})

describe('displayed ranges', () => {
  const text = '🔥 𝗡𝗲𝘄 bridge opens.  See https://example.org/a for #city_news'

  test('each segment maps to its sentence', () => {
    const ranges = buildScript({ text }).segments.map(({ range }) => range!)
    expect(ranges.map(({ start, end }) => text.slice(start, end))).toEqual([
      '𝗡𝗲𝘄 bridge opens.',
      'See https://example.org/a for #city_news',
    ])
  })

  test.each([
    [0, 'New', '𝗡𝗲𝘄'],
    [0, 'opens', 'opens'],
    [1, 'link', 'https://example.org/a'],
    [1, 'news', 'news'],
  ])('in segment %i, the word %s maps to %s', (index, word, expected) => {
    const segment = buildScript({ text }).segments[index]!
    const start = segment.text.indexOf(word)
    const range = findDisplayedRange(segment, { start, end: start + word.length })!
    expect(text.slice(range.start, range.end)).toBe(expected)
  })
})

test('any text gives speakable, bounded segments with ordered ranges', () => {
  const fragment = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 4 }),
    fc.constantFrom(
      ' ',
      '\n',
      '. ',
      'Word',
      '字。',
      '👍🏽',
      'https://a.org/b',
      '#tag',
      '1) ',
      '\uD83D'
    )
  )
  fc.assert(
    fc.property(fc.array(fragment, { maxLength: 30 }), (fragments) => {
      const text = fragments.join('')
      let previousEnd = 0
      for (const segment of buildScript({ text }).segments) {
        expect(segment.text).toMatch(/[\p{L}\p{N}]/u)
        expect(segment.text).not.toMatch(/[\p{Co}\p{Cs}\p{Cc}\p{Emoji_Presentation}]|https:\/\/\w/u)
        expect(segment.range!.start).toBeGreaterThanOrEqual(previousEnd)
        previousEnd = segment.range!.end
      }
      expect(previousEnd).toBeLessThanOrEqual(text.length)
    }),
    { seed: 7, numRuns: 300 }
  )
})

describe('a script that is prepared in advance', () => {
  const OPTIONS = { includesSender: true }
  const longPost = buildPost({ text: 'The ferry leaves the harbour at nine.\n'.repeat(200) })

  test('takes several steps for a long post', () => {
    expect(createMemoryPipeline().prepareScript(longPost)).toBe(false)
  })

  test('equals one that is built at once', () => {
    const pipeline = createMemoryPipeline()
    pipeline.prepareScript(longPost)
    expect(pipeline.buildScript(longPost, OPTIONS)).toEqual(
      createMemoryPipeline().buildScript(longPost, OPTIONS)
    )
  })

  test('is reused for another record of the same post', () => {
    const pipeline = createMemoryPipeline()
    const { segments } = pipeline.buildScript(longPost, OPTIONS)
    expect(pipeline.buildScript({ ...longPost }, OPTIONS).segments[1]).toBe(segments[1])
  })

  test('follows an edit', () => {
    const pipeline = createMemoryPipeline()
    pipeline.prepareScript(longPost)
    const { segments } = pipeline.buildScript({ ...longPost, text: 'Cancelled.' }, OPTIONS)
    expect(segments.at(-1)?.text).toBe('Cancelled.')
  })
})
