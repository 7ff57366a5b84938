import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { MIN_TARGET_SIZE, SPACING, useIsLargeText } from '@/theme'

import { AppText } from './AppText'
import { IconButton } from './IconButton'

/** Titles are large already; past this scale a long word would no longer fit a narrow phone. */
const MAX_TITLE_FONT_SCALE = 1.4

type LargeTitleProps = { title: string; action?: ReactNode }

export function LargeTitle({ title, action }: LargeTitleProps): ReactElement {
  return (
    <View style={[styles.bar, styles.largeTitleBar]}>
      <AppText
        role="heading"
        variant="title"
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        style={styles.largeTitle}
      >
        {title}
      </AppText>
      {action}
    </View>
  )
}

type TopBarProps = { title?: string; subtitle?: string; action?: ReactNode; onBack(): void }

export function TopBar({ title, subtitle, action, onBack }: TopBarProps): ReactElement {
  const { t } = useTranslation()
  const isLargeText = useIsLargeText()
  const hasTitleBelow = isLargeText && Boolean(action)
  const heading = title && (
    <AppText
      role="heading"
      variant="heading"
      isCentered={!hasTitleBelow}
      maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
      style={hasTitleBelow ? styles.textBelow : styles.title}
    >
      {title}
    </AppText>
  )

  return (
    <View>
      <View style={styles.bar}>
        <View style={styles.side}>
          <IconButton label={t('common.back')} icon={ChevronLeft} iconSize={26} onPress={onBack} />
        </View>
        {!hasTitleBelow && heading}
        <View style={[styles.side, styles.actionSide]}>{action}</View>
      </View>
      {hasTitleBelow && heading}
      {subtitle && (
        <AppText
          variant="caption"
          color="textSecondary"
          isCentered={!hasTitleBelow}
          style={[styles.textBelow, !isLargeText && styles.subtitle]}
        >
          {subtitle}
        </AppText>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { alignItems: 'center', flexDirection: 'row', minHeight: 56, paddingHorizontal: SPACING.sm },
  largeTitleBar: { paddingLeft: SPACING.lg + SPACING.xs, paddingVertical: SPACING.xs },
  largeTitle: { flex: 1 },
  title: { flexShrink: 1 },

  side: { flexGrow: 1, minWidth: MIN_TARGET_SIZE },
  actionSide: { alignItems: 'flex-end' },
  subtitle: { marginTop: -SPACING.md, paddingBottom: SPACING.sm, pointerEvents: 'none' },
  textBelow: { paddingBottom: SPACING.xs, paddingHorizontal: SPACING.lg },
})
