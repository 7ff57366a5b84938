import { memo, useId, type ReactElement } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg'

type VerticalGradientProps = {
  topColor: string
  bottomColor: string
  topOpacity?: number
  bottomOpacity?: number
  /** The fraction of the height at which `bottomColor` is reached. */
  endOffset?: number
  /** Replaces the default, which fills the parent. */
  style?: StyleProp<ViewStyle>
}

export const VerticalGradient = memo(function VerticalGradient({
  topColor,
  bottomColor,
  topOpacity = 1,
  bottomOpacity = 1,
  endOffset = 1,
  style = StyleSheet.absoluteFill,
}: VerticalGradientProps): ReactElement {
  const gradientId = useId()
  return (
    <View aria-hidden style={[styles.gradient, style]}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={topColor} stopOpacity={topOpacity} />
            <Stop offset={endOffset} stopColor={bottomColor} stopOpacity={bottomOpacity} />
          </LinearGradient>
        </Defs>
        <Rect width={1} height={1} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  )
})

const styles = StyleSheet.create({
  gradient: { pointerEvents: 'none' },
})
