import type { ComponentType } from 'react'

export interface TimePickerProps {
  isVisible: boolean
  /** `HH:mm`, 24-hour. */
  time: string
  title: string
  confirmLabel: string
  cancelLabel: string
  /** BCP-47 tag. */
  locale: string
  isDark: boolean
  onConfirm(time: string): void
  onCancel(): void
}

export type TimePicker = ComponentType<TimePickerProps>
