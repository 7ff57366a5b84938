import { useState, type ReactElement, type ReactNode, type Ref } from 'react'
import { View, type TextInput, type TextInputProps } from 'react-native'

import { createThemedStyles, RADIUS, SPACING, useIsLargeText } from '@/theme'

import { AppText } from './AppText'
import { BareInput } from './BareInput'
import { FieldMessage, type FieldMessageProps } from './FieldMessage'

type TextFieldProps = Omit<TextInputProps, 'style'> &
  FieldMessageProps & {
    label: string
    /** Stands before the box: a country button. */
    leading?: ReactNode
    /** Stands inside the box: a show-password button. */
    trailing?: ReactNode
    ref?: Ref<TextInput>
  }

export function TextField({
  label,
  error,
  hint,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles()
  const isLargeText = useIsLargeText()
  const [isFocused, setIsFocused] = useState(false)

  return (
    <View style={styles.field}>
      <AppText
        aria-hidden
        variant="label"
        weight="semiBold"
        color="textSecondary"
        style={styles.label}
      >
        {label}
      </AppText>
      <View style={[styles.line, !isLargeText && styles.horizontal]}>
        {leading}
        <View
          style={[
            styles.box,
            !isLargeText && styles.fill,
            isFocused && styles.focusedBox,
            error ? styles.invalidBox : undefined,
          ]}
        >
          <BareInput
            {...inputProps}
            aria-label={label}
            accessibilityHint={error || hint}
            onFocus={(event) => {
              setIsFocused(true)
              onFocus?.(event)
            }}
            onBlur={(event) => {
              setIsFocused(false)
              onBlur?.(event)
            }}
            style={[styles.input, inputProps.multiline && styles.multilineInput]}
          />
          {trailing}
        </View>
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: SPACING.sm },
  label: { paddingHorizontal: SPACING.xs },
  line: { gap: SPACING.sm },
  horizontal: { flexDirection: 'row' },
  fill: { flex: 1 },
  box: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.controlBorder,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    flexDirection: 'row',
    padding: 1,
  },
  focusedBox: { borderColor: colors.primary, borderWidth: 2, padding: 0 },
  invalidBox: { borderColor: colors.danger },
  input: { minHeight: 50, paddingHorizontal: 14, paddingVertical: SPACING.md },
  multilineInput: { maxHeight: 220, minHeight: 140, textAlignVertical: 'top' },
}))
