import type { ReactElement, ReactNode } from 'react'
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native'

import { getPressedColor, MIN_TARGET_SIZE, useTheme, type ColorName } from '@/theme'

export interface Action {
  label: string
  onPress(): void
}

/** Each role with the state that a screen reader must report for it. */
export type ControlRole =
  | { role: 'button' | 'link'; isChecked?: never; isSelected?: never }
  | { role: 'switch' | 'radio' | 'checkbox'; isChecked: boolean; isSelected?: never }
  | { role: 'tab'; isSelected: boolean; isChecked?: never }

type TouchableProps = ControlRole & {
  label: string
  hint?: string
  onPress(): void
  onLongPress?(): void
  /** Listed in the screen reader's actions menu. Include every action of a gesture. */
  actions?: readonly Action[]
  isDisabled?: boolean
  isBusy?: boolean
  /** Transparent if omitted. */
  background?: ColorName
  /** The colour of the content, which tints the background during a press. */
  foreground?: ColorName
  style?: StyleProp<ViewStyle>
  children: ReactNode
}

const TRANSPARENT_PRESSED_ALPHA = '1F'

/** The base of every control: one focus stop, at least 48 dp, with a pressed colour. */
export function Touchable({
  label,
  role,
  hint,
  onPress,
  onLongPress,
  actions,
  isChecked,
  isSelected,
  isDisabled,
  isBusy,
  background,
  foreground = 'text',
  style,
  children,
}: TouchableProps): ReactElement {
  const { colors } = useTheme()

  function getBackgroundColor(isPressed: boolean): string | undefined {
    if (!isPressed) return background && colors[background]
    return background
      ? getPressedColor(colors[background], colors[foreground])
      : colors[foreground] + TRANSPARENT_PRESSED_ALPHA
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      aria-selected={isSelected}
      aria-busy={isBusy}
      accessibilityHint={hint}
      // iOS speaks an action's name, so the name is the localised label.
      accessibilityActions={actions?.map((action) => ({ name: action.label, label: action.label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        actions?.find((action) => action.label === nativeEvent.actionName)?.onPress()
      }
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={({ pressed }) => [
        styles.target,
        { backgroundColor: getBackgroundColor(pressed) },
        style,
      ]}
    >
      {children}
    </Pressable>
  )
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, minWidth: MIN_TARGET_SIZE },
})
