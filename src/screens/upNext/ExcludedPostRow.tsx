import Play from 'lucide-react-native/icons/play'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { AppText, CardItem, Icon, Row } from '@/components'
import type { CachedMessage } from '@/features/posts/types'
import { getPostPreview } from '@/features/speech/script/postPreview'
import { useFormatter } from '@/i18n/useFormatter'
import { useAccountServices } from '@/services/ServicesContext'

type ExcludedPostRowProps = { post: CachedMessage; isFirst: boolean; isLast: boolean }

export const ExcludedPostRow = memo(function ExcludedPostRow({
  post,
  isFirst,
  isLast,
}: ExcludedPostRowProps): ReactElement {
  const { t, i18n } = useTranslation()
  const { formatDayAndTime } = useFormatter()
  const { player, posts, sources } = useAccountServices()
  const exclusionReason = post.exclusionReason ?? 'noSpeech'
  const original = post.originalKey === null ? undefined : posts.get(post.originalKey)
  const originalTitle = original && sources.get(original.chatId)?.title

  const reason = originalTitle
    ? t('upNext.excluded.duplicateOf', { name: originalTitle })
    : t(`upNext.excluded.reasons.${exclusionReason}`)
  const preview = getPostPreview(post, i18n.language) || t('upNext.excluded.noText')
  const chatTitle = sources.get(post.chatId)?.title ?? post.sender
  const origin = `${chatTitle} · ${formatDayAndTime(Date.parse(post.sentAt))}`
  const isPlayable = exclusionReason !== 'noSpeech'

  return (
    <CardItem isFirst={isFirst} isLast={isLast}>
      <Row
        title={preview}
        titleLineCount={2}
        titleWeight="regular"
        subtitle={origin}
        spokenLabel={[preview, reason, origin].join(', ')}
        hint={t('upNext.excluded.play')}
        trailing={isPlayable && <Icon icon={Play} color="primaryText" size={18} isFilled />}
        onPress={isPlayable ? () => player.playPost(post) : undefined}
      >
        <AppText variant="caption" weight="medium" color="primaryText">
          {reason}
        </AppText>
      </Row>
    </CardItem>
  )
})
