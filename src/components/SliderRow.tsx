import Slider from '@react-native-community/slider'
import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { MIN_TARGET_SIZE, SPACING, useTheme } from '@/theme'

import { AppText } from './AppText'
import { clampToRange, StepButtons, type RangeProps } from './StepButtons'

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

/** Shows the value during a drag, and calls `onChange` when the drag ends. */
export function SliderRow(range: RangeProps): ReactElement {
  const { label, value, min, max, step, formatValue, formatSpokenValue = formatValue } = range
  const { colors } = useTheme()
  const [draggedValue, setDraggedValue] = useState<number | null>(null)

  // The library treats a `value` of 0 as absent, so the slider counts steps from 1.
  const getStepNumber = (rangeValue: number): number => 1 + Math.round((rangeValue - min) / step)
  const getRangeValue = (stepNumber: number): number =>
    clampToRange(min + (stepNumber - 1) * step, range)

  function commitValue(nextValue: number): void {
    setDraggedValue(null)
    range.onChange(clampToRange(nextValue, range))
  }

  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.titleLine}>
        <AppText weight="medium" style={styles.title}>
          {label}
        </AppText>
        <AppText weight="semiBold" color="primaryText" isTabular style={styles.title}>
          {formatValue(draggedValue ?? value)}
        </AppText>
      </View>
      <StepButtons range={range}>
        {/* The native slider speaks a percentage, so this view is the accessible control. */}
        <View
          accessible
          // `role="slider"` does not give iOS the adjustable trait.
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuetext={formatSpokenValue(value)}
          accessibilityActions={ADJUST_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            commitValue(value + (nativeEvent.actionName === 'increment' ? step : -step))
          }
        >
          <View aria-hidden>
            <Slider
              value={getStepNumber(value)}
              minimumValue={1}
              maximumValue={getStepNumber(max)}
              step={1}
              tapToSeek
              onSlidingStart={() => setDraggedValue(value)}
              onValueChange={(stepNumber) =>
                setDraggedValue((current) => (current === null ? null : getRangeValue(stepNumber)))
              }
              onSlidingComplete={(stepNumber) => commitValue(getRangeValue(stepNumber))}
              minimumTrackTintColor={colors.primary}
              maximumTrackTintColor={colors.highlight}
              thumbTintColor={colors.primary}
              style={styles.slider}
            />
          </View>
        </View>
      </StepButtons>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { paddingBottom: SPACING.xs, paddingHorizontal: SPACING.xs, paddingTop: SPACING.md },
  titleLine: {
    columnGap: SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.md,
  },
  title: { flexShrink: 1 },
  slider: { height: MIN_TARGET_SIZE },
})
