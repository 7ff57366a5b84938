/** Punctuation and spaces, except where they change a meaning: `?`, `%`, `-5`, `1.5`. */
const INSIGNIFICANT =
  /(?<!\d)[-−](?=\d)|(?<=\d)[^\p{L}\p{N}%](?=\d)|([^\p{L}\p{M}\p{N}\p{Sc}%?？؟+<>])/gu

/** Returns `text` without the differences that a repost makes to its form. */
export function normalizeForHash(text: string): string {
  return text
    .normalize()
    .toLowerCase()
    .replace(INSIGNIFICANT, (character, insignificant) => (insignificant ? '' : character))
}

export interface Hasher {
  append(text: string): void
  /** Returns a 52-bit hash of all the text so far. */
  getHash(): number
}

/** Two independent multiplicative hashes; hashes are persisted, so the constants are fixed. */
export function createHasher(): Hasher {
  let low = 0x811c9dc5
  let high = 0x9e3779b9
  return {
    append(text) {
      for (let index = 0; index < text.length; index += 1) {
        const code = text.charCodeAt(index)
        low = Math.imul(low ^ code, 0x01000193)
        high = Math.imul(high ^ (high >>> 15) ^ code, 0x85ebca6b)
      }
    },
    getHash: () => (high >>> 12) * 2 ** 32 + (low >>> 0),
  }
}

export function hashText(text: string): number {
  const hasher = createHasher()
  hasher.append(text)
  return hasher.getHash()
}
