import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { AppText, BareInput, FieldMessage } from '@/components'
import { createThemedStyles, RADIUS, SPACING } from '@/theme'

type CodeInputProps = {
  label: string
  value: string
  length: number
  error: string | null
  onChangeText(text: string): void
  onSubmitEditing(): void
}

/** Draws a box for each digit under one real input, so that autofill and paste work. */
export function CodeInput({ label, length, error, ...inputProps }: CodeInputProps): ReactElement {
  const { value } = inputProps
  const styles = useStyles()
  const [isFocused, setIsFocused] = useState(false)
  const activeIndex = isFocused ? Math.min(value.length, length - 1) : null

  return (
    <View style={styles.field}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                index === activeIndex && styles.activeBox,
                error !== null && styles.invalidBox,
              ]}
            >
              <AppText variant="title" weight="semiBold" isTabular maxFontSizeMultiplier={1.3}>
                {value[index]}
              </AppText>
            </View>
          ))}
        </View>
        <BareInput
          {...inputProps}
          aria-label={label}
          accessibilityHint={error ?? undefined}
          autoFocus
          caretHidden
          autoComplete="one-time-code"
          inputMode="numeric"
          selectionColor="transparent"
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldMessage error={error} />
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: SPACING.sm },
  boxes: { flexDirection: 'row', gap: SPACING.sm },
  box: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderColor: colors.controlBorder,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    flex: 1,
    height: 64,
    justifyContent: 'center',
  },
  activeBox: { borderColor: colors.primary, borderWidth: 2 },
  invalidBox: { borderColor: colors.danger },
  // Some Android keyboards draw transparent text; iOS ignores touches below 1% opacity.
  input: { color: 'transparent', opacity: 0.02 },
}))
