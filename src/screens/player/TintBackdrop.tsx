import { memo, useEffect, useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'

import { VerticalGradient } from '@/components'
import { MOTION_DURATION_MS, useTheme } from '@/theme'

export const GRADIENT_END_OFFSET = 0.6

type LayerProps = { topColor: string; bottomColor: string }

function FadingLayer(colorProps: LayerProps): ReactElement {
  const opacity = useSharedValue(0)
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))

  useEffect(() => {
    opacity.set(withTiming(1, { duration: MOTION_DURATION_MS }))
  }, [opacity])

  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <VerticalGradient {...colorProps} endOffset={GRADIENT_END_OFFSET} />
    </Animated.View>
  )
}

type TintBackdropProps = { isTinted: boolean }

/** Fades the chat's hue in over the previous one. */
export const TintBackdrop = memo(function TintBackdrop({
  isTinted,
}: TintBackdropProps): ReactElement {
  const { colors } = useTheme()
  const topColor = isTinted ? colors.primarySubtle : colors.background
  const current = { topColor, bottomColor: colors.background }
  const [layers, setLayers] = useState({ previous: current, current })
  if (layers.current.topColor !== topColor) setLayers({ previous: layers.current, current })

  return (
    <>
      <VerticalGradient {...layers.previous} endOffset={GRADIENT_END_OFFSET} />
      <FadingLayer key={topColor} {...current} />
    </>
  )
})
