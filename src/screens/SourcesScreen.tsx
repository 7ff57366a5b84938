import type { FlashListRef } from '@shopify/flash-list'
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down'
import { useMemo, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useAnimatedRef } from 'react-native-reanimated'
import { shallow } from 'zustand/vanilla/shallow'

import { Button, IconButton, Screen } from '@/components'
import { listChoices, regroupDraft } from '@/features/sources/selectionDraft'
import { SPACING, useIsLargeText } from '@/theme'

import { EmptyListing } from './sources/ListingStates'
import type { ListItem } from './sources/listItems'
import { SaveControls } from './sources/SaveControls'
import { SourceList } from './sources/SourceList'
import { SourceSheets } from './sources/SourceSheets'
import { useListing } from './sources/useListing'
import { useSelectionEditor } from './sources/useSelectionEditor'

/** In a lower window, as in landscape, a footer would leave the list one row. */
const FOOTER_MIN_HEIGHT = 480

export function SourcesScreen(): ReactElement {
  const { t } = useTranslation()
  const listing = useListing()
  const { draft, openSheet, editor } = useSelectionEditor()
  const [query, setQuery] = useState('')
  const listRef = useAnimatedRef<FlashListRef<ListItem>>()
  const choices = useMemo(() => listChoices(draft, listing.sources), [draft, listing.sources])
  const hasFooter = useWindowDimensions().height >= FOOTER_MIN_HEIGHT
  const isGrouped = shallow(draft.selectedIds, draft.groupedIds)

  function changeQuery(nextQuery: string): void {
    setQuery(nextQuery)
    if (nextQuery === '' && !isGrouped) editor.updateDraft(regroupDraft)
  }

  function showPlayOrder(): void {
    changeQuery('')
    listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }

  function finishEditing(): void {
    editor.resetDraft()
    setQuery('')
  }

  if (listing.sources.length === 0) {
    return (
      <Screen title={t('common.tabs.Sources')}>
        <EmptyListing listing={listing} />
      </Screen>
    )
  }

  const saveControls = (
    <SaveControls choices={choices} isSearching={query !== ''} onFinish={finishEditing} />
  )
  return (
    <Screen
      title={t('common.tabs.Sources')}
      isScrollable={false}
      action={
        <View style={styles.actions}>
          {!isGrouped && draft.selectedIds.length > 1 && <ReorderButton onPress={showPlayOrder} />}
          {!hasFooter && <View style={styles.save}>{saveControls}</View>}
        </View>
      }
      footer={hasFooter && saveControls}
    >
      <SourceList
        listing={listing}
        draft={draft}
        editor={editor}
        query={query}
        onChangeQuery={changeQuery}
        listRef={listRef}
      />
      <SourceSheets openSheet={openSheet} draft={draft} editor={editor} />
    </Screen>
  )
}

type ReorderButtonProps = { onPress(): void }

function ReorderButton({ onPress }: ReorderButtonProps): ReactElement {
  const { t } = useTranslation()
  const buttonProps = { label: t('sources.reorder'), icon: ArrowUpDown, onPress }
  return useIsLargeText() ? (
    <IconButton {...buttonProps} />
  ) : (
    <Button {...buttonProps} variant="text" />
  )
}

const styles = StyleSheet.create({
  actions: { alignItems: 'center', flexDirection: 'row' },
  save: { paddingHorizontal: SPACING.sm },
})
