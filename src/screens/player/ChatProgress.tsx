import ThumbsUp from 'lucide-react-native/icons/thumbs-up'
import { useMemo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import type { Post } from '@/api/generated'
import { AppText, Icon, ProgressBar } from '@/components'
import { getPostProgress } from '@/features/playback/track'
import { isHeadline } from '@/features/playback/types'
import { useFormatter } from '@/i18n/useFormatter'
import { useAccountServices, useServices } from '@/services/ServicesContext'
import { SPACING, useTheme } from '@/theme'

import { MAX_CONTROL_FONT_SCALE } from './layout'
import { usePlayerState } from './usePlayerState'
import { useChatPosition, useQueue } from './useQueue'

const MAX_BAR_SEGMENT_COUNT = 20

function useRemainingSec(post: Post, postProgress: number): number {
  const { profiles, readingRules } = useServices()
  const { estimatePlayTimeSec } = useAccountServices()
  const { queues } = useQueue()
  const isReplay = usePlayerState((state) => state.isReplay)
  const profilesState = useStore(profiles.state)
  const rules = useStore(readingRules)
  const queueSec = useMemo(
    () => estimatePlayTimeSec([...queues.values()].flat()),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- The estimate reads the speed and the rules.
    [estimatePlayTimeSec, queues, profilesState, rules]
  )
  const postSec = estimatePlayTimeSec([post])
  return queueSec + (isReplay ? postSec : 0) - postSec * postProgress
}

function useIsReactionDue(post: Post): boolean {
  const { outbox } = useAccountServices()
  const isDue = useStore(useServices().modeSettings, () => outbox.isReactionDue(post))
  return usePlayerState((state) => !state.isReplay && !isHeadline(state)) && isDue
}

type ChatProgressProps = { post: Post }

export function ChatProgress({ post }: ChatProgressProps): ReactElement {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const { formatDuration, formatSpokenDuration } = useFormatter()
  const { postIndex, postCount } = useChatPosition()
  const postProgress = usePlayerState(getPostProgress)
  const remainingSec = Math.max(60, useRemainingSec(post, postProgress))
  const isReactionDue = useIsReactionDue(post)
  const captionProps = {
    variant: 'caption',
    color: 'textSecondary',
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE,
    style: styles.caption,
  } as const

  return (
    <View style={styles.progress}>
      <ProgressBar
        label={null}
        progress={(postIndex + postProgress) / postCount}
        segmentCount={postCount <= MAX_BAR_SEGMENT_COUNT ? postCount : 1}
        height={6}
        trackColor={colors.highlight}
      />
      <View style={styles.captions}>
        <View style={styles.reaction}>
          {isReactionDue && (
            <>
              <Icon icon={ThumbsUp} color="textSecondary" size={14} />
              <AppText {...captionProps} accessibilityLabel={t('player.reactionSpoken')}>
                {t('player.reaction')}
              </AppText>
            </>
          )}
        </View>
        <AppText
          {...captionProps}
          isTabular
          accessibilityLabel={t('player.timeLeft', {
            duration: formatSpokenDuration(remainingSec),
          })}
        >
          {t('player.timeLeft', { duration: formatDuration(remainingSec) })}
        </AppText>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  progress: { gap: SPACING.sm, paddingHorizontal: SPACING.xl, paddingTop: SPACING.md },
  captions: { flexDirection: 'row', gap: SPACING.sm },
  reaction: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: SPACING.xs },
  caption: { flexShrink: 1 },
})
