import { replaceMatches, type MappedText } from './mappedText'

/** Mathematical, circled, squared and full-width letters, ligatures and Arabic presentation forms. */
const COMPATIBILITY_CHARACTER =
  /[ℂℊ-ℎℐ-ℒℕℙ-ℝℤℨℬℭℯ-ℱℳℴ①-⑳Ⓐ-ⓩＡ-Ｚａ-ｚ\uFB00-\uFB06\uFB50-\uFDFB\uFE70-\uFEFC\u{1D400}-\u{1D7FF}\u{1F130}-\u{1F149}](?!\uFE0F)/gu
/** Some keyboards type an accent as a separate character. */
const DECOMPOSED_LETTER = /[^\u0300-\u036F][\u0300-\u036F\u3099\u309A]+/g

const LATIN_LETTERS = 'abcdefghijklmnopqrstuvwxyz'
const SMALL_CAPITALS = 'ᴀʙᴄᴅᴇꜰɢʜɪᴊᴋʟᴍɴᴏᴘǫʀꜱᴛᴜᴠᴡxʏᴢ'
const SMALL_CAPITAL = /[ᴀʙᴄᴅᴇꜰɢʜɪᴊᴋʟᴍɴᴏᴘʀꜱᴛᴜᴠᴡʏᴢ]/g

/**
 * Emoji that stand for punctuation after a word, or for a sign before a number. At the start of a
 * line they are only a bullet.
 */
const SIGN_EMOJI = new RegExp(
  String.raw`[‼❗⁉❓](?<=\p{L}.)|[➕➖✖➗](?<=[^\n].)(?=\uFE0F?\d)`,
  'gu'
)
const SIGNS: Record<string, string> = {
  '‼': '! ',
  '❗': '! ',
  '⁉': '? ',
  '❓': '? ',
  '➕': '+',
  '➖': '−',
  '✖': '×',
  '➗': '÷',
}

/** Replaces decorative forms of letters and signs, which engines skip or spell, with plain ones. */
export function unstyleText(input: MappedText): MappedText {
  let result = replaceMatches(input, COMPATIBILITY_CHARACTER, ([form]) => form.normalize('NFKC'))
  result = replaceMatches(result, DECOMPOSED_LETTER, ([letter]) => letter.normalize())
  result = replaceMatches(result, SMALL_CAPITAL, ([letter]) =>
    LATIN_LETTERS.charAt(SMALL_CAPITALS.indexOf(letter))
  )
  return replaceMatches(result, SIGN_EMOJI, ([emoji]) => SIGNS[emoji] ?? emoji)
}
