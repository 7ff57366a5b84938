import { foldText } from './foldText'

test.each([
  ['Hà Nội ĐẸP', 'ha noi dep'],
  ['Le Matin Éco', 'le matin eco'],
  ['ЁЛКА', 'елка'],
  ['ＮＨＫ　ﾆｭｰｽ', 'nhk ニュース'],
  ['  two   words ', 'two words'],
])('folds %j to %j', (text, expected) => {
  expect(foldText(text)).toBe(expected)
})

test('keeps voiced and unvoiced kana distinct', () => {
  expect(foldText('がき')).not.toBe(foldText('かき'))
})
