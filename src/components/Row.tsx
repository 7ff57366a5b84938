import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'

import { DISABLED_OPACITY, MIN_TARGET_SIZE, SPACING } from '@/theme'

import { Icon } from './Icon'
import { IconButton } from './IconButton'
import { Radio } from './Radio'
import { RowContent, type RowContentProps } from './RowContent'
import { Switch, SWITCH_WIDTH } from './Switch'
import { Touchable, type Action, type ControlRole } from './Touchable'

type CommonRowProps = RowContentProps & {
  /** Replaces the title, the subtitle and the value for screen readers. */
  spokenLabel?: string
  hint?: string
  /**
   * A trailing button, by default with the menu icon. A row is one focus stop, so screen readers
   * skip the button and list `actions` instead, or the button's own action if there are none.
   */
  button?: Action & { icon?: LucideIcon }
  actions?: readonly Action[]
  isHighlighted?: boolean
  isDisabled?: boolean
  isBusy?: boolean
  style?: StyleProp<ViewStyle>
}

function getRowLabel({ spokenLabel, title, subtitle, value }: CommonRowProps): string {
  return (
    spokenLabel ??
    [title, value, typeof subtitle === 'string' && subtitle].filter(Boolean).join(', ')
  )
}

type PressableRowProps = CommonRowProps & {
  controlRole: ControlRole
  onPress(): void
  trailing?: ReactNode
}

function PressableRow(props: PressableRowProps): ReactElement {
  const { controlRole, onPress, trailing, hint, button, actions, isDisabled, isBusy } = props
  const buttonOffset = controlRole.role === 'switch' ? SPACING.lg + SWITCH_WIDTH : 0

  return (
    <View>
      <Touchable
        {...controlRole}
        label={getRowLabel(props)}
        hint={hint}
        onPress={onPress}
        onLongPress={actions && button?.onPress}
        actions={actions ?? (button && [button])}
        isDisabled={isDisabled}
        isBusy={isBusy}
        background={props.isHighlighted ? 'primarySubtle' : undefined}
        style={[styles.row, isDisabled && styles.disabled, props.style]}
      >
        <RowContent {...props} />
        {button && <View style={styles.buttonSpacer} />}
        {trailing}
      </Touchable>
      {button && (
        <View
          accessibilityElementsHidden
          importantForAccessibility="no-hide-descendants"
          style={[styles.button, { right: buttonOffset }]}
        >
          <IconButton
            label={button.label}
            icon={button.icon ?? EllipsisVertical}
            iconSize={20}
            variant="quiet"
            onPress={button.onPress}
          />
        </View>
      )}
    </View>
  )
}

type RowProps = CommonRowProps & {
  /** Without it, the row only displays its content. */
  onPress?(): void
  /** Marks a row that opens a screen or a sheet. */
  hasChevron?: boolean
  trailing?: ReactNode
}

export function Row({ onPress, hasChevron, trailing, ...props }: RowProps): ReactElement {
  if (!onPress) {
    return (
      <View
        accessible
        role="group"
        aria-label={getRowLabel(props)}
        style={[styles.row, props.style]}
      >
        <RowContent {...props} />
        {trailing}
      </View>
    )
  }
  return (
    <PressableRow
      {...props}
      controlRole={{ role: 'button' }}
      onPress={onPress}
      trailing={
        hasChevron ? <Icon icon={ChevronRight} color="textSecondary" size={18} /> : trailing
      }
    />
  )
}

type SwitchRowProps = CommonRowProps & { isOn: boolean; onChange(isOn: boolean): void }

export function SwitchRow({ isOn, onChange, ...props }: SwitchRowProps): ReactElement {
  return (
    <PressableRow
      {...props}
      controlRole={{ role: 'switch', isChecked: isOn }}
      onPress={() => onChange(!isOn)}
      trailing={<Switch isOn={isOn} />}
    />
  )
}

type RadioRowProps = CommonRowProps & { isSelected: boolean; onSelect(): void }

export function RadioRow({ isSelected, onSelect, ...props }: RadioRowProps): ReactElement {
  return (
    <PressableRow
      {...props}
      controlRole={{ role: 'radio', isChecked: isSelected }}
      onPress={onSelect}
      leading={<Radio isSelected={isSelected} />}
    />
  )
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.md,
    minHeight: 54,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  disabled: { opacity: DISABLED_OPACITY },
  buttonSpacer: { width: MIN_TARGET_SIZE - 2 * SPACING.md },
  button: { bottom: 0, justifyContent: 'center', position: 'absolute', top: 0 },
})
