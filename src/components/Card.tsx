import { Children, isValidElement, type ReactElement, type ReactNode } from 'react'
import { View, type StyleProp, type ViewStyle } from 'react-native'

import { createThemedStyles, RADIUS, SPACING } from '@/theme'

type CardItemProps = {
  isFirst: boolean
  isLast: boolean
  style?: StyleProp<ViewStyle>
  children: ReactNode
}

/** One slice of a card, for rows that a virtualised list renders separately. */
export function CardItem({ isFirst, isLast, style, children }: CardItemProps): ReactElement {
  const styles = useStyles()
  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last, style]}>
      {children}
    </View>
  )
}

type CardProps = {
  /** Makes the card a group of radio rows with this label. */
  radioGroupLabel?: string
  /** Pads the children as one block instead of dividing them into rows. */
  isPadded?: boolean
  style?: StyleProp<ViewStyle>
  children: ReactNode
}

/** Draws a divider between its direct children. */
export function Card({ radioGroupLabel, isPadded, style, children }: CardProps): ReactElement {
  const styles = useStyles()
  if (isPadded) {
    return (
      <CardItem isFirst isLast style={[styles.padded, style]}>
        {children}
      </CardItem>
    )
  }

  const rows = Children.toArray(children).filter(isValidElement)
  return (
    <View
      role={radioGroupLabel ? 'radiogroup' : undefined}
      aria-label={radioGroupLabel}
      style={style}
    >
      {rows.map((row, index) => (
        <CardItem key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </CardItem>
      ))}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  item: {
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    overflow: 'hidden',
  },
  first: {
    borderTopLeftRadius: RADIUS.control,
    borderTopRightRadius: RADIUS.control,
    borderTopWidth: 1,
  },
  last: { borderBottomLeftRadius: RADIUS.control, borderBottomRightRadius: RADIUS.control },
  padded: { gap: SPACING.md, padding: SPACING.lg },
}))
