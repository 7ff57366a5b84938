import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native'

import { renderApp } from '../../test/renderApp'
import { startApp } from '../../test/startApp'

const FRAME_MS = 16

function findRow(title: string) {
  return screen.findByRole('switch', { name: new RegExp(`^${title},`) })
}

async function renderSources(selectedTitles?: string[], accountName?: string) {
  const app = await startApp()
  const { sources } = await app.signIn(accountName)
  if (selectedTitles) await app.selectSources(selectedTitles)
  const view = await renderApp(app)
  await view.openTab('Sources')
  await view.advanceClock(0)
  return {
    ...app,
    ...view,
    toggleRow: async (title: string) => view.user.press(await findRow(title)),
    runRowAction: async (title: string, actionName: string) =>
      fireEvent(await findRow(title), 'accessibilityAction', { nativeEvent: { actionName } }),
    getSaved: () => sources.state.getState().selected,
    getSavedTitles: () => sources.state.getState().selected.map(({ title }) => title),
  }
}

it('saves the chats in the order in which they were chosen, and opens the Player', async () => {
  const { getSavedTitles, pressButton, toggleRow } = await renderSources(['Running Club'])
  await toggleRow('Tech Daily')
  await toggleRow('World Briefing')

  await pressButton('Save')

  expect(getSavedTitles()).toEqual(['Running Club', 'Tech Daily', 'World Briefing'])
  expect(screen.getByRole('tab', { name: 'Listen' })).toBeSelected()
})

it('shows the consent switches before the first Save', async () => {
  const { pressButton, toggleRow } = await renderSources()
  await toggleRow('Tech Daily')

  await pressButton('Continue')

  expect(screen.getByRole('switch', { name: /Mark as read/i })).toBeChecked()
  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen()
})

it('searches without regard to case and accents', async () => {
  const { user } = await renderSources()

  await user.paste(screen.getByLabelText('Search groups and channels'), ' HA NOI ')

  expect(screen.getAllByRole('switch')).toEqual([await findRow('Hà Nội Sáng Nay')])
})

it('reorders through a screen reader’s actions', async () => {
  const view = await renderSources(['World Briefing', 'Tech Daily'])

  await view.runRowAction('Tech Daily', 'Move up')
  await view.pressButton('Save')

  expect(view.getSavedTitles()).toEqual(['Tech Daily', 'World Briefing'])
})

it('overrides auto-reaction from the row’s menu', async () => {
  const { getSaved, pressButton, runRowAction, user } = await renderSources(['Tech Daily'])
  await runRowAction('Tech Daily', 'More options for Tech Daily')
  await pressButton(/^React when heard/)

  await user.press(await screen.findByRole('radio', { name: 'Never' }))
  await waitFor(() => expect(screen.queryByRole('radio')).toBeNull())
  await act(() => jest.advanceTimersByTime(FRAME_MS))
  await pressButton('Save')

  expect(getSaved()[0]?.autoReact).toBe(false)
})

it.each([
  ['Save', ['Tech Daily', 'World Briefing']],
  ['Discard', ['Tech Daily']],
])(
  'asks before leaving with unsaved changes, and leaves after %s',
  async (name, expectedTitles) => {
    const { getSavedTitles, openTab, toggleRow, user } = await renderSources(['Tech Daily'])
    await toggleRow('World Briefing')

    await openTab('Settings')
    const sheet = await screen.findByLabelText('Save your sources?')
    await user.press(within(sheet).getByRole('button', { name }))

    await waitFor(() => expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected())
    expect(getSavedTitles()).toEqual(expectedTitles)
  }
)

it('fetches nothing from a large backlog before the user has chosen its start', async () => {
  const { pressButton, server, toggleRow } = await renderSources([], 'backlog')
  await toggleRow('Harbour Log 1')

  await pressButton('Save')

  expect(screen.getByRole('button', { name: 'Start from the last day' })).toBeOnTheScreen()
  expect(server.requests.map(({ type }) => type)).not.toContain('posts.fetch')
})

it('loads the chats by itself when the network returns', async () => {
  const app = await startApp()
  await app.signIn()
  app.server.setOnline(false)
  const { advanceClock } = await renderApp(app)
  expect(screen.getByText(/can’t reach the server/)).toBeOnTheScreen()

  await act(() => app.server.setOnline(true))
  await advanceClock(0)

  expect(await findRow('Tech Daily')).toBeOnTheScreen()
})

it('says so if the account has no chats', async () => {
  await renderSources(undefined, 'noChats')
  expect(await screen.findByText('No groups or channels found')).toBeOnTheScreen()
})
