import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native'

import { RADIUS, SPACING, useTheme } from '@/theme'

import { AppText } from './AppText'
import { BUTTON_COLORS, type ButtonVariant } from './buttonColors'
import { Icon } from './Icon'
import { Touchable } from './Touchable'

type ButtonProps = {
  label: string
  /** Replaces `label` for screen readers. */
  spokenLabel?: string
  onPress(): void
  variant?: ButtonVariant
  icon?: LucideIcon
  isIconFilled?: boolean
  isDisabled?: boolean
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean
  style?: StyleProp<ViewStyle>
}

export function Button({
  label,
  spokenLabel = label,
  variant = 'primary',
  icon,
  isIconFilled,
  style,
  ...controlProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme()
  const { isDisabled, isBusy } = controlProps
  const isFilled = BUTTON_COLORS[variant].background !== undefined
  const { background, foreground } = isDisabled
    ? ({ background: isFilled ? 'surfaceMuted' : undefined, foreground: 'textDimmed' } as const)
    : BUTTON_COLORS[variant]

  return (
    <Touchable
      {...controlProps}
      role="button"
      label={spokenLabel}
      background={background}
      foreground={foreground}
      style={[styles.button, isFilled && styles.filled, style]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        icon && <Icon icon={icon} color={foreground} size={18} isFilled={isIconFilled} />
      )}
      <AppText
        variant={variant === 'quiet' ? 'label' : 'body'}
        weight={variant === 'quiet' ? 'medium' : 'semiBold'}
        color={foreground}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    gap: SPACING.sm,
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  filled: { minHeight: 52, paddingHorizontal: SPACING.xl },
  label: { flexShrink: 1 },
})
