import { FlashList } from '@shopify/flash-list'
import SearchX from 'lucide-react-native/icons/search-x'
import { useCallback, useMemo, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import {
  CardItem,
  EmptyState,
  ErrorState,
  LIST_CONTENT_STYLE,
  SearchField,
  SkeletonRows,
} from '@/components'
import { useHistoryFeed } from '@/features/history/useHistoryFeed'
import { SPACING } from '@/theme'

import { useIncrementalRows } from '../shared/useIncrementalRows'
import { ChatFilter } from './ChatFilter'
import { DayHeader } from './DayHeader'
import { groupByDay, type HistoryItem } from './groupByDay'
import { HistoryRow } from './HistoryRow'

export function HistoryList(): ReactElement {
  const { t } = useTranslation()
  const [query, setQuery] = useState('')
  const [chatId, setChatId] = useState<number | null>(null)
  const { filter, entries, status, loadMore } = useHistoryFeed({ query, chatId })
  const items = useMemo(() => groupByDay(entries), [entries])
  const { renderedRows, isComplete } = useIncrementalRows(items, filter)
  const isFiltered = filter.query.trim() !== '' || filter.chatId !== null

  function clearFilters(): void {
    setQuery('')
    setChatId(null)
  }

  const renderItem = useCallback(
    ({ item }: { item: HistoryItem }): ReactElement => {
      if (item.type === 'day') {
        return <DayHeader dateKey={item.dateKey} revision={item.key} hasTotal={!isFiltered} />
      }
      return (
        <CardItem isFirst={item.isFirst} isLast={item.isLast}>
          <HistoryRow entry={item.entry} />
        </CardItem>
      )
    },
    [isFiltered]
  )

  return (
    <FlashList
      data={renderedRows}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      onEndReached={status === 'idle' && isComplete ? loadMore : undefined}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={LIST_CONTENT_STYLE}
      ListHeaderComponent={
        <View style={styles.filters}>
          <SearchField label={t('history.search')} value={query} onChangeText={setQuery} />
          <ChatFilter chatId={chatId} onChange={setChatId} />
        </View>
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {status === 'loading' && (
            <SkeletonRows rowCount={items.length > 0 ? 1 : 5} lineCount={3} />
          )}
          {status === 'failed' && (
            <ErrorState message={t('history.loadFailed')} onRetry={loadMore} />
          )}
          {status === 'complete' && renderedRows.length === 0 && (
            <EmptyState
              icon={SearchX}
              title={t('history.noMatches.title')}
              message={t('history.noMatches.message')}
              action={{ label: t('history.noMatches.action'), onPress: clearFilters }}
            />
          )}
        </View>
      }
    />
  )
}

const styles = StyleSheet.create({
  filters: { gap: SPACING.sm, paddingTop: SPACING.xs },
  footer: { paddingTop: SPACING.lg },
})
