import {
  isSupportedCountry,
  parseDigits,
  parsePhoneNumberFromString,
  type CountryCode,
} from 'libphonenumber-js/min'

/** Telegram's own numbers, which belong to no numbering plan. */
const ANONYMOUS_NUMBER = /^\+888\d{8}$/
/** Contacts apps wrap a copied number in direction marks. */
const INVISIBLE_CHARACTERS = /\p{Cf}/gu

export function getDefaultCountry(deviceCountryCode: string): CountryCode {
  return isSupportedCountry(deviceCountryCode) ? deviceCountryCode : 'US'
}

function normalizePhoneInput(input: string): string {
  return input.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '').trim().replace(/^\(\+/, '+(')
}

/** Returns the number in E.164 format, or null. A `+` or `00` prefix overrides `country`. */
export function parsePhone(input: string, country: CountryCode): string | null {
  const text = normalizePhoneInput(input)
  // 00 can stand for the plus sign, or begin the country's own prefix, such as Australia's 0011.
  const readings = [text.replace(/^00/, '+'), text].flatMap(
    (reading) =>
      parsePhoneNumberFromString(reading, { defaultCountry: country, extract: false }) ?? []
  )
  const best =
    readings.find((reading) => reading.isValid()) ??
    readings.find((reading) => reading.isPossible())
  if (best) return best.number
  const international = `+${parseDigits(text)}`
  return text.startsWith('+') && ANONYMOUS_NUMBER.test(international) ? international : null
}

/**
 * Moves the calling code of a complete international number, as autofill and paste deliver it, into
 * the country. Any other input stays as typed.
 */
export function splitPhone(
  text: string,
  country: CountryCode
): { text: string; country: CountryCode } {
  const isInternational = /^(\+|00)/.test(normalizePhoneInput(text))
  const number = parsePhoneNumberFromString((isInternational && parsePhone(text, country)) || '')
  if (!number?.country || !number.isValid()) return { text, country }
  const nationalText = number.formatInternational().replace(/^\+\d+ /, '')
  return { text: nationalText, country: number.country }
}

export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone
}

/** Extracts the digits of a login code, also from the whole pasted message that holds it. */
export function parseCode(input: string, codeLength: number): string {
  return parseDigits(input.normalize('NFKC')).slice(0, codeLength)
}
