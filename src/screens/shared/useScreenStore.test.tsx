import { act, render, screen } from '@testing-library/react-native'
import { memo } from 'react'
import { Text } from 'react-native'
import { createStore } from 'zustand/vanilla'

import { ScreenFocusContext } from '@/components'

import { useScreenStore } from './useScreenStore'

async function renderTitle(isFocused: boolean) {
  const store = createStore(() => ({ title: 'First', count: 0 }))
  const onRender = jest.fn()
  const Title = memo(function Title() {
    onRender()
    return <Text>{useScreenStore(store, (state) => state.title)}</Text>
  })
  const buildScreen = (hasFocus: boolean) => (
    <ScreenFocusContext value={hasFocus}>
      <Title />
    </ScreenFocusContext>
  )
  await render(buildScreen(isFocused))
  return { store, onRender, focusScreen: () => screen.rerender(buildScreen(true)) }
}

test('renders a change of the selected value', async () => {
  const { store } = await renderTitle(true)
  await act(() => store.setState({ title: 'Second' }))
  expect(screen.getByText('Second')).toBeOnTheScreen()
})

test('does not render for another change', async () => {
  const { store, onRender } = await renderTitle(true)
  await act(() => store.setState({ count: 1 }))
  expect(onRender).toHaveBeenCalledTimes(1)
})

test('renders a change to a covered screen when it regains focus', async () => {
  const { store, focusScreen } = await renderTitle(false)
  await act(() => store.setState({ title: 'Second' }))
  expect(screen.getByText('First')).toBeOnTheScreen()
  await focusScreen()
  expect(screen.getByText('Second')).toBeOnTheScreen()
})
