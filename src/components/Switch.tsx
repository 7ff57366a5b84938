import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'

import { MOTION_DURATION_MS, RADIUS, useTheme } from '@/theme'

export const SWITCH_WIDTH = 48
const THUMB_SIZE = 22
const THUMB_INSET = 3
const THUMB_TRAVEL = SWITCH_WIDTH - THUMB_SIZE - 2 * THUMB_INSET

type SwitchProps = { isOn: boolean }

/** Only draws the state; `SwitchRow` is the control, so that the whole row is the target. */
export function Switch({ isOn }: SwitchProps): ReactElement {
  const { colors } = useTheme()
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) },
    ],
  }))

  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.controlBorder }]}>
      <Animated.View
        style={[
          styles.thumb,
          { backgroundColor: isOn ? colors.onPrimary : colors.surface },
          thumbPosition,
        ]}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  track: { borderRadius: RADIUS.round, padding: THUMB_INSET, width: SWITCH_WIDTH },
  thumb: { borderRadius: RADIUS.round, height: THUMB_SIZE, width: THUMB_SIZE },
})
