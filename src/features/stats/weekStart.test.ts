import { getWeekStart } from './weekStart'

test.each([
  ['en', 'en-US', 0],
  ['en', 'en-GB', 1],
  ['en', 'en-EG', 6],
  ['fr', 'fr-CA', 0],
  ['ru', 'en-US', 1],
  ['ja', 'fr-FR', 0],
] as const)('in %s on a %s phone, the week starts on day %d', (locale, languageTag, expected) => {
  const deviceLocale = {
    getLanguageTags: () => [languageTag],
    getCountryCode: () => languageTag.slice(3),
    uses24HourClock: () => true,
  }
  expect(getWeekStart(locale, deviceLocale)).toBe(expected)
})
