import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import { Banner } from '@/components'
import { FAILURE_CLASSES } from '@/features/voices/cloud/CloudError'
import { formatFailure } from '@/features/voices/formatVoice'
import { useAccountServices, useServices } from '@/services/ServicesContext'

import { MissingVoiceBanner } from './MissingVoiceBanner'

export function VoiceFallbackBanner(): ReactElement | null {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { profiles } = useServices()
  const { voiceNotices } = useAccountServices()
  const notice = useStore(voiceNotices.state, (state) => state.notice)

  if (!notice) return null
  if (notice.type === 'deviceVoiceMissing') {
    return <MissingVoiceBanner language={notice.language} onDismiss={voiceNotices.dismiss} />
  }

  const { engine, failure } = notice
  const failureClass = FAILURE_CLASSES[failure]
  const fixKey = {
    label: t(failure === 'keyMissing' ? 'voices.addKey' : 'voices.fixKey'),
    onPress: () => navigation.navigate('ProviderKey', { engine }),
  }
  const editProfile = {
    label: t('voices.editTitle'),
    onPress: () => navigation.navigate('VoiceEditor', { profileId: profiles.getActive().id }),
  }
  const actions: Partial<Record<typeof failureClass, typeof fixKey>> = {
    refused: fixKey,
    profile: editProfile,
  }

  return (
    <Banner
      tone="warning"
      message={t('voices.fallback', { cause: formatFailure(t, engine, failure) })}
      action={actions[failureClass]}
      onDismiss={voiceNotices.dismiss}
    />
  )
}
