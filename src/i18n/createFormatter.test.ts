import { createTestPlatform } from '../../test/createTestPlatform'
import { createFormatter } from './createFormatter'
import { createI18n } from './createI18n'
import type { Locale } from './locale'

const NOW = new Date(2027, 0, 10, 12, 0)

function buildFormatter(locale: Locale, { languageTag = 'en-US', uses24HourClock = true } = {}) {
  const { clock, deviceLocale } = createTestPlatform()
  return createFormatter(createI18n(locale).t, locale, {
    clock: { ...clock, getTimeMs: () => NOW.getTime() },
    deviceLocale: {
      ...deviceLocale,
      getLanguageTags: () => [languageTag],
      uses24HourClock: () => uses24HourClock,
    },
  })
}

it.each([
  [0, '0 min', '0 minutes'],
  [45, '45 s', '45 seconds'],
  [59.7, '1 min', '1 minute'],
  [3590, '1 h', '1 hour'],
  [11_520, '3 h 12 min', '3 hours 12 minutes'],
])('formats %d seconds as "%s" and speaks "%s"', (durationSec, expectedText, expectedSpeech) => {
  const formatter = buildFormatter('en')

  expect(formatter.formatDuration(durationSec)).toBe(expectedText)
  expect(formatter.formatSpokenDuration(durationSec)).toBe(expectedSpeech)
})

it('declines spoken units in Russian', () => {
  expect(buildFormatter('ru').formatSpokenTimer(2 * 3600 + 21 * 60 + 5)).toBe(
    '2 часа 21 минута 5 секунд'
  )
})

it.each([
  [-3, '0:00'],
  [272, '4:32'],
  [3872, '1:04:32'],
])('formats a timer of %d seconds as %s', (durationSec, expected) => {
  expect(buildFormatter('en').formatTimer(durationSec)).toBe(expected)
})

it("follows the phone's 24-hour setting", () => {
  expect(buildFormatter('en').formatTimeOfDay('00:05')).toBe('00:05')
  expect(buildFormatter('en', { uses24HourClock: false }).formatTimeOfDay('00:05')).toMatch(
    /^12:05\sAM$/
  )
})

it.each([
  [new Date(2027, 0, 10, 8, 14), 'Today 08:14'],
  [new Date(2027, 0, 9, 23, 59), 'Yesterday 23:59'],
  [new Date(2027, 0, 4, 8, 14), 'Mon, Jan 4 08:14'],
  [new Date(2026, 11, 30, 8, 14), 'Dec 30, 2026 08:14'],
])('labels %s as "%s"', (date, expected) => {
  expect(buildFormatter('en').formatDayAndTime(date)).toBe(expected)
})

it("orders a date as the phone's region does", () => {
  const formatter = buildFormatter('en', { languageTag: 'en-GB' })

  expect(formatter.formatDay(new Date(2026, 11, 30))).toBe('30 Dec 2026')
})

it.each([
  ['en', 'en-US', 'English (US)'],
  ['en', 'cmn-Hans-CN', 'Chinese (CN)'],
  ['ja', 'ru', 'ロシア語'],
  ['en', 'tlh-Latn', 'tlh-Latn'],
] as const)('in %s, names the language %s "%s"', (locale, languageTag, expected) => {
  expect(buildFormatter(locale).formatLanguage(languageTag)).toBe(expected)
})
