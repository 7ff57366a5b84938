import type { FlashListRef } from '@shopify/flash-list'
import { startTransition, useCallback, useEffect, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { AnimatedRef } from 'react-native-reanimated'
import Sortable from 'react-native-sortables'

import { SectionHeader } from '@/components'
import { reorderGroup } from '@/features/sources/selectionDraft'
import { useServices } from '@/services/ServicesContext'
import { MIN_TARGET_SIZE } from '@/theme'

import { ROWS_PER_COMMIT } from '../shared/useIncrementalRows'
import { getItemKey, type ListItem, type RowItem } from './listItems'
import { SourceRow } from './SourceRow'
import type { SelectionEditor } from './useSelectionEditor'

/** Returns `rows`; once that is empty, the previous rows, fewer in each commit. */
function useIncrementalUnmount(rows: RowItem[]): RowItem[] {
  const [mountedRows, setMountedRows] = useState(rows)
  if (rows.length > 0 && rows !== mountedRows) setMountedRows(rows)

  useEffect(() => {
    if (rows.length > 0 || mountedRows.length === 0) return
    startTransition(() => setMountedRows(mountedRows.slice(0, -ROWS_PER_COMMIT)))
  }, [mountedRows, rows])

  return mountedRows
}

type PlayOrderProps = {
  /** Empty during a search, which hides the section. */
  rows: RowItem[]
  selectedCount: number
  editor: SelectionEditor
  listRef: AnimatedRef<FlashListRef<ListItem>>
}

/** The selected sources, which a drag reorders. */
export function PlayOrder(props: PlayOrderProps): ReactElement | null {
  const { rows, selectedCount, editor, listRef } = props
  const { t } = useTranslation()
  const { haptics } = useServices().platform
  // Unmounting all the gesture handlers and animations at once would block the first keystroke.
  const mountedRows = useIncrementalUnmount(rows)

  const renderRow = useCallback(
    ({ item }: { item: RowItem }) => <SourceRow {...item} isDraggable actions={editor} />,
    [editor]
  )

  function applyDrag({ data }: { data: RowItem[] }): void {
    const chatIds = data.map(({ source }) => source.chatId)
    editor.updateDraft((current) => reorderGroup(current, chatIds))
  }

  if (mountedRows.length === 0) return null
  return (
    <View style={rows.length === 0 && styles.hidden}>
      <SectionHeader title={t('sources.playOrder', { total: selectedCount })} />
      <Sortable.Grid
        data={mountedRows}
        renderItem={renderRow}
        keyExtractor={getItemKey}
        customHandle
        dragActivationDelay={0}
        dragActivationFailOffset={MIN_TARGET_SIZE}
        overDrag="vertical"
        activeItemScale={1.02}
        inactiveItemOpacity={1}
        itemEntering={null}
        itemExiting={null}
        scrollableRef={listRef}
        onDragStart={() => haptics.trigger('reorder')}
        onOrderChange={() => haptics.trigger('reorder')}
        onDragEnd={applyDrag}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
})
