import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native'

import { Chip, IconButton, type Action } from '@/components'
import { RADIUS } from '@/theme'

type CollapsibleChipProps = Action & {
  /** Shows the icon alone, where the label would not fit. */
  isCollapsed: boolean
  icon: LucideIcon
  spokenLabel?: string
  style?: StyleProp<ViewStyle>
}

export function CollapsibleChip({ isCollapsed, ...chipProps }: CollapsibleChipProps): ReactElement {
  if (!isCollapsed) return <Chip {...chipProps} />
  const { label, spokenLabel = label, icon, onPress } = chipProps
  return (
    <IconButton
      label={spokenLabel}
      icon={icon}
      variant="tonal"
      onPress={onPress}
      style={styles.button}
    />
  )
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.control },
})
