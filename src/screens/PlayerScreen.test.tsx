import { act, fireEvent, screen } from '@testing-library/react-native'

import * as primitives from '@/components/AppText'
import { SECOND_MS } from '@/utils/duration'

import { renderApp } from '../../test/renderApp'
import { startAppWithSources } from '../../test/startApp'

const CHAT_ID = -3001
const SENTENCES = ['The ferry leaves at nine.', 'Tickets are sold on board.', 'Bring a warm coat.']

async function renderPlayer(post = { text: SENTENCES.join(' ') }) {
  const app = await startAppWithSources([])
  const chat = app.server.getAccount().addChat({ chatId: CHAT_ID, title: 'Harbour News' })
  chat.publish(post)
  chat.publish({ text: 'The second post is short.' })
  await app.selectSources(['Harbour News', 'Tech Daily'])
  const ui = await renderApp(app)

  return {
    ...app,
    ...ui,
    advanceUntil: (condition: () => boolean) => act(() => app.clock.advanceUntil(condition)),
    getLastUtterance: () => app.platform.deviceSpeech.utterances.at(-1)?.text,
  }
}

afterEach(() => jest.restoreAllMocks())

test('shows the chat, the position and the queue count', async () => {
  await renderPlayer()
  expect(screen.getByRole('heading', { name: 'Harbour News' })).toBeOnTheScreen()
  expect(screen.getByText('Post 1 of 2 · next: Tech Daily')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Up next: 8 posts' })).toBeOnTheScreen()
})

test('the button shows Pause only once the engine reports sound', async () => {
  const { account, advanceClock } = await renderPlayer()
  await act(() => account.player.play())
  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen()
  await advanceClock(100)
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen()
})

test('the button returns to Play when something outside the app stops the speech', async () => {
  const { platform, pressButton, advanceClock } = await renderPlayer()
  await pressButton('Play')
  await advanceClock(100)
  await act(() => platform.mediaSession.emit({ type: 'headphonesRemoved' }))
  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen()
})

test('a transport button gives haptic feedback', async () => {
  const { platform, pressButton } = await renderPlayer()
  await pressButton('Next post')
  expect(platform.haptics.intents).toEqual(['control'])
})

test('a tap on a sentence plays from it', async () => {
  const { user, advanceClock, getLastUtterance } = await renderPlayer()
  await user.press(screen.getByText(SENTENCES[2]!))
  await advanceClock(100)
  expect(getLastUtterance()).toBe(SENTENCES[2])
  expect(screen.getByTestId('spoken-sentence')).toHaveTextContent(SENTENCES[2]!)
})

test('a new word renders the current sentence and nothing around it', async () => {
  const { account, advanceClock } = await renderPlayer()
  await act(() => account.player.playFromSegment(1))
  await advanceClock(100)
  expect(screen.getByTestId('spoken-word')).toHaveTextContent('The')
  // The enclosing paragraph, and every label of the screen, renders through AppText.
  const renderText = jest.spyOn(primitives, 'AppText')

  await advanceClock(SECOND_MS / 2)
  expect(screen.getByTestId('spoken-word')).toHaveTextContent('ferry')
  expect(renderText).not.toHaveBeenCalled()

  await advanceClock(2 * SECOND_MS)
  expect(renderText).toHaveBeenCalled()
})

test('a 30,000-character post renders only the text near the viewport', async () => {
  const lines = Array.from({ length: 1000 }, (_, index) => `Paragraph number ${index} is here.`)
  await renderPlayer({ text: lines.join('\n') })
  expect(screen.getAllByText(/^Paragraph number/).length).toBeLessThan(50)
})

test('scrolling by hand offers a button that returns to the voice', async () => {
  const { pressButton } = await renderPlayer()
  await fireEvent(screen.getByTestId('post-text'), 'scrollBeginDrag')
  await pressButton('Follow the voice')
  expect(screen.queryByRole('button', { name: 'Follow the voice' })).toBeNull()
})

test('a spoiler stays hidden until the user asks for it', async () => {
  const entities = [{ type: 'spoiler', offset: 14, length: 6, url: null }]
  const post = { text: 'The winner is Amelia today.', entities }
  const { pressButton } = await renderPlayer(post)
  expect(screen.queryByText(/Amelia/)).toBeNull()
  await pressButton('Show hidden text')
  expect(screen.getByText(/Amelia/)).toBeOnTheScreen()
})

test("with Headlines on, the Play button's action speaks the whole post", async () => {
  const { user, advanceUntil, getLastUtterance } = await renderPlayer()
  await user.press(screen.getByRole('switch', { name: 'Headlines' }))
  await fireEvent(screen.getByRole('button', { name: 'Play' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'Read the whole post' },
  })
  await advanceUntil(() => getLastUtterance() === SENTENCES[2])
  expect(screen.queryByRole('button', { name: 'Read the whole post' })).toBeNull()
})

test('a sleep timer that is still set is visible before Play, and Off clears it', async () => {
  const { services, user, pressButton } = await renderPlayer()
  await act(() => services.modeSettings.setState({ sleepKind: 'minutes', sleepValue: 45 }))
  await pressButton('Sleep timer: 45 minutes left')
  await user.press(screen.getByRole('radio', { name: 'Off' }))
  expect(services.modeSettings.getState().sleepKind).toBe('off')
})

test('the battery notice appears from the first Play, and once dismissed stays away', async () => {
  const { platform, services, pressButton, advanceClock } = await renderPlayer()
  platform.system.hasBatteryRestriction = true
  await pressButton('Play')
  await advanceClock(100)
  await pressButton('Open battery settings')
  expect(screen.queryByText(/Battery saving/)).toBeNull()
  expect(services.appSettings.getState().hasSeenBatteryNotice).toBe(true)
})

test('the mini player controls playback from another tab', async () => {
  const { openTab, pressButton, account } = await renderPlayer()
  await openTab('Stats')
  await pressButton('Next post')
  expect(account.player.state.getState().post?.text).toBe('The second post is short.')
  await pressButton('Open the player: Harbour News')
  expect(screen.getByRole('tab', { name: 'Listen' })).toBeSelected()
})

test('shows the post that was loaded while another tab was open', async () => {
  const { account, openTab } = await renderPlayer()
  await openTab('History')
  await act(() => account.player.skipChannel())
  await openTab('Listen')
  expect(screen.getByRole('heading', { name: 'Tech Daily' })).toBeOnTheScreen()
})

test('with no sources, offers to choose them', async () => {
  const { openTab, pressButton } = await renderApp(await startAppWithSources([]))
  await openTab('Listen')
  await pressButton('Choose sources')
  expect(screen.getByRole('tab', { name: 'Sources' })).toBeSelected()
})
