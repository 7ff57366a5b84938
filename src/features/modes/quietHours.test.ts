import { getQuietHoursEndMs } from './quietHours'

const getTimeMs = (day: number, hours: number, minutes = 0) =>
  new Date(2027, 0, day, hours, minutes).getTime()

test.each([
  ['22:00', '07:00', getTimeMs(6, 21, 59), null],
  ['22:00', '07:00', getTimeMs(6, 22), getTimeMs(7, 7)],
  ['22:00', '07:00', getTimeMs(7, 6, 59), getTimeMs(7, 7)],
  ['22:00', '07:00', getTimeMs(7, 7), null],
  ['13:00', '14:30', getTimeMs(6, 12, 59), null],
  ['13:00', '14:30', getTimeMs(6, 13), getTimeMs(6, 14, 30)],
  ['13:00', '14:30', getTimeMs(6, 14, 30), null],
  ['09:00', '09:00', getTimeMs(6, 9), null],
])('finds the end of quiet hours from %s to %s, case %#', (quietStart, quietEnd, timeMs, endMs) => {
  expect(getQuietHoursEndMs({ hasQuietHours: true, quietStart, quietEnd }, timeMs)).toBe(endMs)
})

test('returns null when quiet hours are off', () => {
  const quietHours = { hasQuietHours: false, quietStart: '22:00', quietEnd: '07:00' }
  expect(getQuietHoursEndMs(quietHours, getTimeMs(6, 23))).toBeNull()
})
