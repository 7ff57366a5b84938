import { useEffect, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'

import { Touchable } from '@/components'
import { MOTION_DURATION_MS } from '@/theme'

import { PlayGlyph } from './PlayGlyph'
import { usePlayControl } from './useTransport'

type PlayButtonProps = { size: number }

/** A circle while silent, and a rounded square while speaking. */
export function PlayButton({ size }: PlayButtonProps): ReactElement {
  const control = usePlayControl()
  const targetRadius = size * (control.isPlaying ? 0.32 : 0.5)
  const radius = useSharedValue(targetRadius)
  const shapeStyle = useAnimatedStyle(() => ({ borderRadius: radius.get() }))

  useEffect(() => {
    radius.set(withTiming(targetRadius, { duration: MOTION_DURATION_MS }))
  }, [radius, targetRadius])

  return (
    <Animated.View style={[styles.shape, shapeStyle]}>
      <Touchable
        role="button"
        label={control.label}
        actions={control.actions}
        onPress={control.onPress}
        background="primary"
        foreground="onPrimary"
        style={[styles.button, { height: size, width: size }]}
      >
        <PlayGlyph control={control} color="onPrimary" size={size * 0.4} />
      </Touchable>
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  shape: { overflow: 'hidden' },
  button: { alignItems: 'center', justifyContent: 'center' },
})
