import { act, render, screen, userEvent } from '@testing-library/react-native'
import { Appearance } from 'react-native'

import { createServices } from '@/services/createServices'

import { createTestPlatform } from '../../test/createTestPlatform'
import { createStartup } from './createStartup'
import { Root } from './Root'

async function renderRoot() {
  const platform = createTestPlatform()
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

test("the system's own views follow the theme setting", async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme')
  const { startup } = await renderRoot()
  const services = await act(startup.loadServices)
  expect(setColorScheme).toHaveBeenLastCalledWith('unspecified')

  await act(() => services?.appSettings.setState({ theme: 'dark' }))

  expect(setColorScheme).toHaveBeenLastCalledWith('dark')
})
