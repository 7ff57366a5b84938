import { screen } from '@testing-library/react-native'

import { renderApp } from '../../test/renderApp'
import { startAppWithSources } from '../../test/startApp'

async function openVoices() {
  const app = await startAppWithSources()
  const view = await renderApp(app)
  await view.openTab('Settings')
  await view.pressButton(/^Voice,/)

  return {
    ...app,
    ...view,
    selectRadio: async (name: string | RegExp) =>
      view.user.press(await screen.findByRole('radio', { name })),
    async selectMenuItem(profileName: string, itemName: string) {
      const label = `More options for ${profileName}`
      await view.user.press(screen.getByLabelText(label, { includeHiddenElements: true }))
      await view.pressButton(itemName)
    },
  }
}

test('a duplicate can be activated', async () => {
  const { selectMenuItem, selectRadio, services } = await openVoices()
  await selectMenuItem('Phone voice', 'Duplicate')
  await selectRadio(/^Phone voice 2/)
  expect(services.profiles.getActive().name).toBe('Phone voice 2')
})

test('a profile is deleted only after a confirmation', async () => {
  const { selectMenuItem, services } = await openVoices()
  await selectMenuItem('Phone voice', 'Duplicate')
  await screen.findByRole('radio', { name: /^Phone voice 2/ })
  await selectMenuItem('Phone voice 2', 'Delete')
  expect(await screen.findByText('Delete “Phone voice 2”?')).toBeOnTheScreen()
  expect(services.profiles.state.getState().profiles).toHaveLength(2)
})

test('a profile without a name is not saved', async () => {
  const { pressButton, services } = await openVoices()
  await pressButton('New voice')
  await pressButton('Save')
  expect(await screen.findByText('Enter a name of 1 to 30 characters.')).toBeOnTheScreen()
  expect(services.profiles.state.getState().profiles).toHaveLength(1)
})

test('choosing a voice sets the gender, and another gender clears the voice', async () => {
  const { pressButton, selectRadio } = await openVoices()
  await pressButton('New voice')
  await pressButton('Voice, Automatic')
  await selectRadio(/^Aaron/)
  expect(await screen.findByRole('radio', { name: 'Male', checked: true })).toBeOnTheScreen()
  await selectRadio('Female')
  expect(screen.getByRole('button', { name: 'Voice, Automatic' })).toBeOnTheScreen()
})

test('a phone without a voice for the language offers the installer', async () => {
  const { pressButton, platform } = await openVoices()
  platform.deviceSpeech.voices = []
  await pressButton('New voice')
  await pressButton('Install a voice')
  expect(platform.deviceSpeech.installerOpenCount).toBe(1)
})

test('a web address in the region field is refused beside the field', async () => {
  const { pressButton, user } = await openVoices()
  await pressButton(/^Azure,/)
  await user.paste(await screen.findByLabelText('API key'), 'some-key')
  await user.paste(screen.getByLabelText('Region'), 'https://example.invalid/')
  await pressButton('Check and save')
  expect(await screen.findByText(/^Enter only the region’s name/)).toBeOnTheScreen()
})
