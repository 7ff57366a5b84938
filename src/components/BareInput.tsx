import type { ReactElement, Ref } from 'react'
import { TextInput, type TextInputProps } from 'react-native'

import { createThemedStyles, MIN_TARGET_SIZE, TEXT_VARIANTS, useTheme } from '@/theme'

type BareInputProps = TextInputProps & { 'aria-label': string; ref?: Ref<TextInput> }

/** A text input in the app's type and colours. Its parent draws the box and the focus state. */
export function BareInput({ style, ...inputProps }: BareInputProps): ReactElement {
  const styles = useStyles()
  const { colors, isDark } = useTheme()
  return (
    <TextInput
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      {...inputProps}
      style={[styles.input, style]}
    />
  )
}

const useStyles = createThemedStyles((colors) => ({
  input: {
    color: colors.text,
    flex: 1,
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.body.fontSize,
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}))
