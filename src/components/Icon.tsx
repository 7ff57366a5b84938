import type { LucideIcon } from 'lucide-react-native'
import { memo, type ReactElement } from 'react'
import { View } from 'react-native'

import { ICON_SIZE, useTheme, type ColorName } from '@/theme'

type IconProps = {
  icon: LucideIcon
  color?: ColorName
  size?: number
  isFilled?: boolean
}

/** A decorative icon; the control around it carries the label. */
export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'text',
  size = ICON_SIZE,
  isFilled,
}: IconProps): ReactElement {
  const { colors } = useTheme()
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} fill={isFilled ? colors[color] : 'none'} size={size} />
    </View>
  )
})
