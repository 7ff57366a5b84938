import { useNavigation } from '@react-navigation/native'
import Copy from 'lucide-react-native/icons/copy'
import Pencil from 'lucide-react-native/icons/pencil'
import Trash from 'lucide-react-native/icons/trash'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'

import { Card, ConfirmSheet, MenuSheet, type MenuItem } from '@/components'
import type { VoiceProfile } from '@/features/voices/voiceProfile'
import { useServices } from '@/services/ServicesContext'

import { ProfileRow } from './ProfileRow'

export function ProfileList(): ReactElement {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { profiles } = useServices()
  const allProfiles = useStore(profiles.state, (state) => state.profiles)
  const [menuProfile, setMenuProfile] = useState<VoiceProfile | null>(null)
  const [profileToDelete, setProfileToDelete] = useState<VoiceProfile | null>(null)

  function listMenuItems(profile: VoiceProfile): MenuItem[] {
    const items: MenuItem[] = [
      {
        label: t('common.edit'),
        icon: Pencil,
        onPress: () => navigation.navigate('VoiceEditor', { profileId: profile.id }),
      },
      { label: t('voices.duplicate'), icon: Copy, onPress: () => profiles.duplicate(profile) },
    ]
    const deleteItem = {
      label: t('common.delete'),
      icon: Trash,
      isDanger: true,
      onPress: () => setProfileToDelete(profile),
    }
    return allProfiles.length > 1 ? [...items, deleteItem] : items
  }

  return (
    <>
      <Card radioGroupLabel={t('voices.profiles')}>
        {allProfiles.map((profile) => (
          <ProfileRow
            key={profile.id}
            profile={profile}
            onSelect={() => profiles.activate(profile.id)}
            button={{
              label: t('common.moreOptions', { name: profile.name }),
              onPress: () => setMenuProfile(profile),
            }}
            actions={listMenuItems(profile)}
          />
        ))}
      </Card>
      <MenuSheet
        isVisible={menuProfile !== null}
        title={menuProfile?.name ?? ''}
        items={menuProfile ? listMenuItems(menuProfile) : []}
        onClose={() => setMenuProfile(null)}
      />
      <ConfirmSheet
        isVisible={profileToDelete !== null}
        title={t('voices.deleteTitle', { name: profileToDelete?.name ?? '' })}
        message={t('voices.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={() => profileToDelete && profiles.remove(profileToDelete.id)}
        onClose={() => setProfileToDelete(null)}
      />
    </>
  )
}
