import { useNavigation } from '@react-navigation/native'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import { BottomSheet, Card, Row, useCloseSheet, type SheetProps } from '@/components'
import { useServices } from '@/services/ServicesContext'

import { ProfileRow } from './ProfileRow'

export function VoiceProfileSheet(props: Omit<SheetProps, 'title'>): ReactElement {
  const { t } = useTranslation()
  return (
    <BottomSheet {...props} title={t('voices.voice')}>
      <ProfileChoices />
    </BottomSheet>
  )
}

function ProfileChoices(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const closeSheet = useCloseSheet()
  const { profiles } = useServices()
  const allProfiles = useStore(profiles.state, (state) => state.profiles)

  function selectProfile(id: string): void {
    profiles.activate(id)
    closeSheet()
  }

  return (
    <>
      <Card radioGroupLabel={t('voices.voice')}>
        {allProfiles.map((profile) => (
          <ProfileRow
            key={profile.id}
            profile={profile}
            onSelect={() => selectProfile(profile.id)}
          />
        ))}
      </Card>
      <Card>
        <Row
          icon={SlidersHorizontal}
          title={t('voices.manage')}
          hasChevron
          onPress={() => closeSheet(() => navigation.navigate('Voices'))}
        />
      </Card>
    </>
  )
}
