import Languages from 'lucide-react-native/icons/languages'
import MicVocal from 'lucide-react-native/icons/mic-vocal'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import {
  Banner,
  Card,
  OptionSheet,
  Row,
  Section,
  SegmentedControl,
  type Option,
} from '@/components'
import { formatFailure } from '@/features/voices/formatVoice'
import {
  contradictsGender,
  isGenderUnavailable,
  listLanguageChoices,
  listVoiceChoices,
} from '@/features/voices/voiceChoices'
import { GENDERS, type Gender, type VoiceOptions } from '@/features/voices/voiceProfile'
import { formatLanguage } from '@/i18n/formatLanguage'

import { MissingVoiceBanner } from '../voices/MissingVoiceBanner'
import { ProviderKeyRow } from '../voices/ProviderKeyRow'
import { useVoiceList } from './useVoiceList'

type VoiceFieldsProps = { options: VoiceOptions; onChange(changes: Partial<VoiceOptions>): void }

/** The key, language, voice and gender, which depend on the engine and on each other. */
export function VoiceFields({ options, onChange }: VoiceFieldsProps): ReactElement {
  const { t, i18n } = useTranslation()
  const { engine, language, voiceName, gender } = options
  const { voices, isLoading, failure, retry } = useVoiceList(engine)
  const [openSheet, setOpenSheet] = useState<'language' | 'voice' | null>(null)

  const voiceChoices = listVoiceChoices(voices, language)
  const automaticOption = { value: '', label: t('voices.automatic') }
  const voiceOptions: Option<string>[] = voiceChoices.map((voice, index) => ({
    value: voice.id,
    label: voice.displayName ?? t('voices.numberedVoice', { number: index + 1 }),
    detail: voice.gender ? t(`voices.genders.${voice.gender}`) : undefined,
  }))
  const voiceOption = voiceOptions.find(({ value }) => value === voiceName) ?? automaticOption
  const collator = new Intl.Collator(i18n.language)
  const languageOptions = listLanguageChoices(voices, language)
    .map((tag) => ({ value: tag, label: formatLanguage(t, tag), keywords: tag }))
    .sort((first, second) => collator.compare(first.label, second.label))
  const hasNoVoice = voiceChoices.length === 0 && !isLoading && !failure
  const needsGenderNote = voiceChoices.length > 0 && isGenderUnavailable(voices, options)

  function selectVoice(id: string): void {
    const voiceGender = voices.find((voice) => voice.id === id)?.gender
    onChange({ voiceName: id, gender: voiceGender ?? gender })
  }

  function selectGender(newGender: Gender): void {
    const voice = voices.find(({ id }) => id === voiceName)
    onChange({ gender: newGender, voiceName: contradictsGender(voice, newGender) ? '' : voiceName })
  }

  return (
    <>
      <Card>
        {engine !== 'device' && <ProviderKeyRow engine={engine} title={t('voices.key.label')} />}
        <Row
          icon={Languages}
          title={t('common.language')}
          value={formatLanguage(t, language)}
          hasChevron
          onPress={() => setOpenSheet('language')}
        />
        <Row
          icon={MicVocal}
          title={t('voices.voice')}
          value={isLoading ? t('common.loading') : voiceOption.label}
          hasChevron
          isDisabled={voiceChoices.length === 0}
          onPress={() => setOpenSheet('voice')}
        />
      </Card>
      {failure && (
        <Banner
          tone="warning"
          message={t('voices.listFailed', { cause: formatFailure(t, engine, failure) })}
          action={{ label: t('common.retry'), onPress: retry }}
        />
      )}
      {hasNoVoice && engine === 'device' && <MissingVoiceBanner language={language} />}
      {hasNoVoice && engine !== 'device' && (
        <Banner tone="warning" message={t('voices.cloudVoiceMissing')} />
      )}
      <Section note={needsGenderNote ? t('voices.genderUnknown') : undefined}>
        <SegmentedControl
          label={t('voices.gender')}
          options={GENDERS.map((value) => ({ value, label: t(`voices.genders.${value}`) }))}
          value={gender}
          onChange={selectGender}
        />
      </Section>
      <OptionSheet
        isVisible={openSheet === 'language'}
        title={t('common.language')}
        options={languageOptions}
        value={language}
        onSelect={(tag) => tag !== language && onChange({ language: tag, voiceName: '' })}
        onClose={() => setOpenSheet(null)}
      />
      <OptionSheet
        isVisible={openSheet === 'voice'}
        title={t('voices.voice')}
        options={[automaticOption, ...voiceOptions]}
        value={voiceOption.value}
        note={t('voices.voiceNote')}
        onSelect={selectVoice}
        onClose={() => setOpenSheet(null)}
      />
    </>
  )
}
