import Plus from 'lucide-react-native/icons/plus'
import X from 'lucide-react-native/icons/x'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import {
  BottomSheet,
  Button,
  Card,
  Chip,
  Row,
  Section,
  TextField,
  useCloseSheet,
  useSnackbar,
} from '@/components'
import { addMuteWords, MAX_TERM_LENGTH, type TermError } from '@/features/speech/editRules'
import { useServices } from '@/services/ServicesContext'
import { SPACING } from '@/theme'

type MuteWordFormProps = { input: string; onChangeInput(input: string): void }

function MuteWordForm({ input, onChangeInput }: MuteWordFormProps): ReactElement {
  const { t } = useTranslation()
  const { readingRules } = useServices()
  const closeSheet = useCloseSheet()
  const [error, setError] = useState<TermError | null>(null)

  function submitInput(): void {
    const result = addMuteWords(readingRules.getState().muteWords, input)
    if ('error' in result) return setError(result.error)
    readingRules.setState(result)
    closeSheet(() => onChangeInput(''))
  }

  return (
    <>
      <TextField
        label={t('rules.muteWords.field')}
        hint={t('rules.muteWords.hint')}
        error={error && t(`rules.errors.${error}`, { max: MAX_TERM_LENGTH })}
        value={input}
        onChangeText={(text) => {
          setError(null)
          onChangeInput(text)
        }}
        onSubmitEditing={submitInput}
        submitBehavior="submit"
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Button label={t('common.add')} onPress={submitInput} />
    </>
  )
}

export function MuteWordsSection(): ReactElement {
  const { t } = useTranslation()
  const { readingRules } = useServices()
  const showSnackbar = useSnackbar()
  const muteWords = useStore(readingRules, (rules) => rules.muteWords)
  const [isAdding, setIsAdding] = useState(false)
  // Held here, so that closing the sheet by accident loses nothing.
  const [input, setInput] = useState('')

  function removeWord(word: string): void {
    readingRules.setState({ muteWords: muteWords.filter((muteWord) => muteWord !== word) })
    showSnackbar({
      message: t('rules.removed', { term: word }),
      onUndo: () =>
        readingRules.setState((rules) => ({ muteWords: [...new Set([...rules.muteWords, word])] })),
    })
  }

  return (
    <Section title={t('rules.muteWords.title')} note={t('rules.muteWords.note')}>
      <Card>
        {muteWords.length > 0 && (
          <View style={styles.words}>
            {muteWords.map((word) => (
              <Chip
                key={word}
                label={word}
                spokenLabel={t('rules.remove', { term: word })}
                trailingIcon={X}
                onPress={() => removeWord(word)}
              />
            ))}
          </View>
        )}
        <Row title={t('rules.muteWords.add')} icon={Plus} onPress={() => setIsAdding(true)} />
      </Card>
      <BottomSheet
        isVisible={isAdding}
        title={t('rules.muteWords.add')}
        onClose={() => setIsAdding(false)}
      >
        <MuteWordForm input={input} onChangeInput={setInput} />
      </BottomSheet>
    </Section>
  )
}

const styles = StyleSheet.create({
  words: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, padding: SPACING.md },
})
