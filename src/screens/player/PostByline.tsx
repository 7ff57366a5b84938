import Check from 'lucide-react-native/icons/check'
import Newspaper from 'lucide-react-native/icons/newspaper'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'

import type { Post } from '@/api/generated'
import { AppText, Icon, Touchable } from '@/components'
import { useFormatter } from '@/i18n/useFormatter'
import { useServices } from '@/services/ServicesContext'
import { createThemedStyles, RADIUS, SPACING, useIsLargeText } from '@/theme'

import { MAX_CONTROL_FONT_SCALE } from './layout'

const HeadlinesSwitch = memo(function HeadlinesSwitch(): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const isLargeText = useIsLargeText()
  const { readingRules } = useServices()
  const isOn = useStore(readingRules, (rules) => rules.isHeadlinesOnly)
  const color = isOn ? 'onPrimary' : 'textSecondary'

  return (
    <Touchable
      role="switch"
      isChecked={isOn}
      label={t('player.headlines')}
      hint={t('player.headlinesHint')}
      onPress={() => readingRules.setState({ isHeadlinesOnly: !isOn })}
      style={styles.switch}
    >
      <View style={[styles.pill, isOn && styles.activePill]}>
        <Icon
          icon={isOn && !isLargeText ? Check : Newspaper}
          color={color}
          size={isLargeText ? 22 : 15}
        />
        {!isLargeText && (
          <AppText variant="caption" weight="medium" color={color}>
            {t('player.headlines')}
          </AppText>
        )}
      </View>
    </Touchable>
  )
})

type PostBylineProps = { post: Post }

export function PostByline({ post }: PostBylineProps): ReactElement {
  const styles = useStyles()
  const time = useFormatter().formatDayAndTime(new Date(post.sentAt))

  return (
    <View style={styles.byline}>
      <AppText
        variant="caption"
        color="textSecondary"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        style={styles.text}
      >
        <AppText variant="caption" weight="semiBold" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {post.sender}
        </AppText>
        {` · ${time}`}
      </AppText>
      <HeadlinesSwitch />
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  byline: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.lg,
  },
  text: { flex: 1 },
  switch: { borderRadius: RADIUS.control, justifyContent: 'center' },
  pill: {
    alignItems: 'center',
    borderColor: colors.highlight,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 6,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
  },
  activePill: { backgroundColor: colors.primary, borderColor: colors.primary },
}))
