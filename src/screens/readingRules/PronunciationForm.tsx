import { zodResolver } from '@hookform/resolvers/zod'
import Play from 'lucide-react-native/icons/play'
import { useEffect, useState, type ReactElement } from 'react'
import { Controller, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Banner, Button, TextField, useCloseSheet } from '@/components'
import {
  createPronunciationSchema,
  MAX_TERM_LENGTH,
  type Pronunciation,
  type TermError,
} from '@/features/speech/editRules'
import { detectLanguage, POST_SCORE_MARGIN } from '@/features/speech/language/detectLanguage'
import { cleanTerm } from '@/features/speech/script/pronunciations'
import { formatFailure } from '@/features/voices/formatVoice'
import { useAccountServices, useServices } from '@/services/ServicesContext'

type PronunciationFormProps = {
  initialValues: Pronunciation
  otherPronunciations: readonly Pronunciation[]
  onChange(values: Pronunciation): void
  onSave(pronunciation: Pronunciation): void
  onDelete?(): void
}

const FIELD_NAMES = ['written', 'spoken'] as const

export function PronunciationForm({
  initialValues,
  otherPronunciations,
  onChange,
  onSave,
  onDelete,
}: PronunciationFormProps): ReactElement {
  const { t } = useTranslation()
  const { profiles } = useServices()
  const { sampleSpeaker } = useAccountServices()
  const closeSheet = useCloseSheet()
  const [testError, setTestError] = useState<string | null>(null)
  const { control, getValues, handleSubmit, setFocus, trigger } = useForm({
    defaultValues: initialValues,
    resolver: zodResolver(createPronunciationSchema(otherPronunciations)),
  })

  useEffect(() => sampleSpeaker.stop, [sampleSpeaker])

  async function testPronunciation(): Promise<void> {
    if (!(await trigger('spoken', { shouldFocus: true }))) return
    const text = cleanTerm(getValues('spoken'))
    const { engine, language: profileLanguage } = profiles.getActive()
    const language = detectLanguage(text, profileLanguage, POST_SCORE_MARGIN)
    setTestError(null)
    const outcome = await sampleSpeaker.speak({ text, language })
    if (outcome !== 'finished' && outcome !== 'stopped') {
      setTestError(formatFailure(t, engine, outcome))
    }
  }

  function submitForm(): void {
    void handleSubmit((pronunciation) => closeSheet(() => onSave(pronunciation)))()
  }

  return (
    <>
      {FIELD_NAMES.map((name) => (
        <Controller
          key={name}
          control={control}
          name={name}
          render={({ field, fieldState: { error } }) => (
            <TextField
              ref={field.ref}
              label={t(`rules.pronunciations.${name}`)}
              error={
                error && t(`rules.errors.${error.message as TermError}`, { max: MAX_TERM_LENGTH })
              }
              value={field.value}
              onChangeText={(text) => {
                field.onChange(text)
                onChange(getValues())
              }}
              onSubmitEditing={name === 'written' ? () => setFocus('spoken') : submitForm}
              submitBehavior="submit"
              returnKeyType={name === 'written' ? 'next' : 'done'}
              autoFocus={name === 'written' && initialValues.written === ''}
              autoCapitalize="none"
              autoCorrect={false}
            />
          )}
        />
      ))}
      {testError && <Banner tone="danger" message={testError} />}
      <Button
        label={t('rules.pronunciations.test')}
        variant="tonal"
        icon={Play}
        isIconFilled
        onPress={() => void testPronunciation()}
      />
      <Button label={t('common.save')} onPress={submitForm} />
      {onDelete && (
        <Button label={t('common.delete')} variant="text" onPress={() => closeSheet(onDelete)} />
      )}
    </>
  )
}
