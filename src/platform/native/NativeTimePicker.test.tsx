import { fireEvent, render, screen } from '@testing-library/react-native'

import { NativeTimePicker } from './NativeTimePicker'

jest.mock('react-native-localize', () => ({ uses24HourClock: () => true }))

// Jest resolves the iOS picker. Android's is a system dialog that takes the same `onConfirm`.
async function renderPicker() {
  const handlers = { onConfirm: jest.fn(), onCancel: jest.fn() }
  await render(
    <NativeTimePicker
      isVisible
      time="02:30"
      title="Начало"
      confirmLabel="Готово"
      cancelLabel="Отмена"
      locale="ru"
      isDark={false}
      {...handlers}
    />
  )
  return handlers
}

test('confirming without a change returns the given time', async () => {
  const { onConfirm } = await renderPicker()

  await fireEvent.press(screen.getByText('Готово'))

  expect(onConfirm).toHaveBeenCalledWith('02:30')
})

test('a chosen time is returned in 24-hour form', async () => {
  const { onConfirm } = await renderPicker()

  await fireEvent(screen.getByLabelText('Начало'), 'change', {
    nativeEvent: { timestamp: new Date(2001, 0, 15, 22, 5).getTime() },
  })
  await fireEvent.press(screen.getByText('Готово'))

  expect(onConfirm).toHaveBeenCalledWith('22:05')
})

test('cancelling returns no time', async () => {
  const { onConfirm, onCancel } = await renderPicker()

  await fireEvent.press(screen.getByText('Отмена'))

  expect(onCancel).toHaveBeenCalled()
  expect(onConfirm).not.toHaveBeenCalled()
})
