import { addMuteWords, createPronunciationSchema } from './editRules'

test('mute words are split at commas and trimmed, and known ones are ignored', () => {
  expect(addMuteWords(['Tennis'], ' football ,tennis，广告, ')).toEqual({
    muteWords: ['Tennis', 'football', '广告'],
  })
})

test.each([
  [' , ', 'empty'],
  ['TENNIS', 'exists'],
  ['golf, 🎾', 'unspoken'],
  ['https://example.org', 'unspoken'],
  ['*', 'unspoken'],
  ['a'.repeat(101), 'tooLong'],
])('the mute word input %j is refused as %s', (input, error) => {
  expect(addMuteWords(['tennis'], input)).toEqual({ error })
})

test.each([
  [{ written: ' NGINX ', spoken: 'engine' }, 'exists'],
  [{ written: 'SQL', spoken: ' ' }, 'empty'],
  [{ written: 'SQL', spoken: '…' }, 'unspoken'],
])('the pronunciation %j is refused as %s', (pronunciation, expected) => {
  const schema = createPronunciationSchema([{ written: 'nginx', spoken: 'engine x' }])
  expect(schema.safeParse(pronunciation).error?.issues).toMatchObject([{ message: expected }])
})
