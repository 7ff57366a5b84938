import ArrowRight from 'lucide-react-native/icons/arrow-right'
import Plus from 'lucide-react-native/icons/plus'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'

import {
  AppText,
  BottomSheet,
  Card,
  Icon,
  Row,
  Section,
  Touchable,
  useSnackbar,
} from '@/components'
import type { Pronunciation } from '@/features/speech/editRules'
import { useServices } from '@/services/ServicesContext'
import { SPACING, useIsLargeText } from '@/theme'

import { PronunciationForm } from './PronunciationForm'

const EMPTY_PRONUNCIATION: Pronunciation = { written: '', spoken: '' }

export function PronunciationsSection(): ReactElement {
  const { t } = useTranslation()
  const { readingRules } = useServices()
  const isLargeText = useIsLargeText()
  const columnStyle = !isLargeText && styles.column
  const showSnackbar = useSnackbar()
  const pronunciations = useStore(readingRules, (rules) => rules.pronunciations)
  const [editedEntry, setEditedEntry] = useState<Pronunciation | null>(null)
  // A new entry's text is held here, so that closing the sheet by accident loses nothing.
  const [draft, setDraft] = useState(EMPTY_PRONUNCIATION)
  const isNew = editedEntry === EMPTY_PRONUNCIATION

  function saveEntry(pronunciation: Pronunciation): void {
    if (isNew) setDraft(EMPTY_PRONUNCIATION)
    readingRules.setState({
      pronunciations: isNew
        ? [...pronunciations, pronunciation]
        : pronunciations.map((entry) => (entry === editedEntry ? pronunciation : entry)),
    })
  }

  function deleteEntry(deletedEntry: Pronunciation): void {
    const { written } = deletedEntry
    const omitEntry = (entries: readonly Pronunciation[]): Pronunciation[] =>
      entries.filter((entry) => entry.written !== written)
    readingRules.setState({ pronunciations: omitEntry(pronunciations) })
    showSnackbar({
      message: t('rules.removed', { term: written }),
      onUndo: () =>
        readingRules.setState((rules) => ({
          pronunciations: [...omitEntry(rules.pronunciations), deletedEntry],
        })),
    })
  }

  return (
    <Section title={t('rules.pronunciations.title')} note={t('rules.pronunciations.note')}>
      <Card>
        {pronunciations.map((entry) => (
          <Touchable
            key={entry.written}
            role="button"
            label={t('rules.pronunciations.entry', entry)}
            hint={t('common.edit')}
            onPress={() => setEditedEntry(entry)}
            actions={[{ label: t('common.delete'), onPress: () => deleteEntry(entry) }]}
            style={[styles.entry, !isLargeText && styles.columns]}
          >
            <AppText weight="medium" style={columnStyle}>
              {entry.written}
            </AppText>
            {!isLargeText && <Icon icon={ArrowRight} color="textSecondary" size={16} />}
            <AppText color="textSecondary" style={columnStyle}>
              {entry.spoken}
            </AppText>
          </Touchable>
        ))}
        <Row
          title={t('rules.pronunciations.add')}
          icon={Plus}
          onPress={() => setEditedEntry(EMPTY_PRONUNCIATION)}
        />
      </Card>
      <BottomSheet
        isVisible={editedEntry !== null}
        title={t(isNew ? 'rules.pronunciations.add' : 'rules.pronunciations.edit')}
        onClose={() => setEditedEntry(null)}
      >
        {editedEntry && (
          <PronunciationForm
            initialValues={isNew ? draft : editedEntry}
            otherPronunciations={pronunciations.filter((entry) => entry !== editedEntry)}
            onChange={(values) => isNew && setDraft(values)}
            onSave={saveEntry}
            onDelete={isNew ? undefined : () => deleteEntry(editedEntry)}
          />
        )}
      </BottomSheet>
    </Section>
  )
}

const styles = StyleSheet.create({
  entry: { padding: SPACING.lg },
  columns: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
  column: { flex: 1 },
})
