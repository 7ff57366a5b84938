import { zodResolver } from '@hookform/resolvers/zod'
import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native'
import { type ReactElement } from 'react'
import { Controller, useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Button, Card, Screen, Section, SegmentedControl, SliderRow, TextField } from '@/components'
import { formatPitch, formatRate, formatSpokenRate } from '@/features/voices/formatVoice'
import { ENGINE_IDS } from '@/features/voices/types'
import {
  getVoiceOptions,
  MAX_PROFILE_NAME_LENGTH,
  PITCH_RANGE,
  profileFormSchema,
  RATE_RANGE,
  type ProfileForm,
  type VoiceOptions,
} from '@/features/voices/voiceProfile'
import type { RootStackParamList } from '@/navigation/types'
import { useServices } from '@/services/ServicesContext'

import { FormExit } from './shared/FormExit'
import { TestButton } from './voiceEditor/TestButton'
import { VoiceFields } from './voiceEditor/VoiceFields'

export function VoiceEditorScreen(): ReactElement {
  const { t, i18n } = useTranslation()
  const navigation = useNavigation()
  const { profileId } = useRoute<RouteProp<RootStackParamList, 'VoiceEditor'>>().params
  const { profiles } = useServices()
  const profile = profiles.state.getState().profiles.find(({ id }) => id === profileId)

  const { control, formState, handleSubmit, setValue } = useForm<ProfileForm>({
    resolver: zodResolver(profileFormSchema),
    defaultValues: profile ?? { ...profiles.getDefaultForm(), name: '' },
  })
  const { isDirty, isSubmitSuccessful } = formState
  const options = useWatch({ control, compute: getVoiceOptions })

  function changeOptions(changes: Partial<VoiceOptions>): void {
    for (const [name, value] of Object.entries(changes)) {
      setValue(name as keyof VoiceOptions, value, { shouldDirty: true })
    }
  }

  const submitForm = handleSubmit((form) => {
    if (profile) profiles.update(profile.id, form)
    else profiles.activate(profiles.create(form))
  })

  return (
    <Screen
      title={t(profile ? 'voices.editTitle' : 'voices.newTitle')}
      onBack={navigation.goBack}
      action={<Button label={t('common.save')} variant="text" onPress={() => void submitForm()} />}
      footer={<TestButton options={options} />}
    >
      <Controller
        control={control}
        name="name"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={t('voices.name')}
            placeholder={t('voices.namePlaceholder')}
            value={field.value}
            error={fieldState.error && t('voices.nameError', { max: MAX_PROFILE_NAME_LENGTH })}
            returnKeyType="done"
            onChangeText={field.onChange}
            onBlur={field.onBlur}
          />
        )}
      />
      <Section title={t('voices.engine')}>
        <SegmentedControl
          label={t('voices.engine')}
          options={ENGINE_IDS.map((value) => ({ value, label: t(`voices.engines.${value}`) }))}
          value={options.engine}
          onChange={(engine) =>
            engine !== options.engine && changeOptions({ engine, voiceName: '' })
          }
        />
      </Section>
      <VoiceFields options={options} onChange={changeOptions} />
      <Card>
        <SliderRow
          {...RATE_RANGE}
          label={t('voices.speed')}
          value={options.rate}
          formatValue={(rate) => formatRate(rate, i18n.language)}
          formatSpokenValue={(rate) => formatSpokenRate(t, rate)}
          onChange={(rate) => changeOptions({ rate })}
        />
        <SliderRow
          {...PITCH_RANGE}
          label={t('voices.pitch')}
          value={options.pitch}
          formatValue={formatPitch}
          onChange={(pitch) => changeOptions({ pitch })}
        />
      </Card>
      <FormExit isDirty={isDirty} isSaved={isSubmitSuccessful} />
    </Screen>
  )
}
