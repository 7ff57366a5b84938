/** Checks what only the native tree shows; e2e/accessibility.spec.ts checks sizes and contrast. */
import { isHiddenFromAccessibility, screen } from '@testing-library/react-native'
import type { TestInstance } from 'test-renderer'

import { renderApp } from '../test/renderApp'
import { startAppWithSources } from '../test/startApp'

const SCREEN_PATHS: { name: string; tab: string; buttons: (string | RegExp)[] }[] = [
  ...['Listen', 'Sources', 'History', 'Stats', 'Settings'].map((tab) => ({
    name: tab,
    tab,
    buttons: [],
  })),
  { name: 'Up next', tab: 'Listen', buttons: [/^Up next/] },
  { name: 'Voices', tab: 'Settings', buttons: [/^Voice/] },
  { name: 'Modes', tab: 'Settings', buttons: [/^Modes/] },
  { name: 'Reading rules', tab: 'Settings', buttons: ['Reading rules'] },
  { name: 'Send feedback', tab: 'Settings', buttons: ['Send feedback'] },
]

function listElements(isMatch: (element: TestInstance) => boolean) {
  return screen.container.queryAll(isMatch)
}

function isFocusStop(element: TestInstance) {
  return element.props.accessible === true && !isHiddenFromAccessibility(element)
}

function getLabel({ props }: TestInstance) {
  return (props.accessibilityLabel ?? props['aria-label']) as string | undefined
}

function listActionNames(element: TestInstance) {
  return ((element.props.accessibilityActions ?? []) as { name: string }[]).map(({ name }) => name)
}

/** Opens the app with one post heard and the next one paused, so that no screen is empty. */
async function openScreen(tab: string, buttons: (string | RegExp)[] = []) {
  const app = await startAppWithSources()
  const { player } = app.account
  player.play()
  await app.clock.advanceUntil(() => player.state.getState().finishedCount === 1)
  player.pause()

  const { openTab, pressButton, advanceClock } = await renderApp(app)
  await openTab(tab)
  for (const name of buttons) await pressButton(name)
  await advanceClock(100)
}

describe.each(SCREEN_PATHS)('$name', ({ tab, buttons }) => {
  it('labels every focus stop, and nests none inside another', async () => {
    await openScreen(tab, buttons)

    const focusStops = listElements(isFocusStop)

    expect(focusStops.length).toBeGreaterThan(2)
    const unlabelledStops = focusStops.filter(
      (stop) => !getLabel(stop) && stop.queryAll((child) => child.type === 'Text').length === 0
    )
    expect(unlabelledStops.map(({ props }) => props.role as string)).toEqual([])
    expect(focusStops.flatMap((stop) => stop.queryAll(isFocusStop)).map(getLabel)).toEqual([])
  })
})

it.each([
  {
    gesture: 'dragging a source',
    tab: 'Sources',
    buttons: [],
    label: /^Tech Daily/,
    action: 'Move up',
  },
  {
    gesture: "a queued post's menu",
    tab: 'Listen',
    buttons: [/^Up next/],
    label: /^Sodium/,
    action: 'Skip this post',
  },
  {
    gesture: "a history row's link",
    tab: 'History',
    buttons: [],
    label: /, Heard, /,
    action: 'Open in Telegram',
  },
])('offers $gesture as an accessibility action', async ({ tab, buttons, label, action }) => {
  await openScreen(tab, buttons)

  expect(listActionNames(await screen.findByLabelText(label))).toContain(action)
})

it('offers tapping a sentence as an accessibility action', async () => {
  await openScreen('Listen')

  const actionNames = listElements((element) => element.type === 'Text').flatMap(listActionNames)

  expect(actionNames).toContain('Play from here')
})
