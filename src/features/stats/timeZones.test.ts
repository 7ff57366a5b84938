import { HOUR_MS, MINUTE_MS } from '@/utils/duration'

import { createTestContext } from '../../../test/createTestContext'
import { restoreTimeZone, setTimeZone } from '../../../test/timeZone'
import { loadStats } from './loadStats'
import { getPeriod } from './period'

afterEach(restoreTimeZone)

async function setUp(timeZone: string, time: string) {
  setTimeZone(timeZone)
  const { context, clock } = await createTestContext()
  clock.setTimeMs(Date.parse(time))
  return loadStats(context)
}

test('the hour repeated when daylight saving ends counts twice towards that hour', async () => {
  const stats = await setUp('Europe/Paris', '2027-10-31T03:00+01:00')
  stats.addListeningTime(2 * HOUR_MS)
  expect((await stats.readSummary(['2027-10-31'])).days[0]?.secondsByHour[2]).toBe(7200)
})

test('midnight is local in a zone with a fractional offset', async () => {
  const stats = await setUp('Asia/Kathmandu', '2027-01-07T00:01+05:45')
  stats.addListeningTime(3 * MINUTE_MS)
  const { days } = await stats.readSummary(['2027-01-06', '2027-01-07'])
  expect(days.map((day) => day.seconds)).toEqual([120, 60])
})

test('after a change of time zone, earlier listening stays on its day', async () => {
  const stats = await setUp('Asia/Tokyo', '2027-01-07T08:00+09:00')
  stats.addListeningTime(MINUTE_MS)
  setTimeZone('America/Los_Angeles')
  stats.addListeningTime(2 * MINUTE_MS)
  const { days } = await stats.readSummary(['2027-01-06', '2027-01-07'])
  expect(days.map((day) => day.seconds)).toEqual([120, 60])
})

test.each([
  ['Europe/Paris', '2027-03-28T12:00+02:00'],
  ['America/Santiago', '2027-09-05T12:00-03:00'], // The change skips midnight.
])('the week in which daylight saving starts in %s has seven dates', (timeZone, time) => {
  setTimeZone(timeZone)
  const period = getPeriod({ kind: 'week', offset: 0, nowMs: Date.parse(time), weekStartsOn: 0 })
  expect(new Set(period.dateKeys).size).toBe(7)
})
