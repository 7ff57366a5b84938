import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'

import { createThemedStyles, RADIUS, SPACING } from '@/theme'

import { AppText } from './AppText'
import { Icon } from './Icon'
import { Touchable, type ControlRole } from './Touchable'

type ChipProps = {
  label: string
  /** Replaces `label` for screen readers. */
  spokenLabel?: string
  onPress(): void
  icon?: LucideIcon
  trailingIcon?: LucideIcon
  /** If defined, the chip is one choice among several and reports itself as a radio button. */
  isSelected?: boolean
  style?: StyleProp<ViewStyle>
}

export function Chip({
  label,
  spokenLabel = label,
  onPress,
  icon,
  trailingIcon,
  isSelected,
  style,
}: ChipProps): ReactElement {
  const styles = useStyles()
  const color = isSelected ? 'primaryText' : 'text'
  const controlRole: ControlRole =
    isSelected === undefined ? { role: 'button' } : { role: 'radio', isChecked: isSelected }

  return (
    <Touchable
      {...controlRole}
      label={spokenLabel}
      onPress={onPress}
      background={isSelected ? 'primarySubtle' : 'surface'}
      foreground={color}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      {icon && <Icon icon={icon} color={color} size={18} />}
      <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {trailingIcon && <Icon icon={trailingIcon} color={color} size={16} />}
    </Touchable>
  )
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    alignItems: 'center',
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 6,
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
  },
  selected: { borderColor: colors.primary },
  label: { flexShrink: 1 },
}))
