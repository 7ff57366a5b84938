import type { ReactNode } from 'react'

import type { TimePickerProps } from '@/platform/timePicker'

/** Stands in for the system's time picker with the browser's own dialog and time field. */
export function BrowserTimePicker(props: TimePickerProps): ReactNode {
  if (!props.isVisible) return null
  return (
    <dialog
      ref={(dialog) => dialog?.showModal()}
      className="time-picker"
      aria-label={props.title}
      onCancel={props.onCancel}
      style={{ colorScheme: props.isDark ? 'dark' : 'light' }}
    >
      <form action={(fields) => props.onConfirm(fields.get('time') as string)}>
        <h2>{props.title}</h2>
        <input
          name="time"
          type="time"
          aria-label={props.title}
          defaultValue={props.time}
          required
        />
        <button type="button" onClick={props.onCancel}>
          {props.cancelLabel}
        </button>
        <button>{props.confirmLabel}</button>
      </form>
    </dialog>
  )
}
