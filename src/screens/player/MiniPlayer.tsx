import { useNavigation } from '@react-navigation/native'
import SkipForward from 'lucide-react-native/icons/skip-forward'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { Post } from '@/api/generated'
import { AppText, IconButton, ProgressBar, Touchable } from '@/components'
import { getChatTitle } from '@/features/playback/chatTitle'
import { getPostProgress } from '@/features/playback/track'
import { getPostPreview } from '@/features/speech/script/postPreview'
import { SourceAvatar } from '@/screens/shared/SourceAvatar'
import { useAccountServices } from '@/services/ServicesContext'
import { createThemedStyles, FLOATING_SHADOW, RADIUS, SPACING } from '@/theme'

import { MAX_CONTROL_FONT_SCALE } from './layout'
import { PlayGlyph } from './PlayGlyph'
import { usePlayerState } from './usePlayerState'
import { usePlayControl, useTransportAction } from './useTransport'

function MiniPlayButton(): ReactElement {
  const styles = useStyles()
  const control = usePlayControl()
  return (
    <Touchable
      role="button"
      label={control.label}
      actions={control.actions}
      onPress={control.onPress}
      style={styles.playButton}
    >
      <PlayGlyph control={control} color="text" size={24} />
    </Touchable>
  )
}

function PostProgress(): ReactElement {
  const styles = useStyles()
  const progress = usePlayerState(getPostProgress)
  return (
    <ProgressBar
      label={null}
      progress={progress}
      height={2}
      trackColor="transparent"
      style={styles.progress}
    />
  )
}

function MiniPlayerCard({ post }: { post: Post }): ReactElement {
  const { t, i18n } = useTranslation()
  const styles = useStyles()
  const navigation = useNavigation()
  const title = getChatTitle(useAccountServices().sources, post)
  const getAction = useTransportAction()
  const lineProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE }

  return (
    <View style={styles.card}>
      <View style={styles.content}>
        <Touchable
          role="button"
          label={t('player.open', { chat: title })}
          onPress={() => navigation.navigate('Tabs', { screen: 'Player' }, { pop: true })}
          style={styles.summary}
        >
          <SourceAvatar chatId={post.chatId} title={title} size={36} />
          <View style={styles.lines}>
            <AppText {...lineProps} variant="label">
              {title}
            </AppText>
            <AppText {...lineProps} variant="caption" color="textSecondary">
              {getPostPreview(post, i18n.language)}
            </AppText>
          </View>
        </Touchable>
        <MiniPlayButton />
        <IconButton {...getAction('next')} icon={SkipForward} isIconFilled />
        <PostProgress />
      </View>
    </View>
  )
}

export const MiniPlayer = memo(function MiniPlayer(): ReactElement | null {
  const post = usePlayerState((state) => state.post)
  return post && <MiniPlayerCard post={post} />
})

const useStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    boxShadow: FLOATING_SHADOW,
    marginBottom: SPACING.sm,
    marginHorizontal: SPACING.sm,
  },
  content: {
    alignItems: 'center',
    borderRadius: RADIUS.control - 1,
    flexDirection: 'row',
    overflow: 'hidden',
    paddingRight: SPACING.xs,
  },
  summary: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: 10,
    paddingLeft: 10,
    paddingVertical: 9,
  },
  lines: { flex: 1 },
  playButton: { alignItems: 'center', borderRadius: RADIUS.round, justifyContent: 'center' },
  progress: { bottom: 0, left: 0, position: 'absolute', right: 0 },
}))
