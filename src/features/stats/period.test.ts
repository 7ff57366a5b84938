import { getPeriod, type PeriodQuery } from './period'

function getDateKeys(query: Partial<PeriodQuery>) {
  const nowMs = new Date(2027, 0, 6, 12).getTime()
  return getPeriod({ kind: 'day', offset: 0, nowMs, weekStartsOn: 1, ...query }).dateKeys
}

test('an earlier day is one date', () => {
  expect(getDateKeys({ offset: -6 })).toEqual(['2026-12-31'])
})

test.each([
  [0, '2027-01-03'],
  [1, '2027-01-04'],
  [6, '2027-01-02'],
] as const)('a week that starts on day %d begins on %s', (weekStartsOn, expected) => {
  expect(getDateKeys({ kind: 'week', weekStartsOn })[0]).toBe(expected)
})

test('the month before the 31st of March is February', () => {
  const nowMs = new Date(2027, 2, 31).getTime()
  const dateKeys = getDateKeys({ kind: 'month', offset: -1, nowMs })
  expect([dateKeys[0], dateKeys.at(-1)]).toEqual(['2027-02-01', '2027-02-28'])
})
