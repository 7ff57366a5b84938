import { replaceMatches, type MappedText } from './mappedText'
import { PLACEHOLDERS } from './placeholders'

/**
 * Endings that make a name without a scheme or a path a link. The list leaves out those that are
 * also file extensions or common words; Telegram's own `url` entities cover the rest.
 */
const TOP_LEVEL_DOMAINS = (
  'com org net edu gov info biz app dev xyz site online news media shop store tech club link ' +
  'io ai co me tv fm gg ly gl eu uk ca au nz ru su ua by kz uz kg ge az de fr ch nl dk fi cz ' +
  'sk hu ro bg gr pt br mx ar cl tr ir il ae sa pk cn tw hk jp kr vn th sg ph za ng ke es it in ' +
  'COM Com ORG Org RU Ru'
).replaceAll(' ', '|')

/** A URL ends at a space, a quotation mark, a placeholder or text in a script without spaces. */
const URL_DELIMITERS = '\\s<>"«»“”\\u3000-\\u9FFF\\uAC00-\\uD7AF\\uE000-\\uE002\\uFF00-\\uFFEF'
const URL_TAIL = `[^${URL_DELIMITERS}]*[^${URL_DELIMITERS}.,;:!?…'’)\\]،؟]`
const HOST_LABELS = '(?:[A-Za-z0-9-]{1,63}\\.){1,8}'
/** The lookbehind skips e-mail addresses, and starts one attempt a word, which keeps it linear. */
const HOST_START = '(?<![A-Za-z0-9@_-]|[A-Za-z0-9]\\.)'

const LINK = new RegExp(
  [
    `(?:[Hh]ttps?|HTTPS?|ftp|tg)://${URL_TAIL}`,
    `${HOST_START}(?:www|WWW)\\.${URL_TAIL}`,
    `${HOST_START}${HOST_LABELS}(?!js/)(?:[a-z]{2,12}|${TOP_LEVEL_DOMAINS})(?::\\d{2,5})?/${URL_TAIL}`,
    `${HOST_START}${HOST_LABELS}(?:${TOP_LEVEL_DOMAINS})(?![\\w@\\u00C0-\\u024F-])(?:\\?\\w${URL_TAIL}|/)?`,
    `(?<![а-яёА-ЯЁ0-9-])[а-яёА-ЯЁ0-9-]{1,63}\\.(?:рф|укр|бел)(?![а-яё])(?:/${URL_TAIL})?`,
  ].join('|'),
  'g'
)
/** Every link contains this, and most posts do not. */
const LINK_HINT = /:\/\/|\.[\wрубРУБ]/
const MAX_DISPLAYED_LINK_LENGTH = 24
const LINK_RUN = new RegExp(String.raw`\uE000(?:[^\p{L}\p{N}\uE000-\uE002]{0,20}\uE000)+`, 'gu')

/** Replaces each link that is written out with the link placeholder. */
export function replaceLinks(input: MappedText): MappedText {
  return LINK_HINT.test(input.text) ? replaceMatches(input, LINK, PLACEHOLDERS.link) : input
}

/** For display: removes the scheme of each web link, and the path of a long one. */
export function shortenLinks(text: string): string {
  if (!LINK_HINT.test(text)) return text
  return text.replace(LINK, (link) => {
    const address = link.replace(/^https?:\/\/(?:www\.)?/i, '')
    return address.length > MAX_DISPLAYED_LINK_LENGTH ? address.replace(/[/?].+/, '/…') : address
  })
}

/** Merges link placeholders that have no word between them. */
export function mergeLinkRuns(input: MappedText): MappedText {
  return replaceMatches(input, LINK_RUN, PLACEHOLDERS.link)
}
