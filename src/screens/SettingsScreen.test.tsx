import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native'

import { renderApp } from '../../test/renderApp'
import { startAppWithSources } from '../../test/startApp'

async function openSettings() {
  const app = await startAppWithSources()
  const driver = await renderApp(app)
  await driver.openTab('Settings')
  return { ...app, ...driver }
}

it.each([
  { row: /^Theme/, option: 'Dark', expected: { theme: 'dark' } },
  { row: /^Check for posts/, option: 'Every 60 minutes', expected: { fetchMinutes: 60 } },
])('applies the option "$option"', async ({ row, option, expected }) => {
  const { services, user, pressButton } = await openSettings()

  await pressButton(row)
  await user.press(screen.getByRole('radio', { name: option }))

  await waitFor(() => expect(services.appSettings.getState()).toMatchObject(expected))
})

it('shows the use of the cache, and changes its limit only on Save', async () => {
  const { services, account, pressButton } = await openSettings()
  await pressButton(/^Keep offline/)
  const { cachedCount } = account.posts.state.getState()
  expect(screen.getByText(`${cachedCount} posts are on this phone now`)).toBeOnTheScreen()

  await pressButton('Decrease: Limit')
  expect(services.appSettings.getState().cacheLimit).toBe(1000)

  await pressButton('Save')
  expect(services.appSettings.getState().cacheLimit).toBe(900)
})

it('signs out and resets the settings when all data is deleted', async () => {
  const { services, user, pressButton } = await openSettings()
  await act(() => services.appSettings.setState({ theme: 'dark' }))

  await pressButton('Delete all data')
  await user.press(
    within(screen.getByLabelText('Delete all data?')).getByRole('button', {
      name: 'Delete all data',
    })
  )

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen()
  await waitFor(() => expect(services.appSettings.getState().theme).toBe('system'))
})

it('offers no feedback unless the server says that it accepts it', async () => {
  const app = await startAppWithSources()
  app.server.refuseNext('/v1/info', 'serverUnavailable')
  const { openTab, advanceClock } = await renderApp(app)

  await openTab('Settings')
  await advanceClock(0)

  expect(screen.getByRole('button', { name: 'Privacy' })).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Send feedback' })).toBeNull()
})

describe('feedback', () => {
  async function writeFeedback(message: string, replyTo = '') {
    const app = await openSettings()
    await app.pressButton('Send feedback')
    await fireEvent.changeText(screen.getByLabelText('Your message'), message)
    await fireEvent.changeText(screen.getByLabelText('Email (optional)'), replyTo)
    return app
  }

  it.each([
    { message: '  ', replyTo: '', expected: 'Write a message first.' },
    {
      message: 'a'.repeat(5001),
      replyTo: '',
      expected: 'Shorten your message to 5,000 characters.',
    },
    { message: 'Hello', replyTo: 'me at home', expected: /^Enter an address like/ },
  ])('answers invalid input with "$expected"', async ({ message, replyTo, expected }) => {
    const { pressButton } = await writeFeedback(message, replyTo)

    await pressButton('Send')

    expect(await screen.findByText(expected)).toBeOnTheScreen()
  })

  it('accepts a full-width address, and returns to Settings', async () => {
    const { pressButton } = await writeFeedback('Hello', ' ｍｅ＠example.org')

    await pressButton('Send')

    expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen()
    expect(screen.getByText('Thank you. Your feedback was sent.')).toBeOnTheScreen()
  })

  it("ignores the keyboard's Send key while the message is being sent", async () => {
    const { platform, pressButton } = await writeFeedback('Hello')
    const request = jest
      .spyOn(platform.network.http, 'request')
      .mockReturnValue(new Promise(() => {}))
    await pressButton('Send')
    await screen.findByRole('button', { name: 'Send', busy: true })

    await fireEvent(screen.getByLabelText('Email (optional)'), 'submitEditing')

    expect(request).toHaveBeenCalledTimes(1)
  })

  it('keeps the message when the server refuses it', async () => {
    const { server, pressButton } = await writeFeedback('Hello')
    server.refuseNext('/v1/feedback', 'rateLimited', 3600)

    await pressButton('Send')

    expect(await screen.findByText(/Try again in an hour/)).toBeOnTheScreen()
    expect(screen.getByLabelText('Your message')).toHaveDisplayValue('Hello')
  })

  it('asks before discarding a typed message', async () => {
    const { pressButton } = await writeFeedback('Hello')

    await pressButton('Back')
    await pressButton('Discard')

    expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen()
  })
})
