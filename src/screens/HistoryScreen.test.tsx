import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native'

import { buildPost } from '../../test/builders'
import { renderApp } from '../../test/renderApp'
import { startAppWithSources } from '../../test/startApp'

const SKIPPED_ROW = /^World Briefing, Skipped/
const UNCACHED_ROW = /^Tech Daily, Heard/

/** History holds a skipped post that is still cached, and a heard one that Telegram lacks. */
async function openHistory() {
  const app = await startAppWithSources()
  const { posts, player, history, stats } = app.account
  player.skipPost(posts.get('-1000000001001:101')!)
  stats.addListeningTime(84_000)
  history.addEntry({
    post: buildPost({ chatId: -1000000001002, messageId: 7, lastMessageId: 7, text: 'Old news' }),
    chatTitle: 'Tech Daily',
    status: 'heard',
    durationSec: 84,
    engine: 'device',
    isReactionPending: false,
  })
  const driver = await renderApp(app)
  await driver.openTab('History')
  await screen.findByRole('button', { name: SKIPPED_ROW })
  return { ...app, ...driver }
}

it('heads a day with its totals, spelled out for screen readers', async () => {
  await openHistory()

  expect(await screen.findByRole('heading', { name: 'Today, 1 minute, 2 posts' })).toBeOnTheScreen()
})

it("heads a day with Stats' listening time, which a replay adds to", async () => {
  const { account, pressButton, openTab, advanceClock } = await openHistory()
  await pressButton(SKIPPED_ROW)
  await advanceClock(10_000)
  await act(account.player.previous)
  await openTab('History')
  await advanceClock(9000)
  await act(account.player.pause)

  const { seconds } = await account.stats.readSummary(['2027-01-06'])

  expect(Math.round(seconds / 60)).toBe(2)
  expect(
    await screen.findByRole('heading', { name: 'Today, 2 minutes, 2 posts' })
  ).toBeOnTheScreen()
})

it('shows only the chosen chat', async () => {
  const { user, pressButton } = await openHistory()

  // React Native's Jest preset reports large text, at which a sheet replaces the chips.
  await pressButton('Filter by chat, All chats')
  await user.press(screen.getByRole('radio', { name: 'Tech Daily' }))

  await waitFor(() => expect(screen.queryByRole('button', { name: SKIPPED_ROW })).toBeNull())
  expect(await screen.findByRole('button', { name: UNCACHED_ROW })).toBeOnTheScreen()
})

it('renders an entry that was added behind another tab only when it is opened again', async () => {
  const { account, openTab } = await openHistory()
  const findRows = () =>
    screen.queryAllByRole('button', { name: SKIPPED_ROW, includeHiddenElements: true })
  await openTab('Listen')

  await act(() => account.player.skipPost(account.posts.get('-1000000001001:102')!))
  expect(findRows()).toHaveLength(1)
  await openTab('History')

  expect(findRows()).toHaveLength(2)
})

it('replays a pressed post on the Player', async () => {
  const { account, pressButton } = await openHistory()

  await pressButton(SKIPPED_ROW)

  expect(account.player.state.getState()).toMatchObject({
    post: { messageId: 101 },
    isReplay: true,
  })
  expect(screen.getByRole('tab', { name: 'Listen' })).toBeSelected()
})

it('says that a post to replay was deleted', async () => {
  const { pressButton } = await openHistory()

  await pressButton(UNCACHED_ROW)

  expect(await screen.findByText('This post is no longer on Telegram.')).toBeOnTheScreen()
})

it('says that an evicted post needs a connection', async () => {
  const { server, pressButton } = await openHistory()
  await act(() => server.setOnline(false))

  await pressButton(UNCACHED_ROW)

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen()
})

it("opens a post in Telegram from the row's accessibility action", async () => {
  const { platform } = await openHistory()

  await fireEvent(screen.getByRole('button', { name: SKIPPED_ROW }), 'accessibilityAction', {
    nativeEvent: { actionName: 'Open in Telegram' },
  })

  expect(platform.system.openedUrls).toEqual(['https://t.me/c/1001/101'])
})

it('clears the history only after confirmation', async () => {
  const { account, user, pressButton } = await openHistory()

  await pressButton('Clear history')
  expect(account.history.state.getState().chats).toHaveLength(2)

  await user.press(
    within(screen.getByLabelText('Clear your history?')).getByRole('button', {
      name: 'Clear history',
    })
  )
  await waitFor(() => expect(screen.getByText('Nothing heard yet')).toBeOnTheScreen())
})
