import type { ReactElement } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { VerticalGradient } from '@/components'
import { blendColors, useTheme } from '@/theme'

import { GRADIENT_END_OFFSET } from './TintBackdrop'

type TextFadesProps = {
  /** The distance from the top of the safe area to the text, which decides the tint behind it. */
  viewportY: number
  isScrolled: boolean
}

/** Fades the text into the backdrop at the edges where it continues. */
export function TextFades({ viewportY, isScrolled }: TextFadesProps): ReactElement {
  const { background, primarySubtle } = useTheme().colors
  const gradientHeight = useWindowDimensions().height * GRADIENT_END_OFFSET
  const screenY = useSafeAreaInsets().top + viewportY
  const tint = blendColors(primarySubtle, background, Math.min(1, screenY / gradientHeight))

  return (
    <>
      {isScrolled && (
        <VerticalGradient topColor={tint} bottomColor={tint} bottomOpacity={0} style={styles.top} />
      )}
      <VerticalGradient
        topColor={background}
        topOpacity={0}
        bottomColor={background}
        style={styles.bottom}
      />
    </>
  )
}

const styles = StyleSheet.create({
  top: { height: 28, left: 0, position: 'absolute', right: 0, top: 0 },
  bottom: { bottom: 0, height: 36, left: 0, position: 'absolute', right: 0 },
})
