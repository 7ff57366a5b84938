import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native'

import { DISABLED_OPACITY, MIN_TARGET_SIZE, RADIUS, type ColorName } from '@/theme'

import { BUTTON_COLORS, type ButtonVariant } from './buttonColors'
import { Icon } from './Icon'
import { Touchable } from './Touchable'

type IconButtonProps = {
  label: string
  icon: LucideIcon
  onPress(): void
  variant?: ButtonVariant
  /** Replaces the variant's icon colour. */
  color?: ColorName
  /** The button's diameter. */
  size?: number
  iconSize?: number
  isIconFilled?: boolean
  isDisabled?: boolean
  style?: StyleProp<ViewStyle>
}

export function IconButton({
  icon,
  variant = 'plain',
  color = BUTTON_COLORS[variant].foreground,
  size = MIN_TARGET_SIZE,
  iconSize = 22,
  isIconFilled,
  style,
  ...controlProps
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      {...controlProps}
      role="button"
      background={BUTTON_COLORS[variant].background}
      foreground={color}
      style={[
        styles.button,
        { height: size, width: size },
        controlProps.isDisabled && styles.disabled,
        style,
      ]}
    >
      <Icon icon={icon} color={color} size={iconSize} isFilled={isIconFilled} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: RADIUS.round, justifyContent: 'center' },
  disabled: { opacity: DISABLED_OPACITY },
})
