import type { LucideIcon } from 'lucide-react-native'
import ChartBar from 'lucide-react-native/icons/chart-bar'
import FileText from 'lucide-react-native/icons/file-text'
import Forward from 'lucide-react-native/icons/forward'
import Image from 'lucide-react-native/icons/image'
import ListChecks from 'lucide-react-native/icons/list-checks'
import Mic from 'lucide-react-native/icons/mic'
import Music from 'lucide-react-native/icons/music'
import Paperclip from 'lucide-react-native/icons/paperclip'
import Video from 'lucide-react-native/icons/video'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { Post } from '@/api/generated'
import { AppText, Icon } from '@/components'
import { createThemedStyles, RADIUS, SPACING } from '@/theme'

const MEDIA_ICONS: Record<NonNullable<Post['media']>, LucideIcon> = {
  photo: Image,
  video: Video,
  voice: Mic,
  audio: Music,
  file: FileText,
  poll: ChartBar,
  checklist: ListChecks,
  other: Paperclip,
}

type TagProps = { icon: LucideIcon; label: string }

function Tag({ icon, label }: TagProps): ReactElement {
  const styles = useStyles()
  return (
    <View style={styles.tag}>
      <Icon icon={icon} color="primaryText" size={16} />
      <AppText variant="label" color="primaryText" style={styles.label}>
        {label}
      </AppText>
    </View>
  )
}

type PostAttachmentsProps = { post: Post }

/** Shows what the post holds besides its text. */
export function PostAttachments({ post }: PostAttachmentsProps): ReactElement | null {
  const { t } = useTranslation()
  const styles = useStyles()
  const { forwardedFrom, media, fileName } = post
  if (!forwardedFrom && !media) return null

  return (
    <View style={styles.tags}>
      {forwardedFrom && (
        <Tag icon={Forward} label={t('player.forwardedFrom', { name: forwardedFrom })} />
      )}
      {media && <Tag icon={MEDIA_ICONS[media]} label={fileName ?? t(`player.media.${media}`)} />}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    paddingBottom: SPACING.md,
    paddingHorizontal: SPACING.xl,
  },
  tag: {
    alignItems: 'center',
    backgroundColor: colors.surface,
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
  },
  label: { flexShrink: 1 },
}))
