import { act, screen } from '@testing-library/react-native'

import { DAY_MS, MINUTE_MS } from '@/utils/duration'

import { renderApp } from '../../test/renderApp'
import { startAppWithSources } from '../../test/startApp'

const WORLD_BRIEFING_ID = -1000000001001

/** Yesterday has 5 minutes and 1 post; today has 12 minutes and 2 posts. */
async function openDayStats() {
  const app = await startAppWithSources()
  const { stats } = app.account
  const noonMs = new Date(app.clock.getTimeMs() + DAY_MS).setHours(12, 30, 0, 0)
  await app.clock.advance(noonMs - app.clock.getTimeMs())
  stats.addListeningTime(5 * MINUTE_MS)
  stats.addHeardPost(WORLD_BRIEFING_ID)
  await app.clock.advance(DAY_MS)
  stats.addListeningTime(12 * MINUTE_MS)
  stats.addHeardPost(WORLD_BRIEFING_ID)
  stats.addHeardPost(WORLD_BRIEFING_ID)

  const driver = await renderApp(app)
  await driver.openTab('Stats')
  await driver.user.press(screen.getByRole('radio', { name: 'Day' }))
  await screen.findByRole('heading', { name: 'Today' })
  return { ...app, ...driver }
}

it("shows the period's time, post count and top chats", async () => {
  await openDayStats()

  expect(screen.getByLabelText('Listened for 12 minutes')).toBeOnTheScreen()
  expect(screen.getByLabelText('2 posts heard')).toBeOnTheScreen()
  expect(screen.getByLabelText('World Briefing, 2 posts')).toBeOnTheScreen()
})

it('gives the chart a text equivalent', async () => {
  await openDayStats()

  expect(screen.getByRole('img', { name: 'Minutes by hour. 12:00: 12 minutes' })).toBeOnTheScreen()
})

it('steps back as far as the first day with a record', async () => {
  const { pressButton } = await openDayStats()

  await pressButton('Previous day')

  expect(await screen.findByLabelText('Listened for 5 minutes')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Previous day' })).toBeDisabled()
})

it('shows time saved as it is recorded', async () => {
  const { account } = await openDayStats()

  await act(() => account.stats.addTimeSaved(180))

  expect(await screen.findByLabelText(/^Time saved, 3 minutes/)).toBeOnTheScreen()
})
