import GripVertical from 'lucide-react-native/icons/grip-vertical'
import { memo, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Sortable from 'react-native-sortables'

import { AppText, CardItem, Icon, SwitchRow } from '@/components'
import type { Source } from '@/features/sources/types'
import { MIN_TARGET_SIZE, SPACING, useIsLargeText } from '@/theme'

import { SourceAvatar } from '../shared/SourceAvatar'
import { listMoveItems, type RowActions } from './rowActions'

const SEPARATOR = ' · '
const HANDLE_INDENT = 36

export type SourceRowProps = {
  source: Source
  /** The index in the play order, or null if the source is not selected. */
  playIndex: number | null
  playsLast: boolean
  isFirstRow: boolean
  isLastRow: boolean
  /** Only for a row inside `Sortable.Grid`. Other rows state their position in words. */
  isDraggable?: boolean
  actions: RowActions
}

export const SourceRow = memo(function SourceRow(props: SourceRowProps): ReactElement {
  const { source, playIndex, playsLast, isFirstRow, isLastRow, isDraggable, actions } = props
  const { chatId, title } = source
  const { t } = useTranslation()
  const isLargeText = useIsLargeText()
  const isOn = playIndex !== null

  const unavailability = t(source.isMigrated ? 'sources.migrated' : 'sources.unavailable')
  const kind = source.isAvailable ? t(`sources.kind.${source.kind}`) : unavailability
  const hasUnread = source.isAvailable && source.unread > 0
  const unread = hasUnread ? t('sources.unread', { count: source.unread }) : null
  const position = isOn ? t('sources.position', { position: playIndex + 1 }) : null
  const spokenPosition = isOn ? t('sources.spokenPosition', { position: playIndex + 1 }) : null

  const button = {
    label: t('common.moreOptions', { name: title }),
    onPress: () => actions.openSheet(chatId, 'menu'),
  }
  const moveItems = isOn
    ? listMoveItems(t, { index: playIndex, isLast: playsLast }, (index) =>
        actions.move(chatId, index)
      )
    : []

  return (
    <CardItem isFirst={isFirstRow} isLast={isLastRow}>
      <SwitchRow
        title={title}
        titleLineCount={isLargeText ? 2 : 1}
        spokenLabel={[title, kind, unread, spokenPosition].filter(Boolean).join(', ')}
        subtitle={
          <>
            <AppText variant="caption" color={source.isAvailable ? 'textSecondary' : 'warning'}>
              {position && source.isAvailable && !isDraggable ? position : kind}
            </AppText>
            {unread && SEPARATOR}
            <AppText variant="caption" weight="semiBold" color="primaryText">
              {unread}
            </AppText>
          </>
        }
        leading={!isLargeText && <SourceAvatar chatId={chatId} title={title} size={40} />}
        button={isOn ? button : undefined}
        actions={isOn ? [...moveItems, button] : undefined}
        isOn={isOn}
        onChange={() => actions.toggle(chatId)}
        style={isDraggable && styles.indented}
      />
      {isDraggable && isOn && (
        <View aria-hidden testID={`dragHandle:${title}`} style={styles.handleFrame}>
          <Sortable.Handle style={styles.handle}>
            <Icon icon={GripVertical} color="textSecondary" size={18} />
          </Sortable.Handle>
        </View>
      )}
    </CardItem>
  )
})

const styles = StyleSheet.create({
  indented: { paddingLeft: HANDLE_INDENT },
  handleFrame: { bottom: 0, left: 0, position: 'absolute', top: 0, width: MIN_TARGET_SIZE },
  handle: { height: '100%', justifyContent: 'center', paddingLeft: SPACING.sm },
})
