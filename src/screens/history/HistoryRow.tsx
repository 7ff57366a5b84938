import Check from 'lucide-react-native/icons/check'
import ExternalLink from 'lucide-react-native/icons/external-link'
import SkipForward from 'lucide-react-native/icons/skip-forward'
import ThumbsUp from 'lucide-react-native/icons/thumbs-up'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { shallow } from 'zustand/vanilla/shallow'

import { AppText, Icon, Row } from '@/components'
import type { HistoryEntry } from '@/features/history/historyEntry'
import { useFormatter } from '@/i18n/useFormatter'
import { SourceAvatar } from '@/screens/shared/SourceAvatar'
import { SPACING, useIsLargeText } from '@/theme'

import { useEntryActions } from './useEntryActions'

const SPOKEN_PREVIEW_MAX_LENGTH = 160

type HistoryRowProps = { entry: HistoryEntry }

/** Each keystroke reads the entries from storage again, as new objects. */
function hasEqualEntry(previous: HistoryRowProps, next: HistoryRowProps): boolean {
  return shallow(previous.entry, next.entry)
}

export const HistoryRow = memo(function HistoryRow({ entry }: HistoryRowProps): ReactElement {
  const { t } = useTranslation()
  const { formatTime, formatTimer, formatSpokenTimer } = useFormatter()
  const isLargeText = useIsLargeText()
  const { isFetching, replayPost, openInTelegram } = useEntryActions(entry)

  const isHeard = entry.status === 'heard'
  const status = t(`history.status.${entry.status}`)
  const time = formatTime(entry.heardAt)
  const preview =
    entry.preview || t(entry.expiresAtMs === null ? 'history.noText' : 'history.expired')
  const spokenParts = [
    entry.chatTitle,
    status,
    time,
    [...preview].slice(0, SPOKEN_PREVIEW_MAX_LENGTH).join(''),
    isHeard && formatSpokenTimer(entry.durationSec),
    entry.reaction !== 'none' && t(`history.spokenReaction.${entry.reaction}`),
  ]

  return (
    <Row
      title={entry.chatTitle}
      titleLineCount={1}
      leading={
        !isLargeText && <SourceAvatar chatId={entry.chatId} title={entry.chatTitle} size={36} />
      }
      spokenLabel={spokenParts.filter(Boolean).join(', ')}
      hint={t('history.replayHint')}
      onPress={replayPost}
      isBusy={isFetching}
      value={isFetching ? t('common.loading') : undefined}
      button={
        openInTelegram && {
          label: t('history.openInTelegram'),
          icon: ExternalLink,
          onPress: openInTelegram,
        }
      }
      style={styles.row}
    >
      <AppText
        variant="label"
        weight="regular"
        color={entry.preview ? 'text' : 'textSecondary'}
        numberOfLines={isLargeText ? 4 : 2}
        style={styles.preview}
      >
        {preview}
      </AppText>
      <View style={styles.details}>
        <View style={styles.detail}>
          <Icon
            icon={isHeard ? Check : SkipForward}
            color={isHeard ? 'success' : 'textSecondary'}
            size={14}
          />
          <AppText variant="caption" color="textSecondary" style={styles.detailText}>
            {[status, time, isHeard && formatTimer(entry.durationSec)].filter(Boolean).join(' · ')}
          </AppText>
        </View>
        {entry.reaction !== 'none' && (
          <View style={styles.detail}>
            <Icon icon={ThumbsUp} color="textSecondary" size={13} />
            <AppText variant="caption" color="textSecondary" style={styles.detailText}>
              {t(`history.reaction.${entry.reaction}`)}
            </AppText>
          </View>
        )}
      </View>
    </Row>
  )
}, hasEqualEntry)

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  preview: { marginBottom: SPACING.xs, marginTop: 2 },
  details: { columnGap: SPACING.sm, flexDirection: 'row', flexWrap: 'wrap' },
  detail: { alignItems: 'center', flexDirection: 'row', gap: SPACING.xs, maxWidth: '100%' },
  detailText: { flexShrink: 1 },
})
