import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { useCallback, useMemo, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import type { AnimatedRef } from 'react-native-reanimated'

import { LIST_CONTENT_STYLE, SearchField, SectionHeader } from '@/components'
import type { SelectionDraft } from '@/features/sources/selectionDraft'
import { SPACING } from '@/theme'
import { foldText } from '@/utils/foldText'

import { useIncrementalRows } from '../shared/useIncrementalRows'
import {
  buildListItems,
  getItemKey,
  type ListItem,
  type ListItems,
  type RowItem,
} from './listItems'
import { ListingBanners, NoMatches } from './ListingStates'
import { PlayOrder } from './PlayOrder'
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
  const [isRefreshing, setIsRefreshing] = useState(false)
  const foldedQuery = foldText(query)
  const isSearching = foldedQuery !== ''
  const foldedTitles = useMemo(
    () => (isSearching ? sources.map(({ title }) => foldText(title)) : null),
    [isSearching, sources]
  )
  const allRows = useMemo(() => {
    const matches =
      foldedTitles && sources.filter((_, index) => foldedTitles[index]?.includes(foldedQuery))
    return buildListItems(sources, matches, draft)
  }, [draft, foldedQuery, foldedTitles, sources])
  const { draggableRows, items } = useIncrementalItems(allRows, foldedQuery)
  const hasPlayOrder = draggableRows.length > 0

  const renderItem = useCallback(
    ({ item }: { item: ListItem }) =>
      item === 'otherChatsHeader' ? (
        <SectionHeader title={t(hasPlayOrder ? 'sources.otherChats' : 'sources.allChats')} />
      ) : (
        <SourceRow {...item} actions={editor} />
      ),
    [editor, hasPlayOrder, t]
  )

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
          <PlayOrder
            rows={draggableRows}
            selectedCount={draft.selectedIds.length}
            editor={editor}
            listRef={listRef}
          />
        </View>
      }
    />
  )
}

/** The draggable rows come first, so that the list fills from the top and no row moves. */
function useIncrementalItems({ draggableRows, items }: ListItems, query: string): ListItems {
  const rows = useMemo(
    (): { key: string; draggableRow?: RowItem; item?: ListItem }[] => [
      ...draggableRows.map((row) => ({ key: `draggable:${getItemKey(row)}`, draggableRow: row })),
      ...items.map((item) => ({ key: getItemKey(item), item })),
    ],
    [draggableRows, items]
  )
  const { renderedRows } = useIncrementalRows(rows, query)
  return useMemo(
    () => ({
      // A search hides the play order at once, or it would stand above the matches.
      draggableRows: query === '' ? renderedRows.flatMap((row) => row.draggableRow ?? []) : [],
      items: renderedRows.flatMap((row) => row.item ?? []),
    }),
    [query, renderedRows]
  )
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.xs },
  searchHeader: { paddingBottom: SPACING.md },
})
