import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { SPACING, useIsLargeText, type ColorName, type FontWeight } from '@/theme'

import { AppText } from './AppText'
import { Icon } from './Icon'

export type RowContentProps = {
  title: string
  /** Truncates the title; large text doubles the number. */
  titleLineCount?: number
  titleWeight?: FontWeight
  /** With an element, also pass `spokenLabel` to the row. */
  subtitle?: ReactNode
  icon?: LucideIcon
  /** Stands in the icon's position: an avatar, a drag handle. */
  leading?: ReactNode
  value?: string
  valueIcon?: LucideIcon
  valueColor?: ColorName
  isDanger?: boolean
  /** Stands below the title and the subtitle. */
  children?: ReactNode
}

export function RowContent({
  title,
  titleLineCount,
  titleWeight = 'medium',
  subtitle,
  icon,
  leading,
  value,
  valueIcon,
  valueColor = 'textSecondary',
  isDanger,
  children,
}: RowContentProps): ReactElement {
  const isLargeText = useIsLargeText()

  return (
    <>
      {leading}
      {icon && !isLargeText && <Icon icon={icon} color={isDanger ? 'danger' : 'primaryText'} />}
      <View style={styles.texts}>
        <View style={isLargeText ? undefined : styles.titleLine}>
          <AppText
            weight={titleWeight}
            color={isDanger ? 'danger' : 'text'}
            numberOfLines={titleLineCount && titleLineCount * (isLargeText ? 2 : 1)}
            style={styles.shrinkable}
          >
            {title}
          </AppText>
          {value && (
            <View style={styles.value}>
              {valueIcon && <Icon icon={valueIcon} color={valueColor} size={16} />}
              <AppText
                variant="label"
                weight="regular"
                color={valueColor}
                style={styles.shrinkable}
              >
                {value}
              </AppText>
            </View>
          )}
        </View>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
  // A value that does not fit beside the title wraps below it.
  titleLine: {
    alignItems: 'center',
    columnGap: SPACING.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  value: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xs, maxWidth: '100%' },
  shrinkable: { flexShrink: 1 },
})
