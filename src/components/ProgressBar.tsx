import type { ReactElement } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'

import { RADIUS, SPACING, useTheme } from '@/theme'

type ProgressBarProps = {
  /** 0 to 1, across all segments. */
  progress: number
  /** Null if the text beside the bar says the same, which hides the bar from screen readers. */
  label: string | null
  segmentCount?: number
  height?: number
  color?: string
  trackColor?: string
  style?: StyleProp<ViewStyle>
}

function toPercent(fraction: number): number {
  return Math.min(100, Math.max(0, fraction * 100))
}

export function ProgressBar({
  progress,
  label,
  segmentCount = 1,
  height = 4,
  color,
  trackColor,
  style,
}: ProgressBarProps): ReactElement {
  const { colors } = useTheme()
  const accessibilityProps =
    label === null
      ? { 'aria-hidden': true }
      : ({
          accessible: true,
          role: 'progressbar',
          'aria-label': label,
          'aria-valuemin': 0,
          'aria-valuemax': 100,
          'aria-valuenow': Math.round(toPercent(progress)),
        } as const)

  return (
    <View {...accessibilityProps} style={[styles.bar, style]}>
      {Array.from({ length: segmentCount }, (_, index) => (
        <View key={index} style={[styles.track, { backgroundColor: trackColor ?? colors.border }]}>
          <View
            style={{
              backgroundColor: color ?? colors.primary,
              height,
              width: `${toPercent(progress * segmentCount - index)}%`,
            }}
          />
        </View>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: SPACING.xs },
  track: { borderRadius: RADIUS.round, flex: 1, overflow: 'hidden' },
})
