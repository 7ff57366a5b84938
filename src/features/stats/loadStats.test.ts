import { DAY_MS, MINUTE_MS } from '@/utils/duration'

import { createTestContext } from '../../../test/createTestContext'
import { loadStats } from './loadStats'

const TODAY = '2027-01-06'

async function setUp() {
  const testContext = await createTestContext()
  return { ...testContext, stats: await loadStats(testContext.context) }
}

test('listening time adds up across a restart', async () => {
  const { stats, restart } = await setUp()
  stats.addListeningTime(1500)
  const reloadedStats = await loadStats(await restart())
  reloadedStats.addListeningTime(2000)
  expect((await reloadedStats.readSummary([TODAY])).seconds).toBe(3.5)
})

test('speech across midnight counts towards both days', async () => {
  const { stats, clock } = await setUp()
  clock.setTimeMs(new Date(2027, 0, 7, 0, 0, 10).getTime())
  stats.addListeningTime(30_000)
  const { days } = await stats.readSummary([TODAY, '2027-01-07'])
  expect(days.map((day) => day.seconds)).toEqual([20, 10])
})

test('speech is split by local hour', async () => {
  const { stats, clock } = await setUp()
  clock.setTimeMs(new Date(2027, 0, 6, 9, 1).getTime())
  stats.addListeningTime(3 * MINUTE_MS)
  const { days } = await stats.readSummary([TODAY])
  expect(days[0]?.secondsByHour.slice(8, 10)).toEqual([120, 60])
})

test('setting the date back adds to the earlier day instead of overwriting it', async () => {
  const { stats, clock, restart } = await setUp()
  const startMs = clock.getTimeMs()
  stats.addHeardPost(-1)
  clock.setTimeMs(startMs + 30 * DAY_MS)
  const reloadedStats = await loadStats(await restart())
  clock.setTimeMs(startMs)
  reloadedStats.addHeardPost(-1)
  await clock.advance(0)
  expect((await reloadedStats.readSummary([TODAY])).posts).toBe(2)
})

test('top chats are ranked over the whole period', async () => {
  const { stats, clock } = await setUp()
  for (const chatId of [-1, -1, -2]) stats.addHeardPost(chatId)
  await clock.advance(DAY_MS)
  for (const chatId of [-2, -2]) stats.addHeardPost(chatId)
  expect((await stats.readSummary([TODAY, '2027-01-07'])).topChats).toEqual([
    { chatId: -2, posts: 3 },
    { chatId: -1, posts: 2 },
  ])
})
