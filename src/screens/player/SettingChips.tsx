import { useNavigation } from '@react-navigation/native'
import Gauge from 'lucide-react-native/icons/gauge'
import InfinityIcon from 'lucide-react-native/icons/infinity'
import Layers from 'lucide-react-native/icons/layers'
import MicVocal from 'lucide-react-native/icons/mic-vocal'
import { memo, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { Chip } from '@/components'
import { formatRate, formatSpokenRate } from '@/features/voices/formatVoice'
import { selectActiveProfile } from '@/features/voices/voiceProfile'
import { SpeedSheet } from '@/screens/voices/SpeedSheet'
import { VoiceProfileSheet } from '@/screens/voices/VoiceProfileSheet'
import { useServices } from '@/services/ServicesContext'
import { SPACING, useIsLargeText } from '@/theme'

import { CollapsibleChip } from './CollapsibleChip'
import { usePlayerLayout } from './layout'

export const SettingChips = memo(function SettingChips(): ReactElement {
  const { t, i18n } = useTranslation()
  const navigation = useNavigation()
  const { profiles, modeSettings } = useServices()
  const profile = useStore(profiles.state, selectActiveProfile)
  const mode = useStore(modeSettings, (settings) => settings.mode)
  const [openSheet, setOpenSheet] = useState<'profile' | 'speed' | null>(null)
  const isLargeText = useIsLargeText()
  const { isCompact } = usePlayerLayout()
  const modeName = t(`modes.${mode}.title`)

  return (
    <>
      <View style={styles.chips}>
        <Chip
          label={profile.name}
          spokenLabel={t('player.voice', { name: profile.name })}
          icon={isLargeText ? undefined : MicVocal}
          onPress={() => setOpenSheet('profile')}
          style={styles.profileChip}
        />
        <CollapsibleChip
          isCollapsed={isLargeText}
          label={formatRate(profile.rate, i18n.language)}
          spokenLabel={t('player.speed', { speed: formatSpokenRate(t, profile.rate) })}
          icon={Gauge}
          onPress={() => setOpenSheet('speed')}
          style={styles.chip}
        />
        <CollapsibleChip
          isCollapsed={isLargeText || isCompact}
          label={modeName}
          spokenLabel={t('player.mode', { mode: modeName })}
          icon={mode === 'batch' ? Layers : InfinityIcon}
          onPress={() => navigation.navigate('Modes')}
          style={styles.chip}
        />
      </View>
      <VoiceProfileSheet isVisible={openSheet === 'profile'} onClose={() => setOpenSheet(null)} />
      <SpeedSheet isVisible={openSheet === 'speed'} onClose={() => setOpenSheet(null)} />
    </>
  )
})

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  chip: { flexGrow: 1 },
  profileChip: { flexGrow: 1, flexShrink: 1 },
})
