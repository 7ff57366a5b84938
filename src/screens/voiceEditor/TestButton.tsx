import Play from 'lucide-react-native/icons/play'
import Square from 'lucide-react-native/icons/square'
import { useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import { Button, useSnackbar } from '@/components'
import { formatFailure } from '@/features/voices/formatVoice'
import { getSampleText } from '@/features/voices/voiceChoices'
import type { VoiceOptions } from '@/features/voices/voiceProfile'
import { useAccountServices } from '@/services/ServicesContext'

type TestButtonProps = { options: VoiceOptions }

export function TestButton({ options }: TestButtonProps): ReactElement {
  const { t, i18n } = useTranslation()
  const showSnackbar = useSnackbar()
  const { sampleSpeaker } = useAccountServices()
  const status = useStore(sampleSpeaker.state, (state) => state.status)

  useEffect(() => sampleSpeaker.stop, [sampleSpeaker])

  async function speakSample(): Promise<void> {
    const text = getSampleText(i18n, options.language)
    const outcome = await sampleSpeaker.speak({ text, profile: options })
    if (outcome === 'finished' || outcome === 'stopped') return
    showSnackbar({ message: formatFailure(t, options.engine, outcome) })
  }

  const isSpeaking = status === 'speaking'
  return (
    <Button
      label={t(isSpeaking ? 'voices.stopTest' : 'voices.test')}
      icon={isSpeaking ? Square : Play}
      isIconFilled
      variant="tonal"
      isBusy={status === 'preparing'}
      onPress={isSpeaking ? sampleSpeaker.stop : () => void speakSample()}
    />
  )
}
