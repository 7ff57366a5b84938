import { FlashList } from '@shopify/flash-list'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { SPACING } from '@/theme'
import { foldText } from '@/utils/foldText'

import { AppText } from './AppText'
import { BottomSheet, useCloseSheet, type SheetProps } from './BottomSheet'
import { Card, CardItem } from './Card'
import { RadioRow } from './Row'
import { LIST_CONTENT_STYLE } from './Screen'
import { SearchField } from './SearchField'
import { Section } from './Section'

const MAX_UNSEARCHABLE_OPTION_COUNT = 10

export interface Option<Value> {
  value: Value
  label: string
  /** Replaces the visible texts for screen readers. */
  spokenLabel?: string
  description?: string
  /** Stands at the end of the row: a dialling code. */
  detail?: string
  /** Further text that the search matches. */
  keywords?: string
}

type OptionListProps<Value> = {
  options: readonly Option<Value>[]
  value: Value | undefined
  /** Called after the sheet has closed. */
  onSelect(value: Value): void
}

type OptionSheetProps<Value> = SheetProps & OptionListProps<Value> & { note?: string }

/** Picks one option. A long list is virtualised and gets a search field in place of the note. */
export function OptionSheet<Value>({
  isVisible,
  title,
  onClose,
  note,
  ...listProps
}: OptionSheetProps<Value>): ReactElement {
  const isLong = listProps.options.length > MAX_UNSEARCHABLE_OPTION_COUNT
  return (
    <BottomSheet isVisible={isVisible} title={title} onClose={onClose} isFullHeight={isLong}>
      {isLong ? (
        <SearchableOptions {...listProps} />
      ) : (
        <Section note={note}>
          <Card radioGroupLabel={title}>
            {listProps.options.map((option) => (
              <OptionRow key={String(option.value)} option={option} {...listProps} />
            ))}
          </Card>
        </Section>
      )}
    </BottomSheet>
  )
}

function SearchableOptions<Value>(props: OptionListProps<Value>): ReactElement {
  const { t } = useTranslation()
  const [query, setQuery] = useState('')
  const foldedQuery = foldText(query)
  const matches = foldedQuery
    ? props.options.filter(({ label, description, detail, keywords }) =>
        foldText([label, description, detail, keywords].join(' ')).includes(foldedQuery)
      )
    : props.options
  const selectedIndex = matches.findIndex((option) => option.value === props.value)

  return (
    <>
      <SearchField
        label={t('common.search')}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <FlashList
        key={foldedQuery}
        data={matches}
        initialScrollIndex={foldedQuery || selectedIndex < 0 ? undefined : selectedIndex}
        keyExtractor={(option) => String(option.value)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={LIST_CONTENT_STYLE}
        renderItem={({ item, index }) => (
          <CardItem isFirst={index === 0} isLast={index === matches.length - 1}>
            <OptionRow option={item} {...props} />
          </CardItem>
        )}
        ListEmptyComponent={
          <AppText color="textSecondary" isCentered style={styles.noMatches}>
            {t('common.noMatches')}
          </AppText>
        }
      />
    </>
  )
}

function OptionRow<Value>({
  option,
  value,
  onSelect,
}: OptionListProps<Value> & { option: Option<Value> }): ReactElement {
  const closeSheet = useCloseSheet()
  return (
    <RadioRow
      title={option.label}
      spokenLabel={option.spokenLabel}
      subtitle={option.description}
      value={option.detail}
      isSelected={option.value === value}
      onSelect={() => closeSheet(() => onSelect(option.value))}
    />
  )
}

const styles = StyleSheet.create({
  search: { marginBottom: SPACING.md, marginHorizontal: SPACING.lg },
  noMatches: { padding: SPACING.xl },
})
