import { act, screen } from '@testing-library/react-native'
import { DeviceEventEmitter } from 'react-native'

import { renderApp } from '../../test/renderApp'
import { startApp } from '../../test/startApp'

async function renderSignIn(prepare?: (app: Awaited<ReturnType<typeof startApp>>) => void) {
  const app = await startApp()
  prepare?.(app)
  const view = await renderApp(app)
  const fillField = (label: string, text: string) =>
    view.user.paste(screen.getByLabelText(label), text)

  async function submitPhone(phone = '(202) 555-0100') {
    await fillField('Phone number', phone)
    await view.pressButton('Send code')
    await view.advanceClock(0)
  }

  return { ...app, ...view, fillField, submitPhone }
}

it('names the problem with a short number, and sends nothing', async () => {
  const { server, submitPhone } = await renderSignIn()

  await submitPhone('202 555')

  expect(screen.getByText(/Check the country and the digits/)).toBeOnTheScreen()
  expect(server.urls).toEqual([])
})

it.each([
  ['phoneNotAllowed', /doesn’t accept your number/],
  ['emailSetupRequired', /needs a login email/],
  ['tooManyAttempts', /Try again tomorrow/],
  ['telegramUnavailable', /Telegram isn’t answering/],
  ['internalError', /couldn’t sign you in/],
] as const)('explains %s', async (code, message) => {
  const { server, submitPhone } = await renderSignIn()
  server.refuseNext('/v1/sign-in/phone', code)

  await submitPhone()

  expect(await screen.findByText(message)).toBeOnTheScreen()
})

it('counts a flood wait down', async () => {
  const { advanceClock, submitPhone } = await renderSignIn()

  await submitPhone('202 555 0102')
  expect(await screen.findByText(/Try again in 1:30/)).toBeOnTheScreen()

  await advanceClock(31_000)
  expect(screen.getByText(/Try again in 0:59/)).toBeOnTheScreen()
})

it('signs in with the pasted message that holds the code', async () => {
  const { advanceClock, fillField, submitPhone } = await renderSignIn()
  await submitPhone()

  await fillField('Login code', 'Login code: 12345. Do not give this code to anyone.')
  await advanceClock(0)

  expect(await screen.findByRole('switch', { name: /^World Briefing/ })).toBeOnTheScreen()
})

it('confirms a resent code', async () => {
  const { pressButton, submitPhone } = await renderSignIn()
  await submitPhone()

  await pressButton('Resend code')

  expect(await screen.findByText('A new code is on its way.')).toBeOnTheScreen()
})

it('keeps the number for correction after Change number', async () => {
  const { pressButton, submitPhone } = await renderSignIn()
  await submitPhone()

  await pressButton('Change number')

  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('202 555 0100')
})

it('hides the introduction while the keyboard needs its room', async () => {
  await renderSignIn()
  expect(screen.getByRole('heading')).toBeOnTheScreen()

  await act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }))

  expect(screen.queryByRole('heading')).toBeNull()
})

it('names countries in the interface language', async () => {
  await renderSignIn(({ services }) => services.appSettings.setState({ locale: 'fr' }))

  expect(screen.getByRole('button', { name: /États-Unis, \+1/ })).toBeOnTheScreen()
})

describe('in a build with no server', () => {
  async function renderServerSheet() {
    const view = await renderSignIn(({ platform }) => (platform.config.defaultServerUrl = null))
    await view.submitPhone()
    return view
  }

  it('refuses an address without TLS', async () => {
    const { fillField, pressButton } = await renderServerSheet()

    await fillField('Server address', 'http://example.org')
    await pressButton('Save')

    expect(screen.getByText(/must start with https/)).toBeOnTheScreen()
  })

  it('saves an address only if a server answers there', async () => {
    const { advanceClock, fillField, pressButton, server, services } = await renderServerSheet()
    await fillField('Server address', 'example.org')

    server.isReachable = false
    await pressButton('Save')
    expect(await screen.findByText(/No Earshot server answers/)).toBeOnTheScreen()

    server.isReachable = true
    await pressButton('Save')
    await advanceClock(0)
    expect(services.appSettings.getState().serverUrl).toBe('https://example.org')
  })
})
