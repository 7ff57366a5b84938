/** Letters, digits and the few signs that change a meaning. */
const SIGNIFICANT_CHARACTER = new RegExp(String.raw`[\p{L}\p{M}\p{N}\p{Sc}\p{Cs}%?？؟+<>]`, 'u')
const INSIGNIFICANT = 1
const MINUS_CODES = ['-', '−'].map((sign) => sign.charCodeAt(0))

/** Caches `foldCharacter`, because every character of every fetched post passes through it. */
const foldedCodes = new Uint16Array(2 ** 16)

function foldCharacter(code: number): number {
  const character = String.fromCharCode(code)
  return SIGNIFICANT_CHARACTER.test(character)
    ? character.toLowerCase().charCodeAt(0)
    : INSIGNIFICANT
}

function isDigit(code: number): boolean {
  return code >= 0x30 && code <= 0x39
}

/** Whether the punctuation at `index` belongs to a number, as in `-5` or `1.5`. */
function isInNumber(text: string, index: number): boolean {
  return (
    isDigit(text.charCodeAt(index + 1)) &&
    (isDigit(text.charCodeAt(index - 1)) || MINUS_CODES.includes(text.charCodeAt(index)))
  )
}

/** Hashes the wording of a text: case, spacing and most punctuation make no difference. */
export interface Hasher {
  append(text: string): void
  /** Returns a 52-bit hash of all the text so far. */
  getHash(): number
}

/** Two independent multiplicative hashes. Hashes are persisted, so the constants are fixed. */
export function createHasher(): Hasher {
  let low = 0x811c9dc5 | 0
  let high = 0x9e3779b9 | 0
  return {
    append(text) {
      for (let index = 0; index < text.length; index += 1) {
        const rawCode = text.charCodeAt(index)
        const code = (foldedCodes[rawCode] ||= foldCharacter(rawCode))
        if (code === INSIGNIFICANT && !isInNumber(text, index)) continue
        low = Math.imul(low ^ code, 0x01000193)
        high = Math.imul(high ^ (high >>> 15) ^ code, 0x85ebca6b)
      }
    },
    getHash: () => (high >>> 12) * 2 ** 32 + (low >>> 0),
  }
}

export function hashWording(text: string): number {
  const hasher = createHasher()
  hasher.append(text)
  return hasher.getHash()
}
