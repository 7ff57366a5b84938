import type { LucideIcon } from 'lucide-react-native'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Info from 'lucide-react-native/icons/info'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import X from 'lucide-react-native/icons/x'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'

import { RADIUS, SPACING, useIsLargeText, useTheme, type ColorName } from '@/theme'

import { AppText } from './AppText'
import { Icon } from './Icon'
import { IconButton } from './IconButton'
import { Touchable, type Action } from './Touchable'
import { useAnnouncement } from './useAnnounce'

const TONES = {
  info: { background: 'primarySubtle', color: 'primaryText', icon: Info },
  warning: { background: 'warningSurface', color: 'warning', icon: TriangleAlert },
  danger: { background: 'dangerSurface', color: 'danger', icon: CircleAlert },
} satisfies Record<string, { background: ColorName; color: ColorName; icon: LucideIcon }>

type BannerProps = {
  tone: keyof typeof TONES
  message: string
  /**
   * Announced when it appears or changes; defaults to `message`. Pass a constant if the message
   * holds a countdown or a count, or null for silence.
   */
  announcement?: string | null
  icon?: LucideIcon
  action?: Action
  onDismiss?(): void
  style?: StyleProp<ViewStyle>
}

export function Banner({
  tone,
  message,
  announcement = message,
  icon = TONES[tone].icon,
  action,
  onDismiss,
  style,
}: BannerProps): ReactElement {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const isLargeText = useIsLargeText()
  const { background, color } = TONES[tone]
  useAnnouncement(announcement)

  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      {!isLargeText && (
        <View style={styles.icon}>
          <Icon icon={icon} color={color} size={18} />
        </View>
      )}
      <View style={styles.body}>
        <AppText variant="label" color={color} style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable role="button" {...action} foreground={color} style={styles.action}>
            <AppText variant="label" weight="bold" color={color} style={styles.actionLabel}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <IconButton
          label={t('common.dismiss')}
          icon={X}
          iconSize={18}
          color={color}
          onPress={onDismiss}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  banner: { borderRadius: RADIUS.control, flexDirection: 'row' },
  icon: { paddingLeft: 14, paddingTop: 15 },
  body: { alignItems: 'flex-start', flex: 1 },
  message: { paddingHorizontal: SPACING.md, paddingVertical: 14 },
  action: {
    borderRadius: RADIUS.control,
    justifyContent: 'center',
    marginTop: -SPACING.lg,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
})
