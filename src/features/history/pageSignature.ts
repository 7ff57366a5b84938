/**
 * A page's signature is a Bloom filter of the trigrams in its search text, so that a search reads
 * only the pages that can match. Signatures are stored: a change to their hash, their size or
 * `foldText` needs a migration that removes them.
 */
import { fromByteArray, toByteArray } from 'base64-js'
import { z } from 'zod'

import { getSearchText, type HistoryEntry } from './historyEntry'

export const TRIGRAM_LENGTH = 3
const BIT_INDEX_WIDTH = 14
const BYTE_COUNT = 2 ** BIT_INDEX_WIDTH / 8

export const signatureSchema = z.string().length(fromByteArray(new Uint8Array(BYTE_COUNT)).length)

function listTrigramBits(text: string): number[] {
  const bitIndexes = []
  for (let index = 0; index + TRIGRAM_LENGTH <= text.length; index++) {
    let hash = 0
    for (let offset = 0; offset < TRIGRAM_LENGTH; offset++) {
      hash = Math.imul(hash + text.charCodeAt(index + offset), 0x9e3779b1)
    }
    bitIndexes.push(hash >>> (32 - BIT_INDEX_WIDTH))
  }
  return bitIndexes
}

/** Covers each entry's search text and its chat id. */
export function buildSignature(entries: readonly HistoryEntry[]): string {
  const bytes = new Uint8Array(BYTE_COUNT)
  for (const entry of entries) {
    for (const bitIndex of listTrigramBits(`${entry.chatId} ${getSearchText(entry)}`)) {
      bytes[bitIndex >> 3]! |= 1 << (bitIndex & 7)
    }
  }
  return fromByteArray(bytes)
}

/** Returns false only if the page lacks one of the folded `terms`. */
export function canContainTerms(signature: string, terms: readonly string[]): boolean {
  const bytes = toByteArray(signature)
  return terms
    .flatMap(listTrigramBits)
    .every((bitIndex) => bytes[bitIndex >> 3]! & (1 << (bitIndex & 7)))
}
