import type { ReactElement } from 'react'

import { AppText } from './AppText'
import { StepButtons, type RangeProps } from './StepButtons'

/** A value between a minus and a plus button. `label` is only spoken. */
export function Stepper(range: RangeProps): ReactElement {
  const { value, formatValue, formatSpokenValue = formatValue } = range
  return (
    <StepButtons range={range} variant="tonal">
      <AppText variant="heading" isCentered isTabular accessibilityLabel={formatSpokenValue(value)}>
        {formatValue(value)}
      </AppText>
    </StepButtons>
  )
}
