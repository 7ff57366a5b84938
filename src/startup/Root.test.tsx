import { act, render, screen, userEvent } from '@testing-library/react-native'
import { Appearance } from 'react-native'

import { createServices } from '@/services/createServices'

import { createTestPlatform } from '../../test/createTestPlatform'
import { killApp, startApp, startAppWithSources } from '../../test/startApp'
import { createStartup } from './createStartup'
import { Root } from './Root'

async function renderRoot(platform = createTestPlatform()) {
  const hideSplashScreen = jest.spyOn(platform.system, 'hideSplashScreen')
  const startup = createStartup(() => createServices(platform), platform.crashReporter)
  await render(<Root platform={platform} startup={startup} />)

  async function failToStart() {
    jest.spyOn(platform.keyValueStore, 'getMany').mockRejectedValueOnce(new Error('Disk error'))
    await act(startup.loadServices)
  }

  return { platform, startup, hideSplashScreen, failToStart }
}

test('the splash screen stays while the services load', async () => {
  const { hideSplashScreen } = await renderRoot()

  expect(hideSplashScreen).not.toHaveBeenCalled()
})

test("a failure replaces the splash screen with an error in the phone's language", async () => {
  const { platform, hideSplashScreen, failToStart } = await renderRoot()
  platform.deviceLocale.getLanguageTags = () => ['ru-RU']

  await failToStart()

  expect(screen.getByRole('button', { name: 'Повторить' })).toBeVisible()
  expect(hideSplashScreen).toHaveBeenCalled()
})

test('trying again after a failure opens the app', async () => {
  const { failToStart } = await renderRoot()
  await failToStart()

  await userEvent.press(screen.getByRole('button', { name: 'Try again' }))

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeVisible()
})

test('only an unreadable keystore offers to reset the sign-in', async () => {
  const { failToStart } = await renderRoot()

  await failToStart()

  expect(screen.queryByRole('button', { name: 'Reset sign-in' })).toBeNull()
})

describe('when the keystore cannot read the session key', () => {
  /** The phone is signed in, with sources selected. Reading fails until the key is replaced. */
  async function renderWithUnreadableKey() {
    const environment = await killApp(await startAppWithSources())
    const { platform } = environment
    const { secrets } = platform.secureStore
    const sessionKey = secrets.get('sessionKey')
    const readSecret = jest.spyOn(platform.secureStore, 'get').mockImplementation((name) => {
      const secret = secrets.get(name) ?? null
      return secret === sessionKey ? Promise.reject(new Error('Keystore')) : Promise.resolve(secret)
    })
    const { startup } = await renderRoot(platform)
    await act(startup.loadServices)
    await userEvent.press(screen.getByRole('button', { name: 'Reset sign-in' }))
    return { environment, readSecret, hasKey: () => secrets.get('sessionKey') === sessionKey }
  }

  const confirmReset = () => userEvent.press(screen.getByRole('button', { name: 'Reset' }))

  test('the key stays until the reset is confirmed', async () => {
    const { hasKey } = await renderWithUnreadableKey()

    expect(hasKey()).toBe(true)
  })

  test('a reset opens Sign-in', async () => {
    await renderWithUnreadableKey()

    await confirmReset()

    expect(await screen.findByText(/^Your saved sign-in no longer works/)).toBeVisible()
  })

  test('the same account keeps its sources after a reset', async () => {
    const { environment } = await renderWithUnreadableKey()
    await confirmReset()
    await screen.findByRole('button', { name: 'Send code' })
    await screen.unmount()

    const { sources } = await (await startApp(environment)).signIn()

    expect(sources.state.getState().selected).toHaveLength(2)
  })

  test('a reset keeps the session if the key has become readable', async () => {
    const { readSecret } = await renderWithUnreadableKey()
    readSecret.mockRestore()

    await confirmReset()

    expect(await screen.findByRole('tab', { name: 'Listen' })).toBeVisible()
  })

  test('a failed reset says what to do next', async () => {
    const { environment } = await renderWithUnreadableKey()
    jest.spyOn(environment.platform.secureStore, 'remove').mockRejectedValue(new Error('Keystore'))

    await confirmReset()

    expect(await screen.findByText(/reinstall Earshot/)).toBeVisible()
  })
})

test("the system's own views follow the theme setting", async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme')
  const { startup } = await renderRoot()
  const services = await act(startup.loadServices)
  expect(setColorScheme).toHaveBeenLastCalledWith('unspecified')

  await act(() => services?.appSettings.setState({ theme: 'dark' }))

  expect(setColorScheme).toHaveBeenLastCalledWith('dark')
})
