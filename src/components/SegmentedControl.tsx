import type { ReactElement } from 'react'
import { View } from 'react-native'

import { createThemedStyles, RADIUS, SPACING, useIsLargeText } from '@/theme'

import { AppText } from './AppText'
import { Touchable } from './Touchable'

type SegmentedControlProps<Value> = {
  /** Names the group for screen readers. */
  label: string
  options: readonly { value: Value; label: string }[]
  value: Value
  onChange(value: Value): void
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles()
  const isLargeText = useIsLargeText()

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            isChecked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, !isLargeText && styles.equalWidth]}
          >
            <View style={[styles.face, isSelected && styles.selectedFace]}>
              <AppText
                variant="label"
                weight={isSelected ? 'semiBold' : 'medium'}
                color={isSelected ? 'text' : 'textSecondary'}
                isCentered
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        )
      })}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    backgroundColor: colors.surfaceMuted,
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  segment: { borderRadius: RADIUS.control, flexGrow: 1, maxWidth: '100%', padding: SPACING.xs },
  equalWidth: { flexBasis: 0 },
  face: {
    borderColor: 'transparent',
    borderRadius: RADIUS.control - 3,
    borderWidth: 1,
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACING.xs,
  },
  selectedFace: {
    backgroundColor: colors.surfaceRaised,
    borderColor: colors.border,
    boxShadow: '0 1px 2px rgba(13, 16, 26, 0.2)',
  },
}))
