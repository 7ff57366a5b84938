import Play from 'lucide-react-native/icons/play'
import Square from 'lucide-react-native/icons/square'
import { useEffect, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import { Banner, Button } from '@/components'
import type { SampleFailure } from '@/features/voices/createSampleSpeaker'
import { formatFailure } from '@/features/voices/formatVoice'
import { getSampleText } from '@/features/voices/voiceChoices'
import type { VoiceOptions } from '@/features/voices/voiceProfile'
import { useAccountServices, useServices } from '@/services/ServicesContext'

type TestButtonProps = { options: VoiceOptions }

export function TestButton({ options }: TestButtonProps): ReactElement {
  const { t, i18n } = useTranslation()
  const { providerKeys } = useServices()
  const { sampleSpeaker } = useAccountServices()
  const status = useStore(sampleSpeaker.state, (state) => state.status)
  const [failure, setFailure] = useState<SampleFailure | null>(null)

  useEffect(() => sampleSpeaker.stop, [sampleSpeaker])
  useEffect(() => providerKeys.state.subscribe(() => setFailure(null)), [providerKeys])

  async function speakSample(): Promise<void> {
    setFailure(null)
    const text = getSampleText(i18n, options.language)
    const outcome = await sampleSpeaker.speak({ text, profile: options })
    if (outcome !== 'finished' && outcome !== 'stopped') setFailure(outcome)
  }

  const isSpeaking = status === 'speaking'
  return (
    <>
      {failure && (
        <Banner
          tone="danger"
          message={formatFailure(t, options.engine, failure)}
          onDismiss={() => setFailure(null)}
        />
      )}
      <Button
        label={t(isSpeaking ? 'voices.stopTest' : 'voices.test')}
        icon={isSpeaking ? Square : Play}
        isIconFilled
        variant="tonal"
        isBusy={status === 'preparing'}
        onPress={isSpeaking ? sampleSpeaker.stop : () => void speakSample()}
      />
    </>
  )
}
