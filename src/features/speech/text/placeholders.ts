/**
 * Private-use characters that stand for a spoken word until the language of the text is known.
 * Cleaning removes every private-use character that a post itself contains.
 */
export const PLACEHOLDERS = { link: '\uE000', codeBlock: '\uE001', spoiler: '\uE002' } as const

export const PLACEHOLDER = /[\uE000-\uE002]/g

const SPEAKABLE_CHARACTER = new RegExp(String.raw`[\p{L}\p{N}\uE000-\uE002]`, 'u')

/** An engine may never call back for a text of punctuation alone. */
export function isSpeakable(text: string): boolean {
  return SPEAKABLE_CHARACTER.test(text)
}
