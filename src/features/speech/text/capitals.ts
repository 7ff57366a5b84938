import { forEachMatch, replaceRanges, type MappedText, type Replacement } from './mappedText'

/** Acronyms that have a vowel, so that nothing else tells them from a word written in capitals. */
const ACRONYMS = new Set(
  (
    'AFP AI AP API ASEAN BRICS CEO CIA CPI CPU DOJ ECB ETF EU EUR FAA FBI FDA FED FIFA GPU IAEA ' +
    'ICC IDF IMF IOC IPO IRGC ISIS ISS NASA NASDAQ NATO NBA NSA NYC NYSE OECD ONU OPEC OSCE OTAN SEC ' +
    'UAE UAV UE UEFA UFC UK UN UNESCO UNHCR UNICEF UNRWA US USA USB USD USDT WTO II III IV VII VIII IX XX XXI ' +
    'АЭС БПЛА БРИКС ВОЗ ВСУ ГЭС ЕС ЗСУ ИИ МАГАТЭ МИД НАТО ОАЭ ООН ОПЕК ПВО ППО СБУ СВО СМИ США ' +
    'ФАС ЦИК ЄС'
  ).split(' ')
)

const WORD = new RegExp(String.raw`\p{L}[\p{L}\p{M}\p{N}'’]*`, 'gu')
const CAPITALS = new RegExp(String.raw`^[\p{Lu}\p{M}'’]+$`, 'u')
const LATIN_OR_CYRILLIC_CONSONANTS = /^[B-DF-HJ-NP-TV-XZБ-ДЖЗЙ-НП-ТФ-Щ]{2,}$/
const MIN_RUN_WORD_COUNT = 3
/** A shorter word among lower-case words is more probably an acronym than emphasis. */
const MIN_SINGLE_WORD_LENGTH = 6

function isAcronym(word: string): boolean {
  return ACRONYMS.has(word) || LATIN_OR_CYRILLIC_CONSONANTS.test(word)
}

function isEmphasis(run: readonly Replacement[]): boolean {
  const lengths = run.filter(({ text }) => !isAcronym(text)).map(({ text }) => text.length)
  return (
    lengths.some((length) => length >= MIN_SINGLE_WORD_LENGTH) ||
    (lengths.length >= MIN_RUN_WORD_COUNT - 1 &&
      run.length >= MIN_RUN_WORD_COUNT &&
      lengths.some((length) => length > 3))
  )
}

/** Lowers words that are in capitals for emphasis, which engines would spell letter by letter. */
export function lowerEmphaticCapitals(sentence: MappedText): MappedText {
  const runs: Replacement[][] = [[]]
  forEachMatch(sentence.text, WORD, ([text], range) => {
    if (CAPITALS.test(text)) runs.at(-1)?.push({ ...range, text })
    else if (runs.at(-1)?.length) runs.push([])
  })
  const replacements = runs
    .filter(isEmphasis)
    .flat()
    .filter(({ text }) => !isAcronym(text) && text !== 'I')
    .map((word) => {
      const keptLength = word.start === 0 ? 1 : 0
      // The lower case of the Turkish İ is two characters, which engines do not read as one.
      const tail = word.text.slice(keptLength).replaceAll('İ', 'i').toLowerCase()
      return { ...word, text: word.text.slice(0, keptLength) + tail }
    })
  return replaceRanges(sentence, replacements)
}
