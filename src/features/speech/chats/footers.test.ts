import { runPipeline } from '../../../../dev/speechPreview/runPipeline'
import { buildPost } from '../../../../test/builders'
import { parseLines } from '../text/lines'
import { EMPTY_FOOTER_MODEL, learnFooters } from './footers'

const getNews = (index: number) => `The council approved plan ${index} today.`

/** Returns the speech of the last of `postCount` posts. */
function getLastSpeech(postCount: number, getText: (index: number) => string) {
  const posts = Array.from({ length: postCount }, (_, index) =>
    buildPost({ messageId: index + 1, text: getText(index + 1) })
  )
  return runPipeline(posts)
    .at(-1)!
    .segments.map(({ text }) => text)
}

test.each([
  '\nSubscribe to City News',
  '\n\n👉 Підписатися | Надіслати новину',
  '\nعضویت در کانال ما',
  '\n欢迎关注本频道',
  '\nติดตามข่าวสารเพิ่มเติม',
  '\nFollow us\nWebsite | App\nTips: @city_bot',
  ' @city_news',
])('the closing text %j is left out from its third post', (footer) => {
  expect(getLastSpeech(3, (index) => getNews(index) + footer)).toEqual([getNews(3)])
})

test('a closing line is spoken until it has repeated', () => {
  expect(getLastSpeech(2, (index) => `${getNews(index)}\nSubscribe`)).toContain('Subscribe')
})

test('a footer is recognised with a different link on each post', () => {
  const getText = (index: number) => `${getNews(index)}\nRead more: https://example.org/${index}`
  expect(getLastSpeech(4, getText)).toEqual([getNews(4)])
})

test('a footer is recognised above hashtags that vary', () => {
  const getText = (index: number) => `${getNews(index)}\nSubscribe\n#plan${index}`
  expect(getLastSpeech(4, getText)).toEqual([getNews(4), 'plan4'])
})

test('a closing line whose number changes is news', () => {
  const getText = (index: number) => `${getNews(index)}\nThe dollar is at ${index}`
  expect(getLastSpeech(9, getText)).toContain('The dollar is at 9')
})

test('a sentence that closes only a few posts is news', () => {
  const getText = (index: number) =>
    `${getNews(index)}\n${index % 10 === 0 ? 'No one was hurt.' : `Vote ${index} follows.`}`
  expect(getLastSpeech(40, getText)).toContain('No one was hurt.')
})

test('a repeated heading above news is spoken', () => {
  const getText = (index: number) => `${getNews(index)}\nWhat changes\nRoute ${index} closes`
  expect(getLastSpeech(9, getText)).toContain('What changes')
})

test('the status line of a short alert is spoken', () => {
  expect(getLastSpeech(9, (index) => `Line ${index}\nService restored`)).toContain(
    'Service restored'
  )
})

test("one chat's footer is spoken in another chat", () => {
  const posts = [1, 2, 3, 4].map((index) =>
    buildPost({ chatId: index < 4 ? -1 : -2, messageId: index, text: `${getNews(index)}\nJoin us` })
  )
  expect(runPipeline(posts).at(-1)!.segments.at(-1)!.text).toBe('Join us')
})

test('the model stays bounded', () => {
  let model = EMPTY_FOOTER_MODEL
  for (let index = 0; index < 400; index += 1) {
    const post = buildPost({ text: `${getNews(index)}\nJoin @club${Math.floor(index / 4)}` })
    model = learnFooters(model, post, parseLines(post))
  }
  expect([model.recentPosts.length, model.footerHashes.length]).toEqual([40, 60])
})
