import type { LucideIcon } from 'lucide-react-native'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import { RADIUS, SPACING, useIsLargeText, useTheme } from '@/theme'

import { AppText } from './AppText'
import { Button } from './Button'
import { Icon } from './Icon'
import type { Action } from './Touchable'

type EmptyStateProps = {
  icon: LucideIcon
  title: string
  message?: string
  action?: Action & { variant?: 'primary' | 'tonal' }
  isDanger?: boolean
}

/** Grows to fill its parent. Put it in a scroll view or a list, since large text can overflow. */
export function EmptyState({
  icon,
  title,
  message,
  action,
  isDanger,
}: EmptyStateProps): ReactElement {
  const { colors } = useTheme()
  const isLargeText = useIsLargeText()
  const size = isLargeText ? 64 : 104
  const backgroundColor = isDanger ? colors.dangerSurface : colors.primarySubtle

  return (
    <View style={styles.state}>
      <View style={[styles.circle, { backgroundColor, height: size, width: size }]}>
        <Icon icon={icon} color={isDanger ? 'danger' : 'primaryText'} size={size * 0.42} />
      </View>
      <AppText
        role="heading"
        variant="post"
        isCentered
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </AppText>
      {message && (
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      )}
      {action && <Button variant="tonal" {...action} style={styles.action} />}
    </View>
  )
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    flexGrow: 1,
    gap: SPACING.sm,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
  },
  circle: {
    alignItems: 'center',
    borderRadius: RADIUS.round,
    justifyContent: 'center',
    marginBottom: SPACING.lg,
  },
  title: { lineHeight: 30 },
  action: { marginTop: SPACING.lg },
})
