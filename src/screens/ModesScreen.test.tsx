import { act, screen, waitFor } from '@testing-library/react-native'
import { Button } from 'react-native'

import type { TimePickerProps } from '@/platform/timePicker'

import { renderApp } from '../../test/renderApp'
import { startAppWithSources } from '../../test/startApp'

function FakeTimePicker({ isVisible, time, onConfirm }: TimePickerProps) {
  return isVisible && <Button title={`Change ${time}`} onPress={() => onConfirm('23:30')} />
}

async function renderModes() {
  const app = await startAppWithSources()
  app.platform.TimePicker = FakeTimePicker
  const ui = await renderApp(app)
  await ui.pressButton(/^Mode: /)
  return {
    ...ui,
    ...app.platform,
    getSettings: app.services.modeSettings.getState,
    choose: async (name: string | RegExp) =>
      ui.user.press(await screen.findByRole('radio', { name })),
  }
}

async function renderRefusedPermission() {
  const modes = await renderModes()
  Object.assign(modes.notifier, { isPermissionGranted: false, grantsPermission: false })
  await modes.choose(/^Batch/)
  await screen.findByText(/Notifications are off/)
  return modes
}

test('choosing Batch asks for the notification permission', async () => {
  const { notifier, choose, getSettings } = await renderModes()
  notifier.isPermissionGranted = false
  await choose(/^Batch/)
  expect([getSettings().mode, notifier.isPermissionGranted]).toEqual(['batch', true])
})

test('a refusal is explained, with a way to the system settings', async () => {
  const { notifier, pressButton } = await renderRefusedPermission()
  await pressButton('Open notification settings')
  expect(notifier.settingsOpenCount).toBe(1)
})

test('the explanation goes when the user returns with the permission granted', async () => {
  const { notifier, system } = await renderRefusedPermission()
  await act(() => system.appState.setState({ isForeground: false }))
  notifier.isPermissionGranted = true
  await act(() => system.appState.setState({ isForeground: true }))
  await waitFor(() => expect(screen.queryByText(/Notifications are off/)).toBeNull())
})

test('the time picker changes the start of quiet hours', async () => {
  const { choose, pressButton, getSettings } = await renderModes()
  await choose(/^Batch/)
  await pressButton(/^From/)
  await pressButton('Change 22:00')
  expect(getSettings()).toMatchObject({ quietStart: '23:30', quietEnd: '07:00' })
})

test('changing the kind of sleep timer starts from the default of the new kind', async () => {
  const { choose, pressButton, getSettings } = await renderModes()
  await choose('Posts')
  await pressButton('Decrease: Stop after')
  await choose('Minutes')
  expect(getSettings()).toMatchObject({ sleepKind: 'minutes', sleepValue: 30 })
})

test.each([
  [/^React when heard/, 'autoReact'],
  [/^Mark as read in Telegram/, 'markRead'],
] as const)('the switch %s turns %s off', async (name, setting) => {
  const { user, getSettings } = await renderModes()
  await user.press(await screen.findByRole('switch', { name, checked: true }))
  expect(getSettings()[setting]).toBe(false)
})
