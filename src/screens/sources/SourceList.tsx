import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { useCallback, useMemo, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { AnimatedRef } from 'react-native-reanimated'
import Sortable from 'react-native-sortables'

import { LIST_CONTENT_STYLE, SearchField, SectionHeader } from '@/components'
import { reorderGroup, type SelectionDraft } from '@/features/sources/selectionDraft'
import { useServices } from '@/services/ServicesContext'
import { MIN_TARGET_SIZE, SPACING } from '@/theme'
import { foldText } from '@/utils/foldText'

import { buildListItems, type ListItem, type RowItem } from './listItems'
import { ListingBanners, NoMatches } from './ListingStates'
import { SourceRow } from './SourceRow'
import type { Listing } from './useListing'
import type { SelectionEditor } from './useSelectionEditor'

type SourceListProps = {
  listing: Listing
  draft: SelectionDraft
  editor: SelectionEditor
  query: string
  onChangeQuery(query: string): void
  listRef: AnimatedRef<FlashListRef<ListItem>>
}

export function SourceList(props: SourceListProps): ReactElement {
  const { listing, draft, editor, query, onChangeQuery, listRef } = props
  const { sources } = listing
  const { t } = useTranslation()
  const { haptics } = useServices().platform
  const [isRefreshing, setIsRefreshing] = useState(false)
  const foldedQuery = foldText(query)
  const isSearching = foldedQuery !== ''
  const foldedTitles = useMemo(
    () => (isSearching ? sources.map(({ title }) => foldText(title)) : null),
    [isSearching, sources]
  )
  const { draggableRows, items } = useMemo(() => {
    const matches =
      foldedTitles && sources.filter((_, index) => foldedTitles[index]?.includes(foldedQuery))
    return buildListItems(sources, matches, draft)
  }, [draft, foldedQuery, foldedTitles, sources])
  const hasPlayOrder = draggableRows.length > 0

  const renderDraggableRow = useCallback(
    ({ item }: { item: RowItem }) => <SourceRow {...item} isDraggable actions={editor} />,
    [editor]
  )

  const renderItem = useCallback(
    ({ item }: { item: ListItem }) =>
      item === 'otherChatsHeader' ? (
        <SectionHeader title={t(hasPlayOrder ? 'sources.otherChats' : 'sources.allChats')} />
      ) : (
        <SourceRow {...item} actions={editor} />
      ),
    [editor, hasPlayOrder, t]
  )

  function applyDrag({ data }: { data: RowItem[] }): void {
    const chatIds = data.map(({ source }) => source.chatId)
    editor.updateDraft((current) => reorderGroup(current, chatIds))
  }

  function refresh(): void {
    setIsRefreshing(true)
    void listing.refresh().finally(() => setIsRefreshing(false))
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={(item) => typeof item}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshing={isRefreshing}
      onRefresh={refresh}
      contentContainerStyle={LIST_CONTENT_STYLE}
      ListEmptyComponent={isSearching ? <NoMatches onClear={() => onChangeQuery('')} /> : null}
      ListHeaderComponent={
        <View style={[styles.header, isSearching && styles.searchHeader]}>
          <SearchField label={t('sources.search')} value={query} onChangeText={onChangeQuery} />
          <ListingBanners listing={listing} />
          {hasPlayOrder && (
            <>
              <SectionHeader title={t('sources.playOrder', { total: draft.selectedIds.length })} />
              <Sortable.Grid
                data={draggableRows}
                renderItem={renderDraggableRow}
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
            </>
          )}
        </View>
      }
    />
  )
}

function getItemKey(item: ListItem): string {
  return typeof item === 'string' ? item : String(item.source.chatId)
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.xs },
  searchHeader: { paddingBottom: SPACING.md },
})
