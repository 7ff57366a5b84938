import { act, fireEvent, screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'

import { renderApp } from '../test/renderApp'
import { killApp, startApp, startAppWithSources } from '../test/startApp'

function getSelectedTab() {
  return screen.getByRole('tab', { selected: true })
}

it('shows Sign-in and hides the splash screen on a fresh installation', async () => {
  const app = await startApp()

  await renderApp(app)

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen()
  expect(app.platform.system.isSplashScreenVisible).toBe(false)
})

it('starts on Sources until the first Save', async () => {
  const app = await startApp()
  await app.signIn()

  await renderApp(app)

  expect(getSelectedTab()).toHaveAccessibleName('Sources')
})

it('starts on the Player once sources are saved', async () => {
  await renderApp(await startAppWithSources())

  expect(getSelectedTab()).toHaveAccessibleName('Listen')
})

it('opens the Player over a pushed screen when the notification is pressed', async () => {
  const app = await startAppWithSources()
  const { openTab, pressButton } = await renderApp(app)
  await openTab('Settings')
  await pressButton('Privacy')

  await act(() => app.platform.notifier.press())

  expect(getSelectedTab()).toHaveAccessibleName('Listen')
})

it('opens the Player for the notification press that launched the app', async () => {
  const app = await startApp()
  await app.signIn()
  app.platform.notifier.onPress = (listener) => {
    listener()
    return jest.fn()
  }

  await renderApp(app)

  expect(getSelectedTab()).toHaveAccessibleName('Listen')
})

it('toggles playback on a magic tap, from any tab', async () => {
  const app = await startAppWithSources()
  const { openTab, advanceClock } = await renderApp(app)
  await openTab('Settings')

  // iOS sends the gesture to the nearest ancestor that handles it.
  let view = screen.getByRole('heading', { name: 'Settings' })
  while (view.parent && !view.props.onMagicTap) view = view.parent
  await fireEvent(view, 'magicTap')
  await advanceClock(500)

  expect(app.account.player.state.getState().status).toBe('playing')
})

it('shows a warning for as long as writes fail', async () => {
  const app = await startAppWithSources()
  const { advanceClock } = await renderApp(app)
  app.platform.keyValueStore.beforeWrite = () => {
    throw new Error('Simulated write failure')
  }

  await act(() => app.services.appSettings.setState({ fetchMinutes: 30 }))
  await advanceClock(0)
  expect(screen.getByText(/Free up some space/)).toBeOnTheScreen()

  app.platform.keyValueStore.beforeWrite = undefined
  await advanceClock(60_000)
  expect(screen.queryByText(/Free up some space/)).toBeNull()
})

it('holds an announcement until speech pauses', async () => {
  const app = await startAppWithSources()
  const { advanceClock, pressButton } = await renderApp(app)
  await pressButton('Play')
  await advanceClock(500)
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear()

  await act(() => app.server.setOnline(false))
  await advanceClock(500)
  expect(announce).not.toHaveBeenCalled()

  await pressButton('Pause')
  expect(announce).toHaveBeenCalledWith(expect.stringMatching(/offline/))
})

it('offers sign-out when the account cannot be opened', async () => {
  const environment = await killApp(await startAppWithSources())
  const { keyValueStore } = environment.platform
  const { getMany } = keyValueStore
  keyValueStore.getMany = (keys) =>
    keys[0]?.startsWith('account/') ? Promise.reject(new Error('I/O')) : getMany(keys)
  const { pressButton } = await renderApp(await startApp(environment))

  await pressButton('Sign out')

  expect(await screen.findByText('Sign out?')).toBeOnTheScreen()
})
