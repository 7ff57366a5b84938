import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import type { ButtonVariant } from './buttonColors'
import { IconButton } from './IconButton'
import { useAnnounce } from './useAnnounce'

export type RangeProps = {
  label: string
  value: number
  min: number
  max: number
  step: number
  formatValue(value: number): string
  /** Spells the unit out for screen readers. Defaults to `formatValue`. */
  formatSpokenValue?(value: number): string
  onChange(value: number): void
}

/** Clamps `value` to the range and removes the floating-point error of fractional steps. */
export function clampToRange(value: number, { min, max }: RangeProps): number {
  return Number(Math.min(max, Math.max(min, value)).toFixed(4))
}

type StepButtonsProps = {
  range: RangeProps
  variant?: ButtonVariant
  /** Stands between the two buttons. */
  children: ReactNode
}

export function StepButtons({ range, variant, children }: StepButtonsProps): ReactElement {
  const { t } = useTranslation()
  const announce = useAnnounce()
  const { label, value, formatValue, formatSpokenValue = formatValue } = range

  function changeValue(delta: number): void {
    const nextValue = clampToRange(value + delta, range)
    range.onChange(nextValue)
    announce(formatSpokenValue(nextValue))
  }

  return (
    <View style={styles.line}>
      <IconButton
        label={t('common.decrease', { label })}
        icon={Minus}
        iconSize={20}
        variant={variant}
        isDisabled={value <= range.min}
        onPress={() => changeValue(-range.step)}
      />
      <View style={styles.middle}>{children}</View>
      <IconButton
        label={t('common.increase', { label })}
        icon={Plus}
        iconSize={20}
        variant={variant}
        isDisabled={value >= range.max}
        onPress={() => changeValue(range.step)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  line: { alignItems: 'center', flexDirection: 'row' },
  middle: { flex: 1 },
})
