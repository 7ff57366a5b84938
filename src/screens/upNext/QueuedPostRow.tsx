import AudioLines from 'lucide-react-native/icons/audio-lines'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import type { Post } from '@/api/generated'
import { CardItem, Icon, Row } from '@/components'
import { isSamePost } from '@/features/playback/position'
import { getPostPreview } from '@/features/speech/script/postPreview'
import { useFormatter } from '@/i18n/useFormatter'
import { useAccountServices } from '@/services/ServicesContext'

import { usePlayerState } from '../player/usePlayerState'
import { useQueueActions } from './useQueueActions'

type QueuedPostRowProps = {
  post: Post
  isFirst: boolean
  isLast: boolean
  onOpenMenu(post: Post): void
}

export const QueuedPostRow = memo(function QueuedPostRow({
  post,
  isFirst,
  isLast,
  onOpenMenu,
}: QueuedPostRowProps): ReactElement {
  const { t, i18n } = useTranslation()
  const { formatDayAndTime, formatTimer, formatSpokenTimer } = useFormatter()
  const { player, estimatePlayTimeSec } = useAccountServices()
  const { listPostActions } = useQueueActions()
  const isLoaded = usePlayerState((state) => isSamePost(state.post, post))
  const preview = getPostPreview(post, i18n.language)
  const sentAt = formatDayAndTime(Date.parse(post.sentAt))
  const durationSec = estimatePlayTimeSec([post])

  return (
    <CardItem isFirst={isFirst} isLast={isLast}>
      <Row
        title={preview}
        titleLineCount={1}
        titleWeight="regular"
        subtitle={`${sentAt} · ${formatTimer(durationSec)}`}
        spokenLabel={[
          isLoaded && t('upNext.current'),
          preview,
          sentAt,
          formatSpokenTimer(durationSec),
        ]
          .filter(Boolean)
          .join(', ')}
        hint={t('upNext.playFromHere')}
        leading={isLoaded && <Icon icon={AudioLines} color="primaryText" size={18} />}
        isHighlighted={isLoaded}
        onPress={() => player.playPost(post)}
        button={{
          label: t('common.moreOptions', { name: preview }),
          onPress: () => onOpenMenu(post),
        }}
        actions={listPostActions(post)}
      />
    </CardItem>
  )
})
