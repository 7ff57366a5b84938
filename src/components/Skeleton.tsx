import { useEffect, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View, type DimensionValue } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated'

import { RADIUS, SPACING, useTheme } from '@/theme'

import { Card } from './Card'

const PULSE_DURATION_MS = 900

type SkeletonProps = { children: ReactNode }

/** Pulses its `SkeletonBlock` children, and reports them to screen readers as one loading state. */
export function Skeleton({ children }: SkeletonProps): ReactElement {
  const { t } = useTranslation()
  const isMotionReduced = useReducedMotion()
  const opacity = useSharedValue(1)
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }))

  useEffect(() => {
    if (isMotionReduced) return
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true))
  }, [isMotionReduced, opacity])

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      aria-busy
      style={pulse}
    >
      {children}
    </Animated.View>
  )
}

type SkeletonBlockProps = { width?: DimensionValue; height?: number; radius?: number }

export function SkeletonBlock({
  width = '100%',
  height = 12,
  radius = 6,
}: SkeletonBlockProps): ReactElement {
  const { colors } = useTheme()
  return <View style={{ backgroundColor: colors.border, borderRadius: radius, height, width }} />
}

type SkeletonRowsProps = { rowCount?: number; lineCount?: number; hasAvatar?: boolean }

/** A card of loading rows. */
export function SkeletonRows({
  rowCount = 6,
  lineCount = 2,
  hasAvatar = true,
}: SkeletonRowsProps): ReactElement {
  return (
    <Skeleton>
      <Card>
        {Array.from({ length: rowCount }, (_, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {hasAvatar && <SkeletonBlock width={40} height={40} radius={RADIUS.round} />}
            <View style={styles.lines}>
              {Array.from({ length: lineCount }, (_, lineIndex) => (
                <SkeletonBlock
                  key={lineIndex}
                  width={`${45 + ((rowIndex + lineIndex * 2) % 3) * 20}%`}
                />
              ))}
            </View>
          </View>
        ))}
      </Card>
    </Skeleton>
  )
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  lines: { flex: 1, gap: SPACING.sm, paddingVertical: SPACING.xs },
})
