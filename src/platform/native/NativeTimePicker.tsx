import { format } from 'date-fns/format'
import type { ReactElement } from 'react'
import { uses24HourClock } from 'react-native-localize'
import DateTimePickerModal from 'react-native-modal-datetime-picker'

import { parseTimeOfDay } from '@/utils/timeOfDay'

import type { TimePickerProps } from '../timePicker'

export function NativeTimePicker(props: TimePickerProps): ReactElement {
  return (
    <DateTimePickerModal
      mode="time"
      isVisible={props.isVisible}
      date={parseTimeOfDay(props.time)}
      accessibilityLabel={props.title}
      onConfirm={(date) => props.onConfirm(format(date, 'HH:mm'))}
      onCancel={props.onCancel}
      // Android
      is24Hour={uses24HourClock()}
      positiveButton={{ label: props.confirmLabel }}
      negativeButton={{ label: props.cancelLabel }}
      // iOS
      locale={props.locale}
      confirmTextIOS={props.confirmLabel}
      cancelTextIOS={props.cancelLabel}
      isDarkModeEnabled={props.isDark}
      themeVariant={props.isDark ? 'dark' : 'light'}
    />
  )
}
