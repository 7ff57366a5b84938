import type { ReactElement } from 'react'
import { StyleSheet, Text, type TextProps } from 'react-native'

import {
  FONT_FAMILIES,
  TEXT_VARIANTS,
  useTheme,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '@/theme'

export type AppTextProps = TextProps & {
  variant?: TextVariant
  color?: ColorName
  weight?: FontWeight
  isCentered?: boolean
  /** For digits that change, so that the text keeps its width. */
  isTabular?: boolean
}

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  isCentered,
  isTabular,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme()
  return (
    <Text
      {...textProps}
      style={[
        TEXT_VARIANTS[variant],
        { color: colors[color] },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    />
  )
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
})
