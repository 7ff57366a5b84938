import { fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native'
import { useState, type ReactElement } from 'react'
import { I18nextProvider } from 'react-i18next'

import { createI18n } from '@/i18n/createI18n'

import { getInitials } from './Avatar'
import {
  AnnounceContext,
  Banner,
  Button,
  ErrorBoundary,
  MenuSheet,
  OptionSheet,
  Screen,
  ScreenFocusContext,
  SliderRow,
  SnackbarProvider,
  SwitchRow,
  useSnackbar,
} from './index'

const user = userEvent.setup()

async function renderComponent(element: ReactElement) {
  const announce = jest.fn()
  await render(
    <I18nextProvider i18n={createI18n('en')}>
      <AnnounceContext value={announce}>
        <SnackbarProvider>{element}</SnackbarProvider>
      </AnnounceContext>
    </I18nextProvider>
  )
  return { announce }
}

function performAction(element: Parameters<typeof fireEvent>[0], actionName: string) {
  return fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } })
}

describe('a row with a menu', () => {
  const moveUp = jest.fn()
  const row = (
    <SwitchRow
      title="Tech Daily"
      subtitle="Channel"
      isOn
      onChange={jest.fn()}
      button={{ label: 'More options', onPress: jest.fn() }}
      actions={[{ label: 'Move up', onPress: moveUp }]}
    />
  )

  it('is one focus stop with its label and state', async () => {
    await renderComponent(row)

    expect(screen.getByRole('switch', { name: 'Tech Daily, Channel' })).toBeChecked()
    expect(screen.queryByRole('button')).toBeNull()
  })

  it("offers the menu's items as accessibility actions", async () => {
    await renderComponent(row)

    await performAction(screen.getByRole('switch'), 'Move up')

    expect(moveUp).toHaveBeenCalledTimes(1)
  })
})

describe('SliderRow', () => {
  function SpeedSlider({ initialValue }: { initialValue: number }) {
    const [value, setValue] = useState(initialValue)
    return (
      <SliderRow
        label="Speed"
        value={value}
        min={0.5}
        max={2}
        step={0.1}
        formatValue={(rate) => `${rate}×`}
        formatSpokenValue={(rate) => `${rate} times`}
        onChange={setValue}
      />
    )
  }

  it('steps without floating-point error, and announces the value with its unit', async () => {
    const { announce } = await renderComponent(<SpeedSlider initialValue={1.1} />)

    await user.press(screen.getByRole('button', { name: 'Increase: Speed' }))

    expect(announce).toHaveBeenCalledWith('1.2 times')
  })

  it("follows the screen reader's adjust gesture up to the maximum", async () => {
    await renderComponent(<SpeedSlider initialValue={1.9} />)
    const slider = screen.getByRole('adjustable', { name: 'Speed' })

    await performAction(slider, 'increment')
    await performAction(slider, 'increment')

    expect(slider).toHaveAccessibilityValue({ text: '2 times' })
    expect(screen.getByRole('button', { name: 'Increase: Speed' })).toBeDisabled()
  })
})

describe('sheets', () => {
  function Menu({ onRename }: { onRename(): void }) {
    const [isVisible, setIsVisible] = useState(true)
    const items = [{ label: 'Rename', onPress: onRename }]
    return (
      <MenuSheet
        isVisible={isVisible}
        title="Commute"
        items={items}
        onClose={() => setIsVisible(false)}
      />
    )
  }

  it('runs a menu item once, after the sheet has left the screen', async () => {
    const onRename = jest.fn(() => screen.queryByText('Commute'))
    await renderComponent(<Menu onRename={onRename} />)

    await fireEvent.press(screen.getByRole('button', { name: 'Rename' }))

    await waitFor(() => expect(onRename).toHaveBeenCalledTimes(1))
    expect(onRename).toHaveReturnedWith(null)
  })

  it('filters a long list of options, ignoring case and accents', async () => {
    const labels = ['Việt Nam', ...Array.from({ length: 20 }, (_, index) => `Country ${index}`)]
    const options = labels.map((label) => ({ value: label, label }))
    await renderComponent(
      <OptionSheet
        isVisible
        title="Country"
        options={options}
        value={undefined}
        onSelect={jest.fn()}
        onClose={jest.fn()}
      />
    )

    await fireEvent.changeText(screen.getByRole('searchbox'), 'VIET')

    expect(screen.getByRole('radio')).toHaveAccessibleName('Việt Nam')
  })
})

it('undoes from the snackbar, which then closes', async () => {
  const onUndo = jest.fn()
  function SkipButton() {
    const showSnackbar = useSnackbar()
    return <Button label="Skip" onPress={() => showSnackbar({ message: 'Skipped', onUndo })} />
  }
  await renderComponent(
    <Screen>
      <SkipButton />
    </Screen>
  )
  await user.press(screen.getByRole('button', { name: 'Skip' }))

  await user.press(screen.getByRole('button', { name: 'Undo' }))

  expect(onUndo).toHaveBeenCalledTimes(1)
  expect(screen.queryByText('Skipped')).toBeNull()
})

it.each([
  [true, 1],
  [false, 0],
])('with screen focus %s, a banner is announced %d times', async (isFocused, expectedCount) => {
  const { announce } = await renderComponent(
    <ScreenFocusContext value={isFocused}>
      <Banner tone="warning" message="Offline" />
    </ScreenFocusContext>
  )

  expect(announce).toHaveBeenCalledTimes(expectedCount)
})

it('reports a render error, and mounts the tree again on retry', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation()
  const onError = jest.fn()
  function FlakyScreen() {
    if (onError.mock.calls.length === 0) throw new Error('Simulated render failure')
    return <Button label="Play" onPress={jest.fn()} />
  }
  await renderComponent(
    <ErrorBoundary onError={onError}>
      <FlakyScreen />
    </ErrorBoundary>
  )

  await user.press(screen.getByRole('button', { name: 'Try again' }))

  consoleError.mockRestore()
  expect(onError).toHaveBeenCalledTimes(1)
  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen()
})

it.each([
  ['World Briefing', 'WB'],
  ['🔥 hà nội — sáng', 'HN'],
  ['東京くらし便り', '東'],
  ['🎉', ''],
])('takes the initials of "%s" as "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected)
})
