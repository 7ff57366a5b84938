import type { FlashListRef } from '@shopify/flash-list'
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down'
import { useMemo, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useAnimatedRef } from 'react-native-reanimated'
import { shallow } from 'zustand/vanilla/shallow'

import { Button, IconButton, Screen } from '@/components'
import { listChoices, regroupDraft } from '@/features/sources/selectionDraft'
import { useIsLargeText } from '@/theme'

import { EmptyListing } from './sources/ListingStates'
import type { ListItem } from './sources/listItems'
import { SaveControls } from './sources/SaveControls'
import { SourceList } from './sources/SourceList'
import { SourceSheets } from './sources/SourceSheets'
import { useListing } from './sources/useListing'
import { useSelectionEditor } from './sources/useSelectionEditor'

export function SourcesScreen(): ReactElement {
  const { t } = useTranslation()
  const listing = useListing()
  const { draft, openSheet, editor } = useSelectionEditor()
  const [query, setQuery] = useState('')
  const listRef = useAnimatedRef<FlashListRef<ListItem>>()
  const choices = useMemo(() => listChoices(draft, listing.sources), [draft, listing.sources])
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
  return (
    <Screen
      title={t('common.tabs.Sources')}
      isScrollable={false}
      action={
        !isGrouped && draft.selectedIds.length > 1 && <ReorderButton onPress={showPlayOrder} />
      }
      footer={
        <SaveControls choices={choices} isSearching={query !== ''} onFinish={finishEditing} />
      }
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
