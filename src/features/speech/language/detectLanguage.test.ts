import { createMemoryPipeline } from '../../../../dev/speechPreview/runPipeline'
import { buildPost } from '../../../../test/builders'
import { detectLanguage, POST_SCORE_MARGIN } from './detectLanguage'

function getSegmentLanguages(text: string, earlierTexts: string[] = []) {
  const pipeline = createMemoryPipeline()
  pipeline.addPosts(earlierTexts.map((earlierText) => buildPost({ text: earlierText })))
  const { segments } = pipeline.buildScript(buildPost({ text }), { includesSender: false })
  return segments.map(({ language }) => language)
}

test.each([
  ['zh', '我们用 Python 和 Docker 部署服务'],
  ['zh', '颱風將於明天上午登陸，學校全部停課。'],
  ['ja', '東京メトロは来月から運賃を改定します。'],
  ['ko', '내일 서울에는 많은 비가 내리겠습니다.'],
  ['vi', 'Cầu Long Biên sẽ đóng cửa để sửa chữa'],
  ['fr', 'Le pont sera fermé pendant deux semaines.'],
  ['de', 'Die Bahn streicht am Montag zahlreiche Verbindungen.'],
  ['es', 'El gobierno aprobó ayer la nueva ley de vivienda.'],
  ['pt', 'O governo anunciou novas medidas para a educação.'],
  ['it', 'Il consiglio comunale ha approvato il nuovo bilancio.'],
  ['pl', 'Rząd przyjął projekt ustawy o cenach energii.'],
  ['tr', 'Yarın İstanbul genelinde şiddetli yağış bekleniyor.'],
  ['id', 'Pemerintah akan menaikkan harga bahan bakar mulai besok.'],
  ['ru', 'Apple представила iPhone 17 Pro Max и MacBook Air'],
  ['ru', 'Курс доллара на сегодня'],
  ['uk', 'Уряд ухвалив рішення про нові тарифи'],
  ['uk', 'Повітряна тривога'],
  ['be', 'Заўтра ў Мінску чакаецца моцны вецер'],
  ['bg', 'Правителството прие нов закон за цените на тока, който ще влезе в сила от утре.'],
  ['kk', 'Ертең Алматыда ауа райы күрт бұзылады деп хабарлады мәслихат'],
  ['uz', 'Toshkentda ertaga havo harorati keskin pasayishi kutilmoqda'],
  ['uz', 'Тошкентда эртага ҳаво ҳарорати кескин пасайиши кутилмоқда'],
  ['ar', 'أعلنت الحكومة عن إغلاق المدارس بسبب الأمطار'],
  ['fa', 'مدارس تهران فردا به دلیل آلودگی هوا تعطیل است'],
  ['ur', 'کراچی میں کل سے بارش کا امکان ہے'],
  ['he', 'הכביש ייסגר מחר בבוקר'],
  ['hi', 'दिल्ली में कल भारी बारिश की संभावना है।'],
  ['th', 'พรุ่งนี้กรุงเทพฯ จะมีฝนตกหนัก'],
  ['el', 'Το μετρό θα μείνει κλειστό αύριο'],
  ['en', 'The sign at the gate said 出口 in large red letters'],
  ['en', 'Iraq and Qatar sign gas deal in Doha'],
  ['en', 'Real Madrid beat Barcelona'],
  ['en', 'No.'],
])('under an English profile, detects %s in %s', (language, text) => {
  expect(detectLanguage(text, 'en', POST_SCORE_MARGIN)).toBe(language)
})

test.each([
  ['uk', 'Все добре'],
  ['ja', '東京都知事選'],
  ['fr', 'Super !'],
  ['ru', 'iPhone 17 Pro'],
  ['de', '12:30'],
  ['en-GB', 'The bridge will be closed for two weeks.'],
])('the expected language %s decides %s', (language, text) => {
  expect(detectLanguage(text, language, POST_SCORE_MARGIN)).toBe(language)
})

test("a chat's usual language decides its short posts", () => {
  expect(getSegmentLanguages('Все добре', ['Уряд ухвалив рішення про нові тарифи'])).toEqual(['uk'])
})

test('a paragraph that is clearly in another language gets that language', () => {
  const text = [
    'Мост закроют на ремонт с понедельника, сообщили в мэрии города.',
    'The bridge will be closed for repairs from Monday.',
    'Міст закриють на ремонт із понеділка, повідомили в мерії.',
  ].join('\n')
  expect(getSegmentLanguages(text)).toEqual(['ru', 'en', 'uk'])
})

test('a short line keeps the language of its post', () => {
  const text = 'Le musée rouvre ses portes demain après deux ans de travaux.\nBlack Friday'
  expect(getSegmentLanguages(text)).toEqual(['fr', 'fr'])
})

test('a language without spoken words gets them in English, with an English voice', () => {
  const post = buildPost({ text: 'ხვალ თბილისში წვიმაა მოსალოდნელი', media: 'photo' })
  const { segments } = createMemoryPipeline().buildScript(post, { includesSender: false })
  expect(segments).toMatchObject([{ text: 'Photo', language: 'en' }, { language: 'ka' }])
})
