import { DAY_MS, HOUR_MS } from '@/utils/duration'

import { runPipeline } from '../../../../dev/speechPreview/runPipeline'
import { buildPost } from '../../../../test/builders'

const NEWS = 'Police say 5 people were injured when a bus left the road near Lyon on Monday.'
const CHINESE_NEWS = '市政府宣布，受台风影响，明天全市中小学停课一天，地铁照常运行。'
const THAI_NEWS = 'กรมอุตุนิยมวิทยาเตือนว่าพรุ่งนี้กรุงเทพมหานครจะมีฝนตกหนักและลมกระโชกแรงตลอดทั้งวัน'

function isDuplicate(
  firstText: string,
  secondText: string,
  { delayMs = HOUR_MS, chatId = -2 } = {}
) {
  const [, second] = runPipeline([
    buildPost({ chatId: -1, messageId: 1, text: firstText, sentAt: new Date(0).toISOString() }),
    buildPost({ chatId, messageId: 2, text: secondText, sentAt: new Date(delayMs).toISOString() }),
  ])
  return second!.exclusionReason === 'duplicate'
}

test.each([
  ['the same text', NEWS, NEWS],
  ['other emoji, case and punctuation', NEWS, `⚡️ ${NEWS.toUpperCase().replace('.', '!')}`],
  ['another link', `${NEWS} https://a.org/1`, `${NEWS} https://b.org/2`],
  ['a credit', NEWS, `${NEWS}\nvia @lyon_news24`],
  ['different signatures', `${NEWS} @lyon`, `${NEWS}\nSubscribe: t.me/other`],
  ['only the opening', `${NEWS} The road is open again.`, NEWS],
  ['Chinese text', CHINESE_NEWS, `🌀${CHINESE_NEWS}`],
  ['Thai text', THAI_NEWS, THAI_NEWS],
])('a repost with %s is a duplicate', (_name, firstText, secondText) => {
  expect(isDuplicate(firstText, secondText)).toBe(true)
})

test.each([
  ['another number', NEWS, NEWS.replace('5', '12')],
  ['a decimal point', NEWS.replace('5', '15'), NEWS.replace('5', '1.5')],
  ['a minus sign', NEWS, NEWS.replace('5', '-5')],
  ['another name', NEWS, NEWS.replace('Lyon', 'Nice')],
  ['a negation', NEWS, NEWS.replace('were', 'were not')],
  ['a negation removed', NEWS.replace('were', 'were not'), NEWS],
  ['a Chinese negation', CHINESE_NEWS, CHINESE_NEWS.replace('停课', '不停课')],
  ['a further sentence', NEWS, `${NEWS} One has died.`],
  ['a further linked fact', NEWS, `${NEWS}\nToll rises to 9: example.org/a`],
])('a post with %s is not a duplicate', (_name, firstText, secondText) => {
  expect(isDuplicate(firstText, secondText)).toBe(false)
})

test.each([
  'Agreed',
  'Air raid alert in the capital, please go to a shelter',
  '明天全市中小学停课',
])('the short post %s is never a duplicate', (text) => {
  expect(isDuplicate(text, text)).toBe(false)
})

test('within one chat, a different last line is a different fact', () => {
  expect(isDuplicate(`${NEWS}\nDriver: @ana`, `${NEWS}\nDriver: @ben`, { chatId: -1 })).toBe(false)
})

test.each([
  [3 * DAY_MS, true],
  [3 * DAY_MS + 1000, false],
])('after %i ms, the same text is a duplicate: %s', (delayMs, expected) => {
  expect(isDuplicate(NEWS, NEWS, { delayMs })).toBe(expected)
})

test('an alert that only its footer makes long is news again hours later', () => {
  const footer = '\nFollow the official alerts of the city at @city_alerts'
  const alert = `Air raid alert in the whole region${footer}`
  const texts = [`One${footer}`, `Two${footer}`, `Three${footer}`, alert, alert, alert]
  const sentAtHours = [0, 0, 0, 1, 1.1, 5]
  const posts = texts.map((text, index) =>
    buildPost({
      messageId: index + 1,
      text,
      sentAt: new Date(sentAtHours[index]! * HOUR_MS).toISOString(),
    })
  )
  const reasons = runPipeline(posts).map(({ exclusionReason }) => exclusionReason)
  expect(reasons.slice(3)).toEqual([null, 'duplicate', null])
})
