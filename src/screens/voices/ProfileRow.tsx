import type { ComponentProps, ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { RadioRow } from '@/components'
import { formatProfile } from '@/features/voices/formatVoice'
import type { VoiceProfile } from '@/features/voices/voiceProfile'

type ProfileRowProps = Pick<ComponentProps<typeof RadioRow>, 'onSelect' | 'button' | 'actions'> & {
  profile: VoiceProfile
}

export function ProfileRow({ profile, ...rowProps }: ProfileRowProps): ReactElement {
  const { t, i18n } = useTranslation()
  return (
    <RadioRow
      {...rowProps}
      title={profile.name}
      subtitle={formatProfile(t, profile, i18n.language)}
      isSelected={profile.isActive}
    />
  )
}
