import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { memo, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { Chip, OptionSheet } from '@/components'
import { useAccountServices } from '@/services/ServicesContext'
import { SPACING, useIsLargeText } from '@/theme'

/** With more chats than this, one chip opens a list instead. */
const MAX_CHIP_COUNT = 8

type ChatFilterProps = { chatId: number | null; onChange(chatId: number | null): void }

export const ChatFilter = memo(function ChatFilter({
  chatId,
  onChange,
}: ChatFilterProps): ReactElement {
  const { t } = useTranslation()
  const isLargeText = useIsLargeText()
  const chats = useStore(useAccountServices().history.state, (state) => state.chats)
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const options = [
    { value: null, label: t('history.allChats') },
    ...chats.map((chat) => ({ value: chat.chatId, label: chat.title })),
  ]

  if (isLargeText || chats.length > MAX_CHIP_COUNT) {
    const label = options.find((option) => option.value === chatId)?.label ?? t('history.allChats')
    return (
      <View style={styles.picker}>
        <Chip
          label={label}
          spokenLabel={`${t('history.filter')}, ${label}`}
          trailingIcon={ChevronDown}
          onPress={() => setIsSheetVisible(true)}
        />
        <OptionSheet
          isVisible={isSheetVisible}
          title={t('history.filter')}
          options={options}
          value={chatId}
          onSelect={onChange}
          onClose={() => setIsSheetVisible(false)}
        />
      </View>
    )
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <View role="radiogroup" aria-label={t('history.filter')} style={styles.chips}>
        {options.map(({ value, label }) => (
          <Chip
            key={String(value)}
            label={label}
            isSelected={value === chatId}
            onPress={() => onChange(value)}
            style={styles.chip}
          />
        ))}
      </View>
    </ScrollView>
  )
})

const styles = StyleSheet.create({
  picker: { alignItems: 'flex-start' },
  scroller: { marginHorizontal: -SPACING.lg },
  chips: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  chip: { maxWidth: 220 },
})
