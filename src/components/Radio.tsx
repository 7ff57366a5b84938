import type { ReactElement } from 'react'
import { View } from 'react-native'

import { createThemedStyles, RADIUS } from '@/theme'

type RadioProps = { isSelected: boolean }

/** Only draws the state; `RadioRow` is the control. */
export function Radio({ isSelected }: RadioProps): ReactElement {
  const styles = useStyles()
  return (
    <View style={[styles.ring, isSelected && styles.selectedRing]}>
      {isSelected && <View style={styles.dot} />}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  ring: {
    alignItems: 'center',
    borderColor: colors.controlBorder,
    borderRadius: RADIUS.round,
    borderWidth: 2,
    height: 22,
    justifyContent: 'center',
    width: 22,
  },
  selectedRing: { borderColor: colors.primary },
  dot: { backgroundColor: colors.primary, borderRadius: RADIUS.round, height: 12, width: 12 },
}))
